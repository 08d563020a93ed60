import fc from 'fast-check'
import { expect, test } from 'vitest'
import { groupHazards, hazardLikeness, SAME_HAZARD } from './likeness'

test.each([
  ['비계 해체 중 추락 위험', '아시바 바라시하다가 떨어짐', true],
  ['사다리 흔들려서 추락 위험', '사다리 작업 중 떨어짐', true],
  ['사다리에서 추락 위험', '개구부로 추락 위험', false],
  ['Falling off the ladder', 'Risk of a fall from ladders', true],
  ['Falling off the ladder', 'Falling through the skylight', false],
])('%s and %s', (first, second, same) => {
  const likeness = hazardLikeness({ hazard: first, kind: 'fall' }, { hazard: second, kind: 'fall' })
  expect(likeness >= SAME_HAZARD).toBe(same)
})

test('groups hold every row once, never mix kinds, and never part equal rows', () => {
  const row = fc.record({
    hazard: fc
      .subarray(['비계', '사다리', '개구부', '해체 중', '추락 위험', 'ladder'])
      .map((words) => words.join(' ')),
    kind: fc.constantFrom('fall' as const, 'struck' as const),
  })
  fc.assert(
    fc.property(fc.array(row, { maxLength: 40 }), (rows) => {
      const groups = groupHazards(rows)
      const wordings = groups.flatMap((group) => [
        ...new Set(group.map(({ hazard, kind }) => kind + hazard)),
      ])
      expect(groups.flat()).toHaveLength(rows.length)
      expect(new Set(wordings).size).toBe(wordings.length)
      for (const group of groups) expect(new Set(group.map(({ kind }) => kind)).size).toBe(1)
    })
  )
})

import fc from 'fast-check'
import { expect, test } from 'vitest'
import { replaceLine } from './lines'

test('typing into one line, with line breaks too, never changes the lines around it', () => {
  const text = (...units) => fc.string({ unit: fc.constantFrom(...units), maxLength: 3 })
  const lines = fc.array(text('가', '나'))
  fc.assert(
    fc.property(lines, lines, fc.array(text('가', '나', '\n')), (before, after, keystrokes) => {
      let typed = '가'
      let whole = [...before, typed, ...after].join('\n')
      for (const next of keystrokes) {
        whole = replaceLine(whole, { index: before.length, text: typed }, next)
        typed = next
      }
      expect(whole).toBe([...before, typed, ...after].join('\n'))
    })
  )
})

test("a line that someone else has moved is followed, and nobody else's line is replaced", () => {
  const line = { index: 0, text: '비계 해체' }

  expect(replaceLine('새 줄\n비계 해체', line, null)).toBe('새 줄')
  expect(replaceLine('새 줄', line, '비계 설치')).toBe('새 줄\n비계 설치')
  expect(replaceLine('새 줄', line, null)).toBe('새 줄')
})

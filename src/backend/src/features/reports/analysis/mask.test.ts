import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createMask } from './mask'

const mask = createMask([
  '김민수',
  '박지상(철근)',
  '이동',
  '최영길B',
  'Nguyễn Văn Đức',
  'Mark Wood',
  '王伟',
  'สมชาย',
  'A',
  '1',
])

test.each([
  ['김민수가 사다리에서 추락', '○○○가 사다리에서 추락'],
  ['반장김 민수 안전대 미착용', '반장○○○ 안전대 미착용'],
  ['민수 씨와 김 반장, 영길이가 운반', '○○○ 씨와 ○○○ 반장, ○○○이가 운반'],
  ['박지상, 최영길 끼임', '○○○, ○○○ 끼임'],
  ['이동 씨 발밑 주의', '○○○ 씨 발밑 주의'],
  ['nguyen van duc and Đức slipped', '○○○ and ○○○ slipped'],
  ["MARK WOOD's ladder, held by Mark", "○○○'s ladder, held by ○○○"],
  ['王伟와 สมชาย 감전', '○○○와 ○○○ 감전'],
])('hides the names in %s', (text, masked) => {
  expect(mask(text)).toBe(masked)
})

test.each([
  '이동식 비계 전도',
  '지상 1층 철근 낙하',
  '김 서림으로 시야 불량',
  'A wood chip on the marker',
])('leaves the ordinary words in %s', (text) => expect(mask(text)).toBe(text))

test('no whole Korean name survives, whatever stands around it', () => {
  const hangul = (minLength: number) =>
    fc.string({ unit: fc.constantFrom(...'김이박민수영호가는'), minLength, maxLength: 4 })
  fc.assert(
    fc.property(hangul(3), hangul(0), hangul(0), (name, before, after) => {
      expect(createMask([name])(before + name + after)).not.toContain(name)
    })
  )
})

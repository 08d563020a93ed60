import fc from 'fast-check'
import { expect, test } from 'vitest'
import { wrap } from './wrap'

test('lines break between words, and inside a word only when it fills a line', () => {
  expect(wrap('안전대를 반드시 체결\n\n가나다라마바사아', 7)).toEqual([
    '안전대를 ',
    '반드시 체결\n',
    '\n',
    '가나다라마바사',
    '아',
  ])
})

test('no text is lost, and no line holds more Hangul than fits', () => {
  const texts = fc.string({
    unit: fc.constantFrom(...'가가가Wi👷 \n'),
    maxLength: 300,
    size: 'max',
  })
  fc.assert(
    fc.property(texts, fc.integer({ min: 2, max: 50 }), (text, ems) => {
      const lines = wrap(text, ems)
      expect(lines.join('')).toBe(text)
      for (const line of lines) expect(line.replace(/[^가]/g, '').length).toBeLessThanOrEqual(ems)
    })
  )
})

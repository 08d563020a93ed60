import { expect, test } from 'vitest'
import { hintOf } from './hint'

test('there is no hint without terms', () => {
  expect(hintOf([' '], 'ko')).toBe('')
})

test('keeps the first terms of a long list, as plain text', () => {
  const hint = hintOf(
    ['<|translate|>', '갱폼'.normalize('NFD'), ...Array<string>(500).fill('안전난간')],
    'ko'
  )
  expect(hint).toMatch(/^translate, 갱폼, 안전난간, .*\.$/)
  expect(hint.length).toBeLessThan(200)
})

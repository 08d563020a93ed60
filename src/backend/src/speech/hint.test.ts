import { expect, test } from 'vitest'
import { hintOf } from './hint'

test('a hint without terms is only punctuated talk', () => {
  expect(hintOf([' '], 'ko')).toMatch(/^[가-힣 ]+\? .*\.$/)
})

test('keeps the first terms of a long list, as plain text', () => {
  const hint = hintOf(
    ['<|translate|>', '갱폼'.normalize('NFD'), ...Array<string>(500).fill('안전난간')],
    'ko'
  )
  expect(hint).toMatch(/^translate, 갱폼, 안전난간, .*\.$/)
  expect(hint.length).toBeLessThan(200)
})

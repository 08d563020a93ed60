import { expect, test } from 'vitest'
import * as en from './locales/en'
import * as ko from './locales/ko'

/** Korean has one plural form and English two, so the forms of a key count as one. */
function keysOf(texts, path = '') {
  const keys = Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? path + name.replace(/_(zero|one|other)$/, '')
      : keysOf(value, `${path}${name}.`)
  )
  return [...new Set(keys)].sort()
}

test('Korean and English have the same keys', () => {
  expect(keysOf(ko)).toEqual(keysOf(en))
})

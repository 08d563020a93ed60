import { expect, test } from 'vitest'
import { inTurn } from './turns'

test("a document's work waits its turn, also after a failure, and holds up no other document", async () => {
  const ran = []
  let fail
  const first = inTurn('a', () => new Promise((_, reject) => (fail = reject)))
  const second = inTurn('a', async () => ran.push('a'))
  await inTurn('b', async () => ran.push('b'))
  expect(ran).toEqual(['b'])

  fail(new Error('refused'))
  await expect(first).rejects.toThrow('refused')
  await second
  expect(ran).toEqual(['b', 'a'])
})

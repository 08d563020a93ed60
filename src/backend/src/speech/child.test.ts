import { fileURLToPath } from 'node:url'
import { afterAll, expect, test } from 'vitest'
import { createChild } from './child'

const entry = fileURLToPath(new URL('../../../../test/fakes/moodyChild.ts', import.meta.url))
const child = createChild<string, number>(entry)
const call = (request: string, options = {}) =>
  child.call(request, { limitSeconds: 50, ...options })

afterAll(() => child.close())

test('stays loaded between calls, and answers overlapping ones in turn', async () => {
  const [first, refused, second] = await Promise.allSettled([
    call('pid'),
    call('refuse'),
    call('pid'),
  ])
  expect(first.status).toBe('fulfilled')
  expect(refused).toMatchObject({ reason: { code: 'not_audio' } })
  expect(second).toEqual(first)
})

test('stops the work of an aborted call, and keeps the process', async () => {
  const pid = await call('pid')
  await expect(call('work', { signal: AbortSignal.timeout(20) })).rejects.toMatchObject({
    name: 'TimeoutError',
  })
  expect(await call('pid')).toBe(pid)
})

test.each([
  ['crash', {}, /ended: 3/],
  ['hang', { limitSeconds: 0.2 }, /no answer within/],
])('starts again after a %s', async (request, options, message) => {
  const pid = await call('pid')
  await expect(call(request, options)).rejects.toMatchObject({
    code: 'recognition_failed',
    message: expect.stringMatching(message),
  })
  expect(await call('pid')).not.toBe(pid)
})

test('ends its process and its calls when closed', async () => {
  const pid = await call('pid')
  const calls = Promise.allSettled([call('hang'), call('pid')])
  await child.close()
  expect((await calls).map(({ status }) => status)).toEqual(['rejected', 'rejected'])
  expect(() => process.kill(pid, 0)).toThrow('ESRCH')
})

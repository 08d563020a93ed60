import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { fileURLToPath } from 'node:url'
import { afterAll, expect, test } from 'vitest'
import { toSpeechError } from '../speech/errors'
import { createChild } from './child'

const entry = fileURLToPath(new URL('../../../../test/fakes/moodyChild.ts', import.meta.url))
const child = createChild<string, number>(entry, toSpeechError)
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

test('answers although Ctrl+C reaches a process that is still starting', async () => {
  await call('crash').catch(() => {})
  subscribe('child_process', function interrupt({ process: starting }) {
    unsubscribe('child_process', interrupt)
    starting.once('spawn', () => starting.kill('SIGINT'))
  })
  await expect(call('pid')).resolves.toBeTypeOf('number')
})

test('ends its process and its calls when closed', async () => {
  const pid = await call('pid')
  const calls = Promise.allSettled([call('hang'), call('pid')])
  await child.close()
  expect((await calls).map(({ status }) => status)).toEqual(['rejected', 'rejected'])
  expect(() => process.kill(pid, 0)).toThrow('ESRCH')
})

import { InfiniteQueryObserver } from '@tanstack/react-query'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { createFakePhone } from '../../../../test/fakes/device'
import { dropLaterPages } from './pages'
import { persistQueries } from './persistQueries'
import { createQueryClient } from './queryClient'

function launch(phone, appVersion = '1') {
  const client = createQueryClient()
  persistQueries(client, phone.launch().storage, appVersion)
  return client
}

test('answers outlive a kill, unless they opted out or the app was updated', async () => {
  const phone = createFakePhone('')
  const before = launch(phone)
  await before.fetchQuery({ queryKey: ['hours'], queryFn: () => 120 })
  await before.fetchQuery({ queryKey: ['qr'], queryFn: () => 'token', meta: { persist: false } })
  before.setQueryData(['list'], { pages: ['a', 'b', 'c'], pageParams: [0, 1, 2] })

  const after = launch(phone)
  expect(after.getQueryData(['hours'])).toBe(120)
  expect(after.getQueryData(['qr'])).toBeUndefined()
  expect(after.getQueryData(['list'])).toEqual({ pages: ['a', 'b'], pageParams: [0, 1] })

  expect(launch(phone, '2').getQueryData(['hours'])).toBeUndefined()
  expect(phone.storage.size).toBe(0)
})

test('the saved answers stay within their limit, and the newest is always among them', () => {
  const answer = fc.tuple(fc.nat(12), fc.integer({ min: 200_000, max: 900_000 }))
  fc.assert(
    fc.property(fc.array(answer, { minLength: 6, maxLength: 12 }), (answers) => {
      const phone = createFakePhone('')
      const client = launch(phone)
      for (const [key, length] of answers) client.setQueryData([key], 'x'.repeat(length))

      const [key, length] = answers.at(-1)
      expect([...phone.storage.values()].join('').length).toBeLessThanOrEqual(2_000_000)
      expect(launch(phone).getQueryData([key])).toHaveLength(length)
    }),
    { numRuns: 10 }
  )
})

test('a list that was scrolled far is not fetched again whole when the app returns', async () => {
  const client = createQueryClient()
  const queryKey = ['list']
  const queryFn = vi.fn(({ pageParam }) => pageParam)
  const options = { queryKey, queryFn, initialPageParam: 0, getNextPageParam: (page) => page + 1 }
  await client.fetchInfiniteQuery({ ...options, pages: 30 })
  new InfiniteQueryObserver(client, { ...options, refetchOnMount: false }).subscribe(() => {})

  async function requestsOnReturn() {
    queryFn.mockClear()
    client.getQueryCache().onFocus()
    await client.getQueryCache().find({ queryKey }).promise
    return queryFn.mock.calls.length
  }
  expect(await requestsOnReturn()).toBe(0)
  await dropLaterPages(client, queryKey)
  expect(await requestsOnReturn()).toBe(2)
})

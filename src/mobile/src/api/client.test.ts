import { once } from 'node:events'
import { createServer } from 'node:http'
import { getAccount, signOut } from '@musarok/domain/accounts/routes'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createApi } from './client'

async function apiAnsweredBy(handler, options = {}) {
  const server = createServer(handler).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  const serverUrl = `http://127.0.0.1:${server.address().port}`
  return createApi({ serverUrl, language: () => 'en', ...options })
}

test('a dropped connection is unreachable, with no status', async () => {
  const api = await apiAnsweredBy(({ socket }) => socket.destroy())
  await expect(api.call(getAccount)).rejects.toMatchObject({
    code: 'unreachable',
    status: 0,
    isTransient: true,
  })
})

test.for([200, 401, 404, 502])(
  "a captive portal's page with status %i is no answer of ours",
  async (status) => {
    const api = await apiAnsweredBy((_, response) =>
      response.writeHead(status).end('<h1>Wi-Fi</h1>')
    )
    for (const route of [getAccount, signOut]) {
      await expect(api.call(route)).rejects.toMatchObject({
        code: 'server_error',
        isTransient: true,
      })
    }
  }
)

test('a refusal that only a newer server knows keeps its message', async () => {
  const onRefusal = vi.fn()
  const body = JSON.stringify({
    code: 'brand_new',
    message: 'Not on Sundays.',
    details: { day: 0 },
  })
  const api = await apiAnsweredBy((_, response) => response.writeHead(409).end(body), { onRefusal })
  await expect(api.call(getAccount)).rejects.toMatchObject({
    status: 409,
    message: 'Not on Sundays.',
    details: { day: 0 },
    isTransient: false,
  })
  expect(onRefusal).toHaveBeenCalledOnce()
})

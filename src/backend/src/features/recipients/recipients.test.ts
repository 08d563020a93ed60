import {
  addRecipient,
  confirmConsent,
  getConsent,
  listRecipients,
  removeRecipient,
  resendToRecipient,
  unsubscribe,
  updateRecipient,
} from '@musarok/domain/recipients/routes'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { newManager, newSupervisor, type TestMember } from '../../../../../test/support/fixtures'
import { linkIn, newRecipient } from '../../../../../test/support/reports'
import { startTestServer, type TestServer } from '../../../../../test/support/server'

let server: TestServer
let supervisor: TestMember
beforeAll(async () => void (server = await startTestServer({ workers: true })))
beforeEach(async () => void (supervisor = await newSupervisor(server)))
afterAll(() => server.close())

const status = async () => (await supervisor.call(listRecipients)).items[0].status
const add = (email: string) => supervisor.call(addRecipient, { body: { email } })
const agree = (params) => server.nobody.call(confirmConsent, { params, body: { agreed: true } })

test('a scanner opens the links: still pending, and the supervisor never sees a token', async () => {
  const { request } = await newRecipient(supervisor, { agrees: false })
  const links = [linkIn(request, 'confirm'), linkIn(request, 'unsubscribe')]
  for (const { url, token } of links) {
    for (const method of ['GET', 'HEAD']) await fetch(url, { method })
    expect(await server.nobody.call(getConsent, { params: { token } })).toMatchObject({
      status: 'pending',
    })
    expect(await (await supervisor.send(listRecipients)).text()).not.toContain(token)
  }
  await fetch(links[0].url, { method: 'POST' })
  expect(await status()).toBe('pending')

  await agree(links[0])
  await agree(links[0])
  expect(await status()).toBe('confirmed')
})

test.each([
  ['form-encoded', new URLSearchParams()],
  ['multipart', new FormData()],
])('one-click unsubscribe works %s, also after expiry', async (_, body) => {
  const { request } = await newRecipient(supervisor)
  server.clock.advance(8 * 24 * 3600)
  body.set('List-Unsubscribe', 'One-Click')
  const response = await fetch(linkIn(request, 'unsubscribe').url, { method: 'POST', body })
  expect(response.status).toBe(200)
  expect(await status()).toBe('revoked')
})

test('only a new confirmation mail can undo an unsubscribe', async () => {
  const recipient = await newRecipient(supervisor)
  const params = linkIn(recipient.request, 'unsubscribe')
  await server.nobody.call(unsubscribe, { params })
  await expect(recipient.agree()).rejects.toMatchObject({ code: 'consent_link_unknown' })
  await expect(agree(params)).rejects.toMatchObject({ code: 'consent_link_unknown' })

  const arrival = server.mailbox.next(recipient.email)
  await supervisor.call(resendToRecipient, { params: recipient })
  expect(await status()).toBe('revoked')
  await agree(linkIn(await arrival, 'confirm'))
  expect(await status()).toBe('confirmed')
})

test.each([
  ['  Safety@Example.COM ', 'recipient_exists'],
  ['a@example.com, b@example.com', 'email_several'],
  ['a@example.com\nBcc: b@example.com', 'email_invalid'],
  ['a@example.com\n', 'email_invalid'],
])('%j is refused as %s', async (email, code) => {
  await add('safety@example.com')
  await expect(add(email)).rejects.toMatchObject({ code })
})

test('confirmation mails are throttled, also across removing and adding', async () => {
  const recipient = await newRecipient(supervisor, { agrees: false })
  const resend = () => supervisor.call(resendToRecipient, { params: recipient })
  await resend()
  await resend()
  await expect(resend()).rejects.toMatchObject({ code: 'too_many_tries' })
  await supervisor.call(removeRecipient, { params: recipient })
  await expect(add(recipient.email)).rejects.toMatchObject({ code: 'too_many_tries' })
  server.clock.advance(3601)
  expect((await add(recipient.email)).items).toMatchObject([{ status: 'pending' }])
})

test('only its own supervisor changes a recipient', async () => {
  const params = await newRecipient(supervisor)
  const body = { cadence: 'monthly', language: 'ko' }
  const [manager, stranger] = [await newManager(supervisor), await newSupervisor(server)]
  for (const route of [updateRecipient, resendToRecipient, removeRecipient]) {
    await expect(manager.call(route, { params, body })).rejects.toMatchObject({ status: 403 })
    await expect(stranger.call(route, { params, body })).rejects.toMatchObject({ status: 404 })
  }
  const { items } = await supervisor.call(updateRecipient, { params, body })
  expect(items).toMatchObject([{ ...body, status: 'confirmed' }])
})

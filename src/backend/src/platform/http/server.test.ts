import { getDocument } from '@musarok/domain/documents/routes'
import { sql } from 'kysely'
import { afterAll, expect, test } from 'vitest'
import { newDraft, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { showQr } from '../../../../../test/support/signing'
import { factsOf, openLog } from '../log'

const lines: string[] = []
const log = openLog('debug', { write: (line) => lines.push(line) })
const server = await startTestServer({ services: { log } })
afterAll(() => server.close())

test("an answer carries the id of its log line, which names the route's pattern", async () => {
  const member = await newSupervisor(server)
  const { headers } = await member.send(getDocument, { params: await newDraft(member) })
  await expect
    .poll(() => lines.map((line) => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({ reqId: headers.get('x-request-id'), route: getDocument.path })
    )
})

test('a failing write logs where it failed, and no token, name or row', async () => {
  const member = await newSupervisor(server)
  const qr = await showQr(member, (await newDraft(member)).id)
  await sql`alter table signatures add constraint broken check (false)`.execute(server.services.db)

  await expect(qr.submit({ name: '홍길동' })).rejects.toMatchObject({ code: 'server_error' })
  expect(lines.join()).toContain('signatures broken')
  for (const secret of ['홍길동', qr.token, member.token])
    expect(lines.join()).not.toContain(secret)
})

test('an error that quotes its input is logged without it', async () => {
  const failures = await Promise.allSettled([
    sql`select ${'홍길동'}::uuid`.execute(server.services.db),
    new Response('홍길동').json(),
  ])
  for (const { reason } of failures) {
    expect(reason.message).toContain('홍길동')
    expect(JSON.stringify(factsOf(new Error('Failed', { cause: reason })))).not.toContain('홍')
  }
})

test('a malformed address gets our own refusal', async () => {
  const response = await fetch(`${server.url}/documents/%E0%A4%A`)
  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_request'])
})

test('polls that share a query each get their own answer', async () => {
  const members = [await newSupervisor(server), await newSupervisor(server)]
  const drafts = await Promise.all(members.map((member) => newDraft(member)))
  const polls = Array.from({ length: 40 }, (_, index) => [index % 2, (index >> 1) % 2])
  const answers = await Promise.all(
    polls.map(([who, what]) =>
      members[who].call(getDocument, { params: drafts[what] }).catch(({ code }) => code)
    )
  )
  expect(answers).toEqual(polls.map(([who, what]) => (who === what ? drafts[what] : 'not_found')))
})

test('OpenAPI describes every route, with its upload or its file', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json()
  for (const { method, path, summary, form, produces, response } of server.routes) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
    expect(operation.summary).toBe(summary)
    if (form) {
      const { properties } = operation.requestBody.content['multipart/form-data'].schema
      expect(Object.keys(properties)).toEqual([...Object.keys(form.shape), 'file'])
    }
    const type = produces ?? (response && 'application/json')
    if (type) expect(Object.keys(operation.responses[200].content)).toEqual([type])
    else expect(operation.responses[204]).not.toHaveProperty('content')
  }
})

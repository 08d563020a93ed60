import { getDocument } from '@musarok/domain/documents/routes'
import { test as base } from 'vitest'
import { newSupervisor } from './fixtures'
import { openApp } from './phone'
import { startTestServer } from './server'

/** Each test gets a new organisation and a phone. No worker runs, so sealed audio stays sealed. */
export const test = base
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  .extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await startTestServer()
    onCleanup(() => server.close())
    return server
  })
  .extend('member', ({ server }) => {
    server.clock.reset()
    return newSupervisor(server)
  })
  .extend('app', async ({ member }, { onCleanup }) => {
    const app = await openApp(member)
    onCleanup(() => app.close())
    return app
  })
  /** A draft that the phone has made and the server has. */
  .extend('id', async ({ app, member }) => {
    const id = app.outbox.createDocument({ siteId: member.siteId, type: 'tbm' })
    await app.outbox.whenCreated(id)
    return id
  })
  .extend(
    'read',
    ({ member }) =>
      (id: string) =>
        member.call(getDocument, { params: { id } })
  )

import { deleteDocument, getDocument } from '@musarok/domain/documents/routes'
import { edit, newFilledDraft } from '../support/documents'
import { newManager, newSupervisor } from '../support/fixtures'
import { expect, test } from './support/test'

async function recordOffline(phone) {
  await expect(phone.text('No records yet — start your first meeting')).toBeVisible()
  await phone.set({ airplane: true })
  await phone.button('New meeting').click()
  await expect(phone.text(/^Recording$/)).toBeVisible()
  await phone.advance(40)
  await phone.button('Stop').click()
  await expect(phone.text('Will process when online')).toBeVisible()
}

/** Opens a draft, and types into it with no network. */
async function typeOffline(phone, member, text) {
  const document = await newFilledDraft(member, { fields: { workSummary: 'Pour the slab' } })
  await phone.open(member)
  await phone.button(/^Pour the slab/).click()
  await expect(phone.field('Work summary')).toBeVisible()
  await phone.set({ airplane: true })
  await phone.field('Work summary').fill(text)
  return document
}

test('check 3: a meeting recorded offline becomes a draft once the network returns', async ({
  phone,
  server,
}) => {
  await phone.open(await newSupervisor(server))
  await recordOffline(phone)
  await phone.screenshot('offline-processing')
  const shared = await phone.sharedFile(() => phone.button('Share recording').click())
  expect(shared.bytes.length).toBeGreaterThan(10_000)

  await phone.kill()
  await expect(phone.text('Will process when online').first()).toBeVisible()
  await expect(phone.text('Recorded, not sent yet')).toBeVisible()
  await phone.screenshot('offline-home')
  await phone.button(/Will process when online/).click()

  await phone.set({ airplane: false })
  await expect(phone.button('Finalize')).toBeVisible()
  await expect(phone.text('비계 해체').first()).toBeVisible()
})

test('a conflict shows both texts, and can keep both', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  const document = await typeOffline(phone, member, 'Pour the slab\nCure it under sheets')
  await edit(member, document, { fields: { workSummary: 'Pour the slab\nBook the pump for 9:00' } })

  await phone.set({ airplane: false })
  await expect(phone.button('Compare')).toBeVisible()
  await phone.screenshot('conflict-editor')
  await phone.button('Compare').click()

  const version = (name) => phone.page.getByRole('group', { name })
  await expect(version('Typed on this phone')).toContainText('Cure it under sheets')
  await expect(version('Changed elsewhere')).toContainText('Book the pump for 9:00')
  await phone.screenshot('conflict')
  await phone.button('Keep both').click()
  await phone.button('Done').click()

  const both = 'Pour the slab\nBook the pump for 9:00\nCure it under sheets'
  await expect(phone.field('Work summary')).toHaveValue(both)
  await expect
    .poll(() => member.call(getDocument, { params: document }))
    .toMatchObject({ fields: { workSummary: both } })
})

test('text for a document that was deleted elsewhere can be shared, then discarded', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  const document = await typeOffline(phone, member, 'Pour the slab before the rain')
  await member.call(deleteDocument, { params: document })

  await phone.set({ airplane: false })
  await phone.button('Review').click()
  await phone.button('Share').click()
  expect((await phone.state()).sharedText).toContain('Pour the slab before the rain')
  await phone.screenshot('refused')

  await phone.button('Discard').click()
  await phone.answer('Discard')
  await phone.screenshot('refused-settled')
  await phone.button('Done').click()
  await expect(phone.text('No records yet — start your first meeting')).toBeVisible()
})

test('a manager who has lost access can still share an unsent recording', async ({
  phone,
  server,
}) => {
  const manager = await newManager(await newSupervisor(server))
  await phone.open(manager)
  await recordOffline(phone)
  await server.services.db
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', manager.id)
    .execute()

  await phone.set({ airplane: false })
  await expect(phone.text('A recording was not sent')).toBeVisible()
  await phone.kill()

  const shared = await phone.sharedFile(() => phone.button('Share recording').click())
  expect(shared.bytes.length).toBeGreaterThan(10_000)
  await phone.screenshot('stranded')
})

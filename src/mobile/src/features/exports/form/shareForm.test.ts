import { finalizeDocument, getDocument } from '@musarok/domain/documents/routes'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { attachPhoto, newFilledDraft } from '../../../../../../test/support/documents'
import { newSupervisor } from '../../../../../../test/support/fixtures'
import { openWorkbook } from '../../../../../../test/support/forms'
import { openApp, queuePhoto } from '../../../../../../test/support/phone'
import { startTestServer, type TestServer } from '../../../../../../test/support/server'
import { sign, submission } from '../../../../../../test/support/signing'
import { signatureImagesOf } from '../../signing/api/images'
import { gatherDocument } from './gather'
import { shareForm } from './shareForm'

let server: TestServer
beforeAll(async () => void (server = await startTestServer()))
afterAll(() => server.close())

async function openPhone() {
  const member = await newSupervisor(server)
  const app = await openApp(member)
  onTestFinished(app.close)

  async function exportOffline(id: string) {
    app.setOnline(false)
    await shareForm(app.session, await gatherDocument(app.session, app.outbox.view(id)))
    return openWorkbook(app.phone.shared.at(-1).content)
  }
  return { member, app, exportOffline }
}

test('a draft that never left the phone exports with its photo and its signature', async () => {
  const { member, app, exportOffline } = await openPhone()
  app.setOnline(false)
  const id = app.outbox.createDocument({ siteId: member.siteId, type: 'tbm' })
  await queuePhoto(app, id)
  app.outbox.addSignature(id, {
    ...submission({ name: '王伟' }),
    signedAt: new Date().toISOString(),
  })

  const { values, images } = await exportOffline(id)

  expect(values).toContain('王伟')
  expect([images('jpeg').length, images('png').length]).toEqual([1, 1])
  expect(app.phone.files.size).toBe(1)
})

test('a form exports as final when the signal goes right after Finalize', async () => {
  const { member, app, exportOffline } = await openPhone()
  const { id } = await newFilledDraft(member)
  await sign(member, id)
  const final = await member.call(finalizeDocument, { params: { id } })
  await signatureImagesOf(app.session, final)
  app.outbox.documents.remember(final)

  const { sheets } = await exportOffline(id)
  expect(sheets[0].headerFooter.oddFooter).toContain(final.finalization.sha256.slice(0, 12))
})

test.each([
  ['photo', attachPhoto],
  ['signature', sign],
])('nothing is shared while a %s is only on the server', async (_, add) => {
  const { member, app, exportOffline } = await openPhone()
  const { id } = await newFilledDraft(member)
  await add(member, id)
  await app.outbox.documents.refresh(id)

  await expect(exportOffline(id)).rejects.toMatchObject({ code: 'unreachable' })
  expect(app.phone.shared).toEqual([])
})

test('a full phone says how much room is missing', async () => {
  const { member, app, exportOffline } = await openPhone()
  const id = app.outbox.createDocument({ siteId: member.siteId, type: 'training' })
  app.phone.freeBytes = 1000
  await expect(exportOffline(id)).rejects.toMatchObject({
    code: 'export_needs_space',
    details: { megabytes: 1 },
  })
})

test("the moment of an import is not printed as the meeting's time", async () => {
  const { member, app, exportOffline } = await openPhone()
  const { id } = await newFilledDraft(member)
  await app.outbox.documents.refresh(id)
  const { recordings } = app.outbox
  const recordingId = recordings.begin(id, 'ko', 'file')
  app.phone.files.set('memo.aac', Buffer.alloc(90_000))
  recordings.addSegment(recordingId, { name: 'memo.aac', mimeType: 'audio/aac' })
  recordings.finish(recordingId, 0)
  const stored = async () => (await member.call(getDocument, { params: { id } })).recordings
  await app.until(async () => (await stored()).length > 0)

  expect(await stored()).toMatchObject([{ isImported: true }])
  expect((await exportOffline(id)).text).not.toContain('~')
})

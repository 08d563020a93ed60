import { randomBytes } from 'node:crypto'
import { deleteDocument, listDocuments } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { expect } from 'vitest'
import { newSupervisor } from '../../../../../test/support/fixtures'
import { test } from '../../../../../test/support/outbox'
import { queueAudio } from '../../../../../test/support/phone'
import { storedAudio } from '../../../../../test/support/recordings'
import { shareFiles } from './share'
import { noteShutOut, strandedRecordings } from './stranded'

const PIECE = /^POST \/recordings$/

const decodeAs = (server, id, state) =>
  server.services.db.updateTable('recordings').set({ state }).where('id', '=', id).execute()

async function expectOnServer(server, recordingId, audio) {
  const segments = await storedAudio(server, recordingId)
  expect(segments.map((segment) => segment.equals(audio))).toEqual([true])
}

async function startRecording(app, documentId) {
  const { recordings } = app.outbox
  const { recorder } = app.session.device
  const recordingId = recordings.begin(documentId, 'ko')
  recordings.addSegment(recordingId, { name: 'live.aac', mimeType: 'audio/aac' })
  recorder.onTick(({ positionMs }) => recordings.tick(recordingId, positionMs / 1000))
  await recorder.start('live.aac')
  await app.until(() => app.items().some((item) => item.segments?.[0].sent > 60_000))
  return recordingId
}

test('recorded offline, then restarted and reconnected: it goes with no tap', async ({
  app,
  member,
  server,
}) => {
  app.setOnline(false)
  const id = app.outbox.createDocument({ siteId: member.siteId, type: 'tbm' })
  const { recordingId, audio } = queueAudio(app, id)

  app.restart()
  expect(app.status(id)).toMatchObject({ phase: 'offline', hasAudio: true })
  expect(app.outbox.view(id)).toMatchObject({ status: 'processing', recordedSeconds: 50 })
  app.setOnline(true)

  // The phone's clock stands still here, so no backoff is waited out.
  await expect.poll(() => app.status(id).phase).toBe('sent')
  await expectOnServer(server, recordingId, audio)
})

test('with the screen off, the ticks alone send the growing file', async ({ app, id, server }) => {
  app.phone.setActive(false)
  app.link.failOnce(PIECE, 'badGateway')

  const [held] = await storedAudio(server, await startRecording(app, id))

  expect(held.equals(app.phone.files.get('live.aac').subarray(0, held.length))).toBe(true)
  await expect(app.outbox.flush(id)).rejects.toMatchObject({ code: 'document_processing' })
})

test("when the file's first bytes change at Stop, the server ends with the closed file", async ({
  app,
  id,
  server,
}) => {
  app.phone.onClose = (content) => Buffer.concat([Buffer.from('head'), content.subarray(4)])
  const recordingId = await startRecording(app, id)

  await app.session.device.recorder.stop()
  app.outbox.recordings.finish(recordingId, 12)
  await app.reaches(id, 'sent')

  await expectOnServer(server, recordingId, app.phone.files.get('live.aac'))
})

test('when every first reply is lost, there is one document and no doubled audio', async ({
  app,
  member,
  server,
}) => {
  let count = 0
  app.link.fault = () => (count++ % 2 === 0 ? 'loseReply' : undefined)
  const id = app.outbox.createDocument({ siteId: member.siteId, type: 'tbm' })
  const { recordingId, audio } = queueAudio(app, id)

  await app.reaches(id, 'sent')

  expect((await member.call(listDocuments)).items).toMatchObject([{ id }])
  await expectOnServer(server, recordingId, audio)
  const pieces = app.link.requests.filter(({ url }) => url === '/recordings')
  expect(pieces.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(audio.length * 1.05)
})

test('the audio stays on the phone until the server has decoded it', async ({
  app,
  id,
  server,
}) => {
  const { recordingId, name } = queueAudio(app, id)
  await app.outbox.flush(id)
  app.restart()
  await app.until(() => app.link.requests.filter(({ url }) => url.endsWith('/seal')).length > 2)
  expect(app.phone.files.has(name)).toBe(true)

  await decodeAs(server, recordingId, 'stored')
  await app.drained()

  expect(app.phone.files.has(name)).toBe(false)
  expect([...app.phone.storage.keys()].filter((key) => key.includes('.outbox.'))).toEqual([])
})

test('a server that has lost a sealed recording gets it again', async ({ app, id, server }) => {
  const { recordingId, audio } = queueAudio(app, id)
  await app.outbox.flush(id)
  await server.services.db.deleteFrom('recordings').where('id', '=', recordingId).execute()

  await app.until(() => app.items()[0].mismatches === 1 && app.items()[0].seal)

  await expectOnServer(server, recordingId, audio)
})

test('audio that the server cannot read is kept until the user discards it', async ({
  app,
  id,
  server,
}) => {
  const { recordingId, name } = queueAudio(app, id, randomBytes(100))
  await app.outbox.flush(id)
  await decodeAs(server, recordingId, 'unreadable')

  await app.reaches(id, 'refused')
  expect(app.status(id).refusal.code).toBe('recording_unreadable')
  await app.outbox.flush(id)
  expect(app.phone.files.has(name)).toBe(true)

  app.outbox.discard(app.items()[0])
  await app.until(() => app.items().length === 0)
  expect(app.phone.files.has(name)).toBe(false)
})

test('audio for a document that was deleted elsewhere can still be shared', async ({
  app,
  id,
  member,
}) => {
  await member.call(deleteDocument, { params: { id } })
  const { audio } = queueAudio(app, id, randomBytes(100))

  await expect(app.outbox.flush(id)).rejects.toMatchObject({ code: 'document_deleted' })
  await shareFiles(app.session.device, app.items())

  const title = expect.stringMatching(/^Toolbox meeting minutes [\d-]+\.aac$/)
  expect(app.phone.shared).toEqual([{ title, content: audio }])
})

test('after expiry the audio waits, and goes by itself after a purchase', async ({
  app,
  id,
  member,
  server,
}) => {
  server.clock.advance(LIMITS.trialSeconds + 1)
  const { recordingId, audio } = queueAudio(app, id)
  await app.reaches(id, 'needsPurchase')

  await server.services.db
    .updateTable('organizations')
    .set({ subStatus: 'active', accessEndsAt: new Date('2099-01-01') })
    .where('id', '=', member.orgId)
    .execute()

  await app.reaches(id, 'sent')
  await expectOnServer(server, recordingId, audio)
})

test('discarding removes the audio at both ends, with a document that holds nothing else', async ({
  app,
  id,
  read,
}) => {
  const recordingId = await startRecording(app, id)
  await app.session.device.recorder.stop()
  app.outbox.recordings.discard(recordingId)
  await app.outbox.flush(id)

  await expect(read(id)).rejects.toMatchObject({ status: 410 })
  expect(app.phone.files.size).toBe(0)
})

test('text typed after a discard keeps the document', async ({ app, id, read }) => {
  app.setOnline(false)
  app.outbox.recordings.discard(queueAudio(app, id).recordingId)
  app.outbox.edit(id, { fields: { place: '정문 앞' } })
  app.setOnline(true)
  await app.drained()

  expect(await read(id)).toMatchObject({ status: 'draft', fields: { place: '정문 앞' } })
})

test('a user whom the server shut out can share unsent audio, until someone signs in', async ({
  app,
  id,
  member,
  server,
}) => {
  const { device } = app.session
  await server.services.db
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', member.id)
    .execute()
  const { recordingId } = queueAudio(app, id)
  await app.until(() => !app.session)
  expect(strandedRecordings(device, false)).toEqual([])

  noteShutOut(device)
  expect(strandedRecordings(device, false)).toMatchObject([{ id: recordingId }])

  await app.signIn(await newSupervisor(server))
  await app.actions.signOut()
  expect(strandedRecordings(device, false)).toEqual([])
})

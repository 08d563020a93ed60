import { randomBytes, randomUUID } from 'node:crypto'
import { getAccount } from '@musarok/domain/accounts/routes'
import { deleteDocument, editDocument, getDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { discardRecording } from '@musarok/domain/recordings/routes'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { newFinalDocument } from '../../../../../test/support/documents'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { newRecording, storedAudio, uploadRecording } from '../../../../../test/support/recordings'
import { startTestServer } from '../../../../../test/support/server'

const audio = randomBytes(400)
let server, member, documentId

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())
beforeEach(async () => {
  server.clock.reset()
  member = await newSupervisor(server)
  documentId = (await newDraft(member)).id
})

const read = (id = documentId) => member.call(getDocument, { params: { id } })
const discard = ({ id }, query = {}, by = member) =>
  by.call(discardRecording, { params: { documentId, id }, query })

test('after expiry a recording that the server knows finishes, and a new one waits', async () => {
  const [known, unknown] = [newRecording(member, documentId), newRecording(member, documentId)]
  await known.send(audio.subarray(0, 100))
  server.clock.advance(LIMITS.trialSeconds + 1)

  await known.send(audio)
  expect(await known.seal([audio])).toMatchObject({ state: 'sealed' })
  await expect(unknown.send(audio)).rejects.toMatchObject({ status: 402 })
  await expect(unknown.seal([audio])).rejects.toMatchObject({ status: 402 })
})

test('late audio for a final document is stored, and its form stays as it was', async () => {
  const { recordings, ...before } = await newFinalDocument(member)

  const id = await uploadRecording(member, before.id, audio)

  expect(await storedAudio(server, id)).toEqual([audio])
  expect(await read(before.id)).toMatchObject(before)
})

test('audio for a deleted document gets 410', async () => {
  const recording = newRecording(member, documentId)
  await recording.send(audio.subarray(0, 100))
  await member.call(deleteDocument, { params: { id: documentId } })

  await expect(recording.send(audio)).rejects.toMatchObject({ code: 'document_deleted' })
  await expect(recording.seal([audio])).rejects.toMatchObject({ code: 'document_deleted' })
  expect(await storedAudio(server, recording.id)).toEqual([])
})

test("another site's or organisation's recording cannot be reached", async () => {
  const { id, send } = newRecording(member, documentId)
  await send(audio.subarray(0, 100))

  for (const stranger of [await newManager(member), await newSupervisor(server)]) {
    const own = await newDraft(stranger)
    for (const through of [documentId, own.id]) {
      const theirs = newRecording(stranger, through, { id })
      const params = { documentId: through, id }
      await expect(theirs.send(audio)).rejects.toMatchObject({ status: 404 })
      await expect(theirs.seal([audio])).rejects.toMatchObject({ status: 404 })
      await expect(stranger.call(discardRecording, { params })).rejects.toMatchObject({
        status: 404,
      })
    }
  }
  expect(await storedAudio(server, id)).toEqual([audio.subarray(0, 100)])
})

test('the site keeps the language of its latest recording, not of the latest upload', async () => {
  const spoken = async () => (await member.call(getAccount)).membership.sites[0].spokenLanguage
  const { id, send } = newRecording(member, documentId)
  await send(audio)

  await newRecording(member, documentId, { id, language: 'en' }).seal([audio])
  expect(await spoken()).toBe('en')
  expect((await read()).recordings).toMatchObject([{ language: 'en' }])

  await uploadRecording(member, documentId, audio, { startedAt: '2020-01-01T00:00:00Z' })
  expect(await spoken()).toBe('en')
})

test('discarding deletes a document that holds nothing else', async () => {
  const recording = newRecording(member, documentId)
  await recording.send(audio)

  expect(await discard(recording)).toEqual({ document: null })
  await expect(read()).rejects.toMatchObject({ status: 410 })
})

test('discarding leaves a draft where there is text, and a late piece brings nothing back', async () => {
  const recording = newRecording(member, documentId)
  await recording.send(audio)
  const changes = { fields: { place: '3층' } }
  const body = { editId: randomUUID(), baseRevision: 0, changes }
  await member.call(editDocument, { params: { id: documentId }, body })
  expect(await read()).toMatchObject({ status: 'processing' })

  const { document } = await discard(recording)

  expect(document).toMatchObject({ status: 'draft', recordings: [], ...changes })
  expect(await discard(recording)).toEqual({ document })
  await expect(recording.send(audio)).rejects.toMatchObject({ code: 'recording_discarded' })
})

test('discarding keeps an empty document for which the phone holds more', async () => {
  const { document } = await discard(newRecording(member, documentId), { ifEmpty: 'keep' })
  expect(document).toMatchObject({ status: 'draft' })
})

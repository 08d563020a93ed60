import { readdir } from 'node:fs/promises'
import { deleteDocument } from '@musarok/domain/documents/routes'
import { retryProcessing } from '@musarok/domain/processing/routes'
import { expect, test, vi } from 'vitest'
import { scriptedAudio } from '../../../../../test/fakes/speech'
import { newDraft } from '../../../../../test/support/fixtures'
import { hazardsOf, processingSuite } from '../../../../../test/support/processingSuite'
import { SpeechError } from '../../speech/errors'
import { MinutesError } from '../minutes/writer'
import { sweep } from './sweep'

const suite = processingSuite()
const { speech } = suite
const audio = scriptedAudio(70, { 1: 'early', 65: 'late' })

test('silence gives an empty form and "no speech", and Retry can change the language', async () => {
  const draft = await suite.process(scriptedAudio(20))
  expect(draft).toMatchObject({ status: 'draft', problem: 'noSpeech', hazards: [], transcript: '' })

  const again = await suite.retry(draft.id, { language: 'en' })
  expect(again.recordings).toMatchObject([{ language: 'en' }])
  expect(speech.heard.map(({ language }) => language)).toEqual(['ko', 'en'])
})

test('with no model the draft says so, its audio is stored, and Retry fills it', async () => {
  speech.onPrepare = () => Promise.reject(new SpeechError('model_unavailable', 'No route to host'))
  const draft = await suite.process(audio)
  expect(draft).toMatchObject({
    problem: 'modelUnavailable',
    hazards: [],
    recordedSeconds: 70,
    recordings: [{ state: 'stored' }],
  })

  speech.reset()
  expect(await suite.retry(draft.id)).toMatchObject({ problem: null, transcript: 'early\nlate' })
})

test('a recogniser that fails leaves the transcript so far, and Retry goes on from there', async () => {
  speech.onWindow = ({ from }) =>
    from >= 60 && Promise.reject(new SpeechError('recognition_failed', 'No answer'))
  const draft = await suite.process(audio)
  expect(draft).toMatchObject({ problem: 'speechFailed', transcript: 'early', hazards: [] })

  speech.reset()
  expect(hazardsOf(await suite.retry(draft.id))).toEqual(['early', 'late'])
  expect(speech.heard).toMatchObject([{ from: 60 }])
})

test('a writer that fails leaves the whole transcript, and Retry only writes', async () => {
  suite.write.mockRejectedValueOnce(new MinutesError('minutes_timed_out', 'No answer'))
  const draft = await suite.process(audio)
  expect(draft).toMatchObject({ problem: 'minutesFailed', transcript: 'early\nlate', hazards: [] })

  speech.reset()
  expect(hazardsOf(await suite.retry(draft.id))).toEqual(['early', 'late'])
  expect(speech.heard).toEqual([])
})

test('a writer that hangs holds up no other meeting', async () => {
  const gate = suite.gate()
  suite.write.mockImplementationOnce(gate.wait)
  const stuck = await suite.upload(audio)
  await gate.reached()
  expect((await suite.process(audio)).problem).toBeNull()
  expect((await suite.read(stuck)).processing.stage).toBe('writing')
})

test('a passing fault of the file store is tried again', async () => {
  // Keeps the piece from starting any work, so that the fault meets the stopped meeting.
  speech.modelState = { status: 'unavailable', reason: 'Not yet' }
  const bytes = vi.spyOn(suite.server.services.files, 'bytes')
  bytes.mockRejectedValueOnce(new Error('Connection reset'))
  expect(await suite.process(audio)).toMatchObject({ problem: null, transcript: 'early\nlate' })
  expect(bytes.mock.settledResults[0].type).toBe('rejected')
})

test('a fault that does not pass ends in a draft too', async () => {
  const { db, files } = suite.server.services
  const bytes = vi.spyOn(files, 'bytes').mockRejectedValue(new Error('No such key'))
  const id = await suite.upload(audio)
  await db.updateTable('processingTasks').set({ attempts: 100 }).execute()
  expect((await suite.processed(id)).problem).toBe('speechFailed')

  bytes.mockRestore()
  expect(await suite.retry(id)).toMatchObject({ problem: null, recordings: [{ state: 'stored' }] })
})

test('the sweep replaces a job that was lost', async () => {
  const { services, clock } = suite.server
  const send = vi.spyOn(services.jobs, 'send').mockResolvedValue()
  const id = await suite.upload(audio)
  send.mockRestore()
  clock.advance(60)
  await sweep(services)
  expect((await suite.processed(id)).transcript).toBe('early\nlate')
})

test('a draft that is deleted during Retry brings back no row or file', async () => {
  const { db, settings } = suite.server.services
  const { id } = await suite.process(audio)
  const gate = suite.gate()
  speech.onWindow = gate.wait
  await suite.member.call(retryProcessing, { params: { id }, body: {} })
  await gate.reached()
  await suite.member.call(deleteDocument, { params: { id } })
  gate.open()
  await suite.idle()

  for (const table of ['documents', 'recordings', 'transcripts', 'processingTasks'])
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([])
  const files = () => readdir(settings.FILES_DIR, { recursive: true })
  await expect.poll(async () => (await files()).filter((name) => name.includes(id))).toEqual([])
})

test('Retry needs a recording', async () => {
  const { id } = await newDraft(suite.member)
  await expect(suite.retry(id)).rejects.toMatchObject({ code: 'nothing_to_process' })
})

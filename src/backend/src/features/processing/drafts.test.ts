import { finalizeDocument } from '@musarok/domain/documents/routes'
import { getTranscript } from '@musarok/domain/processing/routes'
import { discardRecording } from '@musarok/domain/recordings/routes'
import { describe, expect, test, vi } from 'vitest'
import { scriptedAudio } from '../../../../../test/fakes/speech'
import { edit, hazardRow, newFinalDocument } from '../../../../../test/support/documents'
import { newDraft } from '../../../../../test/support/fixtures'
import { hazardsOf, processingSuite } from '../../../../../test/support/processingSuite'
import { newRecording, storedAudio, uploadRecording } from '../../../../../test/support/recordings'
import { sign } from '../../../../../test/support/signing'
import { sweep } from './sweep'

const suite = processingSuite()
const { speech } = suite
const windows = () => speech.heard.map(({ from, to }) => [from, to])

async function running(audio: Uint8Array, draft = {}) {
  const { id } = await newDraft(suite.member, draft)
  const recording = newRecording(suite.member, id)
  await recording.send(audio)
  return { id, recording }
}

test('a meeting is transcribed as it runs, and Stop leaves only the last stretch', async () => {
  const measure = vi.spyOn(speech, 'measure')
  const audio = scriptedAudio(75, { 3: 'first', 70: 'last' })
  const sent = scriptedAudio(65).length
  const { id, recording } = await running(audio.subarray(0, sent))
  await expect.poll(windows).toHaveLength(2)
  expect((await suite.read(id)).processing.stage).toBe('receiving')

  await recording.send(audio.subarray(sent), { offset: sent })
  await recording.seal([audio])
  const draft = await suite.processed(id)

  expect(windows().flat()).toEqual([0, 30, 30, 60, 60, 75])
  expect(measure).not.toHaveBeenCalled()
  expect(draft).toMatchObject({
    status: 'draft',
    problem: null,
    transcript: 'first\nlast',
    recordedSeconds: 75,
    recordings: [{ state: 'stored', durationSec: 75 }],
  })
})

test('a recording of 3,601 s is accepted, with its hazards at minutes 1, 30 and 59', async () => {
  const draft = await suite.process(scriptedAudio(3601, { 60: 'one', 1800: 'thirty', 3540: 'end' }))
  expect(hazardsOf(draft)).toEqual(['one', 'thirty', 'end'])
  expect(draft).toMatchObject({ problem: null, recordedSeconds: 3601 })
})

test('times run on across the segments of a recording', async () => {
  const draft = await suite.process([
    scriptedAudio(120),
    scriptedAudio(60, { 5: 'after the call' }),
  ])
  const { sentences } = await suite.member.call(getTranscript, { params: draft })
  const where = { recordingId: draft.recordings[0].id, start: 125, end: 126 }
  expect(sentences).toEqual([{ ...where, text: 'after the call', doubtful: false }])
  expect(draft).toMatchObject({ recordedSeconds: 180, hazards: [{ sources: [where] }] })
})

test('a segment that changes at Stop is transcribed afresh', async () => {
  const { id, recording } = await running(scriptedAudio(40, { 1: 'provisional' }))
  await expect.poll(windows).toHaveLength(1)
  const closed = scriptedAudio(40, { 1: 'closed' })
  await recording.seal([closed])
  await recording.send(closed)
  await recording.seal([closed])
  expect((await suite.processed(id)).transcript).toBe('closed')
})

test('a language chosen during the meeting holds from its start', async () => {
  const audio = scriptedAudio(40, { 1: 'said once' })
  const { id, recording } = await running(audio)
  await expect.poll(windows).toHaveLength(1)
  await newRecording(suite.member, id, { id: recording.id, language: 'en' }).seal([audio])
  expect((await suite.processed(id)).transcript).toBe('said once')
  expect(speech.heard.map(({ language, from }) => language + from)).toEqual(['ko0', 'en0', 'en30'])
})

test("the recogniser is hinted from the site's final documents", async () => {
  const hazards = [hazardRow('갱폼 인양 중 추락', '안전대 체결')]
  await newFinalDocument(suite.member, { hazards })
  await newFinalDocument(suite.member, { hazards })
  await suite.process(scriptedAudio(20, { 1: 'said' }))
  expect(speech.heard[0].terms).toContain('갱폼')
  expect(suite.write.mock.lastCall[0].terms).toEqual(speech.heard[0].terms)
})

test('what is typed while the form is being written stays', async () => {
  const gate = suite.gate()
  const write = suite.write.getMockImplementation()
  suite.write.mockImplementation((request) => gate.wait().then(() => write(request)))
  const id = await suite.upload(scriptedAudio(20, { 1: 'said' }))
  await gate.reached()
  await edit(suite.member, await suite.read(id), { hazards: [hazardRow('typed')] })
  gate.open()
  expect(hazardsOf(await suite.processed(id))).toEqual(['typed', 'said'])
})

describe('a training of several recordings', () => {
  const first = scriptedAudio(90, { 1: 'part one' })
  const second = scriptedAudio(30, { 2: 'part two' })

  test('is filled from all of them, also in two languages, and counts their time', async () => {
    const { id, recording } = await running(first, { type: 'training' })
    const next = newRecording(suite.member, id, { language: 'en' })
    await next.send(second)
    await recording.seal([first])
    await expect.poll(async () => hazardsOf(await suite.read(id))).toEqual(['part one'])
    expect((await suite.read(id)).status).toBe('processing')

    await next.seal([second])
    const draft = await suite.processed(id)
    expect(hazardsOf(draft)).toEqual(['part one', 'part two'])
    expect(draft.hazards[1].sources).toEqual([{ recordingId: next.id, start: 2, end: 3 }])
    expect(draft.recordedSeconds).toBe(120)
  })

  test('loses only the one that is too short', async () => {
    const { id } = await suite.process(first)
    await uploadRecording(suite.member, id, scriptedAudio(4))
    const draft = await suite.processed(id)
    expect(draft).toMatchObject({ problem: null, recordedSeconds: 90, transcript: 'part one' })
    expect(draft.recordings).toHaveLength(1)
  })
})

describe('under 10 s', () => {
  const audio = scriptedAudio(9.5)

  test('an empty document is deleted, and the phone hears "Too short"', async () => {
    const { id, recording } = await running(audio)
    await recording.seal([audio]).catch(() => {})
    await expect(suite.processed(id)).rejects.toMatchObject({ code: 'document_deleted' })
    await expect(recording.seal([audio])).rejects.toThrow('Too short')
  })

  test('a signed document becomes a draft', async () => {
    const { id, recording } = await running(audio)
    await sign(suite.member, id)
    await recording.seal([audio])
    expect(await suite.processed(id)).toMatchObject({ recordings: [], signatures: [{}] })
  })
})

test('an import over the limit is refused untranscribed, and kept until it is discarded', async () => {
  vi.spyOn(speech, 'measure').mockResolvedValue(3700)
  const audio = scriptedAudio(20)
  const draft = await suite.process(audio)
  const [{ id, state }] = draft.recordings
  expect([draft.problem, state, draft.recordedSeconds]).toEqual(['tooLong', 'tooLong', 0])
  expect(speech.heard).toEqual([])
  expect((await storedAudio(suite.server, id))[0].equals(audio)).toBe(true)

  await sign(suite.member, draft.id)
  const left = await suite.member.call(discardRecording, { params: { id, documentId: draft.id } })
  expect(left.document.problem).toBeNull()
})

describe('a recording that is never sealed', () => {
  const audio = scriptedAudio(50, { 1: 'arrived', 45: 'late' })
  const sent = scriptedAudio(20).length

  async function abandon() {
    const { id, recording } = await running(audio.subarray(0, sent))
    suite.server.clock.advance(119 * 60)
    await sweep(suite.server.services)
    expect((await suite.read(id)).processing.stage).toBe('receiving')
    suite.server.clock.advance(60)
    await sweep(suite.server.services)
    const sendRest = () => recording.send(audio).then(() => recording.seal([audio]))
    return { draft: await suite.processed(id), sendRest }
  }

  test('makes a draft after two hours, which late audio completes', async () => {
    const { draft, sendRest } = await abandon()
    expect(draft).toMatchObject({ problem: 'audioIncomplete', recordedSeconds: 20 })
    expect(hazardsOf(draft)).toEqual(['arrived'])

    await sendRest()
    const whole = await suite.processed(draft.id)
    expect(whole).toMatchObject({ problem: null, recordedSeconds: 50 })
    expect(hazardsOf(whole)).toEqual(['arrived', 'late'])
  })

  test('late audio is stored, and does not change a final form', async () => {
    const { draft, sendRest } = await abandon()
    await sign(suite.member, draft.id)
    await suite.member.call(finalizeDocument, { params: draft })
    await sendRest()
    await expect
      .poll(() => suite.read(draft.id))
      .toMatchObject({ recordings: [{ state: 'stored' }] })
    await suite.idle()
    expect(await suite.read(draft.id)).toMatchObject({
      status: 'final',
      transcript: 'arrived',
      recordedSeconds: 20,
    })
  })
})

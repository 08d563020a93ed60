import { setImmediate as settle } from 'node:timers/promises'
import { openSession } from '@musarok/backend/features/accounts/sessions'
import { signOut } from '@musarok/domain/accounts/routes'
import { getDocument, listDocuments } from '@musarok/domain/documents/routes'
import fc from 'fast-check'
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest'
import { createScriptedSpeech } from '../../../../../test/fakes/speech'
import { newSupervisor, type TestMember } from '../../../../../test/support/fixtures'
import { openApp, type TestApp } from '../../../../../test/support/phone'
import { whenProcessed } from '../../../../../test/support/processing'
import { storedAudio } from '../../../../../test/support/recordings'
import { startTestServer, type TestServer } from '../../../../../test/support/server'
import { sign } from '../../../../../test/support/signing'
import { isRightlyTooShort } from './handOver'
import { startRecorder } from './recorder'
import { secondsLeft } from './state'

const BYTES_PER_SECOND = 20

let server: TestServer
let member: TestMember
let app: TestApp

beforeAll(async () => {
  const speech = createScriptedSpeech({ bytesPerSecond: BYTES_PER_SECOND })
  server = await startTestServer({ workers: true, services: { speech } })
})
beforeEach(async () => {
  member = await newSupervisor(server)
  app = await openApp(member, [startRecorder])
  app.phone.sound = (milliseconds) => Buffer.alloc((milliseconds / 1000) * BYTES_PER_SECOND)
})
afterEach(async () => {
  await app.close()
  vi.restoreAllMocks()
})
afterAll(() => server.close())

const recorder = () => app.session.service(startRecorder)
const state = () => recorder().store.getState()
const alerts = () => app.phone.notifier.shown.map(({ title }) => title)
const documents = async () => (await member.call(listDocuments)).items

async function start(plan = {}) {
  await recorder().start({ type: 'tbm', siteId: member.siteId, language: 'ko', ...plan })
  return state().recording
}

async function pass(seconds: number) {
  await settle()
  for (let second = 0; second < seconds; second++) {
    app.phone.advance(1000, 1000)
    await settle()
  }
}

async function draftOf({ documentId }) {
  await app.drained()
  return whenProcessed(member, documentId)
}

describe('starting', () => {
  test('goes from the permission to the app in front, the indicator and the microphone', async () => {
    const { permissions, recorder: microphone, recordingIndicator } = app.session.device
    vi.spyOn(permissions, 'request').mockImplementation(async () => {
      app.phone.setActive(false)
      return 'granted'
    })
    const show = vi.spyOn(recordingIndicator, 'show')
    const open = vi.spyOn(microphone, 'start')
    const started = start()
    await pass(3)
    expect(show).not.toHaveBeenCalled()

    app.phone.setActive(true)
    await started
    expect(show).toHaveBeenCalledBefore(open)
    expect(state().phase).toBe('recording')
    expect(app.phone.notifier.permissionRequests).toBe(1)
  })

  test.each([
    ['denied', { permission: 'blocked' }],
    ['noSpace', { freeBytes: 1000 }],
    ['microphoneBusy', { isInCall: true }],
  ])('says %s, and leaves no document', async (startFailure, conditions) => {
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {})
    Object.assign(app.phone, conditions)
    await start({ changes: { fields: { topic: 'Ladders' } } })
    await app.drained()
    expect(state()).toMatchObject({ phase: 'idle', startFailure })
    expect(app.phone.indicator).toBeUndefined()
    expect(await documents()).toEqual([])
  })
})

describe('with the screen off', () => {
  test('it records and sends for 10 minutes, until Stop in the notification', async () => {
    const recording = await start()
    app.phone.setActive(false)
    await pass(600)
    expect(state()).toMatchObject({ phase: 'recording', seconds: 600 })
    expect(app.phone.indicator.body).toBe('50 min left')
    await app.until(async () => {
      const [sent = []] = await storedAudio(server, recording.id)
      return sent.length >= 600 * BYTES_PER_SECOND
    })

    const { seconds } = state()
    app.phone.pressIndicatorStop()
    await settle()
    expect(app.phone.indicator.body).toBe('Sending the last part')
    await expect.poll(() => app.phone.indicator).toBeUndefined()
    app.phone.setActive(true)
    expect((await draftOf(recording)).recordedSeconds).toBe(seconds)
  })

  test('it warns at 5:00 left and stops at 0', async () => {
    const recording = await start()
    app.phone.setActive(false)
    await pass(3299)
    expect(alerts()).toEqual([])
    await pass(1)
    expect(alerts()).toEqual(['Under 5 minutes left'])
    await pass(330)
    expect(state()).toMatchObject({ phase: 'idle', ending: { result: 'saved', cause: 'limit' } })
    expect(alerts()).toHaveLength(2)

    app.phone.setActive(true)
    expect((await draftOf(recording)).recordedSeconds).toBe(3600)
  })

  test('a minute at the floor of the meter warns once that nothing is heard', async () => {
    await start()
    app.phone.setActive(false)
    await pass(10)
    app.phone.levelDb = -160
    await pass(59)
    expect(state().hearsNothing).toBe(false)
    await pass(90)
    expect(alerts()).toEqual(['Nothing is being heard'])
    app.phone.levelDb = -30
    await pass(1)
    expect(state().hearsNothing).toBe(false)
  })
})

describe('a call', () => {
  async function callAfterTwoMinutes() {
    const recording = await start()
    await pass(120)
    app.phone.setInCall(true)
    await pass(45)
    return recording
  }

  test('pauses the recording, which then resumes: 3 minutes of audio, 57:00 left', async () => {
    const recording = await callAfterTwoMinutes()
    app.phone.setInCall(false)
    await pass(60)
    expect(secondsLeft(state())).toBe(57 * 60)
    await recorder().finish()
    expect((await draftOf(recording)).recordedSeconds).toBe(180)
  })

  test('that never ends shows as paused, and Stop keeps the first part', async () => {
    const recording = await callAfterTwoMinutes()
    await recorder().resume()
    expect(state()).toMatchObject({ phase: 'paused', pauseReason: 'call' })
    expect(app.phone.indicator.title).toBe('Paused')
    expect(app.phone.notifier.shown).toMatchObject([
      { body: expect.stringMatching('tap to continue') },
    ])
    await recorder().finish()
    expect((await draftOf(recording)).recordedSeconds).toBe(120)
  })

  test('after which a locked phone refuses the microphone continues at a tap', async () => {
    await callAfterTwoMinutes()
    app.phone.setActive(false)
    vi.spyOn(app.session.device.recorder, 'start').mockRejectedValueOnce(new Error('Locked'))
    app.phone.setInCall(false)
    await pass(5)
    expect(app.phone.notifier.shown.at(-1).body).toBe('Tap to continue.')
    app.phone.setActive(true)
    await pass(5)
    expect(state()).toMatchObject({ phase: 'recording', seconds: 125 })
  })

  test('whose end was reported too early still resumes at its real end', async () => {
    await callAfterTwoMinutes()
    vi.spyOn(app.session.device.recorder, 'start').mockRejectedValueOnce(new Error('In a call'))
    app.phone.setInCall(false)
    await pass(5)
    app.phone.setInCall(false)
    await pass(5)
    expect(state()).toMatchObject({ phase: 'recording', seconds: 125 })
  })

  test("does not end the user's own pause", async () => {
    await start()
    await recorder().pause()
    app.phone.setInCall(true)
    app.phone.setInCall(false)
    await pass(5)
    expect(state()).toMatchObject({ phase: 'paused', pauseReason: 'user' })
  })
})

describe('nothing is lost', () => {
  test('when the app is killed at 5:00', async () => {
    const recording = await start()
    await pass(300)
    app.restart()
    await settle()
    expect(recorder().takeRecovered()).toMatchObject([
      { documentId: recording.documentId, seconds: 300 },
    ])
    expect((await draftOf(recording)).recordedSeconds).toBe(300)
  })

  test('when the disk fills', async () => {
    const recording = await start()
    app.phone.freeBytes = 20e6
    await pass(30)
    expect(state()).toMatchObject({ phase: 'recording', isSpaceLow: true })
    vi.spyOn(console, 'warn').mockImplementation(() => {})
    app.phone.freeBytes = 0
    await pass(6)
    expect(state().ending).toMatchObject({ result: 'saved', cause: 'diskFull' })
    expect(alerts()).toEqual(['Storage is almost full', 'Storage is full'])
    expect((await draftOf(recording)).recordedSeconds).toBe(30)
  })

  test('when the server ends the session: it records until Stop', async () => {
    const recording = await start()
    await member.call(signOut)
    await app.actions.refreshAccount()
    await pass(30)
    expect(state().phase).toBe('recording')
    await recorder().finish()
    await app.until(() => !app.session && !app.phone.indicator)

    await app.actions.signIn(await openSession(server.services, member.id))
    await app.drained()
    expect(await storedAudio(server, recording.id)).toEqual([Buffer.alloc(30 * BYTES_PER_SECOND)])
  })

  test('when the user signs out', async () => {
    const { id } = await start()
    await pass(30)
    await app.actions.signOut()

    await app.actions.signIn(await openSession(server.services, member.id))
    await app.drained()
    expect(state().recovered).toHaveLength(1)
    expect(await storedAudio(server, id)).toEqual([...app.phone.recorded.values()])
  })

  test('when the server can read only seconds of a long recording', async () => {
    app.phone.sound = () => Buffer.alloc(1)
    await start()
    await pass(60)
    await recorder().finish()
    await app.drained()
    expect(app.items()).toMatchObject([{ refusal: { code: 'recording_too_short' } }])
    expect(app.items().some(isRightlyTooShort)).toBe(false)
  })

  test('when the ticks stay away', async () => {
    const { id } = await start()
    app.phone.files.set(`${id}-0.aac`, Buffer.alloc(400_000))
    await recorder().finish()
    expect(state().ending.result).toBe('saved')
  })
})

describe('removing', () => {
  test('a recording under 10 s is too short, and its empty document goes', async () => {
    await start()
    await pass(9)
    await recorder().finish()
    await app.drained()
    expect(state().ending.result).toBe('tooShort')
    expect([...(await documents()), ...app.phone.files]).toEqual([])
  })

  test('Discard leaves a signed document as a draft', async () => {
    const { documentId: id } = await start()
    await app.outbox.whenCreated(id)
    await sign(member, id)
    await pass(30)
    await recorder().discard()
    await app.drained()
    const draft = await member.call(getDocument, { params: { id } })
    expect(draft).toMatchObject({ status: 'draft', recordings: [], signatures: [{}] })
  })

  test('deleting the document frees the microphone', async () => {
    const { documentId } = await start()
    app.outbox.deleteDocument(documentId)
    await settle()
    expect([state().phase, app.phone.indicator]).toEqual(['idle', undefined])
  })
})

test('in any order of presses and calls, the time shown is the audio written', async () => {
  app.setOnline(false)
  const steps = {
    start: () => void start(),
    pause: () => void recorder().pause(),
    resume: () => void recorder().resume(),
    call: () => app.phone.setInCall(true),
    hangUp: () => app.phone.setInCall(false),
    wait: () => pass(2),
  }
  const orders = fc.array(fc.constantFrom(...Object.keys(steps)), { maxLength: 30, size: 'max' })
  const property = fc.asyncProperty(orders, async (order) => {
    steps.hangUp()
    await recorder().discard()
    app.phone.recorded.clear()
    await start()
    for (const name of order) await steps[name]()
    await settle()
    const written = Buffer.concat([...app.phone.recorded.values()]).length
    expect(state().seconds).toBe(written / BYTES_PER_SECOND)
    expect(['recording', 'paused']).toContain(state().phase)
    expect(app.outbox.recordings.unfinished()).toHaveLength(1)
  })
  await fc.assert(property, { numRuns: 40 })
})

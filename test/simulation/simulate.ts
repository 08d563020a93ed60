import { deepEqual, equal } from 'node:assert/strict'
import { hash } from 'node:crypto'
import { Readable } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'
import { pickContent } from '@musarok/domain/documents/content'
import { getDocument, listDocuments } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { RECORDED_BYTES_PER_SECOND } from '@musarok/domain/processing/length'
import { startRecorder } from '../../src/mobile/src/features/recorder/recorder'
import { createScriptedSpeech } from '../fakes/speech'
import { newSupervisor } from '../support/fixtures'
import { openApp } from '../support/phone'
import { storedAudio } from '../support/recordings'
import { startTestServer, type TestServer } from '../support/server'
import { createManager } from './manager'
import { scriptFor } from './script'

const MEETINGS_AT_ONCE = 5

const digests = (files: Buffer[]) =>
  files.filter((file) => file.length > 0).map((file) => hash('sha256', file))

/** Holds one scripted meeting, and throws unless all of it reached the server. */
async function holdMeeting(server: TestServer, seed: number, count: (event: string) => void) {
  const script = scriptFor(seed)
  const member = await newSupervisor(server)
  const app = await openApp(member, [startRecorder])
  const { phone, link } = app
  link.fault = () => {
    const fault = script.faults.shift()
    if (fault) count(fault.cutAfter ? 'cutRequest' : fault)
    return fault
  }
  if (script.rewritesHeads)
    phone.onClose = (content) => Buffer.from(content.map((byte, at) => (at < 4 ? 0 : byte)))

  try {
    app.setOnline(!script.startsOffline)
    const recorder = app.session.service(startRecorder)
    await recorder.start({ type: 'tbm', siteId: member.siteId, language: 'ko' })
    const { id: recordingId, documentId: id } = recorder.store.getState().recording
    const { perform, expected } = createManager(app, id)
    await perform({ name: 'wait', milliseconds: (LIMITS.recordingMinSeconds + 2) * 1000 })

    for (const step of [...script.whileRecording, script.ending, ...script.afterwards]) {
      count(step.name)
      await perform(step)
      // Lets requests get under way, so that the next step finds them half done.
      await sleep(3)
    }

    app.setOnline(true)
    phone.setActive(true)
    await app.drained()
    deepEqual(app.items(), [])
    const read = () => member.call(getDocument, { params: { id } })
    await app.until(async () => (await sleep(50, await read())).status === 'draft')

    const document = await read()
    equal((await member.call(listDocuments)).items.length, 1)
    deepEqual(
      document.recordings.map(({ state }) => state),
      ['stored']
    )
    deepEqual(
      digests(await storedAudio(server, recordingId)),
      digests([...phone.recorded.values()])
    )
    deepEqual(
      [...phone.recorded.keys()].filter((name) => phone.files.has(name)),
      []
    )
    deepEqual(pickContent(document, Object.keys(expected.fields)).fields ?? {}, expected.fields)
    deepEqual(
      document.hazards.filter(({ sources }) => sources.length === 0),
      expected.hazards
    )
    deepEqual(
      document.photos.map(({ id, caption }) => ({ id, caption })),
      expected.photos
    )
    deepEqual(document.signatures.map(({ name }) => name).sort(), expected.signatures.sort())
  } finally {
    await app.close()
  }
}

/** Runs the real recorder and outbox against the real server and workers, once for each seed. */
export async function simulate({ firstSeed, runs }: { firstSeed: number; runs: number }) {
  const speech = createScriptedSpeech({ bytesPerSecond: RECORDED_BYTES_PER_SECOND })
  const server = await startTestServer({ workers: true, services: { speech } })
  const failures: { seed: number; reason: string }[] = []
  const events: Record<string, number> = {}
  const count = (event: string) => (events[event] = (events[event] ?? 0) + 1)

  const seeds = Array.from({ length: runs }, (_, run) => firstSeed + run)
  await Readable.from(seeds).forEach(
    (seed) =>
      holdMeeting(server, seed, count).catch(({ stack }) => failures.push({ seed, reason: stack })),
    { concurrency: MEETINGS_AT_ONCE }
  )
  await server.close()
  return { runs, failures, events }
}

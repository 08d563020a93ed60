import { DRAFTED_FIELDS } from '@musarok/domain/minutes/draft'
import { getDocument } from '@musarok/domain/documents/routes'
import { retryProcessing } from '@musarok/domain/processing/routes'
import { sql } from 'kysely'
import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from 'vitest'
import { createScriptedSpeech } from '../fakes/speech'
import { newDraft, newSupervisor, type TestMember } from './fixtures'
import { whenProcessed } from './processing'
import { uploadRecording } from './recordings'
import { startTestServer, type TestServer } from './server'

/** Makes a hazard of every sentence, so that a form shows exactly what reached the writer. */
async function echo({ sentences }) {
  return {
    lines: Object.fromEntries(DRAFTED_FIELDS.map((field) => [field, []])),
    hazards: sentences.map(({ text }, index) => ({
      hazard: text,
      countermeasure: '',
      kind: 'other',
      sentences: [index],
      doubtful: false,
    })),
  }
}

export const hazardsOf = (document) => document.hazards.map(({ hazard }) => hazard)

/** A server with workers, scripted speech and an echoing writer, and a new supervisor for each test. */
export function processingSuite() {
  const speech = createScriptedSpeech()
  const write = vi.fn(echo)
  const gates: (() => void)[] = []

  const suite = {
    speech,
    write,
    server: undefined as TestServer,
    member: undefined as TestMember,

    read: (id: string, member = suite.member) => member.call(getDocument, { params: { id } }),
    processed: (id: string) => whenProcessed(suite.member, id),
    /** A new document with this sealed audio. */
    async upload(audio: Uint8Array | Uint8Array[], member = suite.member) {
      const { id } = await newDraft(member)
      await uploadRecording(member, id, audio)
      return id
    },
    process: async (audio: Uint8Array | Uint8Array[]) => suite.processed(await suite.upload(audio)),
    async retry(id: string, body = {}) {
      await suite.member.call(retryProcessing, { params: { id }, body })
      return suite.processed(id)
    },
    /** Until no task is left, and no job is at work. */
    async idle() {
      const busy = sql`select from processing_tasks union all select from pgboss.job where state = 'active'`
      await expect.poll(async () => (await busy.execute(suite.server.services.db)).rows).toEqual([])
    },
    /** Something for a stand-in to wait at. It opens at the end of the test at the latest. */
    gate() {
      const gate = { isReached: false, open() {}, wait: () => ((gate.isReached = true), opened) }
      const opened = new Promise<void>((resolve) => gates.push((gate.open = resolve)))
      return { ...gate, reached: () => expect.poll(() => gate.isReached).toBe(true) }
    },
  }

  beforeAll(async () => {
    const minutesWriter = { write, prepare: async () => {} }
    suite.server = await startTestServer({ workers: true, services: { speech, minutesWriter } })
  })
  beforeEach(async () => void (suite.member = await newSupervisor(suite.server)))
  afterEach(async () => {
    await suite.server.services.db.deleteFrom('documents').execute()
    gates.splice(0).forEach((open) => open())
    speech.reset()
    write.mockReset()
    vi.restoreAllMocks()
    suite.server.clock.reset()
  })
  afterAll(() => suite.server.close())
  return suite
}

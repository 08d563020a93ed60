import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { getAudioClip, getTranscript } from '@musarok/domain/processing/routes'
import { expect, test } from 'vitest'
import { newDraft, newSupervisor } from '../../../../../test/support/fixtures'
import { processingSuite } from '../../../../../test/support/processingSuite'

const suite = processingSuite()
const sample = await readFile('dev/samples/tbm-en-roofing-01.ogg')
/** An Ogg file that was cut off, as a kill leaves one. */
const torn = sample.subarray(0, sample.length / 8)

test('a file that is not audio gives a draft that says so, also after Retry', async () => {
  const draft = await suite.process(Buffer.from('Date,Site\n2027-01-04,A\n'))
  const refused = { problem: 'audioUnreadable', recordings: [{ state: 'unreadable' }] }
  expect(draft).toMatchObject(refused)
  expect(await suite.retry(draft.id)).toMatchObject(refused)
})

test('a stretch is played as MP3, also across a pause, and only for its own site', async () => {
  const draft = await suite.process([torn, torn])
  const params = { documentId: draft.id, id: draft.recordings[0].id }
  const pause = draft.recordedSeconds / 2
  const query = { start: pause - 2, end: pause + 3 }

  const response = await suite.member.send(getAudioClip, { params, query })
  const clip = Buffer.from(await response.arrayBuffer())
  expect(response.headers.get('content-type')).toBe('audio/mpeg')
  expect(clip.readUInt16BE() & 0xffe6).toBe(0xffe2)
  const file = join(suite.server.services.settings.FILES_DIR, 'clip')
  await writeFile(file, clip)
  expect(await suite.speech.measure(file)).toBeCloseTo(5, 0)

  const stranger = await newSupervisor(suite.server)
  const theirs = await newDraft(stranger)
  const refusals = await Promise.all([
    suite.member.send(getAudioClip, { params, query: { start: 900, end: 905 } }),
    stranger.send(getAudioClip, { params, query }),
    stranger.send(getAudioClip, { params: { ...params, documentId: theirs.id }, query }),
    stranger.send(getTranscript, { params: draft }),
  ])
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404])
})

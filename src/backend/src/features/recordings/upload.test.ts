import { randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readdir, readFile, rm, truncate } from 'node:fs/promises'
import { request } from 'node:http'
import { join } from 'node:path'
import { LIMITS } from '@musarok/domain/limits'
import fc from 'fast-check'
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest'
import { newDraft, newSupervisor } from '../../../../../test/support/fixtures'
import { newRecording, storedAudio } from '../../../../../test/support/recordings'
import { startTestServer } from '../../../../../test/support/server'
import { compactRecording } from './compact'
import { piecesFolder, recordingFolder } from './folders'
import { withSegmentFile } from './segmentFile'
import { segmentsOf } from './segments'

let server, member

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })
  member = await newSupervisor(server)
})
afterAll(() => server.close())
afterEach(() => vi.restoreAllMocks())

async function begin() {
  const { id: documentId } = await newDraft(member)
  const recording = newRecording(member, documentId)
  const folder = recordingFolder({ orgId: member.orgId, id: documentId }, recording.id)
  return { ...recording, documentId, folder }
}

async function filesIn(folder) {
  const options = { recursive: true, withFileTypes: true }
  const entries = await readdir(join(server.env.FILES_DIR, folder), options)
  return entries.filter((entry) => entry.isFile()).map((file) => join(file.parentPath, file.name))
}

async function localCopy(recordingId, act = readFile) {
  const [segment] = await segmentsOf(server.services.db, recordingId)
  return withSegmentFile(server.services, segment.id, ({ path }) => act(path))
}

test('repeats, overlaps and gaps, in any order, leave the start of the file', async () => {
  const audio = randomBytes(60)
  const range = fc.tuple(fc.nat(30), fc.nat(30))
  await fc.assert(
    fc.asyncProperty(fc.array(range, { maxLength: 6 }), async (ranges) => {
      const recording = await begin()
      let held = 0
      for (const [offset, length] of [[0, 10], ...ranges, [5, 55]]) {
        if (offset <= held) held = Math.max(held, offset + length)
        expect(await recording.send(audio.subarray(offset, offset + length), { offset })).toBe(held)
      }
      expect(await recording.seal([audio])).toMatchObject({ state: 'sealed', resend: [] })
      expect(await storedAudio(server, recording.id)).toEqual([audio])
    }),
    { numRuns: 15 }
  )
})

test('the same piece sent eight times at once is stored once', async () => {
  const recording = await begin()
  const audio = randomBytes(50_000)

  const answers = await Promise.all(Array.from({ length: 8 }, () => recording.send(audio)))

  expect(new Set(answers)).toEqual(new Set([audio.length]))
  expect(await filesIn(recording.folder)).toHaveLength(1)
  expect(await recording.seal([audio])).toMatchObject({ state: 'sealed' })
})

test('what arrived of a cut piece is kept, and the upload goes on from there', async () => {
  const { id, documentId, ...recording } = await begin()
  const audio = randomBytes(3_000_000)
  const body = new FormData()
  const form = { id, documentId, language: 'ko', startedAt: new Date().toISOString() }
  for (const entry of Object.entries({ ...form, file: new Blob([audio]) })) body.append(...entry)
  const encoded = new Response(body)
  const headers = {
    authorization: `Bearer ${member.token}`,
    'content-type': encoded.headers.get('content-type'),
  }

  const cutOff = request(`${server.url}/recordings`, { method: 'POST', headers })
  cutOff.write(Buffer.from(await encoded.arrayBuffer(), 0, 2_700_000), () => cutOff.destroy())
  await once(cutOff, 'error')

  const askHeld = () => recording.send(Buffer.alloc(0))
  await expect.poll(askHeld).toBeGreaterThan(2_000_000)
  const offset = await askHeld()
  await recording.send(audio.subarray(offset), { offset })
  expect(await recording.seal([audio])).toMatchObject({ state: 'sealed' })
  expect((await localCopy(id)).equals(audio)).toBe(true)
})

test('the seal reads no audio, and asks again only for the segment that differs', async () => {
  const recording = await begin()
  const [first, growing] = [randomBytes(500), randomBytes(500)]
  const closed = Buffer.concat([Buffer.from('head'), growing.subarray(4)])
  await recording.send(first)
  await recording.send(growing, { segment: 1 })
  const before = await segmentsOf(server.services.db, recording.id)
  const reads = ['bytes', 'stream'].map((name) => vi.spyOn(server.services.files, name))

  expect(await recording.seal([first, closed])).toMatchObject({ state: 'receiving', resend: [1] })
  await recording.send(closed, { segment: 1 })
  expect(await recording.seal([first, closed])).toMatchObject({ state: 'sealed', resend: [] })

  reads.forEach((read) => expect(read).not.toHaveBeenCalled())
  const after = await segmentsOf(server.services.db, recording.id)
  expect(after.map(({ id }, at) => id === before[at].id)).toEqual([true, false])
  expect(await storedAudio(server, recording.id)).toEqual([first, closed])
})

test('a segment that the phone has lost stays on the server', async () => {
  const recording = await begin()
  const audio = randomBytes(500)
  await recording.send(audio)

  expect(await recording.seal([])).toMatchObject({ state: 'sealed' })
  expect(await storedAudio(server, recording.id)).toEqual([audio])
})

test('after the seal a repeat is harmless, and other audio is refused', async () => {
  const recording = await begin()
  const audio = randomBytes(500)
  await recording.send(audio)
  await recording.seal([audio])

  expect(await recording.send(audio)).toBe(500)
  expect(await recording.seal([audio])).toMatchObject({ state: 'sealed' })
  const sealed = { code: 'recording_sealed' }
  await expect(recording.send(audio, { offset: 500 })).rejects.toMatchObject(sealed)
  await expect(recording.seal([randomBytes(500)])).rejects.toMatchObject(sealed)
  expect(await storedAudio(server, recording.id)).toEqual([audio])
})

test('a failing file store acknowledges nothing', async () => {
  const recording = await begin()
  const audio = randomBytes(500)
  vi.spyOn(server.services.files, 'putFile').mockRejectedValueOnce(new Error('a planned failure'))

  await expect(recording.send(audio)).rejects.toMatchObject({ status: 500 })
  expect(await recording.seal([audio])).toMatchObject({ state: 'receiving', resend: [0] })
})

test('each limit is refused by name, and what was sent stays', async () => {
  const recording = await begin()
  const audio = randomBytes(500)
  await recording.send(audio)

  await expect(
    recording.send(audio, { segment: LIMITS.segmentsPerRecording })
  ).rejects.toMatchObject({
    code: 'recording_fragmented',
  })

  const another = () => newRecording(member, recording.documentId, { id: randomUUID() }).send(audio)
  for (let count = 1; count < LIMITS.recordingsPerDocument; count++) await another()
  await expect(another()).rejects.toMatchObject({ code: 'too_many_recordings' })

  const offset = LIMITS.recordingBytes - 1
  await server.services.db
    .updateTable('recordingSegments')
    .set({ bytes: offset })
    .where('recordingId', '=', recording.id)
    .execute()
  await expect(recording.send(audio, { offset })).rejects.toThrow('The limit is 800 MB')
  expect(await storedAudio(server, recording.id)).toEqual([audio])
})

test("a worker's copy of a growing segment fetches each piece once", async () => {
  const recording = await begin()
  const audio = randomBytes(300)
  const fetches = vi.spyOn(server.services.files, 'bytes')

  for (const offset of [0, 100, 200]) {
    await recording.send(audio.subarray(offset, offset + 100), { offset })
    const copies = await Promise.all([localCopy(recording.id), localCopy(recording.id)])
    expect(copies).toEqual(Array(2).fill(audio.subarray(0, offset + 100)))
  }
  expect(fetches).toHaveBeenCalledTimes(3)
})

test('a copy recovers from a failed fetch or a lost file, and a damaged piece is an error', async () => {
  const [recording, damaged] = [await begin(), await begin()]
  const audio = randomBytes(200)
  await recording.send(audio.subarray(0, 100))
  await recording.send(audio.subarray(100), { offset: 100 })
  const { bytes } = server.services.files
  vi.spyOn(server.services.files, 'bytes')
    .mockImplementationOnce(bytes)
    .mockRejectedValueOnce(new Error('no answer'))

  await expect(localCopy(recording.id)).rejects.toThrow('no answer')
  expect(await localCopy(recording.id)).toEqual(audio)
  await localCopy(recording.id, rm)
  expect(await localCopy(recording.id)).toEqual(audio)

  await damaged.send(audio)
  await truncate((await filesIn(damaged.folder))[0], 50)
  await expect(localCopy(damaged.id)).rejects.toThrow('damaged piece')
})

test('compaction leaves one file a segment, also when it runs twice at once', async () => {
  const { id, folder, ...recording } = await begin()
  const [first, second] = [randomBytes(300), randomBytes(100)]
  await recording.send(first.subarray(0, 100))
  await localCopy(id)
  await recording.send(first.subarray(100), { offset: 100 })
  await recording.send(second, { segment: 1 })
  await recording.seal([first, second])
  const sent = vi.spyOn(server.services.jobs, 'send')

  const compact = () => compactRecording(server.services, { recordingId: id, folder })
  await Promise.all([compact(), compact()])
  await compact()

  expect(sent.mock.calls[0][2]).toEqual({ folder: piecesFolder(folder) })
  await server.services.files.removeFolder(piecesFolder(folder))
  expect(await filesIn(folder)).toHaveLength(2)
  expect(await storedAudio(server, id)).toEqual([first, second])
  expect(await localCopy(id)).toEqual(first)
})

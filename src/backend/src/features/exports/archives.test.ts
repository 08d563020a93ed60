import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { finalizeDocument, reopenDocument } from '@musarok/domain/documents/routes'
import { getArchivePart, listArchives, saveArchivePart } from '@musarok/domain/exports/routes'
import { LIMITS } from '@musarok/domain/limits'
import sharp from 'sharp'
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest'
import { askForEverything, askForPack, settled, unpack } from '../../../../../test/support/archives'
import {
  attachPhoto,
  edit,
  newFilledDraft,
  newFinalDocument,
  plainImage,
} from '../../../../../test/support/documents'
import { newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { openWorkbook } from '../../../../../test/support/forms'
import { newRecording } from '../../../../../test/support/recordings'
import { startTestServer, type TestServer } from '../../../../../test/support/server'
import { showQr, sign } from '../../../../../test/support/signing'
import { sha256 } from '../../platform/tokens'
import { buildPart } from './build'
import { purgeArchives } from './purge'
import { archiveFolder } from './scope'

let server: TestServer
beforeAll(async () => void (server = await startTestServer()))
afterAll(() => server.close())
afterEach(() => {
  server.clock.reset()
  vi.restoreAllMocks()
})

const build = ({ id }, { part = 1, isLast = false } = {}) =>
  buildPart(
    server.services,
    { archiveId: id, part },
    { signal: new AbortController().signal, isLast }
  )

async function built(member, request) {
  const archive = await request
  await build(archive)
  return unpack(member, archive)
}

const textOf = (bytes) => Buffer.from(bytes).toString()

async function withOneForm() {
  const member = await newSupervisor(server)
  await newFinalDocument(member, { date: '2026-03-02' })
  return member
}

describe('an inspection pack', () => {
  test("holds the site's final forms of the period as they were finalized, also when expired", async () => {
    const member = await newSupervisor(server, { siteName: 'A동/B동' })
    const fields = { workSummary: '비계 해체' }
    const meeting = await newFinalDocument(member, { date: '2026-06-30', fields })
    await newFinalDocument(member, { date: '2026-01-01', type: 'training', enteredMinutes: 60 })
    await newFinalDocument(member, { date: '2026-07-01' })
    await newFilledDraft(member, { date: '2026-03-03' })
    await newFinalDocument(await newManager(member), { date: '2026-03-03' })
    await server.services.db
      .updateTable('sites')
      .set({ name: '새 이름' })
      .where('id', '=', member.siteId)
      .execute()
    server.clock.advance(LIMITS.trialSeconds + 1)

    const archive = await askForPack(member, '2026-04', { span: 'halfYear' })
    expect(archive).toMatchObject({ status: 'building', done: 0, total: 2, pack: { drafts: 1 } })
    const files = await built(member, archive)

    const minutes = 'TBM 회의록/2026-06-30_TBM 회의록_A동-B동_제1호.xlsx'
    expect(Object.keys(files).filter((path) => path.includes('/'))).toEqual([
      minutes,
      '안전보건 교육일지/2026-01-01_안전보건 교육일지_A동-B동_제2호.xlsx',
    ])
    expect((await openWorkbook(files[minutes])).values).toEqual(
      expect.arrayContaining(['A동/B동', '비계 해체', '김민수'])
    )
    expect((await openWorkbook(files['문서 목록.xlsx'])).values).toContain(
      meeting.finalization.sha256.slice(0, 12)
    )
    expect(
      (await openWorkbook(files['근로자별 교육 이수 현황_새 이름_2026년 상반기.xlsx'])).values
    ).toContain('김민수')
    expect(await settled(member, archive)).toMatchObject({
      done: 2,
      parts: [{ name: '점검자료_새 이름_2026년 상반기.zip' }],
    })
  })

  test('has photos of all eight EXIF orientations upright, at 1600 and with no location', async () => {
    const member = await newSupervisor(server)
    const { id } = await newFilledDraft(member, { date: '2026-03-02' })
    for (let orientation = 1; orientation <= 8; orientation++) {
      const [width, height] = orientation < 5 ? [2000, 100] : [100, 2000]
      const located = plainImage({ width, height }).withExif({
        IFD3: { GPSLatitude: '37/1 32/1 0/1' },
      })
      await attachPhoto(member, id, {
        file: await located.withMetadata({ orientation }).jpeg().toBuffer(),
      })
    }
    await sign(member, id)
    await member.call(finalizeDocument, { params: { id } })

    const [form] = Object.values(await built(member, askForPack(member, '2026-03')))
    const photos = (await openWorkbook(form)).images('jpeg')
    expect(photos).toHaveLength(8)
    for (const { buffer } of photos) {
      const { width, height, exif } = await sharp(buffer).metadata()
      expect({ width, height, exif }).toEqual({ width: 1600, height: 80, exif: undefined })
    }
  })

  test('of a period with no final form is refused', async () => {
    await expect(askForPack(await withOneForm(), '2026-04')).rejects.toMatchObject({
      code: 'export_empty',
    })
  })

  test('is stored once when its request and its job are repeated, and reaches only its site', async () => {
    const member = await withOneForm()
    const id = randomUUID()
    const [archive] = await Promise.all([1, 2].map(() => askForPack(member, '2026-03', { id })))
    await Promise.all([build(archive), build(archive)])
    expect((await member.call(listArchives)).items).toMatchObject([
      { status: 'ready', parts: [{ part: 1 }] },
    ])

    const params = { id, part: 1 }
    const saved = await server.nobody.send(saveArchivePart, {
      params,
      body: { token: member.token },
    })
    expect(saved.headers.get('content-disposition')).toContain(encodeURIComponent('점검자료'))
    expect(
      (await server.nobody.send(saveArchivePart, { params, body: { token: '' } })).status
    ).toBe(401)

    for (const other of [await newManager(member), await withOneForm()]) {
      expect((await other.call(listArchives)).items).toEqual([])
      expect((await other.send(getArchivePart, { params })).status).toBe(404)
      expect(
        (await other.send(saveArchivePart, { params, body: { token: other.token } })).status
      ).toBe(404)
      await expect(askForPack(other, '2026-03', { siteId: member.siteId })).rejects.toMatchObject({
        status: 404,
      })
    }
  })

  test('fails openly rather than leave a photo out', async () => {
    const member = await newSupervisor(server)
    const { id } = await newFilledDraft(member, { date: '2026-03-02' })
    await attachPhoto(member, id)
    await sign(member, id)
    await member.call(finalizeDocument, { params: { id } })
    const archive = await askForPack(member, '2026-03')
    vi.spyOn(server.services.files, 'bytes').mockRejectedValue(new Error('The store is down'))

    await expect(build(archive)).rejects.toThrow('The store is down')
    expect((await member.call(listArchives)).items).toMatchObject([{ status: 'building' }])
    await expect(build(archive, { isLast: true })).rejects.toThrow('The store is down')
    expect(await settled(member, archive)).toMatchObject({ status: 'failed', parts: [] })
  })

  test('is purged once it is replaced or old', async () => {
    const member = await withOneForm()
    const first = await askForPack(member, '2026-03')
    await build(first)
    const folder = join(server.env.FILES_DIR, archiveFolder({ ...first, orgId: member.orgId }))
    await purgeArchives(server.services)
    expect(existsSync(folder)).toBe(true)

    const second = await askForPack(member, '2026-03')
    await purgeArchives(server.services)
    expect(existsSync(folder)).toBe(false)
    expect((await member.call(listArchives)).items).toMatchObject([{ id: second.id }])

    server.clock.advance(LIMITS.archiveSeconds)
    expect((await member.call(listArchives)).items).toEqual([])
  })
})

describe('the export of everything', () => {
  test('holds revisions, drafts, originals and records, with no secret and nothing foreign', async () => {
    const stranger = await withOneForm()
    const member = await newSupervisor(server)
    const first = await newFinalDocument(member, {
      date: '2026-03-02',
      fields: { workSummary: 'Before' },
    })
    const { id } = first
    await edit(member, await member.call(reopenDocument, { params: { id } }), {
      fields: { workSummary: 'After' },
    })
    const { photos } = await attachPhoto(member, id)
    const qr = await showQr(member, id)
    const audio = Buffer.concat([Buffer.from([0xff, 0xf1]), Buffer.alloc(200_000, 7)])
    await newRecording(member, id).send(audio)
    await server.services.db
      .updateTable('documents')
      .set({ transcript: '안전대 겁니다.' })
      .where('id', '=', id)
      .execute()

    const files = await built(member, askForEverything(member))

    const file = (name) => files[`documents/성수동 현장/2026-03-02_1/${name}`]
    const form = '2026-03-02_Toolbox meeting minutes_성수동 현장_No. 1'
    expect((await openWorkbook(file(`${form}.xlsx`))).values).toContain('Before')
    expect((await openWorkbook(file(`${form}_DRAFT.xlsx`))).values).toContain('After')
    expect(sha256(Buffer.from(file('revision-1.json')))).toBe(first.finalization.sha256)
    expect(textOf(file('transcript.txt'))).toBe('안전대 겁니다.')
    expect(audio.equals(file('audio/1-1.aac'))).toBe(true)
    expect(file(`photos/${photos[0].id}.jpg`)).toBeDefined()
    expect(file(`signatures/${first.signatures[0].id}.png`)).toBeDefined()

    const records = (table) => JSON.parse(textOf(files[`records/${table}.json`]))
    expect(records('users')).toMatchObject([{ email: member.email, role: 'supervisor' }])
    expect(records('documents')).toMatchObject([
      { siteId: member.siteId, fields: { workSummary: 'After' } },
    ])
    expect(records('signatures')).toMatchObject([{ name: '김민수' }])

    const all = Object.values(files).map(textOf).join()
    for (const secret of [
      '$argon2',
      member.token,
      sha256(member.token),
      qr.token,
      stranger.id,
      stranger.siteId,
    ])
      expect(all.includes(secret), secret).toBe(false)
  })

  test('goes on in further zips, with each document in one of them', async () => {
    const member = await withOneForm()
    await newFinalDocument(member, {
      date: '2026-03-03',
      signers: Array.from({ length: 40 }, (_, n) => `Worker ${n}`),
    })
    await newFinalDocument(member, { date: '2026-03-04' })
    const { archivePartFiles } = LIMITS
    onTestFinished(() => void Object.assign(LIMITS, { archivePartFiles }))
    Object.assign(LIMITS, { archivePartFiles: 40 })

    const archive = await askForEverything(member)
    await build(archive)
    const { items } = await member.call(listArchives, { query: { kind: 'everything' } })
    expect(items).toMatchObject([{ status: 'building', done: 2, total: 3, parts: [] }])
    await build(archive, { part: 2 })

    expect(await settled(member, archive)).toMatchObject({
      done: 3,
      parts: [{ part: 1 }, { part: 2 }],
    })
    expect(
      Object.keys(await unpack(member, archive)).filter((path) => /^documents.*xlsx$/.test(path))
    ).toHaveLength(3)
  })

  test("is the supervisor's alone", async () => {
    const member = await newSupervisor(server)
    const manager = await newManager(member, { siteId: member.siteId })
    const archive = await askForEverything(member)
    await build(archive)

    await expect(askForEverything(manager)).rejects.toMatchObject({ code: 'supervisor_only' })
    expect((await manager.call(listArchives, { query: { kind: 'everything' } })).items).toEqual([])
    expect(
      (await manager.send(getArchivePart, { params: { id: archive.id, part: 1 } })).status
    ).toBe(404)
  })
})

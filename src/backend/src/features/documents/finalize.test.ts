import { hash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { getPhotoImage, removePhoto } from '@musarok/domain/documents/photoRoutes'
import {
  deleteDocument,
  finalizeDocument,
  getDocument,
  getEdition,
  getHistory,
  reopenDocument,
  verifyEdition,
} from '@musarok/domain/documents/routes'
import { afterAll, describe, expect, test } from 'vitest'
import {
  attachPhoto,
  edit,
  hazardRow,
  newFilledDraft,
  newFinalDocument,
} from '../../../../../test/support/documents'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { showQr, sign } from '../../../../../test/support/signing'
import { documentFolder } from '../../platform/fileStore'
import { lockDocumentRow } from './access'
import { settleWithoutRecording } from './delete'
import { documents } from './routes'

const server = await startTestServer()
afterAll(() => server.close())
const { db, files } = server.services
const supervisor = await newSupervisor(server)
const manager = await newManager(supervisor)
const on = (route, { id }, edition?) => manager.call(route, { params: { id, edition } })

async function finalWithPhoto() {
  const draft = await newFilledDraft(manager, { fields: { workSummary: '비계 해체' } })
  await attachPhoto(manager, draft.id)
  await sign(manager, draft.id, { name: '김민수' })
  await sign(manager, draft.id, { name: '王伟' })
  return on(finalizeDocument, draft)
}

describe('Finalize', () => {
  test('needs a signature, and waits for processing', async () => {
    const draft = await newDraft(manager)
    await expect(on(finalizeDocument, draft)).rejects.toMatchObject({
      status: 409,
      code: 'signature_required',
    })

    await sign(manager, draft.id)
    await db
      .updateTable('documents')
      .set({ status: 'processing' })
      .where('id', '=', draft.id)
      .execute()
    await expect(on(finalizeDocument, draft)).rejects.toMatchObject({ code: 'document_processing' })
  })

  test('locks the document without its empty rows, and a repeat changes nothing', async () => {
    const row = hazardRow('추락')
    const final = await newFinalDocument(manager, { hazards: [row, hazardRow(' ')] })

    expect(final).toMatchObject({
      status: 'final',
      hazards: [row],
      changedAfterFinal: false,
      finalization: { edition: 1, byName: manager.name },
    })
    expect(await on(finalizeDocument, final)).toEqual(final)
    for (const write of [
      () => edit(manager, final, { date: '2027-01-01' }),
      () => attachPhoto(manager, final.id),
      () => on(deleteDocument, final),
    ]) {
      await expect(write()).rejects.toMatchObject({ status: 409, code: 'document_final' })
    }
  })

  test('a signature that races it is either in the snapshot or refused', async () => {
    for (let round = 0; round < 15; round++) {
      const draft = await newDraft(manager)
      const qr = await showQr(manager, draft.id)
      await qr.submit({ name: '김민수' })

      const late = ['이서준', '박도윤'].map((name) =>
        qr.submit({ name }).then(
          () => [name],
          () => []
        )
      )
      const [, ...accepted] = await Promise.all([on(finalizeDocument, draft), ...late])

      const expected = ['김민수', ...accepted.flat()].sort()
      const namesIn = ({ signatures }) => signatures.map(({ name }) => name).sort()
      expect(namesIn((await on(getEdition, draft, 1)).form)).toEqual(expected)
      expect(namesIn(await on(getDocument, draft))).toEqual(expected)
    }
  })

  test('closes signing, and Reopen does not revive the old QR', async () => {
    const draft = await newDraft(manager)
    const qr = await showQr(manager, draft.id)
    await qr.submit({ name: '김민수' })

    await on(finalizeDocument, draft)
    await on(reopenDocument, draft)

    await expect(qr.submit({ name: '이서준' })).rejects.toMatchObject({
      code: expect.stringContaining('closed'),
    })
  })

  test('a final form keeps its names and its length', async () => {
    const owner = await newSupervisor(server)
    const final = await newFinalDocument(owner)
    await db.updateTable('sites').set({ name: '새 이름' }).where('id', '=', owner.siteId).execute()
    await db
      .updateTable('documents')
      .set({ recordedSeconds: 600 })
      .where('id', '=', final.id)
      .execute()

    expect(await owner.call(getDocument, { params: final })).toEqual(final)
  })
})

describe('editions', () => {
  test('the hash is of the stored snapshot, which the database will not change', async () => {
    const final = await finalWithPhoto()
    const { snapshot } = await db
      .selectFrom('editions')
      .select('snapshot')
      .where('documentId', '=', final.id)
      .executeTakeFirst()

    expect(hash('sha256', JSON.stringify(snapshot))).toBe(final.finalization.sha256)
    expect(Object.values(snapshot.photos)).toEqual([
      hash('sha256', await on(getPhotoImage, final.photos[0])),
    ])
    expect(await on(verifyEdition, final, 1)).toEqual({ intact: true })
    await expect(db.updateTable('editions').set({ byName: '남' }).execute()).rejects.toThrow(
      'cannot be changed'
    )
  })

  test('a swapped or lost photo, or altered strokes fail verification', async () => {
    const [first, second] = [await finalWithPhoto(), await finalWithPhoto()]
    const { fileKey } = await db
      .selectFrom('photos')
      .select('fileKey')
      .where('documentId', '=', first.id)
      .executeTakeFirst()

    await files.putBytes(fileKey, Buffer.from('another photo'))
    await db
      .updateTable('signatureImages')
      .set({ png: Buffer.from('other strokes') })
      .where('signatureId', '=', second.signatures[0].id)
      .execute()

    expect(await on(verifyEdition, first, 1)).toEqual({ intact: false })
    expect(await on(verifyEdition, second, 1)).toEqual({ intact: false })
    await files.remove(fileKey)
    expect(await on(verifyEdition, first, 1)).toEqual({ intact: false })
  })

  test('an edition stays whole after its photo is removed and a signature voided', async () => {
    const final = await finalWithPhoto()
    const [photo] = final.photos
    const edition = await on(getEdition, final, 1)

    expect(await on(reopenDocument, final)).toMatchObject({
      status: 'draft',
      signatures: final.signatures,
      changedAfterFinal: false,
    })
    await manager.call(removePhoto, { params: { documentId: final.id, id: photo.id } })
    await db
      .updateTable('signatures')
      .set({ voidedAt: new Date() })
      .where('id', '=', final.signatures[1].id)
      .execute()

    expect(await on(finalizeDocument, final)).toMatchObject({
      photos: [],
      signatures: [{ name: '김민수' }],
      changedAfterFinal: true,
      finalization: { edition: 2 },
    })
    expect(await on(getEdition, final, 1)).toEqual(edition)
    expect(await on(verifyEdition, final, 1)).toEqual({ intact: true })
    expect((await on(getPhotoImage, photo)).length).toBeGreaterThan(0)
    await expect(on(getEdition, final, 3)).rejects.toMatchObject({ status: 404 })
  })

  test.each([
    ['an edit', (draft) => edit(manager, draft, { fields: { place: '정문' } })],
    ['a photo', (draft) => attachPhoto(manager, draft.id)],
    ['a signature', (draft) => sign(manager, draft.id, { name: '이서준' })],
  ])('%s after Reopen marks the record as changed', async (_, change) => {
    const draft = await on(reopenDocument, await newFinalDocument(manager))
    await change(draft)
    expect(await on(getDocument, draft)).toMatchObject({ changedAfterFinal: true })
  })
})

test('history says who finalized, reopened and changed what', async () => {
  const final = await newFinalDocument(manager)
  let draft = await supervisor.call(reopenDocument, { params: final })
  await supervisor.call(reopenDocument, { params: final })
  draft = await edit(supervisor, draft, { fields: { place: '정' } })
  draft = await edit(supervisor, draft, { fields: { place: '정문' }, hazards: [hazardRow('추락')] })
  await edit(manager, draft, { date: '2027-01-01' })
  await on(finalizeDocument, draft)

  expect((await on(getHistory, draft)).events).toMatchObject([
    { action: 'document.finalized', byName: manager.name, finalization: { edition: 2 } },
    { action: 'document.edited', byName: manager.name, fields: ['date'] },
    { action: 'document.edited', byName: supervisor.name, fields: ['place', 'hazards'], count: 2 },
    { action: 'document.reopened', byName: supervisor.name, count: 1 },
    { action: 'document.finalized', finalization: final.finalization },
    { action: 'document.created', byName: manager.name },
  ])
})

describe('deleting', () => {
  test('leaves only a tombstone, and nothing brings the document back', async () => {
    const draft = await on(reopenDocument, await finalWithPhoto())
    const folder = join(server.env.FILES_DIR, documentFolder({ ...manager, id: draft.id }))

    await on(deleteDocument, draft)
    await on(deleteDocument, draft)

    const rowsOf = (table) =>
      db.selectFrom(table).selectAll().where('documentId', '=', draft.id).execute()
    for (const table of ['photos', 'signatures', 'editions'])
      expect(await rowsOf(table)).toEqual([])
    expect(await rowsOf('tombstones')).toMatchObject([{ type: 'tbm', deletedBy: manager.id }])
    for (const request of [
      () => on(getDocument, draft),
      () => newDraft(manager, { id: draft.id }),
      () => edit(manager, draft, { date: '2027-01-01' }),
      () => attachPhoto(manager, draft.id),
    ]) {
      await expect(request()).rejects.toMatchObject({ status: 410 })
    }
    const stranger = await newSupervisor(server)
    await expect(stranger.call(deleteDocument, { params: draft })).rejects.toMatchObject({
      status: 404,
    })

    expect(existsSync(folder)).toBe(true)
    for (const worker of documents.workers) await worker.start(server.services)
    await expect.poll(() => existsSync(folder), { timeout: 20_000 }).toBe(false)
  })

  test('a document that loses its recording goes when empty, and is otherwise a draft', async () => {
    const settle = ({ id }) =>
      db.transaction().execute(async (trx) => {
        await trx
          .updateTable('documents')
          .set({ status: 'processing' })
          .where('id', '=', id)
          .execute()
        return settleWithoutRecording(server.services, trx, await lockDocumentRow(trx, id), null)
      })
    const signed = await newDraft(manager)
    await sign(manager, signed.id)
    const typed = await newFilledDraft(manager, { fields: { topic: '추락 예방' } })
    const photographed = await attachPhoto(manager, (await newDraft(manager)).id)

    expect(await settle(await newDraft(manager))).toBe('deleted')
    for (const document of [signed, typed, photographed]) {
      expect(await settle(document)).toBe('kept')
      expect(await on(getDocument, document)).toMatchObject({ status: 'draft' })
    }
  })
})

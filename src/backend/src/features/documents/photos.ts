import { randomUUID } from 'node:crypto'
import type { Readable } from 'node:stream'
import { Refusal } from '@musarok/domain/api/errors'
import type { Photo } from '@musarok/domain/documents/document'
import { LIMITS } from '@musarok/domain/limits'
import { sql } from 'kysely'
import type { Database, Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import { documentFolder } from '../../platform/fileStore'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Upload } from '../../platform/http/upload'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'
import { sha256 } from '../../platform/tokens'
import { findDocument, lockDocument } from './access'
import { claimFile } from './claimFile'
import { encodePhoto } from './photoImage'
import { recordChange } from './update'

interface PhotoKey {
  documentId: string
  id: string
}

export const purgePhoto: Job<{ fileKey: string }> = { name: 'purge-photo' }

/** A repeat changes nothing, even after the photo was removed or the document made final. */
export async function attachPhoto(
  platform: Platform,
  member: Member,
  { form: photo, path }: Upload<Photo & PhotoKey>
): Promise<void> {
  const { db, files } = platform
  const folder = documentFolder(await findDocument(db, member, photo.documentId))
  const image = await encodePhoto(path)
  const fileKey = `${folder}/photos/${randomUUID()}.jpg`
  await files.putBytes(fileKey, image)

  await claimFile(platform, fileKey, async (trx) => {
    const document = await lockDocument(trx, member, photo.documentId)
    if (await findPhoto(trx, photo)) return false
    await recordPhotoChange(platform, trx, member, document, 'photo.added', photo)
    await requireRoom(trx, document.id)
    await trx
      .insertInto('photos')
      .values({
        ...photo,
        takenAt: new Date(photo.takenAt),
        position: document.revision,
        fileKey,
        sha256: sha256(image),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    return true
  })
}

export async function setCaption(
  platform: Platform,
  member: Member,
  key: PhotoKey,
  caption: string
): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    const document = await lockDocument(trx, member, key.documentId)
    const photo = await findPhoto(trx, key)
    if (!photo) throw new Refusal('not_found')
    if (photo.removedAt || photo.caption === caption) return
    await recordPhotoChange(platform, trx, member, document, 'photo.captioned', key)
    await trx.updateTable('photos').set({ caption }).where('id', '=', key.id).execute()
  })
}

/** The file stays for as long as an edition shows it. */
export async function detachPhoto(
  platform: Platform,
  member: Member,
  key: PhotoKey
): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    const document = await lockDocument(trx, member, key.documentId)
    const photo = await findPhoto(trx, key)
    if (!photo?.fileKey || photo.removedAt) return
    await recordPhotoChange(platform, trx, member, document, 'photo.removed', key)

    const isInEdition = await trx
      .selectFrom('editions')
      .select('edition')
      .where('documentId', '=', document.id)
      .where(sql`snapshot -> 'photos' ->> ${key.id}::text`, 'is not', null)
      .executeTakeFirst()
    await trx
      .updateTable('photos')
      .set({ removedAt: platform.now(), caption: '', fileKey: isInEdition ? photo.fileKey : null })
      .where('id', '=', key.id)
      .execute()
    if (!isInEdition) await platform.jobs.send(trx, purgePhoto, { fileKey: photo.fileKey })
  })
}

export async function streamPhoto(
  { db, files }: Platform,
  member: Member,
  id: string
): Promise<Readable> {
  const photo = await db
    .selectFrom('photos')
    .innerJoin('documents', 'documents.id', 'photos.documentId')
    .select(['fileKey', 'siteId'])
    .where('photos.id', '=', id)
    .executeTakeFirst()
  if (!photo?.fileKey) throw new Refusal('not_found')
  requireSite(member, photo.siteId)
  return files.stream(photo.fileKey)
}

function findPhoto(db: Database, { documentId, id }: PhotoKey) {
  return db
    .selectFrom('photos')
    .selectAll()
    .where('documentId', '=', documentId)
    .where('id', '=', id)
    .executeTakeFirst()
}

async function requireRoom(trx: Trx, documentId: string): Promise<void> {
  const photos = await trx
    .selectFrom('photos')
    .select('id')
    .where('documentId', '=', documentId)
    .where('removedAt', 'is', null)
    .execute()
  if (photos.length >= LIMITS.photosPerDocument) throw new Refusal('too_many_photos')
}

async function recordPhotoChange(
  platform: Platform,
  trx: Trx,
  member: Member,
  document: DocumentRow,
  action: `photo.${string}`,
  { id: photoId }: PhotoKey
): Promise<void> {
  if (document.status === 'final') throw new Refusal('document_final')
  await recordChange(trx, document, {
    action,
    at: platform.now(),
    actorId: member.id,
    details: { photoId },
  })
}

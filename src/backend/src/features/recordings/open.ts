import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { RecordingHeader } from '@musarok/domain/recordings/routes'
import { audit } from '../../platform/audit'
import type { Database, Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { RecordingRow } from '../../platform/database/tables/recordings'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { findDocument, lockDocument } from '../documents/access'

export interface OpenRecording {
  document: DocumentRow
  recording: RecordingRow
}

type Target = Pick<OpenRecording, 'document'> & { recording: RecordingRow | undefined }

/** `undefined` for an id that the server has not seen. Another document's recording gives 404. */
export async function findRecording(
  db: Database,
  { id, documentId }: Pick<RecordingHeader, 'id' | 'documentId'>
): Promise<RecordingRow | undefined> {
  const row = await db.selectFrom('recordings').selectAll().where('id', '=', id).executeTakeFirst()
  if (row && row.documentId !== documentId) throw new Refusal('not_found')
  return row
}

async function refuseIfRemoved(db: Database, member: Member, id: string): Promise<void> {
  const removed = await db
    .selectFrom('removedRecordings')
    .select(['siteId', 'reason'])
    .where('orgId', '=', member.orgId)
    .where('id', '=', id)
    .executeTakeFirst()
  if (removed && member.siteIds.includes(removed.siteId)) throw new Refusal(removed.reason)
}

async function admitted(
  db: Database,
  member: Member,
  header: RecordingHeader,
  found: Promise<DocumentRow>
): Promise<Target> {
  const document = await found.catch(async (error: unknown) => {
    // "Too short" also deletes an empty document, and is the reason that the user should hear.
    if (error instanceof Refusal) await refuseIfRemoved(db, member, header.id)
    throw error
  })
  const recording = await findRecording(db, header)
  if (!recording) {
    await refuseIfRemoved(db, member, header.id)
    if (member.subStatus === 'expired') throw new Refusal('subscription_expired')
  }
  return { document, recording }
}

/**
 * Refuses audio that may not be stored. A final document still takes it, and a recording that the
 * server knows may finish after the subscription has ended.
 */
export function admitAudio(db: Database, member: Member, header: RecordingHeader): Promise<Target> {
  return admitted(db, member, header, findDocument(db, member, header.documentId))
}

/** Locks the document, and makes the recording's row or brings it up to date with the header. */
export async function openRecording(
  trx: Trx,
  platform: Platform,
  member: Member,
  header: RecordingHeader
): Promise<OpenRecording> {
  const { id, documentId, language, isImported } = header
  const locked = lockDocument(trx, member, documentId)
  const { document, recording: known } = await admitted(trx, member, header, locked)
  if (known && known.state !== 'receiving') return { document, recording: known }

  const lastReceivedAt = platform.now()
  if (!known) {
    await requireRoom(trx, documentId)
    await audit(trx, {
      action: 'recording.opened',
      at: lastReceivedAt,
      orgId: member.orgId,
      actorId: member.id,
      documentId,
      details: { recordingId: id },
    })
  }
  const startedAt = new Date(header.startedAt)
  const recording = await trx
    .insertInto('recordings')
    .values({ id, documentId, language, startedAt, isImported, lastReceivedAt, state: 'receiving' })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ language, lastReceivedAt })
        .where('recordings.documentId', '=', documentId)
    )
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
  if (language !== known?.language) await noteSpokenLanguage(trx, { document, recording })
  return { document, recording }
}

async function requireRoom(trx: Trx, documentId: string): Promise<void> {
  const others = await trx
    .selectFrom('recordings')
    .select('id')
    .where('documentId', '=', documentId)
    .execute()
  if (others.length >= LIMITS.recordingsPerDocument) throw new Refusal('too_many_recordings')
}

/** An old recording that is sent late does not decide the language of the site's next one. */
export async function noteSpokenLanguage(
  trx: Trx,
  { document, recording }: OpenRecording
): Promise<void> {
  const later = trx
    .selectFrom('recordings')
    .innerJoin('documents', 'documents.id', 'recordings.documentId')
    .select('recordings.id')
    .where('documents.siteId', '=', document.siteId)
    .where('documents.date', '>=', document.date)
    .where('recordings.startedAt', '>', recording.startedAt)
  await trx
    .updateTable('sites')
    .set({ spokenLanguage: recording.language })
    .where('id', '=', document.siteId)
    .where('spokenLanguage', '!=', recording.language)
    .where(({ not, exists }) => not(exists(later)))
    .execute()
}

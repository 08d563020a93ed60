import { isDeepStrictEqual } from 'node:util'
import { Refusal } from '@musarok/domain/api/errors'
import type { RouteOutput } from '@musarok/domain/api/route'
import {
  formSchema,
  type Finalization,
  type SafetyDocument,
} from '@musarok/domain/documents/document'
import type { getEdition } from '@musarok/domain/documents/routes'
import { sql } from 'kysely'
import type { Database, Trx } from '../../platform/database/database'
import type { Snapshot } from '../../platform/database/tables/documents'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { sha256 } from '../../platform/tokens'
import { findDocument } from './access'
import { contentDigest } from './contentDigest'
import { finalizationJson } from './json'

interface EditionKey {
  id: string
  edition: number
}

interface StoredEdition extends Snapshot {
  /** The very text that was hashed. */
  text: string
  finalization: Finalization
}

type Digests = Record<string, string>

const idsOf = (parts: { id: string }[]) => sql<string>`any(${parts.map(({ id }) => id)})`
const byId = (rows: { id: string; sha256: string }[]): Digests =>
  Object.fromEntries(rows.map((row) => [row.id, row.sha256]))

/** Stores the locked document as its next edition, and returns that edition's number. */
export async function storeEdition(
  trx: Trx,
  document: SafetyDocument,
  { at, byName }: { at: Date; byName: string }
): Promise<number> {
  const edition = (document.finalization?.edition ?? 0) + 1
  const snapshot = JSON.stringify({
    edition,
    at: at.toISOString(),
    byName,
    previous: document.finalization?.sha256 ?? null,
    form: formSchema.parse(document),
    photos: byId(await photoRows(trx, document.photos)),
    strokes: await strokeDigests(trx, document.signatures),
  } satisfies Snapshot)
  await trx
    .insertInto('editions')
    .values({
      documentId: document.id,
      edition,
      at,
      byName,
      snapshot,
      sha256: sha256(snapshot),
      contentDigest: contentDigest(document),
    })
    .execute()
  return edition
}

export async function readEdition(
  db: Database,
  member: Member,
  key: EditionKey
): Promise<RouteOutput<typeof getEdition>> {
  const { form, finalization } = await findEdition(db, member, key)
  return { form, finalization }
}

/** Whether the snapshot, the strokes and the photos' files still give the stored hashes. */
export async function isEditionIntact(
  { db, files }: Platform,
  member: Member,
  key: EditionKey
): Promise<boolean> {
  const { text, finalization, ...snapshot } = await findEdition(db, member, key)
  const photos: Digests = {}
  for (const { id, fileKey } of await photoRows(db, snapshot.form.photos)) {
    if (fileKey && (await files.exists(fileKey)))
      photos[id] = sha256(Buffer.from(await files.bytes(fileKey)))
  }
  return (
    sha256(text) === finalization.sha256 &&
    isDeepStrictEqual(photos, snapshot.photos) &&
    isDeepStrictEqual(await strokeDigests(db, snapshot.form.signatures), snapshot.strokes)
  )
}

/** All of a document's editions, newest first, or `only` one. It checks no access. */
export async function readEditions(
  db: Database,
  documentId: string,
  only?: number
): Promise<StoredEdition[]> {
  const all = db
    .selectFrom('editions')
    .select([sql<string>`snapshot::text`.as('text'), finalizationJson.as('finalization')])
    .where('documentId', '=', documentId)
    .orderBy('edition', 'desc')
  const rows = await (only ? all.where('edition', '=', only) : all).execute()
  return rows.map((row) => ({ ...(JSON.parse(row.text) as Snapshot), ...row }))
}

async function findEdition(db: Database, member: Member, key: EditionKey): Promise<StoredEdition> {
  await findDocument(db, member, key.id)
  const [edition] = await readEditions(db, key.id, key.edition)
  if (!edition) throw new Refusal('not_found')
  return edition
}

function photoRows(db: Database, photos: { id: string }[]) {
  return db
    .selectFrom('photos')
    .select(['id', 'sha256', 'fileKey'])
    .where('id', '=', idsOf(photos))
    .execute()
}

async function strokeDigests(db: Database, signatures: { id: string }[]): Promise<Digests> {
  const digest = sql<string>`encode(sha256(png), 'hex')`
  return byId(
    await db
      .selectFrom('signatureImages')
      .select(['signatureId as id', digest.as('sha256')])
      .where('signatureId', '=', idsOf(signatures))
      .execute()
  )
}

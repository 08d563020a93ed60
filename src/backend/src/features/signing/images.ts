import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'

/**
 * Base64 PNG by signature id. It checks no access. A voided signature is among them only if an
 * edition shows it.
 */
export async function readSignatureImages(
  db: Database,
  documentId: string,
  only?: string[]
): Promise<Record<string, string>> {
  const isInAnEdition = sql<boolean>`id::text in (
    select json_array_elements(snapshot -> 'form' -> 'signatures') ->> 'id'
    from editions where document_id = ${documentId}
  )`
  const images = await db
    .selectFrom('signatures')
    .innerJoin('signatureImages', 'signatureId', 'id')
    .select(['id', 'png'])
    .where('documentId', '=', documentId)
    .where((where) => where('voidedAt', 'is', null).or(isInAnEdition))
    .$if(!!only, (query) => query.where('id', 'in', only ?? []))
    .execute()
  return Object.fromEntries(images.map(({ id, png }) => [id, png.toString('base64')]))
}

import type { Database } from '../../platform/database/database'

/**
 * Base64 PNG by signature id. It checks no access. A voided signature is among them only if an
 * edition may show it.
 */
export async function readSignatureImages(
  db: Database,
  documentId: string
): Promise<Record<string, string>> {
  const editions = db.selectFrom('editions').select('edition').where('documentId', '=', documentId)
  const images = await db
    .selectFrom('signatures')
    .innerJoin('signatureImages', 'signatureId', 'id')
    .select(['id', 'png'])
    .where('documentId', '=', documentId)
    .where((where) => where('voidedAt', 'is', null).or(where.exists(editions)))
    .execute()
  return Object.fromEntries(images.map(({ id, png }) => [id, png.toString('base64')]))
}

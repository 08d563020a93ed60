import type { Language } from '@musarok/domain/language'
import type { Database } from '../../platform/database/database'
import { siteTerms } from '../minutes/siteTerms'

/** About a month of mornings: the work on a site moves on. */
const RECENT_DOCUMENTS = 30

/** The terms of the latest final documents of this document's site. */
export async function termsFor(
  db: Database,
  documentId: string,
  language: Language
): Promise<string[]> {
  const site = db.selectFrom('documents').select('siteId').where('id', '=', documentId)
  const documents = await db
    .selectFrom('documents')
    .select(['fields', 'hazards'])
    .where('siteId', '=', site)
    .where('status', '=', 'final')
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_DOCUMENTS)
    .execute()
  const texts = documents.map(({ fields, hazards }) =>
    [
      fields.workName,
      fields.topic,
      fields.workSummary,
      fields.instructions,
      ...hazards.flatMap(({ hazard, countermeasure }) => [hazard, countermeasure]),
    ].join('\n')
  )
  return siteTerms(texts, language)
}

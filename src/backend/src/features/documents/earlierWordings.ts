import type { EarlierWording } from '@musarok/domain/documents/routes'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import { hazardLikeness, SAME_HAZARD } from '../minutes/likeness'
import { findDocument } from './access'
import { wordingKey } from './spokenHazards'

/** About a quarter of a year of meetings. The limits bound the comparisons of one request. */
const RECENT_DOCUMENTS = 80
const RECENT_ROWS = 400
const COMPARED_ROWS = 40
const COMPARED_LENGTH = 200

/** For each hazard, the site's closest final wording of it; among equals, the latest. */
export async function findEarlierWordings(
  db: Database,
  member: Member,
  id: string
): Promise<EarlierWording[]> {
  const document = await findDocument(db, member, id)
  const finals = await db
    .selectFrom('documents')
    .select(['date', 'hazards'])
    .where('siteId', '=', document.siteId)
    .where('status', '=', 'final')
    .where('id', '!=', id)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_DOCUMENTS)
    .execute()
  const earlier = finals
    .flatMap(({ date, hazards }) => hazards.map((row) => ({ ...row, date })))
    .filter((row) => isComparable(row) && row.countermeasure.trim())
    .slice(0, RECENT_ROWS)
  const inUse = new Set(document.hazards.map(wordingKey))

  return document.hazards
    .filter(isComparable)
    .slice(0, COMPARED_ROWS)
    .flatMap((row) => {
      const [closest] = earlier
        .map((wording) => ({ wording, likeness: hazardLikeness(row, wording) }))
        .filter(({ likeness }) => likeness >= SAME_HAZARD)
        .sort((a, b) => b.likeness - a.likeness)
      if (!closest || inUse.has(wordingKey(closest.wording))) return []
      const { hazard, countermeasure, date } = closest.wording
      return { hazardId: row.id, hazard, countermeasure, date }
    })
}

function isComparable({ hazard }: { hazard: string }): boolean {
  return hazard.trim() !== '' && hazard.length <= COMPARED_LENGTH
}

import type { Finalization, Form, SafetyDocument } from '@musarok/domain/documents/document'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import { lookUp } from '../../platform/database/lookUp'
import { requireSite, type Viewer } from '../../platform/http/actor'
import { processingOf } from '../processing/progress'
import { missingDocument } from './access'
import { contentDigest } from './contentDigest'
import { finalizationJson, instantOf } from './json'
import { signaturesJson } from '../signing/json'

const recordings = sql<Form['recordings']>`(
  select coalesce(json_agg(json_build_object(
    'id', r.id, 'state', r.state, 'language', r.language, 'isImported', r.is_imported,
    'startedAt', ${instantOf('r.startedAt')}, 'durationSec', r.duration_sec
  ) order by r.started_at, r.id), '[]')
  from recordings r where r.document_id = d.id
)`

const photos = sql<Form['photos']>`(
  select coalesce(json_agg(json_build_object(
    'id', p.id, 'caption', p.caption, 'takenAt', ${instantOf('p.takenAt')}
  ) order by p.position), '[]')
  from photos p where p.document_id = d.id and p.removed_at is null
)`

const lastEdition = sql`from editions where document_id = d.id order by edition desc limit 1`
const finalization = sql<Finalization | null>`(select ${finalizationJson} ${lastEdition})`
const finalForm = sql<Form | null>`
  case when d.status = 'final' then (select snapshot -> 'form' ${lastEdition}) end`
const editionDigests = sql<string[]>`
  array(select content_digest from editions where document_id = d.id)`

/** One statement, because phones poll it, and so that all of its parts are of the same moment. */
const findWhole = lookUp('uuid', (db, id) =>
  db
    .selectFrom('documents as d')
    .innerJoin('sites', 'sites.id', 'd.siteId')
    .innerJoin('organizations as o', 'o.id', 'd.orgId')
    .select(['d.id', 'd.siteId', 'd.number', 'd.type', 'd.status', 'd.date', 'd.revision'])
    .select(['d.fields', 'd.hazards', 'd.evidence', 'd.transcript', 'd.aiDrafted', 'd.problem'])
    .select(['d.enteredMinutes', 'd.recordedSeconds', 'd.authorName', 'd.createdAt', 'd.updatedAt'])
    .select([
      'sites.name as siteName',
      'o.name as organizationName',
      'o.timeZone',
      recordings.as('recordings'),
      photos.as('photos'),
      signaturesJson.as('signatures'),
      finalization.as('finalization'),
      finalForm.as('finalForm'),
      editionDigests.as('editionDigests'),
    ])
    .where('d.id', '=', id)
)

export async function readDocument(
  db: Database,
  member: Viewer,
  id: string
): Promise<SafetyDocument> {
  const row = await findWhole(db, id)
  if (!row) throw await missingDocument(db, member, id)
  requireSite(member, row.siteId)

  const live = {
    ...row,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    processing: row.status === 'processing' ? await processingOf(db, row) : null,
  }
  if (row.finalForm) {
    // Late audio is still stored, and namesakes are still settled, after a document is final.
    return { ...live, ...row.finalForm, recordings: row.recordings, signatures: row.signatures }
  }
  const changedAfterFinal = row.editionDigests.some((digest) => digest !== contentDigest(live))
  return { ...live, changedAfterFinal }
}

import { randomUUID } from 'node:crypto'
import { applyDraft } from '@musarok/backend/features/documents/applyDraft'
import { DEFAULT_TIME_ZONE, localDate } from '@musarok/domain/calendar'
import { blankHazardRow, type Changes, type HazardRow } from '@musarok/domain/documents/content'
import { addPhoto } from '@musarok/domain/documents/photoRoutes'
import { editDocument, finalizeDocument } from '@musarok/domain/documents/routes'
import { sql } from 'kysely'
import sharp from 'sharp'
import { newDraft, type TestMember } from './fixtures'
import { sign } from './signing'

export function hazardRow(hazard: string, countermeasure = '', rest = {}): HazardRow {
  return { ...blankHazardRow(randomUUID()), hazard, countermeasure, kind: 'fall', ...rest }
}

/** Edits on the revision that `document` has. */
export function edit(
  member: TestMember,
  document: { id: string; revision: number },
  changes: Changes
) {
  return member.call(editDocument, {
    params: { id: document.id },
    body: { editId: randomUUID(), baseRevision: document.revision, changes },
  })
}

export async function newFilledDraft(
  member: TestMember,
  { type = 'tbm', ...changes }: Changes & { type?: string } = {}
) {
  return edit(member, await newDraft(member, { type }), changes)
}

/** Through the API: filled, signed by each of `signers`, and finalized. */
export async function newFinalDocument(
  member: TestMember,
  { signers = ['김민수'], ...content }: Changes & { type?: string; signers?: string[] } = {}
) {
  const { id } = await newFilledDraft(member, content)
  for (const name of signers) await sign(member, id, { name })
  return member.call(finalizeDocument, { params: { id } })
}

export function plainImage({ width = 640, height = 480, background = '#8a9ba8' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
}

export async function attachPhoto(
  member: TestMember,
  documentId: string,
  { file, ...form }: { file?: Uint8Array; id?: string; caption?: string } = {}
) {
  const takenAt = member.server.services.now().toISOString()
  return member.call(addPhoto, {
    form: { id: randomUUID(), documentId, takenAt, ...form },
    file: file ?? (await plainImage().jpeg().toBuffer()),
  })
}

/** Applies a result of the AI, as the worker does. */
export function draftByAi(
  member: TestMember,
  id: string,
  { hazards = [], sentences = [], ...lines }
) {
  const { db, now } = member.server.services
  const draft = {
    hazards,
    lines: { workSummary: [], instructions: [], topic: [], instructor: [], ...lines },
  }
  return db.transaction().execute((trx) => applyDraft(trx, { id }, { draft, sentences, at: now() }))
}

const SEEDED_WORK = [
  ['외부 비계 해체', '비계 해체 중 추락', '안전대 체결 후 작업', 'fall'],
  ['지하 1층 배관 용접', '용접 불티로 인한 화재', '불티 방지포 설치, 소화기 비치', 'fire'],
  ['철근 양중', '양중 중 자재 낙하', '양중 구간 출입 통제', 'struck'],
  ['관로 터파기', '굴착면 붕괴', '기울기 확보, 흙막이 점검', 'collapse'],
  ['가설 전기 배선', '손상된 전선에 감전', '누전차단기 작동 확인', 'electric'],
  ['거푸집 조립', '둥근톱에 손 베임', '톱날 덮개 확인', 'cut'],
  ['자재 하역', '지게차 후진 중 부딪힘', '유도자 배치', 'collision'],
] as const

/**
 * Adds final documents in bulk with SQL: one a site and day, from today backwards, and on every
 * tenth day a training. They have no signatures and no editions.
 */
export async function seedDocuments(
  member: TestMember,
  {
    count,
    siteIds = [member.siteId],
    transcripts = [''],
  }: { count: number; siteIds?: string[]; transcripts?: string[] }
) {
  const { db, now } = member.server.services
  const today = localDate(now(), DEFAULT_TIME_ZONE)
  const forms = SEEDED_WORK.map(([workSummary, hazard, countermeasure, kind]) => ({
    fields: { workSummary },
    hazards: [hazardRow(hazard, countermeasure, { kind })],
  }))
  await sql`
    with numbers as (
      insert into document_numbers values (${member.orgId}, ${count})
      on conflict (org_id) do update set last = document_numbers.last + excluded.last
      returning last
    )
    insert into documents (id, org_id, site_id, number, type, status, date, fields, hazards, transcript,
      entered_minutes, recorded_seconds, created_by, author_name, created_at, received_at, updated_at)
    select gen_random_uuid(), ${member.orgId}, (${siteIds}::uuid[])[n % ${siteIds.length} + 1], last - n,
      case when is_training then 'training' else 'tbm' end, 'final', date,
      form -> 'fields', form -> 'hazards', (${transcripts}::text[])[n % ${transcripts.length} + 1],
      case when is_training then 60 end, 300 + n % 240, ${member.id}, ${member.name}, at, at, at
    from numbers, generate_series(${count}::integer - 1, 0, -1) as n,
      lateral (select n / ${siteIds.length} as age) as ages,
      lateral (select ${today}::date - age as date, age % 10 = 9 as is_training,
        ${JSON.stringify(forms)}::jsonb -> (n % ${forms.length}) as form) as choices,
      lateral (select (date + time '07:00') at time zone ${DEFAULT_TIME_ZONE} as at) as times
  `.execute(db)
  await sql`vacuum analyze documents, document_search`.execute(db)
}

import { randomUUID } from 'node:crypto'
import {
  blankHazardRow,
  differingKeys,
  type Changes,
  type HazardRow,
  type Source,
} from '@musarok/domain/documents/content'
import type { Evidence } from '@musarok/domain/documents/document'
import { LIMITS } from '@musarok/domain/limits'
import { DRAFTED_FIELDS, type DraftedField, type MinutesDraft } from '@musarok/domain/minutes/draft'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import { storable } from '@musarok/domain/text'
import type { Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import { lockDocumentRow } from './access'
import { withSpokenHazards } from './spokenHazards'
import { contentColumns, recordChange } from './update'

interface DraftResult {
  draft: MinutesDraft
  /** What the draft's sentence indexes point into. */
  sentences: TranscriptSentence[]
  at: Date
}

/** Fills in what no person has touched. A final or deleted document is left alone. */
export async function applyDraft(
  trx: Trx,
  { id }: Pick<DocumentRow, 'id'>,
  result: DraftResult
): Promise<void> {
  // Read under the lock, since a person may have typed while the model was running.
  const document = await lockDocumentRow(trx, id)
  if (!document || document.status === 'final') return

  const free = DRAFTED_FIELDS.filter((field) => isFree(document, field))
  const lines = free.flatMap((field) => evidenceFor(field, result))
  const textOf = (field: DraftedField): string =>
    lines.flatMap((line) => (line.field === field ? line.text : [])).join('\n')
  const { hazards, draftedHazards } = withSpokenHazards(document, hazardRows(result))
  const changes: Changes = {
    fields: Object.fromEntries(
      free.map((field) => [field, fit(textOf(field), LIMITS.fieldLength)])
    ),
    hazards,
  }

  const keys = differingKeys(document, changes)
  if (keys.length === 0) return
  const keptLines = document.evidence.filter(({ field }) => !free.includes(field))
  await recordChange(
    trx,
    document,
    { action: 'document.drafted', at: result.at, actorId: null, details: { fields: keys } },
    {
      ...contentColumns(document, changes, { keys, byPerson: false }),
      evidence: JSON.stringify([...keptLines, ...lines]),
      draftedHazards: JSON.stringify(draftedHazards),
      aiDrafted: true,
    }
  )
}

/** Clearing the AI's text is a decision. Typing and clearing before it wrote anything is not. */
function isFree(document: DocumentRow, key: DraftedField): boolean {
  if (!document.fieldMarks[key]?.byPerson) return true
  return !document.fields[key]?.trim() && !document.aiDrafted
}

const fit = (text: string, maxLength: number): string =>
  storable(storable(text).slice(0, maxLength))

function sourcesOf(indexes: number[], sentences: TranscriptSentence[]): Source[] {
  return indexes
    .flatMap((index) => sentences[index] ?? [])
    .map(({ recordingId, start, end }) => ({ recordingId, start, end }))
}

function evidenceFor(field: DraftedField, { draft, sentences }: DraftResult): Evidence[] {
  return draft.lines[field].map((line) => ({
    field,
    text: storable(line.text),
    sources: sourcesOf(line.sentences, sentences),
    doubtful: line.doubtful,
  }))
}

function hazardRows({ draft, sentences }: DraftResult): HazardRow[] {
  return draft.hazards.map((row) => ({
    ...blankHazardRow(randomUUID()),
    hazard: fit(row.hazard, LIMITS.hazardTextLength),
    countermeasure: fit(row.countermeasure, LIMITS.hazardTextLength),
    kind: row.kind,
    sources: sourcesOf(row.sentences, sentences),
    doubtful: row.doubtful,
  }))
}

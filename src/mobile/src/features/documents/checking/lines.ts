import { hasText, type HazardRow, type Source } from '@musarok/domain/documents/content'
import type { Evidence, SafetyDocument } from '@musarok/domain/documents/document'
import { DRAFTED_FIELDS, type DraftedField } from '@musarok/domain/minutes/draft'

type Checked = Pick<SafetyDocument, 'fields' | 'hazards' | 'evidence'>

export interface Line {
  index: number
  text: string
  /** Missing once a person has written or changed the line. */
  evidence: Evidence | undefined
}

export function linesOf({ fields, evidence }: Checked, name: DraftedField): Line[] {
  return (fields[name] ?? '').split('\n').map((text, index) => ({
    index,
    text,
    evidence: evidence.find((each) => each.field === name && each.text === text.trim()),
  }))
}

/**
 * Puts `next` in the line's place, or removes the line for `null`. Someone else may have changed the
 * field meanwhile, so the line is found by its text; if it has gone, `next` is added at the end.
 */
export function replaceLine(
  whole: string,
  line: Pick<Line, 'index' | 'text'>,
  next: string | null
): string {
  const lines = whole.split('\n')
  const length = line.text.split('\n').length
  const standsAt = (index: number) =>
    index < lines.length && lines.slice(index, index + length).join('\n') === line.text
  const start = [line.index, ...lines.keys()].find(standsAt) ?? lines.length
  lines.splice(start, length, ...(next === null ? [] : [next]))
  return lines.join('\n')
}

export function lacksCountermeasure(row: HazardRow): boolean {
  return hasText(row) && row.countermeasure.trim() === ''
}

function standingEvidence(document: Checked): Evidence[] {
  return DRAFTED_FIELDS.flatMap((name) => linesOf(document, name)).flatMap(
    (line) => line.evidence ?? []
  )
}

export function countToCheck(document: Checked): number {
  const lines = standingEvidence(document).filter((line) => line.doubtful)
  const rows = document.hazards.filter((row) => row.doubtful || lacksCountermeasure(row))
  return lines.length + rows.length
}

/** Every stretch of speech that the form still rests on. */
export function sourcesInUse(document: Checked): Source[] {
  return [...standingEvidence(document), ...document.hazards].flatMap(({ sources }) => sources)
}

/** Judged by its middle, because Retry can move the edges of a sentence. */
export function isWithin(sentence: Source, sources: Source[]): boolean {
  const middle = (sentence.start + sentence.end) / 2
  return sources.some(
    ({ recordingId, start, end }) =>
      recordingId === sentence.recordingId && start <= middle && middle <= end
  )
}

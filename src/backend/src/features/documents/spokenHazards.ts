import { hasText, type HazardRow } from '@musarok/domain/documents/content'
import { LIMITS } from '@musarok/domain/limits'
import { matchKey } from '@musarok/domain/text'
import { differenceWith, isEqual, maxBy, uniqBy } from 'es-toolkit'
import type { DocumentRow } from '../../platform/database/tables/documents'
import { hazardLikeness } from '../minutes/likeness'

type Hazards = Pick<DocumentRow, 'hazards' | 'draftedHazards'>

export const wordingKey = (row: Pick<HazardRow, 'hazard' | 'countermeasure'>): string =>
  `${matchKey(row.hazard)}\n${matchKey(row.countermeasure)}`

function mayBeTheSame(a: HazardRow, b: HazardRow): boolean {
  const saidTogether = a.sources.some(({ recordingId, start, end }) =>
    b.sources.some(
      (other) => other.recordingId === recordingId && other.start < end && start < other.end
    )
  )
  return saidTogether || a.hazard === b.hazard
}

const closeness = (a: HazardRow, b: HazardRow): number =>
  Number(a.kind === b.kind) + hazardLikeness(a, b)

/**
 * Puts the AI's new rows in place of its earlier ones. A row that a person typed or changed keeps
 * its text and its place, and what they changed or deleted is not written a second time.
 */
export function withSpokenHazards(
  { hazards, draftedHazards }: Hazards,
  spoken: HazardRow[]
): Hazards {
  const shown = hazards.filter(hasText)
  const personal = differenceWith(shown, draftedHazards, isEqual)
  const overruled = differenceWith(draftedHazards, shown, isEqual)

  const taken = new Set([...personal, ...overruled].map(wordingKey))
  const earlierIds = new Map(draftedHazards.map((row) => [wordingKey(row), row.id]))
  const spokenKeys = new Set(spoken.map(wordingKey))
  // More audio, another language or another model gives the same hazard in other words.
  const reworded = draftedHazards.filter((row) => !spokenKeys.has(wordingKey(row)))

  function isWanted(row: HazardRow): boolean {
    if (taken.has(wordingKey(row))) return false
    if (earlierIds.has(wordingKey(row))) return true
    const candidates = reworded.filter((earlier) => mayBeTheSame(earlier, row))
    const origin = maxBy(candidates, (earlier) => closeness(earlier, row))
    return !origin || !overruled.includes(origin)
  }

  const drafted = uniqBy(spoken, wordingKey)
    .filter(isWanted)
    .slice(0, LIMITS.hazardsPerDocument - personal.length)
    // With the same ids, the same result a second time is no change.
    .map((row) => ({ ...row, id: earlierIds.get(wordingKey(row)) ?? row.id }))

  const merged = [...drafted]
  for (const row of personal) merged.splice(shown.indexOf(row), 0, row)
  return { hazards: merged, draftedHazards: [...overruled, ...drafted] }
}

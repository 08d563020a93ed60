import type { HazardRow } from '@musarok/domain/documents/content'

/** Replaces the row, or adds it. The form has room for one key hazard, so a new one takes over. */
export function withRow(rows: HazardRow[], row: HazardRow): HazardRow[] {
  const all = rows.some(({ id }) => id === row.id) ? rows : [...rows, row]
  return all.map((each) =>
    each.id === row.id ? row : { ...each, isKey: each.isKey && !row.isKey }
  )
}

import { LIMITS } from '@musarok/domain/limits'
import { matchKey } from '@musarok/domain/text'
import { sql } from 'kysely'

/** Code points put Hangul in dictionary order, whatever the database's locale. */
export const BY_NAME = sql`w.name_key collate "C", w.created_at, w.id`

/** Searched here, since SQL has no twin of `matchKey` for employers. */
export function pageOf<Row extends { nameKey: string; employer: string }>(
  workers: Row[],
  { search, offset }: { search: string; offset: number }
): { items: Row[]; total: number; nextOffset: number | null } {
  const key = matchKey(search)
  const found = workers.filter(
    ({ nameKey, employer }) => nameKey.includes(key) || matchKey(employer).includes(key)
  )
  const end = offset + LIMITS.pageSize
  return {
    items: found.slice(offset, end),
    total: found.length,
    nextOffset: end < found.length ? end : null,
  }
}

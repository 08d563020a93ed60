import { Refusal } from '@musarok/domain/api/errors'
import { localDate } from '@musarok/domain/calendar'
import type { Archive, ArchiveKind } from '@musarok/domain/exports/archive'
import { LIMITS } from '@musarok/domain/limits'
import { fileName } from '@musarok/workbook/fileName'
import { periodText, TEXTS } from '@musarok/workbook/texts/texts'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'

/** A pack belongs to its site, and the export of everything to the supervisor. */
function visibleTo(platform: Platform, member: Member) {
  return platform.db
    .selectFrom('archives')
    .innerJoin('organizations', 'organizations.id', 'archives.orgId')
    .leftJoin('sites', 'sites.id', 'siteId')
    .selectAll('archives')
    .select(({ fn, selectFrom }) => [
      'timeZone',
      fn.coalesce('sites.name', 'organizations.name').as('owner'),
      jsonArrayFrom(
        selectFrom('archiveParts')
          .select(['part', 'bytes'])
          .whereRef('archiveId', '=', 'archives.id')
          .orderBy('part')
      ).as('parts'),
    ])
    .where('archives.orgId', '=', member.orgId)
    .where('expiresAt', '>', platform.now())
    .$if(member.role !== 'supervisor', (query) =>
      query.where((where) => where('siteId', '=', where.fn.any(where.val(member.siteIds))))
    )
}

type Row = Awaited<ReturnType<ReturnType<typeof visibleTo>['executeTakeFirstOrThrow']>>

function partName(
  { language, owner, period, requestedAt, timeZone, parts }: Row,
  part: number
): string {
  const t = TEXTS[language]
  const words = period
    ? [t.pack, owner, periodText(period, language)]
    : [t.everything, owner, localDate(requestedAt, timeZone)]
  return `${fileName(...words, parts.length > 1 ? String(part) : '')}.zip`
}

function archiveOf(row: Row): Archive {
  const { id, status, done, total, period, drafts } = row
  return {
    id,
    status,
    done,
    // Documents can be added while it is built.
    total: Math.max(done, total),
    pack: period && { siteName: row.owner, period, drafts },
    parts:
      status === 'ready'
        ? row.parts.map((each) => ({ ...each, name: partName(row, each.part) }))
        : [],
    requestedAt: row.requestedAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  }
}

export async function readArchive(
  platform: Platform,
  member: Member,
  id: string
): Promise<Archive> {
  return archiveOf(
    await visibleTo(platform, member)
      .where('archives.id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
  )
}

export async function readArchives(
  platform: Platform,
  member: Member,
  kind: ArchiveKind
): Promise<Archive[]> {
  const rows = await visibleTo(platform, member)
    .where('siteId', kind === 'pack' ? 'is not' : 'is', null)
    .orderBy('requestedAt', 'desc')
    .limit(LIMITS.pageSize)
    .execute()
  return rows.map(archiveOf)
}

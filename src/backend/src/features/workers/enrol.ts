import { Refusal } from '@musarok/domain/api/errors'
import { matchKey } from '@musarok/domain/text'
import type { WorkerDetails } from '@musarok/domain/workers/worker'
import { sql } from 'kysely'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'

type Entry = Omit<WorkerDetails, 'siteIds'> & { id: string }

/** Whoever is on a site's roster stays on it. */
export async function joinSites(
  trx: Trx,
  workerIds: string[],
  siteIds: string[],
  { onRoster }: { onRoster: boolean }
): Promise<void> {
  await sql`
    insert into site_workers (site_id, worker_id, on_roster)
    select distinct *, ${onRoster}::boolean
    from unnest(${siteIds}::uuid[]) as site, unnest(${workerIds}::uuid[]) as worker
    on conflict (site_id, worker_id) do update set on_roster = true where excluded.on_roster
  `.execute(trx)
}

/**
 * Puts workers on the rosters of those sites. One who is stored already is no longer marked as
 * left, and keeps all other details except an empty employer.
 */
export async function putOnRoster(
  trx: Trx,
  { orgId, siteIds, at }: { orgId: string; siteIds: string[]; at: Date },
  entries: Entry[]
): Promise<void> {
  const column = (value: (entry: Entry) => string): string[] => entries.map(value)
  const ids = column(({ id }) => id)
  const { rows } = await sql`
    insert into workers as w (id, name, name_key, job_type, employer, org_id, created_at)
    select *, ${orgId}, ${at} from unnest(
      ${ids}::uuid[], ${column(({ name }) => name)}::text[], ${column(({ name }) => matchKey(name))}::text[],
      ${column(({ jobType }) => jobType)}::text[], ${column(({ employer }) => employer)}::text[]
    )
    on conflict (id) do update
      set left_on = null, employer = coalesce(nullif(w.employer, ''), excluded.employer)
      where w.org_id = excluded.org_id and w.name_key = excluded.name_key
    returning id
  `.execute(trx)
  if (rows.length < entries.length) throw new Refusal('not_found')
  await joinSites(trx, ids, siteIds, { onRoster: true })
}

export async function enrol(
  platform: Platform,
  member: Member,
  { siteIds, ...entry }: WorkerDetails & { id: string }
): Promise<void> {
  for (const siteId of siteIds) requireSite(member, siteId)
  const { id: actorId, orgId } = member
  const at = platform.now()
  await platform.db.transaction().execute(async (trx) => {
    await putOnRoster(trx, { orgId, siteIds, at }, [entry])
    const details = { workerId: entry.id, siteIds }
    await audit(trx, { action: 'worker.enrolled', at, orgId, actorId, details })
  })
}

import { localDate } from '@musarok/domain/calendar'
import { LIMITS } from '@musarok/domain/limits'
import type { Team, TeamMember, TeamSite } from '@musarok/domain/team/team'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import type { Services } from '../../services'
import { readSubscription } from '../subscription/read'
import { inviteOf } from './invites'

function readMembers(db: Database, orgId: string): Promise<TeamMember[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'role', 'active'])
    .where('orgId', '=', orgId)
    .orderBy('active', 'desc')
    .orderBy('role', 'desc')
    .orderBy('name')
    .limit(LIMITS.listedMembers)
    .execute()
}

async function readSites(services: Services, { orgId, timeZone }: Member): Promise<TeamSite[]> {
  const { db } = services
  const now = services.now()
  const [sites, invites, unsealed] = await Promise.all([
    db
      .selectFrom('sites')
      .select(['id', 'name', 'managerId'])
      .select(({ selectFrom }) =>
        jsonObjectFrom(
          selectFrom('documents as d')
            .select(['d.id', 'd.status'])
            .whereRef('d.siteId', '=', 'sites.id')
            .where('d.date', '=', localDate(now, timeZone))
            .where('d.type', '=', 'tbm')
            .orderBy('d.createdAt', 'desc')
            .limit(1)
        ).as('todaysMeeting')
      )
      .where('orgId', '=', orgId)
      .orderBy('createdAt')
      .orderBy('name')
      .execute(),
    db
      .selectFrom('invites')
      .selectAll()
      .where(({ and }) => and({ orgId, status: 'open' }))
      .where('expiresAt', '>', now)
      .execute(),
    db
      .selectFrom('recordings as r')
      .innerJoin('documents as d', 'd.id', 'r.documentId')
      .select(({ fn }) => ['d.siteId', fn.countAll<number>().as('count')])
      .where('r.state', '=', 'receiving')
      .where('d.orgId', '=', orgId)
      .groupBy('d.siteId')
      .execute(),
  ])
  const inviteAt = new Map(invites.map((row) => [row.siteId, inviteOf(services, row)]))
  const unsealedAt = new Map(unsealed.map(({ siteId, count }) => [siteId, count]))
  return sites.map((site) => ({
    ...site,
    invite: inviteAt.get(site.id) ?? null,
    unsealedRecordings: unsealedAt.get(site.id) ?? 0,
  }))
}

export async function readTeam(services: Services, supervisor: Member): Promise<Team> {
  const [{ seatsUsed, seatsPaid, seatsPending }, sites, members] = await Promise.all([
    readSubscription(services, supervisor.orgId),
    readSites(services, supervisor),
    readMembers(services.db, supervisor.orgId),
  ])
  return { seatsUsed, seatsPaid, seatsPending, sites, members }
}

import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { matchKey } from '@musarok/domain/text'
import type { Trx } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { changeTeam, findSite } from './change'
import { endOpenInvites } from './invites'
import { lockUser } from './members'

interface NamedSite {
  id: string
  name: string
}

function listSites(trx: Trx, orgId: string): Promise<NamedSite[]> {
  return trx.selectFrom('sites').select(['id', 'name']).where('orgId', '=', orgId).execute()
}

function requireFreeName(sites: NamedSite[], { id, name }: NamedSite): void {
  const key = matchKey(name)
  if (sites.some((other) => other.id !== id && matchKey(other.name) === key))
    throw new Refusal('site_name_taken')
}

export function add(platform: Platform, supervisor: Member, site: NamedSite): Promise<void> {
  const { orgId } = supervisor
  return changeTeam(platform, supervisor, async ({ trx, record }) => {
    const sites = await listSites(trx, orgId)
    if (sites.some(({ id }) => id === site.id)) return
    if (sites.length >= LIMITS.sitesPerOrganization) throw new Refusal('too_many_sites')
    requireFreeName(sites, site)
    await trx
      .insertInto('sites')
      .values({ ...site, orgId, createdAt: platform.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    await record('site.added', { siteId: site.id })
  })
}

export function rename(platform: Platform, supervisor: Member, site: NamedSite): Promise<void> {
  const { orgId } = supervisor
  return changeTeam(platform, supervisor, async ({ trx, record }) => {
    if ((await findSite(trx, orgId, site.id)).name === site.name) return
    requireFreeName(await listSites(trx, orgId), site)
    await trx.updateTable('sites').set({ name: site.name }).where('id', '=', site.id).execute()
    await record('site.renamed', { siteId: site.id })
  })
}

export function assign(
  platform: Platform,
  supervisor: Member,
  siteId: string,
  managerId: string | null
): Promise<void> {
  const { orgId } = supervisor
  return changeTeam(platform, supervisor, async ({ trx, record }) => {
    const site = await findSite(trx, orgId, siteId)
    if (site.managerId === managerId) return
    if (managerId) {
      const { active } = await lockUser(trx, { id: managerId, orgId })
      if (!active) throw new Refusal('not_found')
      // Otherwise an older link would take the site from them.
      await endOpenInvites(trx, { siteId })
    }
    await trx.updateTable('sites').set({ managerId }).where('id', '=', siteId).execute()
    await record('site.assigned', { siteId, from: site.managerId, to: managerId })
  })
}

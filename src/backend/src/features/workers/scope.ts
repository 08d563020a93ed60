import { sql, type RawBuilder } from 'kysely'
import { requireSite, type Member } from '../../platform/http/actor'
import { worksAt } from '../signing/crew'

export interface WorkerScope {
  orgId: string
  /** `null` for the whole organisation. */
  siteIds: string[] | null
}

/** The workers of one site, or all that the member may see. */
export function scopeOf(member: Member, siteId?: string): WorkerScope {
  const { orgId } = member
  if (!siteId) return { orgId, siteIds: member.role === 'supervisor' ? null : member.siteIds }
  requireSite(member, siteId)
  return { orgId, siteIds: [siteId] }
}

/** About the worker `w` of the query. */
export function isInScope({ orgId, siteIds }: WorkerScope): RawBuilder<boolean> {
  return siteIds ? sql`w.org_id = ${orgId} and ${worksAt(siteIds)}` : sql`w.org_id = ${orgId}`
}

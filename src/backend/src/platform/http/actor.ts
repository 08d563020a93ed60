import type { Role } from '@musarok/domain/accounts/account'
import { Refusal } from '@musarok/domain/api/errors'
import type { Route } from '@musarok/domain/api/route'
import type { SubscriptionStatus } from '@musarok/domain/subscription/status'

export interface SignedInUser {
  id: string
  name: string
  sessionHash: string
}

export interface Member extends SignedInUser {
  orgId: string
  role: Role
  timeZone: string
  subStatus: SubscriptionStatus
  /** The sites that this user may work on: for a supervisor, all of the organisation's. */
  siteIds: string[]
}

/** All that reading a site's records needs, so that a job can read them too. */
export type Viewer = Pick<Member, 'siteIds'>

export type Actor = SignedInUser | Member

/** Applies the route's declared access. Which site's records it reaches is the handler's check. */
export function admit(actor: Actor, route: Route): void {
  if (route.access === 'account') return
  if (!('orgId' in actor)) throw new Refusal('organization_required')
  if (route.access === 'supervisor' && actor.role !== 'supervisor')
    throw new Refusal('supervisor_only')
  const writes = route.method !== 'GET' && !route.worksWhenExpired
  if (writes && actor.subStatus === 'expired') throw new Refusal('subscription_expired')
}

/** Another organisation's or another manager's site looks like one that does not exist. */
export function requireSite(member: Viewer, siteId: string): void {
  if (!member.siteIds.includes(siteId)) throw new Refusal('not_found')
}

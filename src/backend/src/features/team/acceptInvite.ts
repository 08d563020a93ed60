import { Refusal } from '@musarok/domain/api/errors'
import { statusAt, type StoredStatus } from '@musarok/domain/subscription/status'
import { isWholeInviteToken } from '@musarok/domain/team/inviteToken'
import { leavesWhenReplaced, type InvitePreview } from '@musarok/domain/team/team'
import { audit } from '../../platform/audit'
import type { Database } from '../../platform/database/database'
import type { InviteRow } from '../../platform/database/tables/team'
import type { Platform } from '../../platform/platform'
import { throttle } from '../../platform/throttle'
import { lockOrganization } from '../organizations/lock'
import { requireFreeSeat } from '../subscription/seats'
import { lockUser, seat, unseat } from './members'

export interface CarriedInvite {
  token: string
  /** The caller's network address, which counts only when the token is bad. */
  address: string
}

type FoundInvite = InviteRow &
  StoredStatus & { organizationName: string; siteName: string; managerId: string | null }

function readInvite(db: Database, token: string): Promise<FoundInvite | undefined> {
  return db
    .selectFrom('invites')
    .innerJoin('sites', 'sites.id', 'invites.siteId')
    .innerJoin('organizations as o', 'o.id', 'invites.orgId')
    .selectAll('invites')
    .select(['o.name as organizationName', 'subStatus', 'accessEndsAt'])
    .select(['sites.name as siteName', 'managerId'])
    .where('token', '=', token.toLowerCase())
    .executeTakeFirst()
}

async function lookUp(platform: Platform, { token, address }: CarriedInvite): Promise<FoundInvite> {
  const invite = isWholeInviteToken(token) && (await readInvite(platform.db, token))
  if (invite) return invite
  await throttle(platform, 'badTokensPerAddress', address)
  throw new Refusal('invite_unknown')
}

function requireOpen(invite: FoundInvite, now: Date): void {
  if (invite.status === 'used') throw new Refusal('invite_used')
  if (invite.status === 'expired' || now >= invite.expiresAt) throw new Refusal('invite_expired')
  if (statusAt(invite, now) === 'expired') throw new Refusal('invite_on_hold')
}

export async function readPreview(
  platform: Platform,
  carried: CarriedInvite
): Promise<InvitePreview> {
  const invite = await lookUp(platform, carried)
  requireOpen(invite, platform.now())
  const { organizationName, siteName, expiresAt } = invite
  return { organizationName, siteName, expiresAt: expiresAt.toISOString() }
}

/** Every way in that carries an invite ends here. The user may be a deactivated one. */
export async function acceptInvite(
  platform: Platform,
  userId: string,
  carried: CarriedInvite
): Promise<void> {
  const { id, orgId, siteId, token } = await lookUp(platform, carried)
  await platform.db.transaction().execute(async (trx) => {
    const organization = await lockOrganization(trx, orgId)
    const now = platform.now()
    const invite = await readInvite(trx, token)
    if (!invite) throw new Refusal('invite_unknown')
    const user = await lockUser(trx, { id: userId })
    const isMember = user.active && user.orgId === orgId
    // The answer to their first try was lost.
    if (isMember && invite.usedBy === userId) return

    requireOpen(invite, now)
    if (user.active && user.orgId && !isMember) throw new Refusal('already_in_organization')
    // Trying out the link must not use it up, or put the site's manager out.
    if (user.role === 'supervisor' || invite.managerId === userId)
      throw new Refusal('invite_for_another')

    // Giving a site to someone ends its invite, so a manager here is the one that it names.
    const manager = invite.managerId ? await lockUser(trx, { id: invite.managerId }) : undefined
    const replacedId = manager && leavesWhenReplaced(manager) ? manager.id : null
    if (replacedId) await unseat(trx, replacedId)
    else if (!isMember) await requireFreeSeat(trx, organization)

    await seat(trx, user, orgId)
    await trx.updateTable('sites').set({ managerId: userId }).where('id', '=', siteId).execute()
    await trx
      .updateTable('invites')
      .set({ status: 'used', usedBy: userId })
      .where('id', '=', id)
      .execute()
    const details = { inviteId: id, siteId, replacedId }
    await audit(trx, { action: 'invite.accepted', at: now, orgId, actorId: userId, details })
  })
}

import type { Account, Membership, Role } from '@musarok/domain/accounts/account'
import { statusAt } from '@musarok/domain/subscription/status'
import type { Platform } from '../../platform/platform'

async function readMembership(
  platform: Platform,
  userId: string,
  orgId: string,
  role: Role
): Promise<Membership> {
  const { db } = platform
  const [organization, sites] = await Promise.all([
    db.selectFrom('organizations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow(),
    db
      .selectFrom('sites')
      .select(['id', 'name', 'spokenLanguage'])
      .where('orgId', '=', orgId)
      .$if(role === 'manager', (query) => query.where('managerId', '=', userId))
      .orderBy('createdAt')
      .orderBy('name')
      .execute(),
  ])
  return {
    role,
    sites,
    organization: {
      id: orgId,
      name: organization.name,
      timeZone: organization.timeZone,
      subStatus: statusAt(organization, platform.now()),
      trialEndsAt: organization.trialEndsAt.toISOString(),
    },
  }
}

export async function readAccount(platform: Platform, id: string): Promise<Account> {
  const user = await platform.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  return {
    id,
    name: user.name,
    email: user.email,
    language: user.language,
    hasPassword: user.passwordHash !== null,
    membership:
      user.orgId && user.active ? await readMembership(platform, id, user.orgId, user.role) : null,
  }
}

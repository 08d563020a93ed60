import type { SignedIn } from '@musarok/domain/accounts/account'
import { Refusal } from '@musarok/domain/api/errors'
import type { Route } from '@musarok/domain/api/route'
import { LIMITS } from '@musarok/domain/limits'
import { statusAt } from '@musarok/domain/subscription/status'
import { differenceInDays, differenceInSeconds } from 'date-fns'
import { sql } from 'kysely'
import { lookUp } from '../../platform/database/lookUp'
import type { Actor } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { randomToken, sha256 } from '../../platform/tokens'
import { readAccount } from './readAccount'

export async function openSession(platform: Platform, userId: string): Promise<SignedIn> {
  const token = randomToken(256)
  await platform.db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, usedAt: platform.now() })
    .execute()
  return { token, account: await readAccount(platform, userId) }
}

export async function closeSession({ db }: Platform, actor: Actor): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', actor.sessionHash).execute()
}

const findSession = lookUp('text', (db, sessionHash) =>
  db
    .selectFrom('sessions')
    .innerJoin('users as u', 'u.id', 'sessions.userId')
    .leftJoin('organizations as o', 'o.id', 'u.orgId')
    .select([
      'usedAt',
      'u.id',
      'u.name',
      'active',
      'role',
      'orgId',
      'timeZone',
      'subStatus',
      'accessEndsAt',
    ])
    .select(
      sql<string[]>`array(
        select id from sites
        where org_id = u.org_id and (u.role = 'supervisor' or manager_id = u.id)
      )`.as('siteIds')
    )
    .where('tokenHash', '=', sessionHash)
)

/** Read afresh on every request, so that a deactivation or an expiry holds at once. */
export async function authenticate(
  platform: Platform,
  token: string,
  route: Route
): Promise<Actor> {
  const { db } = platform
  const now = platform.now()
  const sessionHash = sha256(token)
  const row = await findSession(db, sessionHash)
  if (!row || differenceInSeconds(now, row.usedAt) > LIMITS.sessionIdleSeconds)
    throw new Refusal('signed_out')
  if (!row.active && !route.worksWhenInactive) throw new Refusal('account_inactive')
  if (differenceInDays(now, row.usedAt) > 0) {
    await db
      .updateTable('sessions')
      .set({ usedAt: now })
      .where('tokenHash', '=', sessionHash)
      .execute()
  }

  const { id, name, role, orgId, timeZone, subStatus, accessEndsAt, siteIds } = row
  const user = { id, name, sessionHash }
  if (!row.active || !orgId || !timeZone || !subStatus || !accessEndsAt) return user
  return {
    ...user,
    role,
    orgId,
    timeZone,
    siteIds,
    subStatus: statusAt({ subStatus, accessEndsAt }, now),
  }
}

import { emailSubject } from '@musarok/backend/features/accounts/signIn'
import type { Member } from '@musarok/backend/platform/http/actor'
import type { Platform } from '@musarok/backend/platform/platform'
import type { Role } from '@musarok/domain/accounts/account'
import { DEFAULT_TIME_ZONE } from '@musarok/domain/calendar'
import { hash } from '@node-rs/argon2'
import { addDays } from 'date-fns'
import { DEMO_MANAGERS, DEMO_ORGANIZATION, DEMO_PASSWORD, DEMO_SUPERVISOR } from './logins'

/** A subscribed organisation with its logins and sites, and no records yet. */
export async function foundDemo(
  { db, now }: Platform,
  createdAt: Date
): Promise<{ supervisor: Member; managers: Member[] }> {
  const orgId = DEMO_ORGANIZATION.id
  const standing = { timeZone: DEFAULT_TIME_ZONE, subStatus: 'active' } as const
  const paidUntil = addDays(now(), 365)
  const passwordHash = await hash(DEMO_PASSWORD)

  return db.transaction().execute(async (trx) => {
    // The accounts may have outlived a demo organisation that was deleted in the app.
    async function addUser({ name, email }: typeof DEMO_SUPERVISOR, role: Role): Promise<Member> {
      const { id } = await trx
        .insertInto('users')
        .values({
          orgId,
          role,
          name,
          email,
          passwordHash,
          createdAt,
          authSubject: emailSubject(email),
          language: 'ko',
        })
        .onConflict((conflict) =>
          conflict.column('authSubject').doUpdateSet({ orgId, role, passwordHash, active: true })
        )
        .returning('id')
        .executeTakeFirstOrThrow()
      return { id, name, role, orgId, ...standing, siteIds: [], sessionHash: '' }
    }

    await trx
      .insertInto('organizations')
      .values({
        ...DEMO_ORGANIZATION,
        ...standing,
        seatsPaid: 5,
        trialEndsAt: addDays(createdAt, 7),
        nextBillingAt: paidUntil,
        accessEndsAt: paidUntil,
        createdAt,
      })
      .execute()
    const supervisor = await addUser(DEMO_SUPERVISOR, 'supervisor')
    const managers = []
    for (const login of DEMO_MANAGERS) {
      const manager = await addUser(login, 'manager')
      const site = await trx
        .insertInto('sites')
        .values({ orgId, managerId: manager.id, name: login.site, createdAt })
        .returning('id')
        .executeTakeFirstOrThrow()
      managers.push({ ...manager, siteIds: [site.id] })
      supervisor.siteIds.push(site.id)
    }
    return { supervisor, managers }
  })
}

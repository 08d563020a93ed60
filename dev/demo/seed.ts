import { emailSubject } from '@musarok/backend/features/accounts/signIn'
import type { Services } from '@musarok/backend/services'
import type { Role } from '@musarok/domain/accounts/account'
import { DEFAULT_TIME_ZONE } from '@musarok/domain/calendar'
import { hash } from '@node-rs/argon2'
import { addDays } from 'date-fns'
import { DEMO_MANAGERS, DEMO_ORGANIZATION, DEMO_PASSWORD, DEMO_SUPERVISOR } from './logins'

/** A subscribed organisation with three sites. Does nothing when it is there already. */
export async function seedDemo({ db, now }: Services): Promise<void> {
  const orgId = DEMO_ORGANIZATION.id
  if (await db.selectFrom('organizations').select('id').where('id', '=', orgId).executeTakeFirst())
    return

  const createdAt = addDays(now(), -200)
  const paidUntil = addDays(now(), 365)
  const passwordHash = await hash(DEMO_PASSWORD)

  await db.transaction().execute(async (trx) => {
    // The accounts may have outlived a demo organisation that was deleted in the app.
    const addUser = ({ name, email }: typeof DEMO_SUPERVISOR, role: Role) =>
      trx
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

    await trx
      .insertInto('organizations')
      .values({
        ...DEMO_ORGANIZATION,
        timeZone: DEFAULT_TIME_ZONE,
        seatsPaid: 5,
        subStatus: 'active',
        trialEndsAt: addDays(createdAt, 7),
        nextBillingAt: paidUntil,
        accessEndsAt: paidUntil,
        createdAt,
      })
      .execute()
    await addUser(DEMO_SUPERVISOR, 'supervisor')
    for (const manager of DEMO_MANAGERS) {
      const { id: managerId } = await addUser(manager, 'manager')
      await trx
        .insertInto('sites')
        .values({ orgId, managerId, name: manager.site, createdAt })
        .execute()
    }
  })
}

import type { SignedIn } from '@musarok/domain/accounts/account'
import type { PasswordProof } from '@musarok/domain/accounts/routes'
import { Refusal } from '@musarok/domain/api/errors'
import { hash, verify } from '@node-rs/argon2'
import type { Database } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'
import { resetThrottle, throttle } from '../../platform/throttle'
import type { Services } from '../../services'
import { acceptInvite, type CarriedInvite } from '../team/acceptInvite'
import { openSession } from './sessions'

/** A user as they were when they proved who they are. */
export interface Identity {
  id: string
  passwordHash: string | null
}

export const emailSubject = (email: string): string => `email:${email}`

export function findUser(db: Database, authSubject: string): Promise<Identity | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('authSubject', '=', authSubject)
    .executeTakeFirst()
}

/** Every check of a password comes through here, so that all count against one limit. */
export async function identifyByPassword(
  platform: Platform,
  { email, password }: PasswordProof,
  refusal: 'wrong_credentials' | 'wrong_password' = 'wrong_credentials'
): Promise<Identity> {
  await throttle(platform, 'passwordTriesPerAccount', email)
  const user = await findUser(platform.db, emailSubject(email))
  if (!user?.passwordHash) {
    // Takes as long as a real check, so that the time does not tell who has an account.
    await hash(password)
    throw new Refusal(refusal)
  }
  if (!(await verify(user.passwordHash, password))) throw new Refusal(refusal)
  await resetThrottle(platform, 'passwordTriesPerAccount', email)
  return user
}

export function startSession(
  platform: Platform,
  identity: Identity,
  { admitsInactive = false } = {}
): Promise<SignedIn> {
  return platform.db.transaction().execute(async (trx) => {
    // The lock keeps a sign-in with the old password from outliving a reset that runs beside it.
    const user = await trx
      .selectFrom('users')
      .select(['active', 'passwordHash'])
      .where('id', '=', identity.id)
      .forShare()
      .executeTakeFirst()
    if (user?.passwordHash !== identity.passwordHash) throw new Refusal('wrong_credentials')
    if (!user.active && !admitsInactive) throw new Refusal('account_inactive')
    return openSession({ ...platform, db: trx }, identity.id)
  })
}

/** The invite comes first, because it is what lets a replaced manager back in. */
export async function enter(
  services: Services,
  identity: Identity,
  invite: CarriedInvite | undefined
): Promise<SignedIn> {
  if (invite) await acceptInvite(services, identity.id, invite)
  return startSession(services, identity)
}

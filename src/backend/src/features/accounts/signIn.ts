import type { SignedIn } from '@musarok/domain/accounts/account'
import { Refusal } from '@musarok/domain/api/errors'
import { hash, verify } from '@node-rs/argon2'
import type { Platform } from '../../platform/platform'
import { resetThrottle, throttle } from '../../platform/throttle'
import { openSession } from './sessions'

export const emailSubject = (email: string): string => `email:${email}`

export async function signInWithPassword(
  platform: Platform,
  { email, password }: { email: string; password: string }
): Promise<SignedIn> {
  await throttle(platform, 'passwordTriesPerAccount', email)
  const user = await platform.db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'active'])
    .where('authSubject', '=', emailSubject(email))
    .executeTakeFirst()

  if (!user?.passwordHash) {
    // Takes as long as a real check, so that the time does not tell who has an account.
    await hash(password)
    throw new Refusal('wrong_credentials')
  }
  if (!(await verify(user.passwordHash, password))) throw new Refusal('wrong_credentials')
  if (!user.active) throw new Refusal('account_inactive')

  await resetThrottle(platform, 'passwordTriesPerAccount', email)
  return openSession(platform, user.id)
}

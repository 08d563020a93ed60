import type { CodeWithPassword } from '@musarok/domain/accounts/routes'
import { Refusal } from '@musarok/domain/api/errors'
import type { Language } from '@musarok/domain/language'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'
import { redeemCode } from './codes'
import { emailSubject } from './signIn'

interface NewUser {
  authSubject: string
  name: string
  email: string | null
  language: Language
  passwordHash?: string
}

/** False when someone already has this subject, whose account stays as it is. */
export async function createAccount(trx: Trx, user: NewUser, at: Date): Promise<boolean> {
  const created = await trx
    .insertInto('users')
    .values({ ...user, createdAt: at })
    .onConflict((conflict) => conflict.column('authSubject').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!created) return false
  const details = { method: user.passwordHash ? 'email' : 'kakao' }
  await audit(trx, { action: 'account.created', at, orgId: null, actorId: created.id, details })
  return true
}

export async function signUpByEmail(
  platform: Platform,
  form: CodeWithPassword & { name: string },
  language: Language
): Promise<void> {
  const { email, name } = form
  await redeemCode(platform, 'signUp', form, async (trx, passwordHash) => {
    const user = { authSubject: emailSubject(email), name, email, language, passwordHash }
    if (!(await createAccount(trx, user, platform.now()))) throw new Refusal('code_wrong')
  })
}

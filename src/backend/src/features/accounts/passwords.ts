import type { CodeWithPassword } from '@musarok/domain/accounts/routes'
import { Refusal } from '@musarok/domain/api/errors'
import { hash } from '@node-rs/argon2'
import { audit } from '../../platform/audit'
import type { Actor } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { redeemCode } from './codes'
import { emailSubject, identifyByPassword, type Identity } from './signIn'

/** Asks a signed-in user for their password again. A Kakao account has none, and passes. */
export async function confirmPassword(
  platform: Platform,
  actor: Actor,
  password: string | undefined
): Promise<Identity> {
  const { email, ...user } = await platform.db
    .selectFrom('users')
    .select(['id', 'email', 'passwordHash'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow(() => new Refusal('signed_out'))
  if (!email || !user.passwordHash) return user
  if (!password) throw new Refusal('password_required')
  return identifyByPassword(platform, { email, password }, 'wrong_password')
}

export async function resetPasswordByCode(
  platform: Platform,
  form: CodeWithPassword
): Promise<void> {
  await redeemCode(platform, 'reset', form, async (trx, passwordHash) => {
    const { id, orgId } = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('authSubject', '=', emailSubject(form.email))
      .returning(['id', 'orgId'])
      .executeTakeFirstOrThrow(() => new Refusal('code_wrong'))
    await trx.deleteFrom('sessions').where('userId', '=', id).execute()
    await audit(trx, { action: 'account.password_reset', at: platform.now(), orgId, actorId: id })
  })
}

export async function changeOwnPassword(
  platform: Platform,
  actor: Actor,
  form: { currentPassword: string; password: string }
): Promise<void> {
  const { id, passwordHash: confirmedHash } = await confirmPassword(
    platform,
    actor,
    form.currentPassword
  )
  const passwordHash = await hash(form.password)
  await platform.db.transaction().execute(async (trx) => {
    const { orgId } = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', id)
      // Matches no Kakao account, and no account that was reset meanwhile.
      .where('passwordHash', '=', confirmedHash)
      .returning('orgId')
      .executeTakeFirstOrThrow(() => new Refusal('wrong_password'))
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', id)
      .where('tokenHash', '!=', actor.sessionHash)
      .execute()
    await audit(trx, { action: 'account.password_changed', at: platform.now(), orgId, actorId: id })
  })
}

import type { Account } from '@musarok/domain/accounts/account'
import { Refusal } from '@musarok/domain/api/errors'
import { audit } from '../../platform/audit'
import type { Platform } from '../../platform/platform'

/** Documents keep the name that their author had when writing them. */
export async function updateProfile(
  platform: Platform,
  userId: string,
  changes: Partial<Pick<Account, 'name' | 'language'>>
): Promise<void> {
  const fields = Object.keys(changes)
  if (fields.length === 0) return
  await platform.db.transaction().execute(async (trx) => {
    const { orgId } = await trx
      .updateTable('users')
      .set(changes)
      .where('id', '=', userId)
      .returning('orgId')
      .executeTakeFirstOrThrow(() => new Refusal('signed_out'))
    const event = { at: platform.now(), orgId, actorId: userId, details: { fields } }
    await audit(trx, { action: 'account.edited', ...event })
  })
}

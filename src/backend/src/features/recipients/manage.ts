import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { Preferences } from '@musarok/domain/recipients/recipient'
import { audit } from '../../platform/audit'
import type { Database, Trx } from '../../platform/database/database'
import type { RecipientRow } from '../../platform/database/tables/reports'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { throttle } from '../../platform/throttle'
import { randomToken } from '../../platform/tokens'
import { lockOrganization } from '../organizations/lock'
import { cancelWaitingMail, queueConfirmation, requeueReport } from './queue'

/** Counted by address and not by row, so that removing and adding again gains nothing. */
async function throttleConfirmation(
  platform: Platform,
  orgId: string,
  email: string
): Promise<void> {
  await throttle(platform, 'confirmationsPerRecipient', orgId + email)
  await throttle(platform, 'dailyConfirmationsPerOrganization', orgId)
  await throttle(platform, 'dailyConfirmationsPerEmail', email)
}

async function requireRoom(db: Database, orgId: string, email: string): Promise<void> {
  const others = await db
    .selectFrom('recipients')
    .select('email')
    .where('orgId', '=', orgId)
    .execute()
  if (others.some((other) => other.email === email)) throw new Refusal('recipient_exists')
  if (others.length >= LIMITS.recipientsPerOrganization) throw new Refusal('too_many_recipients')
}

/** Inside a transaction, it also locks the row. */
function findRecipient(db: Database, { orgId }: Member, id: string): Promise<RecipientRow> {
  return db
    .selectFrom('recipients')
    .selectAll()
    .where(({ and }) => and({ id, orgId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
}

async function change(
  platform: Platform,
  member: Member,
  { id, action }: { id: string; action: `recipient.${string}` },
  write: (trx: Trx, recipient: RecipientRow) => Promise<unknown>
): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    await write(trx, await findRecipient(trx, member, id))
    const { id: actorId, orgId } = member
    await audit(trx, { action, at: platform.now(), orgId, actorId, details: { recipientId: id } })
  })
}

export async function enlistRecipient(
  platform: Platform,
  { id: actorId, orgId }: Member,
  entry: Preferences & { email: string }
): Promise<void> {
  // Asked before the throttle too, so that a refusal uses up nobody's mails.
  await requireRoom(platform.db, orgId, entry.email)
  await throttleConfirmation(platform, orgId, entry.email)
  const at = platform.now()

  await platform.db.transaction().execute(async (trx) => {
    await lockOrganization(trx, orgId)
    await requireRoom(trx, orgId, entry.email)
    const tokens = { confirmToken: randomToken(128), unsubscribeToken: randomToken(128) }
    const { id } = await trx
      .insertInto('recipients')
      .values({ ...entry, ...tokens, orgId, createdAt: at })
      .returning('id')
      .executeTakeFirstOrThrow()
    await queueConfirmation(platform, trx, { id, orgId })
    await audit(trx, {
      action: 'recipient.added',
      at,
      orgId,
      actorId,
      details: { recipientId: id },
    })
  })
}

export function setPreferences(
  platform: Platform,
  member: Member,
  id: string,
  preferences: Preferences
): Promise<void> {
  return change(platform, member, { id, action: 'recipient.edited' }, (trx) =>
    trx.updateTable('recipients').set(preferences).where('id', '=', id).execute()
  )
}

/** Someone who has unsubscribed stays revoked until they agree again themselves. */
export async function resend(platform: Platform, member: Member, id: string): Promise<void> {
  const { email, status } = await findRecipient(platform.db, member, id)
  if (status !== 'confirmed') await throttleConfirmation(platform, member.orgId, email)
  await change(platform, member, { id, action: 'recipient.resent' }, async (trx, recipient) => {
    if (recipient.status !== status) return
    if (status === 'confirmed') await requeueReport(platform, trx, id)
    else await queueConfirmation(platform, trx, recipient)
  })
}

export function dropRecipient(platform: Platform, member: Member, id: string): Promise<void> {
  return change(platform, member, { id, action: 'recipient.removed' }, async (trx) => {
    await cancelWaitingMail(trx, id, platform.now())
    await trx.deleteFrom('recipients').where('id', '=', id).execute()
  })
}

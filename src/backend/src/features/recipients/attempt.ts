import { WAITING_STATES, type DeliveryState } from '@musarok/domain/recipients/recipient'
import { statusAt } from '@musarok/domain/subscription/status'
import { addMinutes } from 'date-fns'
import type { DeliveryRow, RecipientRow } from '../../platform/database/tables/reports'
import type { Attempt } from '../../platform/jobs'
import { deliver } from '../../platform/mail/deliver'
import type { Mail } from '../../platform/mail/mailer'
import type { Platform } from '../../platform/platform'
import type { Services } from '../../services'
import type { DeliveryJob } from './queue'

/** Longer than nodemailer waits for a server that has gone quiet. */
const CLAIM_MINUTES = 15

export type Addressee = RecipientRow & { organizationName: string }
type WriteMail = (recipient: Addressee, delivery: DeliveryRow) => Promise<Mail> | Mail

/** A job can run beside its own retry, so only the attempt that holds the claim sends. */
function claim({ db, now }: Platform, id: string): Promise<DeliveryRow | undefined> {
  return db.transaction().execute(async (trx) => {
    const delivery = await trx
      .selectFrom('deliveries')
      .selectAll()
      .where('id', '=', id)
      .where('state', 'in', WAITING_STATES)
      .forNoKeyUpdate()
      .executeTakeFirst()
    if (!delivery) return undefined
    // Failing keeps the job alive, in case the holder has died.
    if (delivery.claimedUntil && delivery.claimedUntil > now())
      throw new Error('Another attempt is sending this mail')
    const claimedUntil = addMinutes(now(), CLAIM_MINUTES)
    await trx.updateTable('deliveries').set({ claimedUntil }).where('id', '=', id).execute()
    return delivery
  })
}

/** Consent and the subscription are checked again, since a mail may have waited for days. */
async function send(
  services: Services,
  delivery: DeliveryRow,
  write: WriteMail
): Promise<DeliveryState> {
  const recipient = await services.db
    .selectFrom('recipients as r')
    .innerJoin('organizations as o', 'o.id', 'r.orgId')
    .selectAll('r')
    .select(['o.name as organizationName', 'o.subStatus', 'o.accessEndsAt'])
    .where('r.id', '=', delivery.recipientId)
    .where('r.status', delivery.reportId ? '=' : '!=', 'confirmed')
    .executeTakeFirst()
  if (!recipient || statusAt(recipient, services.now()) === 'expired') return 'cancelled'

  const mail = await write(recipient, delivery)
  // If a worker dies just after SMTP took the mail, the inbox can tell that the retry is the same one.
  const messageId = `<${delivery.id}@${services.settings.MAIL_FROM.split('@')[1]}>`
  const headers = { ...mail.headers, 'Message-ID': messageId, 'Auto-Submitted': 'auto-generated' }
  return deliver(services.mailer, { ...mail, headers })
}

/** Sends a waiting mail, and notes how it went. It throws when the job should be tried again. */
export async function attemptDelivery(
  services: Services,
  { deliveryId }: DeliveryJob,
  { isLast }: Attempt,
  write: WriteMail
): Promise<void> {
  const delivery = await claim(services, deliveryId)
  if (!delivery) return
  const release = (state: DeliveryState) =>
    services.db
      .updateTable('deliveries')
      .set({ state, claimedUntil: null, endedAt: state === 'delayed' ? null : services.now() })
      .where('id', '=', deliveryId)

  const outcome = await send(services, delivery, write).catch(async (error: unknown) => {
    await release(isLast ? 'failed' : 'delayed')
      .where('state', 'in', WAITING_STATES)
      .execute()
    throw error
  })
  await release(outcome).execute()
}

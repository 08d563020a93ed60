import { UNDELIVERED_STATES, WAITING_STATES } from '@musarok/domain/recipients/recipient'
import type { Cadence } from '@musarok/domain/reports/periods'
import type { Trx } from '../../platform/database/database'
import type { RecipientRow } from '../../platform/database/tables/reports'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'

export interface DeliveryJob {
  deliveryId: string
}

const MAIL = {
  // Soon at first, then every quarter of an hour, for about three days.
  queue: { retryDelay: 1, retryDelayMax: 900, retryLimit: 300 },
  // Otherwise a worker pauses after each mail.
  work: { burstWhenBatchFull: true },
}

export const confirmationMailJob: Job<DeliveryJob> = { name: 'recipients.confirmation', ...MAIL }
/** A queue of its own, so that someone waiting for a confirmation never stands behind Monday's reports. */
export const reportMailJob: Job<DeliveryJob> = { name: 'recipients.report', ...MAIL }

export async function cancelWaitingMail(trx: Trx, recipientId: string, at: Date): Promise<void> {
  await trx
    .updateTable('deliveries')
    .set({ state: 'cancelled', endedAt: at })
    .where('recipientId', '=', recipientId)
    .where('state', 'in', WAITING_STATES)
    .execute()
}

/** It takes the place of one that still waits, so that an outage does not end in several. */
export async function queueConfirmation(
  { jobs, now }: Platform,
  trx: Trx,
  { id: recipientId, orgId }: Pick<RecipientRow, 'id' | 'orgId'>
): Promise<void> {
  await cancelWaitingMail(trx, recipientId, now())
  const job = await trx
    .insertInto('deliveries')
    .values({ orgId, recipientId, queuedAt: now() })
    .returning('id as deliveryId')
    .executeTakeFirstOrThrow()
  await jobs.send(trx, confirmationMailJob, job)
}

/** One delivery for each confirmed recipient of that cadence. Gives their number. */
export async function queueReport(
  { jobs, now }: Platform,
  trx: Trx,
  { id: reportId, orgId, cadence }: { id: string; orgId: string; cadence: Cadence }
): Promise<number> {
  const recipients = await trx
    .selectFrom('recipients')
    .select('id')
    .where(({ and }) => and({ orgId, cadence, status: 'confirmed' }))
    .forKeyShare()
    .execute()
  for (const { id: recipientId } of recipients) {
    const job = await trx
      .insertInto('deliveries')
      .values({ orgId, recipientId, reportId, queuedAt: now() })
      .returning('id as deliveryId')
      .executeTakeFirstOrThrow()
    await jobs.send(trx, reportMailJob, job)
  }
  return recipients.length
}

/** Queues a recipient's last report again, if it did not go. */
export async function requeueReport(
  { jobs, now }: Platform,
  trx: Trx,
  recipientId: string
): Promise<void> {
  const last = trx
    .selectFrom('deliveries')
    .select('id')
    .where('recipientId', '=', recipientId)
    .where('reportId', 'is not', null)
    .orderBy('position', 'desc')
    .limit(1)
  const job = await trx
    .updateTable('deliveries')
    .set({ state: 'queued', queuedAt: now(), endedAt: null })
    .where('id', '=', last)
    .where('state', 'in', UNDELIVERED_STATES)
    .returning('id as deliveryId')
    .executeTakeFirst()
  if (job) await jobs.send(trx, reportMailJob, job)
}

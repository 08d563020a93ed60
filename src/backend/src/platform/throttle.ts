import { Refusal } from '@musarok/domain/api/errors'
import { RATES } from '@musarok/domain/limits'
import { addSeconds, differenceInMinutes } from 'date-fns'
import { sql } from 'kysely'
import type { Platform } from './platform'
import { sha256 } from './tokens'

type RateName = keyof typeof RATES

const counterKey = (rate: RateName, subject: string): string => `${rate}:${sha256(subject)}`

/**
 * Counts one use, and refuses it when the rate is spent. The count is in PostgreSQL, so it holds
 * across API processes. Call it outside a transaction: a refused attempt must still count.
 */
export async function throttle(platform: Platform, rate: RateName, subject: string): Promise<void> {
  const now = platform.now()
  const lapsed = sql`rate_counters.resets_at <= ${now}`
  const { count, resetsAt } = await platform.db
    .insertInto('rateCounters')
    .values({
      key: counterKey(rate, subject),
      count: 1,
      resetsAt: addSeconds(now, RATES[rate].perSeconds),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else rate_counters.count + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_counters.resets_at end`,
      })
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow()
  if (count > RATES[rate].count) {
    const minutes = differenceInMinutes(resetsAt, now, { roundingMethod: 'ceil' })
    throw new Refusal('too_many_tries', { minutes })
  }
}

export async function resetThrottle(
  { db }: Platform,
  rate: RateName,
  subject: string
): Promise<void> {
  await db.deleteFrom('rateCounters').where('key', '=', counterKey(rate, subject)).execute()
}

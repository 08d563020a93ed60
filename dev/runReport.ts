import { makeReport } from '@musarok/backend/features/reports/make'
import type { Services } from '@musarok/backend/services'
import { idSchema } from '@musarok/domain/api/schemas'
import { addDays } from '@musarok/domain/calendar'
import { cadenceSchema, lastDuePeriod, periodOf } from '@musarok/domain/reports/periods'
import { REPORT_TEXTS } from '@musarok/domain/reports/wording'
import { statusAt } from '@musarok/domain/subscription/status'
import { z } from 'zod'

const inputSchema = z.object({ orgId: idSchema, cadence: cadenceSchema })

/**
 * Makes the last report that fell due afresh, and mails it as the schedule would. A new
 * organisation has no records that old, so it gets the period that is still running.
 */
export async function runReport(services: Services, input: unknown): Promise<string> {
  const { orgId, cadence } = inputSchema.parse(input)
  const { db, now } = services
  const organization = await db
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow()
  if (statusAt(organization, now()) === 'expired') return 'No report is made while expired.'

  const last = lastDuePeriod(cadence, now(), organization.timeZone)
  for (const period of [last, periodOf(cadence, addDays(last.end, 1))]) {
    const key = { orgId, cadence, ...period }
    await db
      .deleteFrom('reports')
      .where(({ and }) => and(key))
      .execute()
    const recipients = await makeReport(services, key)
    if (recipients !== undefined)
      return `Made the report of ${REPORT_TEXTS.en.periods[cadence](period)}. Confirmed ${cadence} recipients: ${recipients}.`
  }
  return 'There is nothing to report. Finalize a document first.'
}

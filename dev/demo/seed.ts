import { purgeOrganization } from '@musarok/backend/features/organizations/dissolve'
import { makeReport } from '@musarok/backend/features/reports/make'
import { audit } from '@musarok/backend/platform/audit'
import type { Platform } from '@musarok/backend/platform/platform'
import { addDays, DEFAULT_TIME_ZONE, localDate, type CalendarDate } from '@musarok/domain/calendar'
import { CADENCES, daysOf, lastDuePeriod, periodOf } from '@musarok/domain/reports/periods'
import { backAt, momentOn } from './clock'
import { DEMO_ORGANIZATION } from './logins'
import { foundDemo } from './organization'
import { planDemo, type Plan } from './plan'
import { addRecipients } from './recipients'
import { createScribe } from './scribe'
import { SITE_STORIES } from './sites'

const orgId = DEMO_ORGANIZATION.id
/** Written last. Without it, whatever is there was left by a start that was cut short. */
const SEEDED = 'demo.seeded'

export async function hasDemo({ db }: Platform): Promise<boolean> {
  const mark = await db
    .selectFrom('auditEvents')
    .select('id')
    .where(({ and }) => and({ orgId, action: SEEDED }))
    .executeTakeFirst()
  return mark !== undefined
}

/** Lives through the plan day by day, so that each report holds what was known when it fell due. */
export async function seedDemo(
  platform: Platform,
  plan: Plan = planDemo(platform.now())
): Promise<void> {
  const now = platform.now()
  const foundedAt = momentOn(plan.foundedOn, 10)
  await purgeOrganization(platform, { orgId })
  const { supervisor, managers } = await foundDemo(platform, foundedAt)
  const scribes = managers.flatMap((manager, index) => {
    const story = SITE_STORIES[index]
    return story ? createScribe(platform, manager, story) : []
  })
  for (const scribe of scribes) await scribe.enrolCrew(foundedAt)

  async function closePeriods(date: CalendarDate): Promise<void> {
    for (const cadence of CADENCES) {
      const period = periodOf(cadence, date)
      const last = lastDuePeriod(cadence, now, DEFAULT_TIME_ZONE)
      if (date !== period.end || date > last.end) continue
      // They join just in time for the latest report, so the mailbox opens with one of each mail.
      if (date === last.end)
        await addRecipients(backAt(platform, momentOn(date, 18)), supervisor, cadence)
      await makeReport(backAt(platform, momentOn(addDays(date, 1), 7)), {
        orgId,
        cadence,
        ...period,
      })
    }
  }

  for (const day of daysOf({ start: plan.foundedOn, end: localDate(now, DEFAULT_TIME_ZONE) })) {
    const documents = plan.documents.filter(({ date }) => date === day)
    await Promise.all(scribes.map((scribe) => scribe.write(documents)))
    await closePeriods(day)
  }
  await audit(platform.db, { action: SEEDED, at: now, orgId, actorId: null })
}

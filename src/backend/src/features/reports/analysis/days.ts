import { addDays, type CalendarDate } from '@musarok/domain/calendar'
import type { Finding } from '@musarok/domain/reports/finding'
import { daysOf, isWeekend } from '@musarok/domain/reports/periods'
import { difference, uniq } from 'es-toolkit'
import { isMeeting } from './counts'
import { mentionsOfAll } from './mentions'
import type { DocumentRecord, Records, SiteRecord } from './records'

const SILENT_FROM_DAYS = 3
/** A site that has been silent for this long has most likely finished, and was reported before. */
const DORMANT_AFTER_DAYS = 60
const MISSED_FROM = { days: 2, share: 0.2 }
const IDLE_FROM = { days: 3, share: 0.5 }

export function meetingDays(documents: DocumentRecord[]): CalendarDate[] {
  return uniq(documents.filter(isMeeting).map(({ date }) => date))
}

/** The day on which a site is added does not count: its morning may have passed. Nor does today. */
function couldMeet(site: SiteRecord, day: CalendarDate, today: CalendarDate): boolean {
  return !isWeekend(day) && day > site.createdOn && day < today
}

/** The weekdays on which another site met and this one did not. */
export function missedDays(
  site: SiteRecord,
  own: DocumentRecord[],
  workingDays: CalendarDate[],
  today: CalendarDate
): CalendarDate[] {
  return difference(workingDays, meetingDays(own)).filter((day) => couldMeet(site, day, today))
}

export function findAbsence(
  site: SiteRecord,
  own: DocumentRecord[],
  missedOn: CalendarDate[],
  through: CalendarDate
): Finding[] {
  const { lastMeeting, name: siteName } = site
  const since = lastMeeting?.date ?? site.createdOn
  const days = missedOn.filter((day) => day > since).length
  const isDormant = addDays(since, DORMANT_AFTER_DAYS) < through
  const meetings = own.filter(isMeeting)
  if (days >= SILENT_FROM_DAYS || (meetings.length === 0 && days >= MISSED_FROM.days)) {
    return [
      {
        type: 'silent',
        weight: isDormant ? 20 : 90 + Math.min(days, 20) / 2,
        siteName,
        days,
        lastMeeting: lastMeeting?.date ?? null,
        ...mentionsOfAll(lastMeeting ? [{ ...lastMeeting, type: 'tbm', siteName }] : []),
      },
    ]
  }

  const share = missedOn.length / (missedOn.length + meetingDays(own).length)
  if (missedOn.length < MISSED_FROM.days || share < MISSED_FROM.share) return []
  const weight = 45 + 40 * share
  return [{ type: 'missed', weight, siteName, dates: missedOn, ...mentionsOfAll(meetings) }]
}

/**
 * A weekday on which no site met passes for a holiday. An organisation with one site would so
 * never miss a day, and therefore many such days are a finding of their own.
 */
export function findDaysOff(records: Records): { daysOff: CalendarDate[]; findings: Finding[] } {
  const { sites, documents, today } = records
  const weekdays = daysOf(records).filter((day) =>
    sites.some((site) => couldMeet(site, day, today))
  )
  const daysOff = difference(weekdays, meetingDays(documents))
  const share = daysOff.length / weekdays.length
  if (daysOff.length < IDLE_FROM.days || share < IDLE_FROM.share) return { daysOff, findings: [] }

  const finding: Finding = {
    type: 'idle',
    weight: 30 + 50 * share,
    siteName: null,
    days: daysOff.length,
    weekdays: weekdays.length,
    ...mentionsOfAll(documents),
  }
  return { daysOff, findings: [finding] }
}

import { z } from 'zod'
import {
  addDays,
  monthOf,
  utcMidnight,
  wallTime,
  type CalendarDate,
  type Period,
} from '../calendar'

export const CADENCES = ['weekly', 'monthly'] as const
export const cadenceSchema = z.enum(CADENCES)
export type Cadence = z.infer<typeof cadenceSchema>

/** A report is due at this time on the day after its period, in the organisation's time zone. */
export const REPORT_TIME = '07:00'

/** 0 for Monday, 6 for Sunday. */
export const weekdayOf = (date: CalendarDate): number => (utcMidnight(date).getUTCDay() + 6) % 7

export const isWeekend = (date: CalendarDate): boolean => weekdayOf(date) >= 5

/** The week from Monday to Sunday, or the month, that holds `date`. */
export function periodOf(cadence: Cadence, date: CalendarDate): Period {
  if (cadence === 'monthly') return monthOf(date)
  const start = addDays(date, -weekdayOf(date))
  return { start, end: addDays(start, 6) }
}

export function periodBefore(cadence: Cadence, { start }: Period): Period {
  return periodOf(cadence, addDays(start, -1))
}

export function lastDuePeriod(cadence: Cadence, now: Date, timeZone: string): Period {
  const { date, time } = wallTime(now, timeZone)
  return periodBefore(cadence, periodOf(cadence, time < REPORT_TIME ? addDays(date, -1) : date))
}

/** From the period that holds `since` up to `last`, oldest first. */
export function periodsSince(cadence: Cadence, since: CalendarDate, last: Period): Period[] {
  const periods = []
  for (let period = last; period.end >= since; period = periodBefore(cadence, period))
    periods.push(period)
  return periods.reverse()
}

export function daysOf({ start, end }: Period): CalendarDate[] {
  const days = []
  for (let day = start; day <= end; day = addDays(day, 1)) days.push(day)
  return days
}

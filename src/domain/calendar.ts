import { z } from 'zod'

export const DEFAULT_TIME_ZONE = 'Asia/Seoul'

/** A day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string
export const calendarDateSchema = z.iso.date().regex(/^20/)

/** A month as `YYYY-MM`. */
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/)

/** A moment, as ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime()

/** Both days are inside the period. */
export interface Period {
  start: CalendarDate
  end: CalendarDate
}

const wallClocks = new Map<string, Intl.DateTimeFormat>()

/** The day and the time (`HH:mm`) that a clock in `timeZone` shows at `moment`. */
export function wallTime(
  moment: Date | number | string,
  timeZone: string
): { date: CalendarDate; time: string } {
  let format = wallClocks.get(timeZone)
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    })
    wallClocks.set(timeZone, format)
  }
  const [month, day, year, hour, minute] = format.format(new Date(moment)).match(/\d+/g) ?? []
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` }
}

export function localDate(moment: Date | number | string, timeZone: string): CalendarDate {
  return wallTime(moment, timeZone).date
}

/** Midnight UTC of that day, for arithmetic and formatting that must not shift it. */
export function utcMidnight(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00Z`)
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  const moved = utcMidnight(date)
  moved.setUTCDate(moved.getUTCDate() + days)
  return moved.toISOString().slice(0, 10)
}

/** The month that holds `date`, which may be a day or a month. */
export function monthOf(date: string): Period {
  const start = `${date.slice(0, 7)}-01`
  const nextStart = `${addDays(start, 31).slice(0, 7)}-01`
  return { start, end: addDays(nextStart, -1) }
}

/** January to June, or July to December: the one that holds `date`, a day or a month. */
export function halfYearOf(date: string): Period {
  const year = date.slice(0, 4)
  return date < `${year}-07`
    ? { start: `${year}-01-01`, end: `${year}-06-30` }
    : { start: `${year}-07-01`, end: `${year}-12-31` }
}

/** Records are kept for five years. */
const MONTHS_OFFERED = 61

/** The months to choose from, newest first. */
export function monthsUpTo(today: CalendarDate): string[] {
  const months = [today.slice(0, 7)]
  while (months.length < MONTHS_OFFERED) months.push(addDays(`${months.at(-1)}-01`, -1).slice(0, 7))
  return months
}

import { TZDate } from '@date-fns/tz'
import type { Platform } from '@musarok/backend/platform/platform'
import { DEFAULT_TIME_ZONE, type CalendarDate } from '@musarok/domain/calendar'

export function momentOn(date: CalendarDate, hour: number, minute = 0): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number)
  return new Date(new TZDate(year, month - 1, day, hour, minute, DEFAULT_TIME_ZONE).getTime())
}

/** The server with its clock turned back, so that it stamps records with that moment. */
export function backAt(platform: Platform, moment: Date): Platform {
  const now = platform.now()
  return { ...platform, now: () => (moment < now ? moment : now) }
}

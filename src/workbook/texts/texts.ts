import { utcMidnight, type CalendarDate, type Period } from '@musarok/domain/calendar'
import { spanOf } from '@musarok/domain/exports/archive'
import type { Language } from '@musarok/domain/language'
import { en } from './en'
import { ko, type Texts } from './ko'

export const TEXTS: Record<Language, Texts> = { ko, en }

/** Written from the day's own digits, so that no time zone can shift it. */
export function dateText(date: CalendarDate, language: Language): string {
  const moment = utcMidnight(date)
  return TEXTS[language].date({
    year: moment.getUTCFullYear(),
    month: moment.getUTCMonth() + 1,
    day: moment.getUTCDate(),
    weekday: moment.getUTCDay(),
  })
}

/** The name of a month or a half-year. */
export function periodText(period: Period, language: Language): string {
  const start = utcMidnight(period.start)
  return TEXTS[language][spanOf(period)](start.getUTCFullYear(), start.getUTCMonth() + 1)
}

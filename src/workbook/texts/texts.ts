import { utcMidnight, type CalendarDate } from '@musarok/domain/calendar'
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

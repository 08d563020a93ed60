import {
  addDays,
  localDate,
  wallTime,
  type CalendarDate,
  type Period,
} from '@musarok/domain/calendar'
import type { Language } from '@musarok/domain/language'
import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { ko } from 'date-fns/locale/ko'
import { parseISO } from 'date-fns/parseISO'
import type { Clock } from '../device/system'
import { i18n } from './i18n'

const LOCALES = { ko, en: enGB }

type Moment = string | number
type Pattern = 'date' | 'dateInYear' | 'day' | 'dayInYear' | 'month'

export interface Format {
  today(): CalendarDate
  /** "Today", "Yesterday" or "Mon 4 Jan", with the year when it is not this one. */
  day(date: CalendarDate): string
  /** "Mon 4 Jan 2027" */
  date(date: CalendarDate): string
  /** "January 2027", from a month or any day in it. */
  month(month: string): string
  /** "First half of 2027", from a month or any day in it. */
  halfYear(date: string): string
  /** "4 Jan – 10 Jan", with years unless both days are in this one. */
  period(period: Period): string
  /** "07:05" */
  time(moment: Moment): string
  /** "Today, 07:05" */
  dateTime(moment: Moment): string
  /** "45 s", "3 min 20 s" or "1 h 5 min" */
  duration(seconds: number): string
  /** "1,234.5" */
  number(value: number): string
}

export function createFormat(
  language: Language,
  timeZone: string,
  clock: Pick<Clock, 'now'>
): Format {
  const t = i18n.getFixedT(language, 'common', 'format')
  const today = () => localDate(clock.now(), timeZone)
  const isThisYear = (date: CalendarDate, now = today()) => date.slice(0, 4) === now.slice(0, 4)
  const write = (date: string, pattern: Pattern) =>
    format(parseISO(date), t(pattern), { locale: LOCALES[language] })

  function day(date: CalendarDate): string {
    const now = today()
    if (date === now) return t('today')
    if (date === addDays(now, -1)) return t('yesterday')
    return write(date, isThisYear(date, now) ? 'dayInYear' : 'day')
  }

  return {
    today,
    day,
    date: (date) => write(date, 'day'),
    month: (month) => write(month, 'month'),
    halfYear: (date) =>
      t(date.slice(5) < '07' ? 'firstHalf' : 'secondHalf', { year: date.slice(0, 4) }),
    period({ start, end }) {
      const pattern = isThisYear(start) && isThisYear(end) ? 'dateInYear' : 'date'
      return t('period', { start: write(start, pattern), end: write(end, pattern) })
    },
    time: (moment) => wallTime(moment, timeZone).time,
    dateTime(moment) {
      const { date, time } = wallTime(moment, timeZone)
      return t('dateTime', { date: day(date), time })
    },
    duration(length) {
      const total = Math.round(length)
      const hours = Math.floor(total / 3600)
      const minutes = Math.floor(total / 60) % 60
      const seconds = hours > 0 ? 0 : total % 60
      const parts = [
        hours > 0 && t('hours', { amount: hours }),
        (minutes > 0 || total === 0) && t('minutes', { amount: minutes }),
        seconds > 0 && t('seconds', { amount: seconds }),
      ]
      return parts.filter(Boolean).join(' ')
    },
    number: (value) => value.toLocaleString(language, { maximumFractionDigits: 1 }),
  }
}

/** "03:07" or "60:00", as a stopwatch shows it. */
export function timerText(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds))
  return [Math.floor(whole / 60), whole % 60].map((part) => String(part).padStart(2, '0')).join(':')
}

export { factLine } from '@musarok/domain/text'

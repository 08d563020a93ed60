import type { CalendarDate } from '../calendar'
import type { JobType } from '../workers/jobType'
import { en } from './texts/en'
import { ko, type SignTexts } from './texts/ko'
import { ru } from './texts/ru'
import { vi } from './texts/vi'
import { zh } from './texts/zh'

/** All that an attendee reads, on the sign page and on the manager's phone alike. */
export const SIGN_TEXTS = { ko, en, zh, vi, ru }

export type SignLanguage = keyof typeof SIGN_TEXTS
export const SIGN_LANGUAGES = Object.keys(SIGN_TEXTS) as SignLanguage[]

/** The usual answer first. */
export const JOB_TYPE_CHOICES: JobType[] = ['nonOffice', 'office']

export type SignProblem = keyof SignTexts['problems']
export type SignEnding = keyof SignTexts['endings']

/** An error code that an attendee can do nothing about reads as "send it again". */
export function signProblemOf(code: string): SignProblem {
  return code in ko.problems ? (code as SignProblem) : 'unreachable'
}

export function signDateText(date: CalendarDate, language: SignLanguage): string {
  const parts = { year: 'numeric', month: 'long', day: 'numeric', weekday: 'long' } as const
  return new Date(date).toLocaleDateString(language, { ...parts, timeZone: 'UTC' })
}

import type { Language } from '../language'
import { factLine } from '../text'
import type { Finding } from './finding'
import type { Cadence } from './periods'
import { averageAttendance, type Counts, type ReportBody } from './report'
import { en } from './texts/en'
import { ko } from './texts/ko'

/** The app and the mail word a report from these, so that they say the same. No model writes any. */
export const REPORT_TEXTS: Record<Language, typeof en> = { ko, en }

export function wordFinding(
  finding: Finding,
  cadence: Cadence,
  language: Language
): { place: string; title: string; detail: string } {
  const texts = REPORT_TEXTS[language]
  const word = texts.findings[finding.type] as (of: Finding, per: Cadence) => [string, string]
  const [title, detail] = word(finding, cadence)
  return { place: finding.siteName ?? texts.allSites, title, detail }
}

/** "18 meetings · 3 days missed · avg. attendance 9.5" */
export function wordCounts(counts: Counts, language: Language): string {
  const texts = REPORT_TEXTS[language]
  return factLine(
    texts.meetings(counts.meetings),
    counts.missedDays > 0 && texts.missedDays(counts.missedDays),
    counts.meetings > 0 && texts.attendance(averageAttendance(counts))
  )
}

export function wordFigures(
  { counts, before, cadence }: ReportBody,
  language: Language
): { label: string; value: string; before?: string }[] {
  const texts = REPORT_TEXTS[language]
  return Object.entries(texts.figures).map(([name, label]) => {
    const valueIn = (of: Counts): string =>
      (name === 'attendance' ? averageAttendance(of) : of[name as keyof Counts]).toLocaleString(
        language
      )
    return {
      label,
      value: valueIn(counts),
      ...(before && { before: `${texts.before[cadence]} ${valueIn(before)}` }),
    }
  })
}

/** The findings that are no headlines, under their headings. */
export function groupFindings(
  findings: Finding[],
  language: Language
): { heading: string; findings: Finding[] }[] {
  const groupOf = ({ type }: Finding): string =>
    type === 'recurring' || type === 'unanswered' ? type : 'other'
  return (['unanswered', 'recurring', 'other'] as const)
    .map((group) => ({
      heading: REPORT_TEXTS[language].headings[group],
      findings: findings.filter((finding) => groupOf(finding) === group),
    }))
    .filter((group) => group.findings.length > 0)
}

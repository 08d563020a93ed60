import type { Language } from '@musarok/domain/language'
import { ACCIDENT_KIND_NAMES } from '@musarok/domain/minutes/accidentKinds'
import type { Finding } from '@musarok/domain/reports/finding'
import type { ReportBody } from '@musarok/domain/reports/report'
import {
  groupFindings,
  REPORT_TEXTS,
  wordCounts,
  wordFigures,
  wordFinding,
} from '@musarok/domain/reports/wording'
import { factLine } from '@musarok/domain/text'
import { mapValues, uniq } from 'es-toolkit'
import type { RecipientRow } from '../../platform/database/tables/reports'
import { layOutMail, layOutPage, type Block } from '../../platform/mail/layout'
import type { Mail } from '../../platform/mail/mailer'
import { wayOut } from '../recipients/links'

/** A mail is read in a minute, and Gmail cuts one off at 102 kB. The app holds the rest. */
const MOST = { mentions: 6, findings: 3, kinds: 8, sites: 50 }
const ALL = mapValues(MOST, () => Infinity)

const TEXTS = {
  ko: {
    inApp: (count: number) => `나머지 ${count}건은 앱의 보고서에서 볼 수 있습니다.`,
    why: (name: string) =>
      `${name}의 안전 보고서 수신에 동의하셔서 보내 드립니다. 확정된 문서만 집계했고, 근로자 이름은 가렸습니다.`,
    stop: '수신 거부',
  },
  en: {
    inApp: (count: number) => `The report in the app has ${count} more.`,
    why: (name: string) =>
      `You agreed to receive safety reports from ${name}. They count final documents only, and hide workers' names.`,
    stop: 'Unsubscribe',
  },
}

/** "Records: Pangyo 4 Jan, 5 Jan · Seongsu 5 Jan and 9 more" */
function recordsLine(finding: Finding, language: Language, most: number): string {
  const texts = REPORT_TEXTS[language]
  const named = finding.mentions.slice(0, most).reverse()
  if (named.length === 0) return ''
  const bySite = uniq(named.map(({ siteName }) => siteName)).map((site) => {
    const dates = uniq(named.filter(({ siteName }) => siteName === site).map(({ date }) => date))
    return finding.siteName ? texts.days(dates) : `${site} ${texts.days(dates)}`
  })
  const others = finding.mentionCount - named.length
  return `${texts.records}: ${factLine(...bySite)}${others > 0 ? ` ${texts.more(others)}` : ''}`
}

function blocksOf(report: ReportBody, language: Language, limits: typeof MOST): Block[] {
  const { cadence, headlines, kinds, sites, training, daysOff } = report
  const texts = REPORT_TEXTS[language]
  const { headings } = texts

  function section<Item>(
    heading: string,
    items: Item[],
    most: number,
    draw: (shown: Item[]) => Block[]
  ): Block[] {
    if (items.length === 0) return []
    const blocks: Block[] = [{ kind: 'heading', text: heading }, ...draw(items.slice(0, most))]
    if (items.length > most)
      blocks.push({ kind: 'aside', text: TEXTS[language].inApp(items.length - most) })
    return blocks
  }

  const entries = (findings: Finding[]): Block[] =>
    findings.map((finding) => {
      const { place, title, detail } = wordFinding(finding, cadence, language)
      return {
        kind: 'entry',
        label: place,
        title,
        text: detail,
        aside: recordsLine(finding, language, limits.mentions),
      }
    })

  const kindBars = (shown: typeof kinds): Block[] =>
    shown.map(({ kind, count, before }) => ({
      kind: 'bar',
      label: ACCIDENT_KIND_NAMES[kind][language],
      value: String(count),
      aside: report.before ? `${texts.before[cadence]} ${before}` : '',
      fraction: count / (shown[0]?.count ?? 1),
    }))

  const siteLines = (shown: typeof sites): Block[] => [
    { kind: 'list', items: shown.map(({ name, counts }) => [name, wordCounts(counts, language)]) },
    ...(daysOff.length > 0 ? [{ kind: 'aside', text: texts.daysOff(daysOff) } as const] : []),
  ]

  return [
    { kind: 'text', text: factLine(report.organizationName, texts.periods[cadence](report)) },
    { kind: 'note', text: texts.disclaimer },
    { kind: 'heading', text: headings.headlines },
    ...(headlines.length > 0
      ? entries(headlines)
      : [{ kind: 'text', text: texts.nothingStandsOut } as const]),
    { kind: 'heading', text: headings.figures },
    {
      kind: 'facts',
      facts: wordFigures(report, language).map(({ label, value, before = '' }) => [
        label,
        value,
        before,
      ]),
    },
    ...section(
      headings.kinds,
      kinds.filter(({ count }) => count > 0),
      limits.kinds,
      kindBars
    ),
    ...section(headings.sites, sites, limits.sites, siteLines),
    ...section(headings.training, training ? [training] : [], 1, (shown) =>
      shown.flatMap((pace): Block[] => [
        {
          kind: 'bar',
          label: pace.isOnPace ? texts.onPace : texts.behindPace,
          value: `${pace.percent}%`,
          aside: '',
          fraction: pace.percent / 100,
        },
        { kind: 'aside', text: texts.pace(pace) },
      ])
    ),
    ...groupFindings(report.findings, language).flatMap(({ heading, findings }) =>
      section(heading, findings, limits.findings, entries)
    ),
  ]
}

/** The whole report as a page that stands alone. */
export function reportPage(report: ReportBody, language: Language): string {
  const title = REPORT_TEXTS[language].titles[report.cadence]
  return layOutPage({ language, title, body: blocksOf(report, language, ALL) })
}

export function reportMail(report: ReportBody, recipient: RecipientRow, publicUrl: string): Mail {
  const { email: to, language } = recipient
  const { cadence, organizationName } = report
  const title = REPORT_TEXTS[language].titles[cadence]
  const period = REPORT_TEXTS[language].periods[cadence](report)
  const { url, headers } = wayOut(recipient, publicUrl)
  return layOutMail({
    to,
    language,
    headers,
    subject: factLine(title, organizationName, period),
    title,
    body: blocksOf(report, language, MOST),
    footer: [
      { kind: 'text', text: TEXTS[language].why(organizationName) },
      { kind: 'link', label: TEXTS[language].stop, url },
    ],
  })
}

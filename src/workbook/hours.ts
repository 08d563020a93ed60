import type { Period } from '@musarok/domain/calendar'
import { missingMinutes } from '@musarok/domain/hours/progress'
import type { HoursStatement, StatedCredit, StatedWorker } from '@musarok/domain/hours/statement'
import type { Language } from '@musarok/domain/language'
import { factLine } from '@musarok/domain/text'
import { JOB_TYPE_NAMES } from '@musarok/domain/workers/jobType'
import { fileName } from './fileName'
import { addTable, type Column } from './layout/table'
import { dateText, periodText, TEXTS } from './texts/texts'
import { writeWorkbook, type WorkbookFile } from './workbook'

const LENGTH_WIDTH = 53

function workerColumns(halfYear: Period, language: Language): Column<StatedWorker>[] {
  const t = TEXTS[language]
  const length = (title: string, minutesOf: (worker: StatedWorker) => number) => ({
    title,
    width: LENGTH_WIDTH,
    value: (worker: StatedWorker) => ({ minutes: minutesOf(worker) }),
  })
  return [
    { title: t.serial, width: 32, value: (_, index) => index + 1 },
    { title: t.fullName, width: 70, value: ({ name }) => name },
    { title: t.employer, width: 74, value: ({ employer }) => employer },
    { title: t.jobType, width: 58, value: ({ jobType }) => JOB_TYPE_NAMES[jobType][language] },
    { title: t.period, width: 76, value: () => periodText(halfYear, language) },
    length(t.required, (worker) => worker.requiredMinutes),
    length(t.counted, (worker) => worker.countedMinutes),
    {
      title: t.shortfall,
      width: LENGTH_WIDTH,
      value: (worker) => (worker.hasLeft ? t.hasLeft : { minutes: missingMinutes(worker) }),
      look: (worker) => (!worker.hasLeft && missingMinutes(worker) > 0 ? 'alert' : 'centred'),
    },
    length(t.meetingHours, (worker) => worker.meetingMinutes),
  ]
}

function creditColumns(
  language: Language
): Column<StatedCredit & { serial: number; name: string }>[] {
  const t = TEXTS[language]
  return [
    // The worker's number on the first sheet, which tells namesakes apart.
    { title: t.serial, width: 32, value: ({ serial }) => serial },
    { title: t.fullName, width: 70, value: ({ name }) => name },
    { title: t.day, width: 68, value: ({ date }) => ({ date }) },
    { title: t.kind, width: 52, value: ({ type }) => t.kinds[type] },
    { title: t.subject, width: 192, value: ({ title }) => title, look: 'text' },
    { title: t.documentNumber, width: 58, value: ({ documentNumber }) => documentNumber },
    { title: t.length, width: 50, value: ({ minutes }) => ({ minutes }) },
  ]
}

/** Each worker's half-year, and on a second sheet each credit with its document. */
export function writeHours(statement: HoursStatement, language: Language): Promise<WorkbookFile> {
  const { organizationName, siteName, halfYear, workers } = statement
  const t = TEXTS[language]
  const period = periodText(halfYear, language)
  const margins = {
    subject: factLine(
      organizationName,
      siteName,
      period,
      t.asOf(dateText(statement.asOf, language)),
      t.hoursUnit
    ),
    footer: `${t.hoursNote}\n${statement.countsMeetingTime ? t.meetingsCounted : t.meetingsNotCounted}`,
  }
  const credits = workers.flatMap(({ name, credits }, index) =>
    credits.map((credit) => ({ ...credit, name, serial: index + 1 }))
  )

  const name = fileName(t.hours, siteName ?? organizationName, period, `${statement.volume ?? ''}`)
  return writeWorkbook(name, (workbook) => {
    addTable(workbook, {
      ...margins,
      title: t.hours,
      columns: workerColumns(halfYear, language),
      items: workers,
    })
    addTable(workbook, {
      ...margins,
      title: t.credits,
      columns: creditColumns(language),
      items: credits,
    })
  })
}

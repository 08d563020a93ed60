import type { Period } from '@musarok/domain/calendar'
import { documentTitle, type Finalization, type Form } from '@musarok/domain/documents/document'
import type { Language } from '@musarok/domain/language'
import { factLine } from '@musarok/domain/text'
import { shortHash } from './forms/marks'
import { addTable } from './layout/table'
import { periodText, TEXTS } from './texts/texts'
import { writeWorkbook, type WorkbookFile } from './workbook'

export interface Entry extends Pick<Form, 'date' | 'type'>, Finalization {
  number: number
  title: string
  signers: number
}

export interface Contents {
  siteName: string
  period: Period
  entries: Entry[]
}

export function entryOf(form: Form, finalization: Finalization): Entry {
  const { date, type, number, fields, signatures } = form
  return {
    ...finalization,
    date,
    type,
    number: number ?? 0,
    title: documentTitle(fields),
    signers: signatures.length,
  }
}

/** The list that lies on top of an inspection pack. */
export function writeContents(
  { siteName, period, entries }: Contents,
  language: Language
): Promise<WorkbookFile> {
  const t = TEXTS[language]
  return writeWorkbook(t.contents, (workbook) =>
    addTable(workbook, {
      title: t.contents,
      subject: factLine(siteName, periodText(period, language)),
      footer: '',
      items: [...entries].sort((a, b) => a.date.localeCompare(b.date) || a.number - b.number),
      columns: [
        { title: t.day, width: 66, value: ({ date }) => ({ date }) },
        { title: t.documentNumber, width: 56, value: ({ number }) => number },
        { title: t.kind, width: 48, value: ({ type }) => t.kinds[type] },
        { title: t.subject, width: 176, value: ({ title }) => title, look: 'text' },
        { title: t.signers, width: 48, value: ({ signers }) => signers },
        { title: t.revisionHead, width: 50, value: ({ edition }) => edition },
        { title: 'SHA-256', width: 78, value: shortHash },
      ],
    })
  )
}

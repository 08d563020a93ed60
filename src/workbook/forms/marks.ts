import { wallTime } from '@musarok/domain/calendar'
import type { Finalization } from '@musarok/domain/documents/document'
import { factLine } from '@musarok/domain/text'
import { TEXTS } from '../texts/texts'
import type { Printing } from './printing'

export const shortHash = ({ sha256 }: Pick<Finalization, 'sha256'>): string => sha256.slice(0, 12)

/** The document's number and revision, or that it is a draft. */
export function identity({ form, finalization, language }: Printing): string {
  const t = TEXTS[language]
  return factLine(
    form.number !== null && `${t.documentNumber} ${t.number(form.number)}`,
    finalization ? t.revision(finalization.edition) : t.draft
  )
}

export function footer(printing: Printing): string {
  const { form, finalization, language } = printing
  const t = TEXTS[language]
  const notes = factLine(form.changedAfterFinal && t.changedAfterFinal, form.aiDrafted && t.aiNote)
  const at = finalization && wallTime(finalization.at, form.timeZone)
  const proof = factLine(
    identity(printing),
    at && `${at.date} ${at.time}`,
    finalization && `SHA-256 ${shortHash(finalization)}`
  )
  return `${notes}\n${proof}`.trim()
}

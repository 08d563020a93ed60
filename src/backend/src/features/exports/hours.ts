import { Refusal } from '@musarok/domain/api/errors'
import type { Language } from '@musarok/domain/language'
import type { WorkbookFile } from '@musarok/workbook/workbook'
import type { Services } from '../../services'
import { readStatements, type StatementOrder } from '../hours/statements'
import type { Packing } from './packing'

const WORKBOOK_SECONDS = 60

/** A pack reaches its site's manager, so it is written as that site sees the hours. */
export async function addHours(
  { db, archive, addWorkbook }: Packing,
  folder: string,
  halfYear: StatementOrder['halfYear']
): Promise<void> {
  const viewer = { orgId: archive.orgId, siteIds: archive.siteId ? [archive.siteId] : null }
  for await (const hours of readStatements(db, { viewer, halfYear, at: archive.requestedAt }))
    await addWorkbook(folder, { hours })
}

/** The dashboard's export, which is one file or none. */
export async function writeHoursWorkbook(
  { db, workbookWriter }: Services,
  order: StatementOrder,
  language: Language
): Promise<WorkbookFile> {
  const { value: hours } = await readStatements(db, order).next()
  if (!hours || hours.volume) throw new Refusal('hours_workbook_too_large')
  return workbookWriter.call({ hours, language }, { limitSeconds: WORKBOOK_SECONDS })
}

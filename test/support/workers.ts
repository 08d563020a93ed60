import { randomUUID } from 'node:crypto'
import { enrolWorker, importRoster, previewRoster } from '@musarok/domain/workers/routes'
import ExcelJS from 'exceljs'
import type { TestMember } from './fixtures'

/** On the roster of the member's site. */
export function newWorker(member: TestMember, name: string, details = {}) {
  const usual = { id: randomUUID(), jobType: 'nonOffice', employer: '', siteIds: [member.siteId] }
  return member.call(enrolWorker, { body: { ...usual, name, ...details } })
}

export function previewOf(member: TestMember, file: string | Uint8Array) {
  return member.call(previewRoster, { form: { siteId: member.siteId }, file: Buffer.from(file) })
}

/** Previews and imports, as the app does. */
export async function importFile(member: TestMember, file: string | Uint8Array) {
  const preview = await previewOf(member, file)
  const rows = preview.rows.map(({ name, employer, jobType }) => ({
    name,
    employer,
    jobType: jobType ?? 'nonOffice',
  }))
  return member.call(importRoster, { body: { siteId: member.siteId, rows } })
}

/** An .xlsx with those rows on each sheet. */
export async function xlsxOf(
  sheets: Record<string, unknown[][]>,
  finish?: (workbook: ExcelJS.Workbook) => void
): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook()
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows)
  finish?.(workbook)
  return Buffer.from(await workbook.xlsx.writeBuffer())
}

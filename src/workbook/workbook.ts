// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- an ambient module cannot be imported
/// <reference path="./exceljs-bare.d.ts" />
import { PRODUCT_NAME } from '@musarok/domain/brand'
import type { Workbook } from 'exceljs'

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'

export interface WorkbookFile {
  /** Valid on Windows, Android and iOS. */
  name: string
  bytes: Uint8Array
}

/** Choose `STORE` for photos: deflating them takes a phone seconds, and saves nothing. */
export async function writeWorkbook(
  name: string,
  compression: 'STORE' | 'DEFLATE',
  fill: (workbook: Workbook) => void
): Promise<WorkbookFile> {
  // Loaded late, as it is large. The default browser build would replace the global Promise.
  const { default: exceljs } = await import('exceljs/dist/exceljs.bare.min.js')
  const workbook = new exceljs.Workbook()
  workbook.creator = workbook.lastModifiedBy = PRODUCT_NAME.en
  fill(workbook)
  const content = await workbook.xlsx.writeBuffer({ zip: { compression } })
  return { name: `${name}.xlsx`, bytes: new Uint8Array(content) }
}

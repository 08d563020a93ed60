// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- an ambient module cannot be imported
/// <reference path="./exceljs-bare.d.ts" />
import { PRODUCT_NAME } from '@musarok/domain/brand'
import type { Anchor, Workbook, Worksheet } from 'exceljs'
import { markerOf, repack, type Frame } from './repack'

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'

const EMU_PER_PIXEL = 9_525

export interface WorkbookFile {
  /** Valid on Windows, Android and iOS. */
  name: string
  bytes: Uint8Array
}

export interface PlacedPicture {
  sheet: Worksheet
  bytes: Uint8Array
  extension: 'png' | 'jpeg'
  /** exceljs gets fractions of a column wrong, so the offsets are in the file's own unit. */
  corner: Pick<Anchor, 'nativeCol' | 'nativeColOff' | 'nativeRow' | 'nativeRowOff'>
  frame: Frame
}

/** `fill` adds the sheets, and returns their pictures in the order of the sheets. */
export async function writeWorkbook(
  name: string,
  fill: (workbook: Workbook) => PlacedPicture[] | void
): Promise<WorkbookFile> {
  // Loaded late, as it is large. The default browser build would replace the global Promise.
  const { default: exceljs } = await import('exceljs/dist/exceljs.bare.min.js')
  const workbook = new exceljs.Workbook()
  workbook.creator = workbook.lastModifiedBy = PRODUCT_NAME.en

  const pictures = fill(workbook) ?? []
  pictures.forEach(({ sheet, extension, corner, frame }, index) => {
    sheet.addImage(workbook.addImage({ buffer: markerOf(index), extension }), {
      tl: corner as Anchor,
      ext: { width: frame.width / EMU_PER_PIXEL, height: frame.height / EMU_PER_PIXEL },
    })
  })
  const xlsx = await workbook.xlsx.writeBuffer({ zip: { compression: 'STORE' } })
  return { name: `${name}.xlsx`, bytes: repack(new Uint8Array(xlsx), pictures) }
}

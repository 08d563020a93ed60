import type { Anchor, Worksheet } from 'exceljs'
import { imageDimensionsFromData } from 'image-dimensions'
import { COLUMN_WIDTH, type Picture } from './grid'
import { TALLEST_ROW } from './measure'
import type { Page, SetRow } from './paginate'
import { writeText } from './paper'

const EMU_PER_POINT = 12_700
const PIXELS_PER_POINT = 4 / 3
/** Of the box's height, on every side. */
const PICTURE_MARGIN = 0.03

interface Area {
  top: number
  left: number
  width: number
  height: number
}

/** A row that is taller than Excel allows becomes several, merged. */
const sheetRowsOf = ({ height }: SetRow): number => Math.ceil(height / TALLEST_ROW)

function drawPicture(sheet: Worksheet, { bytes, share }: Picture, area: Area): void {
  const image = imageDimensionsFromData(bytes)
  if (image?.type !== 'png' && image?.type !== 'jpeg')
    throw new Error('A picture of the form is neither PNG nor JPEG')

  const margins = 2 * PICTURE_MARGIN * area.height
  const width = area.width * share
  const scale = Math.min((width - margins) / image.width, (area.height - margins) / image.height)
  const across = (width - image.width * scale) / 2
  const down = (area.height - image.height * scale) / 2
  // exceljs gets fractions of a column wrong, so the offsets are given in the file's own unit.
  const corner = {
    nativeCol: area.left - 1 + Math.floor(across / COLUMN_WIDTH),
    nativeColOff: Math.round((across % COLUMN_WIDTH) * EMU_PER_POINT),
    nativeRow: area.top - 1,
    nativeRowOff: Math.round(down * EMU_PER_POINT),
  }
  const pixels = scale * PIXELS_PER_POINT
  // Its types ask for an ArrayBuffer, and its code takes any bytes.
  const buffer = bytes as unknown as ArrayBuffer
  sheet.addImage(sheet.workbook.addImage({ buffer, extension: image.type }), {
    tl: corner as Anchor,
    ext: { width: image.width * pixels, height: image.height * pixels },
  })
}

function drawPage(sheet: Worksheet, page: Page): void {
  let top = sheet.rowCount + 1
  page.forEach((row, index) => {
    const sheetRows = sheetRowsOf(row)
    for (let part = 0; part < sheetRows; part++)
      sheet.getRow(top + part).height = row.height / sheetRows

    let left = 1
    for (const { box, lines } of row.boxes) {
      const holdsBox = (other?: SetRow): other is SetRow =>
        other !== undefined && other.boxes.some((each) => each.box === box)
      if (!holdsBox(page[index - 1])) {
        let bottom = top - 1
        for (let at = index, next = page[at]; holdsBox(next); next = page[++at])
          bottom += sheetRowsOf(next)

        // Before merging, which hands the first cell's borders to the others.
        writeText(sheet.getCell(top, left), lines.join('').trim(), box.look)
        if (box.span > 1 || bottom > top) sheet.mergeCells(top, left, bottom, left + box.span - 1)
        const area = { top, left, width: box.span * COLUMN_WIDTH, height: row.height }
        if (box.picture) drawPicture(sheet, box.picture, area)
      }
      left += box.span
    }
    top += sheetRows
  })
}

export function drawPages(sheet: Worksheet, pages: Page[]): void {
  for (const page of pages) {
    sheet.lastRow?.addPageBreak()
    drawPage(sheet, page)
  }
}

import type { Worksheet } from 'exceljs'
import { imageDimensionsFromData } from 'image-dimensions'
import type { PlacedPicture } from '../workbook'
import { COLUMN_WIDTH, type Box, type Picture } from './grid'
import { TALLEST_ROW } from './measure'
import type { Page, SetRow } from './paginate'
import { writeText } from './paper'

/** Of the box's height, on every side. */
const PICTURE_MARGIN = 0.03

const emu = (points: number): number => Math.round(points * 12_700)

/** Readers round a row down, and pictures would drift off their cells page by page. */
const inWholePixels = (points: number): number => Math.round(points / 0.75) * 0.75

/** A box's first cell, counted from 1, and how far down the sheet it lies, in points. */
interface Place {
  row: number
  column: number
  depth: number
}

/** A row that is taller than Excel allows becomes several, merged. */
const sheetRowsOf = ({ height }: SetRow): number => Math.ceil(height / TALLEST_ROW)

const holds = (row: SetRow | undefined, box: Box): row is SetRow =>
  row?.boxes.some((each) => each.box === box) ?? false

/** Centred, in its own proportions. */
function fitPicture(
  { bytes, share }: Picture,
  { row, column, depth }: Place,
  room: { width: number; height: number }
): Omit<PlacedPicture, 'sheet'> {
  const image = imageDimensionsFromData(bytes)
  if (image?.type !== 'png' && image?.type !== 'jpeg')
    throw new Error('A picture of the form is neither PNG nor JPEG')

  const margins = 2 * PICTURE_MARGIN * room.height
  const width = room.width * share
  const scale = Math.min((width - margins) / image.width, (room.height - margins) / image.height)
  const x = (column - 1) * COLUMN_WIDTH + (width - image.width * scale) / 2
  const down = (room.height - image.height * scale) / 2
  return {
    bytes,
    extension: image.type,
    corner: {
      nativeCol: Math.floor(x / COLUMN_WIDTH),
      nativeColOff: emu(x % COLUMN_WIDTH),
      nativeRow: row - 1,
      nativeRowOff: emu(down),
    },
    frame: {
      x: emu(x),
      y: emu(depth + down),
      width: emu(image.width * scale),
      height: emu(image.height * scale),
    },
  }
}

/** Writes the cells and the page breaks, and returns the pictures that go over them. */
export function drawPages(sheet: Worksheet, pages: Page[]): PlacedPicture[] {
  const pictures: PlacedPicture[] = []
  const place: Place = { row: 1, column: 1, depth: 0 }

  function drawBox(box: Box, text: string, [first, ...below]: [SetRow, ...SetRow[]]): void {
    const { row, column } = place
    let bottom = row + sheetRowsOf(first) - 1
    for (const next of below) {
      if (!holds(next, box)) break
      bottom += sheetRowsOf(next)
    }
    // Before merging, which hands the first cell's borders to the others.
    writeText(sheet.getCell(row, column), text, box.look)
    if (box.span > 1 || bottom > row) sheet.mergeCells(row, column, bottom, column + box.span - 1)
    const room = { width: box.span * COLUMN_WIDTH, height: first.height }
    if (box.picture) pictures.push({ sheet, ...fitPicture(box.picture, place, room) })
  }

  // With a number of pages to fit, Excel would ignore the breaks between them.
  if (pages.length === 1) sheet.pageSetup.fitToHeight = 1
  for (const page of pages) {
    sheet.lastRow?.addPageBreak()
    page.forEach((row, index) => {
      const sheetRows = sheetRowsOf(row)
      const height = inWholePixels(row.height / sheetRows)
      for (let part = 0; part < sheetRows; part++) sheet.getRow(place.row + part).height = height

      place.column = 1
      for (const { box, lines } of row.boxes) {
        if (!holds(page[index - 1], box))
          drawBox(box, lines.join('').trim(), [row, ...page.slice(index + 1)])
        place.column += box.span
      }
      place.row += sheetRows
      place.depth += height * sheetRows
    })
  }
  return pictures
}

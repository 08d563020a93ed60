import { storable } from '@musarok/domain/text'
import type { Cell, Workbook, Worksheet } from 'exceljs'
import { styleOf, TYPEFACE, type LookName } from './looks'

/** What an upright A4 page holds, in points, less some height for printers that round rows up. */
export const PAGE = { width: 522, height: 735 }

const A4 = 9
const MARGIN_INCHES = { left: 0.5, right: 0.5, top: 0.6, bottom: 0.75, header: 0.3, footer: 0.3 }
/** A column's width counts digits of the default font, which are 7 pixels wide. */
const POINTS_PER_DIGIT = 5.25

export interface Paper {
  /** One of our own texts: a sheet's name allows neither `/` nor more than 31 characters. */
  name: string
  /** In points. Whatever they add up to is fitted to the page's width. */
  columns: number[]
  /** Excel refuses a header or footer of over 255 characters, so each holds one name at most. */
  header: string
  footer: string
}

/** Excel would read `_x0041_` as the letter A. */
const escaped = (text: string): string => storable(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')

// The typeface comes after the size, or text that begins with a digit would lengthen the size.
const MARGIN_FONT = `&8&"${TYPEFACE}"`
const marginText = (text: string): string => MARGIN_FONT + escaped(text).replaceAll('&', '&&')

export function addPaper(workbook: Workbook, { name, columns, header, footer }: Paper): Worksheet {
  const sheet = workbook.addWorksheet(name, {
    views: [{ showGridLines: false }],
    pageSetup: {
      paperSize: A4,
      orientation: 'portrait',
      margins: MARGIN_INCHES,
      horizontalCentered: true,
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
    },
    headerFooter: {
      oddHeader: `&L${marginText(header)}`,
      oddFooter: `&L${marginText(footer)}&R${MARGIN_FONT}&P / &N`,
    },
  })
  sheet.columns = columns.map((width) => ({ width: width / POINTS_PER_DIGIT }))
  return sheet
}

/**
 * A string is never a formula, and the text format keeps it so when someone edits the cell.
 * Excel 2007 shows longer text in that format as ####.
 */
export function writeText(cell: Cell, text: string, look: LookName): void {
  if (text !== '') cell.value = escaped(text)
  cell.style = styleOf(look, text.length <= 255 ? '@' : 'General')
}

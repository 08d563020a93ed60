import { utcMidnight, type CalendarDate } from '@musarok/domain/calendar'
import type { Cell, Workbook } from 'exceljs'
import { styleOf, type LookName } from './looks'
import { heightOfLines, linesOf } from './measure'
import { addPaper, writeText } from './paper'

const MINUTES_PER_DAY = 24 * 60
const HEAD_ROW = 3

/** Days and lengths are stored as numbers, so that Excel can sort and add them. */
type Value = string | number | { date: CalendarDate } | { minutes: number }

export interface Column<Item> {
  title: string
  /** In points. A table's columns add up to the page's width. */
  width: number
  value(item: Item, index: number): Value
  look?: LookName | ((item: Item) => LookName)
}

interface Table<Item> {
  title: string
  /** Whose and which period's table it is. */
  subject: string
  footer: string
  columns: Column<Item>[]
  items: Item[]
}

function write(cell: Cell, value: Value, look: LookName): void {
  if (typeof value === 'string') return writeText(cell, value, look)
  const [stored, format] =
    typeof value === 'number'
      ? [value, '0']
      : 'date' in value
        ? // exceljs reads a date in UTC, so local midnight would become the day before.
          [utcMidnight(value.date), 'yyyy-mm-dd']
        : [value.minutes / MINUTES_PER_DAY, '[h]:mm']
  cell.value = stored
  cell.style = styleOf(look, format)
}

/** A list that can be sorted and filtered, whose head is printed on every page. */
export function addTable<Item>(workbook: Workbook, table: Table<Item>): void {
  const { title, subject, footer, columns, items } = table
  const widths = columns.map(({ width }) => width)
  const sheet = addPaper(workbook, { name: title, columns: widths, header: '', footer })

  function addRow(cells: { value: Value; look: LookName; width: number }[]): number {
    const row = sheet.addRow([])
    const heights = cells.map(({ value, look, width }, index) => {
      write(row.getCell(index + 1), value, look)
      return heightOfLines(typeof value === 'string' ? linesOf(value, look, width).length : 1, look)
    })
    row.height = Math.max(...heights)
    return row.number
  }

  function addLine(value: string, look: LookName): void {
    const row = addRow([{ value, look, width: widths.reduce((sum, width) => sum + width) }])
    sheet.mergeCells(row, 1, row, columns.length)
  }

  addLine(title, 'title')
  addLine(subject, 'note')
  addRow(columns.map(({ title: value, width }) => ({ value, width, look: 'label' })))
  items.forEach((item, index) =>
    addRow(
      columns.map(({ value, width, look = 'centred' }) => ({
        width,
        value: value(item, index),
        look: typeof look === 'string' ? look : look(item),
      }))
    )
  )
  sheet.views = [{ state: 'frozen', ySplit: HEAD_ROW, showGridLines: false }]
  sheet.pageSetup.printTitlesRow = `1:${HEAD_ROW}`
  sheet.autoFilter = {
    from: { row: HEAD_ROW, column: 1 },
    to: { row: HEAD_ROW + items.length, column: columns.length },
  }
}

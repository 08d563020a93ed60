import { Refusal } from '@musarok/domain/api/errors'
import Papa from 'papaparse'
import { headerScore } from './header'
import { cellText, createBudget, refusalAt, type Cell, type Line, type Sheet } from './sheet'

const SEPARATORS = [',', ';', '\t', '|']
/** The header is looked for in this many characters from the start. */
const HEAD_LENGTH = 20_000

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new Refusal('roster_not_utf8')
  }
}

function lineOf(fields: string[], line: number): Line {
  const cells = new Map<number, Cell>()
  fields.forEach((field, column) => {
    // Quotes are still there after a space, and in Excel's ="…" for keeping a value as text.
    const text =
      field &&
      cellText(field)
        .replace(/^=?"([^"]*)"$/, '$1')
        .trim()
    if (text) cells.set(column, { text, line })
  })
  return { line, cells }
}

/** The separator that gives the best header, and of equals the one that gives it most cells. */
function findHeader(text: string): { delimiter: string; line: number; width: number } {
  const head = text.slice(0, HEAD_LENGTH)
  const [best] = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(head, { delimiter }).data.map((fields, index) => ({
      delimiter,
      line: index + 1,
      width: fields.length,
      score: headerScore(lineOf(fields, index + 1)),
    }))
  ).sort((a, b) => b.score - a.score || b.width - a.width)
  if (!best?.score) throw new Refusal('roster_no_header')
  return best
}

export function readCsv(bytes: Buffer): Sheet {
  const text = decode(bytes).replace(/\r\n?/g, '\n')
  const header = findHeader(text)
  const budget = createBudget()
  const lines: Line[] = []
  let number = 0

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    // The fast mode would split the whole text before the budget could stop it.
    fastMode: false,
    step({ data: fields, errors }) {
      const place = { sheet: '', line: ++number }
      budget.spendCells(fields.length)
      const line = lineOf(fields, number)
      // A stray separator has pushed cells into the wrong columns.
      const overflows = number > header.line && fields.slice(header.width).some(cellText)
      if (errors.length > 0 || overflows) throw refusalAt(place, 'roster_line_broken')
      if (line.cells.size === 0) return
      budget.spendLine(place)
      lines.push(line)
    },
  })
  return { name: '', lines }
}

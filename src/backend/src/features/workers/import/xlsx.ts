import { posix } from 'node:path'
import { Refusal } from '@musarok/domain/api/errors'
import { cellText, createBudget, quoted, type Budget, type Line, type Sheet } from './sheet'
import { localName, openParts, type Attributes, type ReadPart } from './xlsxParts'

const MAX_SHEETS = 400
/** What Excel shows for a formula that it cannot work out. */
const NO_RESULT = '#N/A'

interface Workbook {
  readPart: ReadPart
  strings: string[]
  budget: Budget
}

/** "B7" is line 7, column 2. */
function positionOf(reference: string): { line: number; column: number } {
  const [, letters, digits] = /^([A-Z]{1,3})(\d{1,7})$/.exec(reference) ?? []
  if (!letters) throw new Refusal('roster_damaged')
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0)
  return { line: Number(digits), column }
}

/** A workbook writes control characters as `_x000D_`. */
const textOf = (raw: string): string =>
  cellText(
    raw.replace(/_x([\dA-F]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
  )

/** Rich text is several runs. Those under `rPh` are the pronunciation, not the text. */
const isRun = (name: string, parent?: string): boolean => name === 't' && parent !== 'rPh'

async function readStrings(readPart: ReadPart, path: string, budget: Budget): Promise<string[]> {
  const strings: string[] = []
  let runs = ''
  await readPart(path, {
    close(name, text, parent) {
      if (isRun(name, parent)) runs += text
      if (name !== 'si') return
      budget.spendCells(1)
      strings.push(textOf(runs))
      runs = ''
    },
  })
  return strings
}

/** Puts a merged cell into every place that it covers on a line that is not empty. */
function spread(range: string, lines: Map<number, Line>, budget: Budget): void {
  const [first, last = first] = range.split(':').map(positionOf)
  const cell = first && lines.get(first.line)?.cells.get(first.column)
  if (!cell || !last) return
  for (let line = first.line; line <= last.line; line++) {
    budget.spendCells(Math.max(1, last.column - first.column))
    for (let column = first.column; column <= last.column; column++)
      lines.get(line)?.cells.set(column, cell)
  }
}

async function readSheet(workbook: Workbook, path: string, sheet: string): Promise<Sheet> {
  const { readPart, strings, budget } = workbook
  const lines = new Map<number, Line>()
  let at = { line: 0, column: 0 }
  let cell: { type?: string; value?: string; isFormula?: boolean } = {}

  function keepCell(): void {
    // Only a formula that gives text may have an empty result.
    const lacksResult =
      cell.isFormula && (cell.type === 'str' ? cell.value === undefined : !cell.value)
    const value = lacksResult ? NO_RESULT : cell.value
    const text = value && (cell.type === 's' ? strings[Number(value)] : textOf(value))
    if (!text) return
    const { line, column } = at
    budget.spendCells(1)
    if (!lines.has(line)) {
      budget.spendLine({ sheet, line })
      lines.set(line, { line, cells: new Map() })
    }
    lines.get(line)?.cells.set(column, { text, line })
  }

  await readPart(path, {
    open(name, { r, t, ref }) {
      if (name === 'row') at = { line: r ? positionOf(`A${r}`).line : at.line + 1, column: 0 }
      if (name === 'mergeCell' && ref) spread(ref, lines, budget)
      if (name !== 'c') return
      at = r ? positionOf(r) : { ...at, column: at.column + 1 }
      cell = { type: t }
    },
    close(name, text, parent) {
      if (name === 'f') cell.isFormula = true
      if (name === 'v' || isRun(name, parent)) cell.value = (cell.value ?? '') + text
      if (name === 'c') keepCell()
    },
  })
  return { name: sheet, lines: [...lines.values()] }
}

async function elementsOf(readPart: ReadPart, path: string, wanted: string): Promise<Attributes[]> {
  const found: Attributes[] = []
  await readPart(path, {
    open(name, attributes) {
      if (name === wanted && found.push(attributes) > MAX_SHEETS)
        throw new Refusal('roster_too_heavy')
    },
  })
  return found
}

async function readVisibleSheets(bytes: Buffer): Promise<Sheet[]> {
  const readPart = await openParts(bytes)
  const links = await elementsOf(readPart, 'xl/_rels/workbook.xml.rels', 'Relationship')
  const pathOf = (link?: Attributes): string => posix.resolve('/xl', link?.Target ?? '').slice(1)

  const budget = createBudget()
  const stringsLink = links.find(({ Type }) => Type?.endsWith('/sharedStrings'))
  const strings = stringsLink ? await readStrings(readPart, pathOf(stringsLink), budget) : []

  const tabs = await elementsOf(readPart, 'xl/workbook.xml', 'sheet')
  const visible = tabs.filter(({ state = 'visible' }) => state === 'visible')
  const sheets: Sheet[] = []
  for (const tab of visible) {
    const id = Object.entries(tab).find(([name]) => localName(name) === 'id')?.[1]
    const path = pathOf(links.find(({ Id }) => Id === id))
    const name = visible.length > 1 ? quoted(cellText(tab.name ?? '')) : ''
    sheets.push(await readSheet({ readPart, strings, budget }, path, name))
  }
  return sheets
}

/**
 * The text of a workbook's visible sheets. exceljs would first build all of it in memory, with a
 * cell for each place of a merged or validated range, so a small file could stall the server.
 */
export function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  return readVisibleSheets(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('roster_damaged')
  })
}

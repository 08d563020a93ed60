import type { JobType } from '@musarok/domain/workers/jobType'
import { refusalAt, type Line, type Sheet } from './sheet'
import { headingOf, HEADINGS, jobTypeOf, jobTypeOfAnswer } from './words'

/** The lines under one header, and the columns in which they give a worker. */
export interface Table {
  lines: Line[]
  /** It has a line for each day, so a name that recurs is the same person. */
  isLog: boolean
  name: number
  employer: number | undefined
  jobType: { column: number; read(text: string): JobType | undefined } | undefined
}

type Headings = [column: number, heading: string][]

const KNOWN = new Set(Object.values(HEADINGS).flat())
const TITLE_BLOCK_LINES = 3
const TABLES_ACROSS = 10
const SAMPLED_LINES = 200

/** A heading that is merged across columns counts once. */
function headingsOf({ cells }: Line): Headings {
  return [...cells]
    .filter(([column, cell]) => cells.get(column - 1) !== cell)
    .map(([column, { text }]): Headings[number] => [column, headingOf(text)])
    .sort(([a], [b]) => a - b)
}

/** The columns under the first of those spellings that the header uses. */
function columnsUnder(headings: Headings, spellings: string[]): number[] {
  const used = spellings.find((spelling) => headings.some(([, heading]) => heading === spelling))
  return headings.filter(([, heading]) => heading === used).map(([column]) => column)
}

/** How many headings a line has that we know. It is 0 without one for names. */
export function headerScore({ line, cells }: Line): number {
  const own = [...new Set(cells.values())].filter((cell) => cell.line === line)
  const known = own.map(({ text }) => headingOf(text)).filter((heading) => KNOWN.has(heading))
  return known.some((heading) => HEADINGS.name.includes(heading)) ? known.length : 0
}

/** A printed form repeats its columns side by side. Undefined if names recur in any other way. */
function sideBySide(headings: Headings): Headings[] | undefined {
  const names = columnsUnder(headings, HEADINGS.name)
  const size = headings.length / names.length
  const repeats = headings.every(([, heading], index) => heading === headings[index % size]?.[1])
  if (!repeats || names.length > TABLES_ACROSS) return undefined
  return names.map((_, block) => headings.slice(block * size, (block + 1) * size))
}

/**
 * "직종" often holds trades, with the job type beside it under a heading of any wording. So the
 * column that names job types most often is taken, and the heading decides only between equals.
 */
function jobTypeColumn(headings: Headings, lines: Line[], taken: unknown[]): Table['jobType'] {
  const [answers] = columnsUnder(headings, HEADINGS.isOffice)
  if (answers !== undefined) return { column: answers, read: jobTypeOfAnswer }

  const hits = new Map<number | undefined, number>()
  for (const { cells } of lines.slice(0, SAMPLED_LINES)) {
    for (const [column, { text }] of cells) {
      if (!taken.includes(column) && jobTypeOf(text)) hits.set(column, (hits.get(column) ?? 0) + 1)
    }
  }
  let [best] = columnsUnder(headings, HEADINGS.jobType)
  for (const [column] of headings) {
    if ((hits.get(column) ?? 0) > (hits.get(best) ?? 0)) best = column
  }
  return best === undefined ? undefined : { column: best, read: jobTypeOf }
}

function tablesUnder(header: Line, lines: Line[], sheet: string): Table[] {
  const headings = headingsOf(header)
  const blocks = sideBySide(headings)
  if (!blocks || columnsUnder(headings, HEADINGS.familyName).length > 0)
    throw refusalAt({ sheet, line: header.line }, 'roster_names_unclear')

  return blocks.flatMap((block) =>
    columnsUnder(block, HEADINGS.name).map((name) => {
      const [employer] = columnsUnder(block, HEADINGS.employer)
      const isLog = columnsUnder(block, HEADINGS.day).length > 0
      return {
        lines,
        isLog,
        name,
        employer,
        jobType: jobTypeColumn(block, lines, [name, employer]),
      }
    })
  )
}

/** Each header begins a table, since a header recurs on each printed page or for each firm. */
export function findTables({ name, lines }: Sheet): Table[] {
  const headers = lines
    .map((header, index) => ({ header, index, score: headerScore(header) }))
    .filter(({ score }) => score > 0)

  return headers.flatMap(({ header, index, score }, place) => {
    const next = headers[place + 1]
    const below = lines.slice(index + 1, next?.index)
    // The author's or approver's "성명" in a title block, above the real header.
    const isTitle = score === 1 && next && next.score > 1 && below.length <= TITLE_BLOCK_LINES
    return isTitle ? [] : tablesUnder(header, below, name)
  })
}

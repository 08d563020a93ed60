import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { matchKey } from '@musarok/domain/text'
import { employerKey, type RosterRow, type SkippedLine } from '@musarok/domain/workers/roster'
import { readCsv } from './csv'
import { findTables } from './header'
import { readTable } from './rows'
import { tooLong, type Sheet } from './sheet'
import { readXlsx } from './xlsx'

const ZIP = '504b0304'
/** The container of .xls, and of an .xlsx with a password. */
const COMPOUND_FILE = 'd0cf11e0'
/** Many programs export a web page or XML, and call it .xls. */
const MARKUP = /^\s*<(\?xml|!doctype|html|meta|table)/i

export interface RosterFile {
  rows: RosterRow[]
  skipped: SkippedLine[]
}

/** By its content, since a phone's picker gives neither a reliable name nor a type. */
async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  const magic = bytes.toString('hex', 0, 4)
  if (magic === ZIP) return readXlsx(bytes)
  if (magic === COMPOUND_FILE || MARKUP.test(bytes.toString('utf8', 0, 100)))
    throw new Refusal('roster_old_format')
  return [readCsv(bytes)]
}

/**
 * The people of an .xlsx or CSV roster. Within a sheet, every line is a person of its own. One who
 * recurs in a log or on a later sheet, as with a sheet for each month, is the same person.
 */
export async function readRosterFile(bytes: Buffer): Promise<RosterFile> {
  const file: RosterFile = { rows: [], skipped: [] }
  const inFile = new Map<string, number>()
  const names = new Set<string>()
  let hasHeader = false

  for (const sheet of await sheetsOf(bytes)) {
    const tables = findTables(sheet)
    const [first] = sheet.lines
    if (tables.length > 0) hasHeader = true
    else if (first)
      file.skipped.push({ sheet: sheet.name, line: first.line, text: '', reason: 'noHeader' })

    const onSheet = new Map<string, number>()
    const readings = tables.flatMap((table) => [...readTable(table, sheet.name)])
    for (const { row, isLog, ...line } of readings) {
      if (!row) {
        file.skipped.push({ ...line, reason: 'noName' })
        continue
      }
      const name = matchKey(row.name)
      const person = `${name} ${employerKey(row.employer)}`
      const count = (onSheet.get(person) ?? 0) + 1
      onSheet.set(person, count)
      const isLoggedAgain = isLog && (row.employer ? inFile.has(person) : names.has(name))
      if (isLoggedAgain || count <= (inFile.get(person) ?? 0)) {
        file.skipped.push({ ...line, reason: 'repeated' })
        continue
      }
      inFile.set(person, count)
      names.add(name)
      if (file.rows.push(row) > LIMITS.rosterWorkers) throw tooLong(line)
    }
  }
  if (file.rows.length === 0) throw new Refusal(hasHeader ? 'roster_empty' : 'roster_no_header')
  return file
}

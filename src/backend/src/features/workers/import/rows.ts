import { LIMITS } from '@musarok/domain/limits'
import type { Place, RosterRow } from '@musarok/domain/workers/roster'
import type { Table } from './header'
import { quoted, refusalAt, type Cell, type Line } from './sheet'
import { isDitto, isNoName, looksLikeNote, wordOf } from './words'

/**
 * A formula's error, or what an earlier program left: a lost character, Korean that it read as
 * Latin-1, markup or a colour code.
 */
const GARBLED = /^#[A-Z/0]+!?$|[?\uFFFD]|[\u00A1-\u00FF]{4}|<\/\w+>|&#?\w+;|\[[\d;]+m/
const LOST = /^[?\uFFFD ]+$/

/** A line of a table: a worker, or else what stands in the name's place. */
type Reading = Place & { text: string; row?: RosterRow; isLog?: boolean }

function checked(text: string, place: Place): string {
  const details = { value: quoted(text), length: LIMITS.nameLength }
  if (text.length > LIMITS.nameLength) throw refusalAt(place, 'roster_cell_too_long', details)
  if (GARBLED.test(text)) throw refusalAt(place, 'roster_cell_garbled', details)
  return text
}

function rowOf(table: Table, { cells }: Line, place: Place, above?: RosterRow): RosterRow {
  function textIn(column: number | undefined): string {
    const text = (column !== undefined && cells.get(column)?.text) || ''
    return /^[-–—]$/.test(text) ? '' : checked(text, place)
  }

  const employer = textIn(table.employer)
  const job = textIn(table.jobType?.column)
  const jobType = isDitto(job) ? above?.jobType : table.jobType?.read(job)
  if (job && !jobType) throw refusalAt(place, 'roster_job_type_unknown', { value: quoted(job) })
  return {
    name: textIn(table.name),
    employer: isDitto(employer) ? (above?.employer ?? '') : employer,
    jobType: jobType ?? null,
  }
}

/** A line that gives a job type is never taken for a note, so that no worker is dropped as one. */
function namesWorker({ jobType }: Table, { cells }: Line, { text }: Cell): boolean {
  if (LOST.test(text)) return true
  if (isNoName(text)) return false
  return !looksLikeNote(text) || !!jobType?.read(cells.get(jobType.column)?.text ?? '')
}

/** Passes over the unused lines of a form, and the later lines of a name that spans several. */
export function* readTable(table: Table, sheet: string): Generator<Reading> {
  let above: RosterRow | undefined
  for (const line of table.lines) {
    const place = { sheet, line: line.line }
    const name = line.cells.get(table.name)
    const others = [table.employer, table.jobType?.column].flatMap(
      (column) => line.cells.get(column ?? -1) ?? []
    )
    if (!name) {
      const stray = others.find((cell) => cell.line === line.line && wordOf(cell.text))
      if (stray) yield { ...place, text: quoted(stray.text) }
    } else if (name.line === line.line) {
      // A name's cell that is merged across the other columns is a subheading.
      const isWorker = !others.includes(name) && namesWorker(table, line, name)
      if (isWorker) above = rowOf(table, line, place, above)
      yield {
        ...place,
        text: quoted(name.text),
        row: isWorker ? above : undefined,
        isLog: table.isLog,
      }
    }
  }
}

import { Refusal, type ErrorCode, type ErrorDetails } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { storable } from '@musarok/domain/text'
import type { Place } from '@musarok/domain/workers/roster'

const QUOTED_LENGTH = 40
/** Far more than a name may have. One huge text can be shared by every cell of a workbook. */
const CELL_LENGTH = 500

/** A merged cell is one object in several places. `line` is where it begins. */
export interface Cell {
  text: string
  line: number
}

/** A row that is not empty, under the number that a spreadsheet shows for it. */
export interface Line {
  line: number
  /** By column, without the empty ones. */
  cells: Map<number, Cell>
}

export interface Sheet {
  /** Empty for the only sheet of a file. */
  name: string
  lines: Line[]
}

export function cellText(raw: string): string {
  const start = raw.trim().slice(0, CELL_LENGTH)
  return storable(start.replace(/[\u200b\u2060\ufeff\u00ad]/g, ''))
    .replace(/\s+/g, ' ')
    .trim()
}

/** The start of a file's own text, for a message. */
export function quoted(text: string): string {
  return text.length > QUOTED_LENGTH ? `${storable(text.slice(0, QUOTED_LENGTH))}…` : text
}

export function refusalAt(
  { sheet, line }: Place,
  code: ErrorCode,
  details?: ErrorDetails
): Refusal {
  return new Refusal(code, { sheet: sheet && `[${sheet}] `, line, ...details })
}

export const tooLong = (place: Place): Refusal =>
  refusalAt(place, 'roster_too_long', { workers: LIMITS.rosterWorkers })

export interface Budget {
  spendLine(place: Place): void
  spendCells(count: number): void
}

/** Counts what has been read of one file, and refuses it as soon as that is too much. */
export function createBudget(): Budget {
  let lines = 0
  let cells = 0
  return {
    spendLine(place) {
      if (++lines > LIMITS.rosterLines) throw tooLong(place)
    },
    spendCells(count) {
      cells += count
      if (cells > LIMITS.rosterCells) throw new Refusal('roster_too_heavy')
    },
  }
}

import { storable } from '@musarok/domain/text'
import { isIndented, lookOf, type LookName } from './looks'
import { wrap } from './wrap'

// Lengths are in points.
const LINE_SPACING = 1.5
const PADDING = { across: 4, indent: 10, down: 5 }
const BOLD_WIDENING = 1.04

/** Excel allows a row 409 points. */
export const TALLEST_ROW = 408

/** Merged cells do not grow with their text, so every row's height is worked out here. */
export function linesOf(text: string, look: LookName, width: number): string[] {
  const { size, bold } = lookOf(look)
  const room = width - PADDING.across - (isIndented(look) ? PADDING.indent : 0)
  const printable = storable(text).replaceAll('\t', ' ').trim()
  return wrap(printable, room / size / (bold ? BOLD_WIDENING : 1))
}

export function heightOfLines(count: number, look: LookName): number {
  return Math.max(1, count) * lookOf(look).size * LINE_SPACING + PADDING.down
}

export function linesWithin(height: number, look: LookName): number {
  return Math.floor((height - PADDING.down) / (lookOf(look).size * LINE_SPACING))
}

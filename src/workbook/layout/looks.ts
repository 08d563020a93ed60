import { COLORS } from '@musarok/domain/brand'
import type { Alignment, Border, Style } from 'exceljs'

/** Every Korean Windows has it. */
export const TYPEFACE = 'Malgun Gothic'

interface Look {
  size: number
  bold?: true
  color?: string
  fill?: string
  align?: Alignment['horizontal']
  rotation?: number
  unruled?: true
}

// Greys, because most site offices print in black and white.
const SHADE = '#EDEFF2'
const DARK_SHADE = '#D5DAE0'

const LOOKS = {
  title: { size: 19, bold: true, align: 'center', unruled: true },
  band: { size: 10, bold: true, align: 'center', fill: DARK_SHADE },
  label: { size: 9, bold: true, align: 'center', fill: SHADE },
  text: { size: 9 },
  sideways: { size: 9, bold: true, align: 'center', fill: SHADE, rotation: 90 },
  centred: { size: 9, align: 'center' },
  faint: { size: 8, align: 'center', color: COLORS.muted },
  aside: { size: 6, align: 'right', color: COLORS.muted },
  note: { size: 8, color: COLORS.muted, unruled: true },
  noteRight: { size: 8, align: 'right', color: COLORS.muted, unruled: true },
  alert: {
    size: 9,
    bold: true,
    align: 'center',
    color: COLORS.dangerStrong,
    fill: COLORS.dangerTint,
  },
} satisfies Record<string, Look>

export type LookName = keyof typeof LOOKS

export const lookOf = (name: LookName): Look => LOOKS[name]

const colorOf = (hex: string) => ({ argb: `FF${hex.slice(1)}` })
const RULE: Border = { style: 'thin', color: colorOf(COLORS.muted) }

// exceljs works a style out once for each object, so equal cells share one.
const styles = new Map<string, Partial<Style>>()

export function styleOf(name: LookName, numFmt: string): Partial<Style> {
  const key = `${name} ${numFmt}`
  const known = styles.get(key)
  if (known) return known

  const { size, bold, color = '#000000', fill, unruled, align = 'left', rotation } = lookOf(name)
  const style: Partial<Style> = {
    numFmt,
    font: { name: TYPEFACE, family: 2, size, bold, color: colorOf(color) },
    alignment: {
      horizontal: align,
      vertical: 'middle',
      textRotation: rotation,
      wrapText: true,
      indent: isIndented(name) ? 1 : 0,
    },
    border: unruled ? {} : { top: RULE, left: RULE, bottom: RULE, right: RULE },
    ...(fill && { fill: { type: 'pattern', pattern: 'solid', fgColor: colorOf(fill) } }),
  }
  styles.set(key, style)
  return style
}

export function isIndented(name: LookName): boolean {
  const { align, unruled } = lookOf(name)
  return !align && !unruled
}

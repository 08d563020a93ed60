import type { LookName } from './looks'
import { PAGE } from './paper'

/** A form's six equal columns, each in quarters, for the narrow cells of numbers and approvals. */
export const COLUMNS = 24
export const COLUMN_WIDTH = PAGE.width / COLUMNS

export interface Picture {
  bytes: Uint8Array
  /** The share of the box's width that it may take, from the left. */
  share: number
}

/** A cell of a form. The same box in rows that follow each other is one tall cell. */
export interface Box {
  text: string
  /** In columns. The boxes of a row add up to `COLUMNS`. */
  span: number
  look: LookName
  picture?: Picture
}

export interface Row {
  boxes: Box[]
  /** In points. The row grows past it when its text needs more. */
  height?: number
  /** Keeps `height` whatever the text, for rows that share a tall cell. */
  isFixed?: true
}

export interface Block {
  /** Never left alone at the foot of a page, and repeated on each page that the rows reach. */
  head?: Row[]
  rows: Row[]
  /** Under the rows, on each page that they reach. */
  foot?: Row[]
}

export const box = (look: LookName, span: number, text = ''): Box => ({ look, span, text })

export const row = (...boxes: Box[]): Row => ({ boxes })

import { COLUMN_WIDTH, type Block, type Box, type Row } from './grid'
import { heightOfLines, linesOf, linesWithin } from './measure'
import { PAGE } from './paper'

/** A lower row moves to the next page whole, and no lower piece is cut from a taller one. */
const LOWEST_PIECE = 100
const MOST_STRETCH = 1.35
/** A form this much taller than a page is still printed on one, a little smaller. */
const MOST_OVERRUN = 1.15

interface SetBox {
  box: Box
  lines: string[]
}

export interface SetRow {
  boxes: SetBox[]
  height: number
}

export type Page = SetRow[]

export const heightOfRows = (rows: SetRow[]): number =>
  rows.reduce((sum, { height }) => sum + height, 0)

function fitted(boxes: SetBox[], atLeast = 0): SetRow {
  const heights = boxes.map(({ box, lines }) => heightOfLines(lines.length, box.look))
  return { boxes, height: Math.max(atLeast, ...heights) }
}

export function setRow({ boxes, height = 0, isFixed }: Row): SetRow {
  const setBoxes = boxes.map((box) => ({
    box,
    lines: linesOf(box.text, box.look, box.span * COLUMN_WIDTH),
  }))
  return isFixed ? { boxes: setBoxes, height } : fitted(setBoxes, height)
}

/** The lines that fit in `room`, and the rest. A label stands beside both. */
function cut({ boxes }: SetRow, room: number): [SetRow, SetRow] {
  const piece = (take: (lines: string[], count: number) => string[]) =>
    fitted(
      boxes.map(({ box, lines }) => ({
        box,
        lines: box.look === 'label' ? lines : take(lines, linesWithin(room, box.look)),
      }))
    )
  return [
    piece((lines, count) => lines.slice(0, count)),
    piece((lines, count) => lines.slice(count)),
  ]
}

function breakPages(blocks: Block[], pageHeight: number): Page[] {
  let page: Page = []
  const pages = [page]

  for (const block of blocks) {
    const head = block.head?.map(setRow) ?? []
    const foot = block.foot?.map(setRow) ?? []
    let body: SetRow[] = []
    const room = () => pageHeight - heightOfRows([...page, ...head, ...body, ...foot])
    const closeBody = () => {
      if (body.length > 0) page.push(...head, ...body, ...foot)
      body = []
    }

    for (let rest of block.rows.map(setRow)) {
      while (rest.height > room()) {
        if (room() >= LOWEST_PIECE) {
          const [first, second] = cut(rest, room())
          body.push(first)
          rest = second
        }
        closeBody()
        page = []
        pages.push(page)
      }
      body.push(rest)
    }
    closeBody()
  }
  return pages
}

export function paginate(blocks: Block[]): Page[] {
  const [page = [], second] = breakPages(blocks, PAGE.height * MOST_OVERRUN)
  if (second) return breakPages(blocks, PAGE.height)

  // A short form would leave the foot of its page bare.
  const stretch = Math.max(1, Math.min(MOST_STRETCH, PAGE.height / heightOfRows(page)))
  return [page.map((row) => ({ ...row, height: row.height * stretch }))]
}

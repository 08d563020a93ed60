import { createInkSheet, type InkSheet } from './png'
import { boundsOf, type Point, type Strokes } from './strokes'

/** In pixels. It prints at over 300 dpi in a form's signature cell. */
export const SIGNATURE_IMAGE = { width: 360, height: 180 } as const

const PEN_RADIUS = 2.6
const MARGIN = 8
const MOST_ENLARGEMENT = 2
const DAB_SPACING = 1.5

function dab(sheet: InkSheet, centreX: number, centreY: number): void {
  const reach = PEN_RADIUS + 0.5
  for (let y = Math.ceil(centreY - reach); y <= centreY + reach; y++) {
    for (let x = Math.ceil(centreX - reach); x <= centreX + reach; x++) {
      const across = x - centreX
      const down = y - centreY
      const coverage = reach - Math.sqrt(across * across + down * down)
      if (coverage > 0) sheet.ink(x, y, Math.min(1, coverage))
    }
  }
}

function line(sheet: InkSheet, [fromX, fromY]: Point, [toX, toY]: Point): void {
  const dabs = Math.max(1, Math.ceil(Math.hypot(toX - fromX, toY - fromY) / DAB_SPACING))
  for (let step = 1; step <= dabs; step++)
    dab(sheet, fromX + ((toX - fromX) * step) / dabs, fromY + ((toY - fromY) * step) / dabs)
}

/** A signature as a PNG, centred and fitted in its own proportions. It needs no canvas. */
export function drawSignature(strokes: Strokes): Uint8Array {
  const { width, height } = SIGNATURE_IMAGE
  const drawn = boundsOf(strokes.flat())
  const scale = Math.min(
    (width - 2 * MARGIN) / drawn.width,
    (height - 2 * MARGIN) / drawn.height,
    MOST_ENLARGEMENT
  )
  const fitted = ([x, y]: Point): Point => [
    width / 2 + (x - drawn.left - drawn.width / 2) * scale,
    height / 2 + (y - drawn.top - drawn.height / 2) * scale,
  ]

  const sheet = createInkSheet(width, height)
  for (const stroke of strokes) {
    const points = stroke.map(fitted)
    points.forEach((point, index) => line(sheet, points[index - 1] ?? point, point))
  }
  return sheet.toPng()
}

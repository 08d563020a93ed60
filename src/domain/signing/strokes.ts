// The sign page imports this file, so it must stay free of zod.
import { LIMITS } from '../limits'

/** Every pad has these proportions, and reports its points in these units. */
export const PAD = { width: 600, height: 400 } as const

export type Point = [x: number, y: number]
/** One list of points for each time that the finger went down. */
export type Strokes = Point[][]

/** A finger that only taps still wobbles about this far. */
const DOT_SIZE = 20

/** A touch on a pad that is drawn `shownWidth` wide. A finger that slides off stays on the edge. */
export function padPoint(x: number, y: number, shownWidth: number): Point {
  const scaled = (value: number, most: number): number =>
    Math.min(most, Math.max(0, Math.round((value * PAD.width) / shownWidth)))
  return [scaled(x, PAD.width), scaled(y, PAD.height)]
}

interface Bounds {
  left: number
  top: number
  width: number
  height: number
}

export function boundsOf(points: Point[]): Bounds {
  const xs = points.map(([x]) => x)
  const ys = points.map(([, y]) => y)
  const left = Math.min(...xs)
  const top = Math.min(...ys)
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top }
}

function inkLength(strokes: Strokes): number {
  let length = 0
  for (const stroke of strokes) {
    stroke.forEach(([x, y], index) => {
      const [fromX, fromY] = stroke[index - 1] ?? [x, y]
      length += Math.hypot(x - fromX, y - fromY)
    })
  }
  return length
}

function isLine(stroke: Point[]): boolean {
  const { width, height } = boundsOf(stroke)
  return Math.max(width, height) > DOT_SIZE
}

type StrokesProblem = 'signature_blank' | 'signature_too_long'

/** Why these strokes are no signature, if they are none. */
export function strokesProblem(strokes: Strokes): StrokesProblem | undefined {
  if (strokes.flat().length > LIMITS.signaturePoints || inkLength(strokes) > LIMITS.signatureInk)
    return 'signature_too_long'
  return strokes.some(isLine) ? undefined : 'signature_blank'
}

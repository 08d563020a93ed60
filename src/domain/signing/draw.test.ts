import fc from 'fast-check'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { LIMITS } from '../limits'
import { drawSignature, SIGNATURE_IMAGE } from './draw'
import { boundsOf, PAD, padPoint, strokesProblem } from './strokes'
import { attendanceSchema } from './submission'

const point = fc.tuple(fc.nat(PAD.width), fc.nat(PAD.height))
const anyStrokes = fc.array(fc.array(point, { minLength: 1, maxLength: 8 }), { maxLength: 5 })
const signatures = anyStrokes.filter((strokes) => !strokesProblem(strokes))

/** The inked pixels, as another decoder reads the PNG. */
async function inkOf(strokes) {
  const { data, info } = await sharp(drawSignature(strokes), { failOn: 'warning' })
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true })
  expect(info).toMatchObject(SIGNATURE_IMAGE)
  const ink = []
  data.forEach(
    (alpha, index) => alpha > 0 && ink.push([index % info.width, Math.floor(index / info.width)])
  )
  return ink
}

describe('strokes', () => {
  test('an empty pad, and any number of wobbly taps, are no signature', () => {
    const wobble = fc.array(fc.tuple(fc.nat(10), fc.nat(10)), { minLength: 1 })
    const tap = fc
      .tuple(point, wobble)
      .map(([[x, y], steps]) => steps.map(([dx, dy]) => [x + dx, y + dy]))
    fc.assert(fc.property(fc.array(tap), (taps) => strokesProblem(taps) === 'signature_blank'))
  })

  test('a touch anywhere, on a pad of any size, becomes a point that the server takes', () => {
    const coordinate = fc.double({ min: -3000, max: 3000, noNaN: true })
    fc.assert(
      fc.property(coordinate, coordinate, fc.integer({ min: 100, max: 2000 }), (x, y, width) => {
        attendanceSchema.shape.strokes.parse([[[0, 0], [99, 99], padPoint(x, y, width)]])
      })
    )
  })

  test('whatever else is sent as strokes is refused, or can be drawn', () => {
    const nearMiss = fc.array(
      fc.array(
        fc.array(fc.oneof(fc.integer({ min: -5, max: 700 }), fc.jsonValue()), { maxLength: 3 })
      )
    )
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), nearMiss, anyStrokes), (sent) => {
        const { success, data } = attendanceSchema.shape.strokes.safeParse(sent)
        return !success || drawSignature(data).length > 0
      })
    )
  })

  test('too many points and too much ink are refused', () => {
    const zigzag = (length, width) => [Array.from({ length }, (_, step) => [(step % 2) * width, 0])]
    expect(strokesProblem(zigzag(LIMITS.signaturePoints * 30, 1))).toBe('signature_too_long')
    expect(strokesProblem(zigzag(100, PAD.width))).toBe('signature_too_long')
    expect(strokesProblem(zigzag(50, PAD.width))).toBeUndefined()
  })
})

describe('the drawing', () => {
  test('is centred, is never cut off, and keeps its proportions', async () => {
    const check = async (strokes) => {
      const drawn = boundsOf(strokes.flat())
      const ink = boundsOf(await inkOf(strokes))
      expect(Math.min(ink.left, ink.top)).toBeGreaterThan(0)
      expect(Math.abs(ink.left + ink.width / 2 - SIGNATURE_IMAGE.width / 2)).toBeLessThan(2)
      expect(Math.abs(ink.top + ink.height / 2 - SIGNATURE_IMAGE.height / 2)).toBeLessThan(2)
      const scale = (ink.width + ink.height) / (drawn.width + drawn.height)
      expect(Math.abs(ink.width - drawn.width * scale)).toBeLessThan(8)
    }
    await fc.assert(fc.asyncProperty(signatures, check), { numRuns: 30 })
  })

  test('joins the points of a stroke, and not one stroke to the next', async () => {
    const ink = await inkOf([
      [
        [0, 0],
        [600, 0],
      ],
      [
        [0, 200],
        [600, 200],
      ],
    ])
    const { width } = boundsOf(ink)
    expect(new Set(ink.map(([x]) => x)).size).toBe(width + 1)
    expect(ink.filter(([, y]) => y === SIGNATURE_IMAGE.height / 2)).toEqual([])
  })
})

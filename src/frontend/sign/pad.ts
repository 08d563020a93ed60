import { COLORS } from '@musarok/domain/brand'
import { PAD, padPoint, type Strokes } from '@musarok/domain/signing/strokes'
import SignaturePad from 'signature_pad'
import { element } from './dom'
import { text, translate } from './language'

const PIXELS_PER_UNIT = 2

interface Pad {
  element: HTMLElement
  strokes(): Strokes
  clear(): void
}

/**
 * Resizing a canvas wipes it. This one keeps its pixels and is only shown larger or smaller, so
 * the keyboard and a rotation leave the drawing alone.
 */
export function createPad(onChange: () => void): Pad {
  const canvas = element('canvas', {
    role: 'img',
    width: PAD.width * PIXELS_PER_UNIT,
    height: PAD.height * PIXELS_PER_UNIT,
  })
  translate((texts) => canvas.setAttribute('aria-label', texts.signHere))
  const hint = element(
    'span',
    { 'aria-hidden': 'true' },
    text((texts) => texts.signHere)
  )
  const pad = new SignaturePad(canvas, {
    penColor: COLORS.text,
    minWidth: 1.2,
    maxWidth: 2.4,
    minDistance: 3,
  })
  let strokes: Strokes = []
  let shownWidth = 0

  pad.addEventListener('beginStroke', () => {
    // signature_pad draws in the units of the screen.
    shownWidth = canvas.getBoundingClientRect().width
    const scale = canvas.width / shownWidth
    canvas.getContext('2d')?.setTransform(scale, 0, 0, scale, 0, 0)
    hint.hidden = true
  })
  pad.addEventListener('endStroke', () => {
    const points = pad.toData()[strokes.length]?.points
    if (points) strokes.push(points.map(({ x, y }) => padPoint(x, y, shownWidth)))
    // Only now, because the page moves when the keyboard closes.
    document.querySelector<HTMLElement>(':focus')?.blur()
    onChange()
  })

  return {
    element: element('div', { class: 'pad' }, canvas, hint),
    strokes: () => strokes,
    clear() {
      pad.clear()
      strokes = []
      hint.hidden = false
      onChange()
    },
  }
}

import FFT from 'fft.js'
import { SAMPLE_RATE, secondsOf, type Span } from './samples'

export const FRAME_SECONDS = 0.02
const FRAME = FRAME_SECONDS * SAMPLE_RATE
const FFT_SIZE = 512
/** A voice only has to stand out in one band: machines drown some, and a pocket muffles others. */
const BAND_EDGES_HZ = [150, 500, 1000, 2000, 4000]
const SMOOTHING_FRAMES = 2
/** Speech never holds its level for a second, so what does is background. */
const BACKGROUND_FRAMES = 25
/** Steady noise wavers by less than this. */
export const RISE_DB = 6.5
/** Below this lie only the rounding errors of 16-bit audio. */
const SILENT_DB = -90
/** Sound this far below a voice within a second of it is that voice's breath or echo. */
const MASKED_DB = 30
const MASKING_FRAMES = 50
/** Soft beginnings and ends of words lie beside what stands out, and more so under noise. */
const MARGIN_SECONDS = { clear: 0.16, noisy: 0.5 }
const CLEAR_DB = 25

const fft = new FFT(FFT_SIZE)
const hann = Float32Array.from(
  { length: FFT_SIZE },
  (_, i) => Math.sin((Math.PI * i) / FFT_SIZE) ** 2
)

export interface Activity {
  seconds: number
  /** The parts that may hold speech, in order and apart. The rest is silence or steady noise. */
  spans: Span[]
  /** How far each frame stands out from its background, in decibels. */
  rise: Float32Array
}

function bandPowers(samples: Float32Array): Float32Array[] {
  const frames = Math.ceil(samples.length / FRAME)
  const edges = BAND_EDGES_HZ.map((hertz) => Math.round((hertz * FFT_SIZE) / SAMPLE_RATE))
  const bands = edges.slice(1).map(() => new Float32Array(frames))
  const input = new Float64Array(FFT_SIZE)
  const spectrum = new Float64Array(2 * FFT_SIZE)
  for (let frame = 0; frame < frames; frame++) {
    const start = Math.max(0, Math.min(frame * FRAME, samples.length - FFT_SIZE))
    for (let i = 0; i < FFT_SIZE; i++)
      input[i] = ((samples[start + i] ?? 0) * hann[i]!) / (FFT_SIZE / 2)
    fft.realTransform(spectrum, input)
    bands.forEach((powers, band) => {
      let power = 0
      for (let i = 2 * edges[band]!; i < 2 * edges[band + 1]!; i++)
        power += spectrum[i]! * spectrum[i]!
      powers[frame] = power
    })
  }
  return bands
}

/** For each frame, the largest value up to `reach` frames before and after it. */
function largestAround(values: Float32Array, reach: number): Float32Array {
  return values.map((largest, frame) => {
    const last = Math.min(values.length - 1, frame + reach)
    for (let i = Math.max(0, frame - reach); i <= last; i++)
      if (values[i]! > largest) largest = values[i]!
    return largest
  })
}

const negated = (values: Float32Array): Float32Array => values.map((value) => -value)

/** For each frame, the highest level that is held for a whole second around it. */
function backgroundOf(levels: Float32Array): Float32Array {
  const held = negated(largestAround(negated(levels), BACKGROUND_FRAMES))
  return largestAround(held, BACKGROUND_FRAMES)
}

function smoothDecibels(powers: Float32Array): Float32Array {
  return powers.map((power, frame) => {
    let sum = 0
    for (let i = frame - SMOOTHING_FRAMES; i <= frame + SMOOTHING_FRAMES; i++)
      sum += powers[i] ?? power
    return Math.max(SILENT_DB, 10 * Math.log10(sum / (2 * SMOOTHING_FRAMES + 1)))
  })
}

function risesOf(samples: Float32Array): Float32Array {
  const bands = bandPowers(samples).map(smoothDecibels)
  const loudest = (rows: Float32Array[]): Float32Array =>
    rows.reduce((a, b) => a.map((value, frame) => Math.max(value, b[frame]!)))
  const level = loudest(bands)
  const nearby = largestAround(level, MASKING_FRAMES)
  const rises = bands.map((levels) => {
    const background = backgroundOf(levels)
    return levels.map((value, frame) => value - background[frame]!)
  })
  return loudest(rises).map((rise, frame) =>
    level[frame]! < nearby[frame]! - MASKED_DB ? 0 : rise
  )
}

/** Finds where a sound comes and goes as speech does. It errs towards calling a sound speech. */
export function findActivity(samples: Float32Array): Activity {
  const rise = risesOf(samples)
  const clearness = largestAround(rise, MASKING_FRAMES)
  const kept = new Uint8Array(rise.length)
  rise.forEach((value, frame) => {
    if (value < RISE_DB) return
    const margin = Math.round(
      (clearness[frame]! >= CLEAR_DB ? MARGIN_SECONDS.clear : MARGIN_SECONDS.noisy) / FRAME_SECONDS
    )
    kept.fill(1, Math.max(0, frame - margin), frame + margin + 1)
  })
  const spans: Span[] = []
  for (let start = kept.indexOf(1); start >= 0;) {
    const pause = kept.indexOf(0, start)
    const end = pause < 0 ? kept.length : pause
    spans.push({
      start: start * FRAME_SECONDS,
      end: Math.min(end * FRAME_SECONDS, secondsOf(samples)),
    })
    start = kept.indexOf(1, end)
  }
  return { seconds: secondsOf(samples), spans, rise }
}

import { fileURLToPath } from 'node:url'
import { SAMPLE_RATE } from '@musarok/backend/speech/audio/samples'

export const sampleMeeting = (name: string): string =>
  fileURLToPath(new URL(`../../dev/samples/${name}.ogg`, import.meta.url))

function sound(seconds: number, at: (second: number) => number): Float32Array {
  return new Float32Array(Math.round(seconds * SAMPLE_RATE)).map((_, index) =>
    at(index / SAMPLE_RATE)
  )
}

const saw = (cycles: number): number => 2 * (cycles % 1) - 1

export const silence = (seconds: number): Float32Array => sound(seconds, () => 0)

/** White noise, the same on every run. */
export function hiss(seconds: number, level: number): Float32Array {
  let state = 1
  return sound(seconds, () => {
    state = (state * 48_271) % 2_147_483_647
    return level * (state / 2 ** 30 - 1)
  })
}

/** A buzz that swells four times a second, as syllables do. */
export const babble = (seconds: number, level = 0.2): Float32Array =>
  sound(seconds, (second) => level * saw(130 * second) * Math.sin(4 * Math.PI * second) ** 4)

/** An engine that revs up and down, and a hammer. */
export function machines(seconds: number): Float32Array {
  const engine = sound(
    seconds,
    (second) => 0.03 * (1.2 + Math.cos(5 * second)) * saw(110 * second + 8 * Math.sin(5 * second))
  )
  const hammer = hiss(seconds, 0.6).map(
    (value, index) => value * Math.exp(-25 * ((index / SAMPLE_RATE) % 0.7))
  )
  return mix(engine, hammer)
}

/** `background` is repeated for as long as `samples` last. */
export const mix = (samples: Float32Array, background: Float32Array): Float32Array =>
  samples.map((value, index) => value + background[index % background.length]!)

export const amplify = (samples: Float32Array, decibels: number): Float32Array => {
  const gain = 10 ** (decibels / 20)
  return samples.map((value) => value * gain)
}

import { join } from 'node:path'
import { LANGUAGES, type Language } from '@musarok/domain/language'
import { InferenceSession, Tensor } from 'onnxruntime-node'
import type { WhisperConfig } from '../model/checkpoint'
import { BEAMS, type Prediction, type Step } from './search'

/** Whisper's encoder and decoder. It works on one window at a time. */
export interface Network {
  /** Encodes audio whose length is a multiple of 20 ms. Past `frames` of those it is only padding. */
  listen(samples: Float32Array, frames: number): Promise<void>
  /** Starts a text about that audio, and gives the first prediction and the way to the next ones. */
  begin(prompt: number[], language: Language): Promise<{ first: Prediction; step: Step }>
}

const HIDDEN = -1e9

function rowOf(tensor: Tensor | undefined, row: number): Float32Array {
  const length = tensor!.dims.at(-1)!
  return (tensor!.data as Float32Array).subarray(row * length, (row + 1) * length)
}

/** The lowest slots that no text uses, so that the store stays as short as it can. */
function freeSlots(used: Set<number>, count: number): number[] {
  const slots: number[] = []
  for (let slot = 0; slots.length < count; slot++) if (!used.has(slot)) slots.push(slot)
  return slots
}

export async function loadNetwork(
  folder: string,
  config: WhisperConfig,
  threads: number
): Promise<Network> {
  const options = {
    intraOpNumThreads: threads,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  }
  const encoder = await InferenceSession.create(join(folder, 'encoder.onnx'), options)
  const decoder = await InferenceSession.create(join(folder, 'decoder.onnx'), options)
  const { d_model: width, decoder_attention_heads: heads } = config
  const stores = decoder.inputNames
    .filter((name) => name.startsWith('past'))
    .map((input) => ({
      input,
      output: input.replace('past', 'new'),
      values: new Float32Array(BEAMS * config.max_target_positions * width),
    }))
  const feeds: Record<string, Tensor> = {}
  let heardFrames = 0

  /** Each token comes with the slots of its whole text; the last of them is where it is stored. */
  async function run(
    entries: { token: number; slots: number[] }[],
    wanted: number[],
    language: Language
  ): Promise<Prediction[]> {
    const fresh = new Map(entries.map(({ slots }, row) => [slots.at(-1)!, row]))
    const past =
      1 +
      entries
        .flatMap(({ slots }) => slots)
        .reduce((last, slot) => (fresh.has(slot) ? last : Math.max(last, slot)), -1)
    const columns = past + entries.length
    const mask = new Float32Array(entries.length * columns).fill(HIDDEN)
    entries.forEach(({ slots }, row) => {
      for (const slot of slots)
        mask[row * columns + (fresh.has(slot) ? past + fresh.get(slot)! : slot)] = 0
    })
    feeds.mask = new Tensor(mask, [entries.length, columns])
    feeds.tokens = new Tensor(Int32Array.from(entries, ({ token }) => token))
    feeds.positions = new Tensor(Int32Array.from(entries, ({ slots }) => slots.length - 1))
    for (const each of LANGUAGES)
      feeds[`rows_${each}`] = new Tensor(Int32Array.from(each === language ? wanted : []))
    for (const { input, values } of stores) {
      feeds[input] = new Tensor(values.subarray(0, past * width), [past, heads, width / heads])
    }

    const result = await decoder.run(feeds)
    for (const { output, values } of stores) {
      const rows = result[output]!.data as Float32Array
      for (const [slot, row] of fresh)
        values.set(rows.subarray(row * width, (row + 1) * width), slot * width)
    }
    return wanted.map((row, index) => ({
      logits: rowOf(result[`logits_${language}`], index),
      attention: rowOf(result.alignment, row).subarray(0, heardFrames),
      slots: entries[row]!.slots,
    }))
  }

  return {
    async listen(samples, frames) {
      heardFrames = frames
      Object.assign(
        feeds,
        await encoder.run({ samples: new Tensor(samples, [1, 1, samples.length]) })
      )
    },
    async begin(prompt, language) {
      const slots = [...prompt.keys()]
      const entries = prompt.map((token, index) => ({ token, slots: slots.slice(0, index + 1) }))
      const [first] = await run(entries, [prompt.length - 1], language)
      return {
        first: first!,
        step(choices) {
          const free = freeSlots(
            new Set(choices.flatMap(({ after }) => after.slots)),
            choices.length
          )
          const next = choices.map(({ token, after }, row) => ({
            token,
            slots: [...after.slots, free[row]!],
          }))
          return run(next, [...choices.keys()], language)
        },
      }
    },
  }
}

import { Tensor } from 'onnxruntime-node'
import type { WhisperConfig } from '../model/checkpoint'

const HIDDEN = -1e9
const SPARE_SLOTS = 160

/** A new token with the slots of its whole text. The last slot is its own. */
export interface Entry {
  token: number
  slots: number[]
}

/** The lowest slots that no text uses, so that the store stays as short as it can. */
export function freeSlots(used: number[], count: number): number[] {
  const taken = new Set(used)
  const slots: number[] = []
  for (let slot = 0; slots.length < count; slot++) if (!taken.has(slot)) slots.push(slot)
  return slots
}

/** A row for each entry. Its columns are the store's slots up to `past`, and then the entries. */
function maskOf(entries: Entry[]): { mask: Tensor; past: number } {
  const rowAt = new Map(entries.map(({ slots }, row) => [slots.at(-1), row]))
  const past =
    1 + Math.max(-1, ...entries.flatMap(({ slots }) => slots.filter((slot) => !rowAt.has(slot))))
  const columns = past + entries.length
  const mask = new Float32Array(entries.length * columns).fill(HIDDEN)
  entries.forEach(({ slots }, row) => {
    for (const slot of slots)
      mask[row * columns + (rowAt.has(slot) ? past + rowAt.get(slot)! : slot)] = 0
  })
  return { mask: new Tensor(mask, [entries.length, columns]), past }
}

/**
 * The decoder's keys and values for the tokens so far, a slot for each. Beams share the slots of
 * their common beginning, so nothing is copied when they split or end.
 */
export class TextStore {
  readonly #width: number
  readonly #heads: number
  readonly #parts: { name: string; values: Float32Array }[] = []

  constructor(config: WhisperConfig) {
    this.#width = config.d_model
    this.#heads = config.decoder_attention_heads
    for (let layer = 0; layer < config.decoder_layers; layer++) {
      for (const kind of ['Keys', 'Values'])
        this.#parts.push({ name: `${kind}${layer}`, values: new Float32Array() })
    }
  }

  feedsFor(entries: Entry[]): Record<string, Tensor> {
    const { mask, past } = maskOf(entries)
    const feeds: Record<string, Tensor> = {
      mask,
      tokens: new Tensor(Int32Array.from(entries, ({ token }) => token)),
      positions: new Tensor(Int32Array.from(entries, ({ slots }) => slots.length - 1)),
    }
    const shape = [past, this.#heads, this.#width / this.#heads]
    for (const { name, values } of this.#parts)
      feeds[`past${name}`] = new Tensor(values.subarray(0, past * this.#width), shape)
    return feeds
  }

  keep(entries: Entry[], result: Record<string, Tensor>): void {
    const width = this.#width
    const slots = entries.map((entry) => entry.slots.at(-1)!)
    const needed = Math.max(...slots) + 1
    for (const part of this.#parts) {
      if (part.values.length < needed * width) {
        const larger = new Float32Array((needed + SPARE_SLOTS) * width)
        larger.set(part.values)
        part.values = larger
      }
      const rows = result[`new${part.name}`]!.data as Float32Array
      slots.forEach((slot, row) =>
        part.values.set(rows.subarray(row * width, (row + 1) * width), slot * width)
      )
    }
  }
}

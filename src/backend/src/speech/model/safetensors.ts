import { readSync } from 'node:fs'
import { z } from 'zod'

export interface Weight {
  shape: number[]
  values: Float32Array
}

export interface Weights {
  has(name: string): boolean
  get(name: string): Weight
}

const entrySchema = z.object({
  dtype: z.enum(['F32', 'F16', 'BF16']),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
})

const LENGTH_BYTES = 8

function fromHalf(bits: number): number {
  const exponent = (bits >> 10) & 0x1f
  const fraction = (bits & 0x3ff) / 0x400
  const size = exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15)
  return bits & 0x8000 ? -size : size
}

const HALVES = Float32Array.from({ length: 0x10000 }, (_, bits) => fromHalf(bits))

const WIDEN = {
  F32: (bytes: ArrayBuffer) => new Float32Array(bytes),
  F16: (bytes: ArrayBuffer) =>
    new Float32Array(new Uint16Array(bytes)).map((bits) => HALVES[bits]!),
  BF16: (bytes: ArrayBuffer) =>
    new Float32Array(new Uint32Array(new Uint16Array(bytes)).map((bits) => bits << 16).buffer),
}

/** Reads a Whisper checkpoint's tensors one at a time, so that it never sits in memory whole. */
export function readWeights(descriptor: number): Weights {
  function read(position: number, length: number): ArrayBuffer {
    const bytes = new Uint8Array(length)
    if (readSync(descriptor, bytes, { position }) < length)
      throw new Error('The weights are cut off')
    return bytes.buffer
  }
  const headerLength = Number(new DataView(read(0, LENGTH_BYTES)).getBigUint64(0, true))
  const header = JSON.parse(new TextDecoder().decode(read(LENGTH_BYTES, headerLength))) as Record<
    string,
    unknown
  >
  const has = (name: string): boolean => `model.${name}` in header
  return {
    has,
    get(name) {
      if (!has(name)) throw new Error(`The weights lack ${name}`)
      const { dtype, shape, data_offsets } = entrySchema.parse(header[`model.${name}`])
      const [start, end] = data_offsets
      return { shape, values: WIDEN[dtype](read(LENGTH_BYTES + headerLength + start, end - start)) }
    },
  }
}

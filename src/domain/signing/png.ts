import crc32 from 'crc-32'
import { strToU8, zlibSync } from 'fflate'

const MAGIC = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a)
const BITS_PER_PIXEL = 2
const PALETTE_TYPE = 3
const OPACITIES = Uint8Array.of(0, 85, 170, 255)

function join(...parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0))
  let offset = 0
  for (const part of parts) {
    joined.set(part, offset)
    offset += part.length
  }
  return joined
}

const uint32 = (value: number): Uint8Array =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value)

function chunk(type: string, data: Uint8Array): Uint8Array {
  const named = join(strToU8(type, true), data)
  return join(uint32(data.length), named, uint32(crc32.buf(named)))
}

export interface InkSheet {
  /** `coverage` runs from 0 to 1. A pixel keeps the darkest ink that it was given. */
  ink(x: number, y: number, coverage: number): void
  toPng(): Uint8Array
}

/**
 * Black ink on a clear ground. Pixels are held as PNG's own rows, four to a byte, so that a phone
 * with no JIT has little to compress.
 */
export function createInkSheet(width: number, height: number): InkSheet {
  // Each row opens with its filter type, which stays 0.
  const rowBytes = 1 + Math.ceil(width / 4)
  const rows = new Uint8Array(rowBytes * height)
  const format = Uint8Array.of(BITS_PER_PIXEL, PALETTE_TYPE, 0, 0, 0)

  return {
    ink(x, y, coverage) {
      const index = y * rowBytes + 1 + (x >> 2)
      const shift = 6 - (x & 3) * BITS_PER_PIXEL
      const byte = rows[index] ?? 0
      const darker = Math.round(coverage * 3) - ((byte >> shift) & 3)
      if (darker > 0) rows[index] = byte + (darker << shift)
    },
    toPng: () =>
      join(
        MAGIC,
        chunk('IHDR', join(uint32(width), uint32(height), format)),
        chunk('PLTE', new Uint8Array(OPACITIES.length * 3)),
        chunk('tRNS', OPACITIES),
        chunk('IDAT', zlibSync(rows)),
        chunk('IEND', new Uint8Array())
      ),
  }
}

import { SAMPLE_RATE } from './samples'

const HEADER_BYTES = 44
const LARGEST = 0x7fff

/** Samples as a 16-bit WAV file, the one format that every transcription server reads. */
export function toWav(samples: Float32Array): Buffer {
  const wav = Buffer.alloc(HEADER_BYTES + 2 * samples.length)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16) // the length of the format
  wav.writeUInt16LE(1, 20) // whole numbers
  wav.writeUInt16LE(1, 22) // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24)
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28) // bytes a second
  wav.writeUInt16LE(2, 32) // bytes a sample
  wav.writeUInt16LE(16, 34) // bits a sample
  wav.write('data', 36)
  wav.writeUInt32LE(2 * samples.length, 40)
  samples.forEach((sample, index) => {
    wav.writeInt16LE(
      Math.round(Math.max(-1, Math.min(1, sample)) * LARGEST),
      HEADER_BYTES + 2 * index
    )
  })
  return wav
}

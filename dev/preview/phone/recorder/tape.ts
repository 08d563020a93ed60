import type { SampleName } from '../../../samples/samples'
import { readSound } from '../../sounds'
import { levelOf, type Source } from './source'
import { PACKET_MS, WEBM_HEAD, webmClusters } from './webm'

const SAMPLE_RATE = 16_000
const PACKET_SAMPLES = (SAMPLE_RATE * PACKET_MS) / 1000
const SILENT_PACKET = [0xf8, 0xff, 0xfe]

/** Sound that plays instead of the microphone. After its end there is silence. */
export interface Tape {
  samples: Float32Array
  packets: number[][]
  /** In packets. It stays put between the segments of one recording. */
  played: number
}

export async function loadTape(sound: SampleName | 'file' | 'silence'): Promise<Tape> {
  if (sound === 'silence') return { samples: new Float32Array(), packets: [], played: 0 }

  const decoded = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(
    await readSound(sound)
  )
  const samples = decoded.getChannelData(0)
  const packets: number[][] = []
  const encoder = new AudioEncoder({
    output(chunk) {
      const packet = new Uint8Array(chunk.byteLength)
      chunk.copyTo(packet)
      packets.push([...packet])
    },
    error: console.error,
  })
  const mono = { sampleRate: SAMPLE_RATE, numberOfChannels: 1 }
  encoder.configure({
    ...mono,
    codec: 'opus',
    bitrate: 48_000,
    opus: { frameDuration: PACKET_MS * 1000, complexity: 1 },
  })
  encoder.encode(
    new AudioData({
      ...mono,
      format: 'f32',
      numberOfFrames: samples.length,
      timestamp: 0,
      data: samples,
    })
  )
  await encoder.flush()
  encoder.close()
  return { samples, packets, played: 0 }
}

/** Writes as much sound as the clock says has passed, so a clock moved ahead yields real audio. */
export function playTape(tape: Tape, atOnce: boolean): Source {
  const headStart = atOnce ? Math.max(0, tape.packets.length - tape.played) : 0
  const head = [WEBM_HEAD]
  let written = 0

  return {
    take(elapsedMs) {
      const count = Math.max(0, headStart + Math.floor(elapsedMs / PACKET_MS) - written)
      const from = tape.played
      const packets = Array.from(
        { length: count },
        (_, index) => tape.packets[from + index] ?? SILENT_PACKET
      )
      const bytes = [...head.splice(0), ...webmClusters(packets, written * PACKET_MS)]
      written += count
      tape.played += count
      const levelDb = levelOf(
        tape.samples.subarray(from * PACKET_SAMPLES, tape.played * PACKET_SAMPLES)
      )
      return { bytes, levelDb, positionMs: written * PACKET_MS }
    },
    close: async () => [],
  }
}

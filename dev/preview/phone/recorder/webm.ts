// A growing WebM file of mono Opus, shaped as MediaRecorder writes it: no length and no index.

export const PACKET_MS = 20

const ascii = (text: string) => [...new TextEncoder().encode(text)]
const uint32 = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff)

function element(id: number[], ...parts: number[][]): number[] {
  const content = parts.flat()
  const size = content.length < 0x7f ? [0x80 | content.length] : uint32(0x10000000 | content.length)
  return id.concat(size, content)
}

const ID = {
  ebml: uint32(0x1a45dfa3),
  docType: [0x42, 0x82],
  segment: uint32(0x18538067),
  info: uint32(0x1549a966),
  timestampScale: [0x2a, 0xd7, 0xb1],
  tracks: uint32(0x1654ae6b),
  track: [0xae],
  trackNumber: [0xd7],
  trackUid: [0x73, 0xc5],
  trackType: [0x83],
  codec: [0x86],
  codecPrivate: [0x63, 0xa2],
  audio: [0xe1],
  sampleRate: [0xb5],
  channels: [0x9f],
  cluster: uint32(0x1f43b675),
  timestamp: [0xe7],
  block: [0xa3],
}

const UNKNOWN_SIZE = [0x01, ...Array<number>(7).fill(0xff)]
const AUDIO_TRACK = 2
const FLOAT_48000 = uint32(0x473b8000)
/** Version 1, one channel, no pre-skip, 48 kHz, no gain. */
const OPUS_HEAD = [...ascii('OpusHead'), 1, 1, 0, 0, 0x80, 0xbb, 0, 0, 0, 0, 0]
/** A block's time is a 16-bit offset from its cluster's. */
const PACKETS_PER_CLUSTER = 250

export const WEBM_HEAD = Uint8Array.from([
  ...element(ID.ebml, element(ID.docType, ascii('webm'))),
  ...ID.segment,
  ...UNKNOWN_SIZE,
  ...element(ID.info, element(ID.timestampScale, uint32(1_000_000))),
  ...element(
    ID.tracks,
    element(
      ID.track,
      element(ID.trackNumber, [1]),
      element(ID.trackUid, [1]),
      element(ID.trackType, [AUDIO_TRACK]),
      element(ID.codec, ascii('A_OPUS')),
      element(ID.codecPrivate, OPUS_HEAD),
      element(ID.audio, element(ID.sampleRate, FLOAT_48000), element(ID.channels, [1]))
    )
  ),
])

export function webmClusters(packets: number[][], startMs: number): BlobPart[] {
  const clusters: BlobPart[] = []
  for (let first = 0; first < packets.length; first += PACKETS_PER_CLUSTER) {
    const blocks = packets
      .slice(first, first + PACKETS_PER_CLUSTER)
      // Track 1, the offset, and the key-frame flag.
      .map((packet, index) =>
        element(ID.block, [0x81], uint32(index * PACKET_MS).slice(2), [0x80], packet)
      )
    const timestamp = element(ID.timestamp, uint32(startMs + first * PACKET_MS))
    clusters.push(Uint8Array.from(element(ID.cluster, timestamp, ...blocks)))
  }
  return clusters
}

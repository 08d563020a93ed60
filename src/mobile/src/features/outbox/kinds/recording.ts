import { Refusal } from '@musarok/domain/api/errors'
import { isUnderWay, type Processing, type Recording } from '@musarok/domain/recordings/recording'
import {
  sealRecording,
  sendPiece,
  type ClosedSegment,
  type RecordingHeader,
} from '@musarok/domain/recordings/routes'
import type { ItemOf, Segment } from '../items'
import type { Context, Kind, Outcome, Transfer } from './kind'

type QueuedRecording = ItemOf<'recording'>

/** How often the new end of a growing file is sent. */
const PIECE_EVERY_SECONDS = 5
/** The server should soon know of a recording: one that it knows is never cut off by expiry. */
const FIRST_PIECE_MS = 500

/** A piece that is lost whole then costs under 2% of a long recording. */
const PIECES_PER_FILE = 64
const SMALLEST_PIECE = 128 * 1024
const LARGEST_PIECE = 2 * 1024 * 1024
/** The server keeps what arrived of a cut piece. A tiny one finds out how much that was. */
const PROBE_BYTES = 256
const MOST_MISMATCHES = 3

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value))

function headerOf({
  id,
  document,
  language,
  startedAt,
  isImported,
}: QueuedRecording): RecordingHeader {
  return { id, documentId: document.id, language, startedAt, isImported }
}

/** The recorder may add a segment while a request is under way, so this reads the item anew. */
function updateSegments(
  { queue }: Context,
  item: QueuedRecording,
  change: (position: number) => Partial<Segment> | undefined
): void {
  const segments = queue.latest(item)?.segments ?? []
  queue.update(item, { segments: segments.map((each, at) => ({ ...each, ...change(at) })) })
}

async function sendNextPiece(
  item: QueuedRecording,
  [position, { name, mimeType, bytes, sent }]: [number, Segment],
  context: Context,
  transfer: Transfer
): Promise<number> {
  const { api, device } = context
  const usual = clamp(Math.ceil(bytes / PIECES_PER_FILE), SMALLEST_PIECE, LARGEST_PIECE)
  const range = {
    start: sent,
    end: Math.min(bytes, sent + (item.unanswered ? PROBE_BYTES : usual)),
  }
  const form = { ...headerOf(item), segment: position, offset: sent }
  const held = await device.files.withFormPart({ name, mimeType, range }, (part) =>
    api.upload(sendPiece, { form, part, ...transfer })
  )
  updateSegments(context, item, (at) => (at === position ? { sent: held.bytes } : undefined))
  return held.bytes
}

async function describe(segments: Segment[], { device }: Context): Promise<ClosedSegment[]> {
  const closed: ClosedSegment[] = []
  for (const [segment, { name, bytes }] of segments.entries()) {
    if (bytes > 0) closed.push({ segment, bytes, sha256: await device.files.sha256(name) })
  }
  return closed
}

/** Also how a sealed recording is asked after: should the server have lost it, it is sent again. */
async function seal(
  item: QueuedRecording,
  segments: ClosedSegment[],
  context: Context,
  transfer: Transfer
): Promise<Outcome> {
  const { api, device, documents, queue } = context
  const { id, ...header } = headerOf(item)
  const { state, resend, document } = await api.call(sealRecording, {
    params: { id },
    body: { ...header, segments },
    ...transfer,
  })
  if (!item.seal) documents.expectDraft(document.id)
  documents.remember(document)

  if (state === 'stored') {
    queue.erase(item)
    return 'done'
  }
  if (state === 'receiving') {
    const mismatches = item.mismatches + 1
    updateSegments(context, item, (at) => (resend.includes(at) ? { sent: 0 } : undefined))
    queue.update(item, { mismatches, seal: undefined })
    if (mismatches > MOST_MISMATCHES) throw new Refusal('recording_unreadable')
    return { againInMs: 0 }
  }

  const at = item.seal?.at ?? device.clock.now()
  queue.update(item, { seal: { at, segments } })
  if (state === 'unreadable') throw new Refusal('recording_unreadable')
  if (state === 'tooLong') throw new Refusal('recording_too_long')
  return { againInMs: clamp((device.clock.now() - at) / 2, 1_000, 60_000) }
}

export const recording: Kind<QueuedRecording> = {
  async send(item, context, transfer) {
    if (item.seal) return seal(item, item.seal.segments, context, transfer)

    const { files } = context.device
    const segments = await Promise.all(
      item.segments.map(async (each) => ({ ...each, bytes: (await files.size(each.name)) ?? 0 }))
    )
    updateSegments(context, item, (at) => segments[at])

    const [next, ...later] = [...segments.entries()].filter(([, each]) => each.sent < each.bytes)
    if (next) {
      const held = await sendNextPiece(item, next, context, transfer)
      const isBehind = item.finished || later.length > 0 || held < next[1].bytes
      return { againInMs: isBehind ? 0 : PIECE_EVERY_SECONDS * 1000 }
    }
    if (item.finished) return seal(item, await describe(segments, context), context, transfer)
    const hasBegun = segments.some(({ sent }) => sent > 0)
    return { againInMs: hasBegun ? PIECE_EVERY_SECONDS * 1000 : FIRST_PIECE_MS }
  },

  layOver(document, { id, language, startedAt, isImported, seconds }) {
    const known = document.recordings.find((each) => each.id === id)
    if (known && !isUnderWay(known)) return document

    const own: Recording = {
      id,
      state: 'receiving',
      language,
      startedAt,
      isImported,
      durationSec: null,
    }
    const recordings = (known ? document.recordings : [...document.recordings, own]).map((each) =>
      each.id === id ? { ...each, durationSec: seconds } : each
    )
    const isSealed = known?.state === 'sealed'
    return {
      ...document,
      recordings,
      recordedSeconds: recordings.reduce((sum, each) => sum + (each.durationSec ?? 0), 0),
      ...(!isSealed && { status: 'processing', processing: RECEIVING, problem: null }),
    }
  },
}

const RECEIVING: Processing = {
  stage: 'receiving',
  progress: null,
  queuePosition: null,
  secondsLeft: null,
}

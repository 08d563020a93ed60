import { Readable } from 'node:stream'
import type { RecordingTables } from '../../platform/database/tables/recordings'
import type { Platform } from '../../platform/platform'

// An hour is hundreds of small pieces, and an object store takes a while to answer for each.
const FETCHED_AHEAD = 16
const SMALL_PIECE_BYTES = 512 * 1024

type Piece = RecordingTables['recordingPieces']

/** A segment's bytes from `fromByte` on. Memory stays flat: only small pieces are read ahead. */
export async function* readSegment(
  { db, files }: Pick<Platform, 'db' | 'files'>,
  segmentId: string,
  fromByte: number
): AsyncGenerator<Uint8Array> {
  const pieces = await db
    .selectFrom('recordingPieces')
    .selectAll()
    .where('segmentId', '=', segmentId)
    .where('endByte', '>', fromByte)
    .orderBy('endByte')
    .execute()

  const fetched: AsyncIterable<Piece & { content?: Uint8Array }> = Readable.from(pieces).map(
    async (piece: Piece) =>
      piece.endByte - piece.startByte > SMALL_PIECE_BYTES
        ? piece
        : { ...piece, content: await files.bytes(piece.fileKey) },
    { concurrency: FETCHED_AHEAD }
  )

  for await (const { startByte, endByte, fileKey, content } of fetched) {
    let position = startByte
    const chunks: AsyncIterable<Uint8Array> | Uint8Array[] = content
      ? [content]
      : await files.stream(fileKey)
    for await (const chunk of chunks) {
      yield chunk.subarray(Math.max(0, fromByte - position))
      position += chunk.length
    }
    if (position !== endByte) throw new Error(`The file store holds a damaged piece: ${fileKey}`)
  }
}

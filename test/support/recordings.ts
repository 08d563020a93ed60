import { hash, randomUUID } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { readSegment } from '@musarok/backend/features/recordings/readSegment'
import { segmentsOf } from '@musarok/backend/features/recordings/segments'
import { sealRecording, sendPiece } from '@musarok/domain/recordings/routes'
import type { TestMember } from './fixtures'
import type { TestServer } from './server'

/** Speaks the upload protocol for one recording. */
export function newRecording(member: TestMember, documentId: string, given = {}) {
  const startedAt = member.server.services.now().toISOString()
  const { id, ...header } = { id: randomUUID(), documentId, language: 'ko', startedAt, ...given }
  return {
    id,
    /** Resolves with the bytes that the server then holds of that segment. */
    async send(file: Uint8Array, place: { segment?: number; offset?: number } = {}) {
      const { bytes } = await member.call(sendPiece, { form: { id, ...header, ...place }, file })
      return bytes
    },
    seal(files: Uint8Array[]) {
      const segments = files.map((file, segment) => ({
        segment,
        bytes: file.length,
        sha256: hash('sha256', file),
      }))
      return member.call(sealRecording, { params: { id }, body: { ...header, segments } })
    },
  }
}

/** Sends and seals a recording of one segment or several, and returns its id. */
export async function uploadRecording(
  member: TestMember,
  documentId: string,
  audio: Uint8Array | Uint8Array[],
  header = {}
) {
  const recording = newRecording(member, documentId, header)
  const files = [audio].flat()
  for (const [segment, file] of files.entries()) await recording.send(file, { segment })
  await recording.seal(files)
  return recording.id
}

/** Each segment of a recording, as the file store holds it. */
export async function storedAudio({ services }: TestServer, recordingId: string) {
  const segments = await segmentsOf(services.db, recordingId)
  return Promise.all(segments.map(({ id }) => buffer(readSegment(services, id, 0))))
}

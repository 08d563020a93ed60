import type { Language } from '@musarok/domain/language'
import type { RecordingState } from '@musarok/domain/recordings/recording'
import type { Generated, Selectable } from 'kysely'

/** The refusal that later calls for a removed recording get. */
export type RemovalReason = 'recording_discarded' | 'recording_too_short'

export interface RecordingTables {
  recordings: {
    id: string
    documentId: string
    state: RecordingState
    language: Language
    startedAt: Date
    isImported: Generated<boolean>
    durationSec: number | null
    lastReceivedAt: Date | null
    sealedAt: Date | null
  }
  recordingSegments: {
    /** A segment that is sent again gets a new id, so the bytes under one id only ever grow. */
    id: string
    recordingId: string
    position: number
    bytes: number
    pieceCount: number
    /** SHA-256, paused after `bytes`. */
    hashState: Uint8Array
  }
  recordingPieces: { segmentId: string; startByte: number; endByte: number; fileKey: string }
  removedRecordings: { id: string; orgId: string; siteId: string; reason: RemovalReason }
}

export type RecordingRow = Selectable<RecordingTables['recordings']>
export type SegmentRow = Selectable<RecordingTables['recordingSegments']>

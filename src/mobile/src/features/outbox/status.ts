import type { RefusalBody } from '@musarok/domain/api/schemas'
import { isUnsent, type ItemOf } from './items'
import { conflictOf } from './kinds/edit'
import { itemsOf, type QueueState } from './queue'

export type UploadPhase =
  /** The server has everything. */
  | 'sent'
  | 'sending'
  | 'offline'
  /** The phone has a network, and the server does not answer or is failing. */
  | 'retrying'
  | 'needsPurchase'
  | 'conflict'
  | 'refused'

export interface UploadStatus {
  phase: UploadPhase
  /** Audio is among what is unsent. */
  hasAudio: boolean
  /** That audio is still being recorded. */
  isRecording: boolean
  /** How much of the audio has arrived, from 0 to 1. */
  progress: number | undefined
  /** The server's reason, in a conflict or when refused. */
  refusal: RefusalBody | undefined
}

export function uploadStatusOf(
  { items: all, failures }: QueueState,
  documentId: string,
  isOnline: boolean
): UploadStatus {
  const items = itemsOf(all, documentId)
  const unsent = items.filter(isUnsent)
  const refused = items.find(conflictOf) ?? items.find((item) => item.refusal)
  const failure = unsent.map(({ id }) => failures[id]).find(Boolean)
  const recordings = unsent.filter((item) => item.kind === 'recording')

  function phase(): UploadPhase {
    if (refused) return conflictOf(refused) ? 'conflict' : 'refused'
    if (unsent.length === 0) return 'sent'
    if (!isOnline) return 'offline'
    if (failure) return failure === 'subscription_expired' ? 'needsPurchase' : 'retrying'
    return 'sending'
  }

  return {
    phase: phase(),
    hasAudio: recordings.length > 0,
    isRecording: recordings.some(({ finished }) => !finished),
    progress: progressOf(recordings),
    refusal: refused?.refusal,
  }
}

function progressOf(recordings: ItemOf<'recording'>[]): number | undefined {
  const segments = recordings.flatMap((recording) => recording.segments)
  const total = (key: 'bytes' | 'sent') => segments.reduce((sum, each) => sum + each[key], 0)
  return total('bytes') > 0 ? Math.min(1, total('sent') / total('bytes')) : undefined
}

import type { Language } from '@musarok/domain/language'
import type { RecordingState } from '@musarok/domain/recordings/recording'

export interface RecordingTables {
  recordings: {
    id: string
    documentId: string
    state: RecordingState
    language: Language
    startedAt: Date
    durationSec: number | null
  }
}

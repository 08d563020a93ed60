import type { WorkbookWriter } from './features/exports/packing'
import type { MinutesWriter } from './features/minutes/writer'
import type { StoreVerifier } from './features/subscription/verifier'
import type { Platform } from './platform/platform'
import type { Settings } from './settings'
import type { Speech } from './speech/speech'

/** Everything that the server is built from. An entry point hands it in. */
export interface Services extends Platform {
  settings: Settings
  speech: Speech
  minutesWriter: MinutesWriter
  workbookWriter: WorkbookWriter
  storeVerifiers: StoreVerifier[]
  close(): Promise<void>
}

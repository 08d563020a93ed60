import { startKeepingReady } from './features/exports/form/keepReady'
import { startOutbox } from './features/outbox/outbox'
import { startRecorder } from './features/recorder/recorder'
import { startKeptFiles } from './features/session/keptFiles'
import type { StartService } from './features/session/session'

/** Started in this order at sign-in and at launch, and stopped in reverse at sign-out. */
export const ACCOUNT_SERVICES: StartService[] = [
  // Keeps the server's images for offline use.
  startKeptFiles,
  // Sends whatever is still on the phone.
  startOutbox,
  // Recovers a recording that was cut off.
  startRecorder,
  // Fetches what an export with no signal will need.
  startKeepingReady,
]

import type { Language } from '@musarok/domain/language'
import type { Player, Recorder, RecordingIndicator } from './audio'
import type { Billing } from './billing'
import type { FilePicker, Files, Photos, Sharing } from './files'
import type {
  Clock,
  DatePicker,
  Display,
  Lifecycle,
  Links,
  Network,
  Notifier,
  Permissions,
  Secrets,
  Storage,
} from './system'

/** Everything that the app needs from a phone. An entry point hands it to the root component. */
export interface Device {
  /** The API's address, with no trailing slash. */
  serverUrl: string
  appVersion: string
  systemLanguage: Language
  /** A random UUID from the system's secure generator. */
  randomId(): string
  clock: Clock
  lifecycle: Lifecycle
  display: Display
  recorder: Recorder
  recordingIndicator: RecordingIndicator
  player: Player
  files: Files
  filePicker: FilePicker
  photos: Photos
  sharing: Sharing
  storage: Storage
  secrets: Secrets
  network: Network
  permissions: Permissions
  links: Links
  DatePicker: DatePicker
  billing: Billing
  notifier: Notifier
}

import type { Notifier } from '../../src/mobile/src/device/system'

export interface RecordingNotifier extends Notifier {
  permissionRequests: number
  shown: { title: string; body: string }[]
}

/** A `Notifier` that records its calls. */
export function createRecordingNotifier(): RecordingNotifier {
  const notifier: RecordingNotifier = {
    permissionRequests: 0,
    shown: [],
    async requestPermission() {
      notifier.permissionRequests++
      return true
    },
    async show(title, body) {
      notifier.shown.push({ title, body })
    },
  }
  return notifier
}

import type { Notifier } from '../../src/mobile/src/device/system'

export interface RecordingNotifier extends Notifier {
  permissionRequests: number
  shown: { title: string; body: string }[]
}

/** A `Notifier` that records its calls. */
export function createRecordingNotifier({ granted = true } = {}): RecordingNotifier {
  const notifier: RecordingNotifier = {
    permissionRequests: 0,
    shown: [],
    requestPermission() {
      notifier.permissionRequests++
      return Promise.resolve(granted)
    },
    show(title, body) {
      notifier.shown.push({ title, body })
      return Promise.resolve()
    },
  }
  return notifier
}

import type { Device } from '../../device/device'
import type { Lifecycle } from '../../device/system'
import { checkSpace } from './space'
import type { StartFailure } from './state'

/**
 * What has to come before the indicator. Android ends an app that starts the microphone service
 * without the permission or from the background, where the permission dialogs put it for a moment.
 */
export async function getReady(device: Device): Promise<StartFailure | 'ready'> {
  if ((await device.permissions.request('microphone')) !== 'granted') return 'denied'
  if ((await checkSpace(device.files)) === 'full') return 'noSpace'
  // Any answer will do: without notifications, alerts still vibrate.
  await device.notifier.requestPermission().catch(console.warn)
  await device.player.stop()
  await whenActive(device.lifecycle)
  return 'ready'
}

export function whenActive(lifecycle: Lifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.isActive()) return resolve()
    const unsubscribe = lifecycle.onChange((isActive) => {
      if (!isActive) return
      unsubscribe()
      resolve()
    })
  })
}

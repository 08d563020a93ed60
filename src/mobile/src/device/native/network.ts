import NetInfo from '@react-native-community/netinfo'
import type { Network } from '../system'
import { createListeners } from './listeners'

export function createNetwork(): Network {
  const changes = createListeners<boolean>()
  let online = true

  // Left alone, the library asks Google every minute whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => {
    // "Unknown" counts as online, so that a request gets to find out.
    const isOnline = isConnected !== false
    if (isOnline === online) return
    online = isOnline
    changes.emit(online)
  })

  return { isOnline: () => online, onChange: changes.add }
}

import { useCallback, useSyncExternalStore } from 'react'
import { useDevice } from './context'

export function useOnline(): boolean {
  const { network } = useDevice()
  const subscribe = useCallback((notify: () => void) => network.onChange(notify), [network])
  return useSyncExternalStore(subscribe, () => network.isOnline())
}

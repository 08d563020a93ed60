import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useOnline } from '../device/useOnline'
import { colors } from './theme'

/** A list's `refreshControl`. It spins for a pull only, never for a refresh in the background. */
export function useRefresh(
  refresh: (() => Promise<unknown>) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false)
  // Offline, a query waits for the network to return, and the wheel would spin until then.
  const isOnline = useOnline()
  if (!refresh) return undefined

  return (
    <RefreshControl
      refreshing={refreshing && isOnline}
      colors={[colors.accent]}
      tintColor={colors.accent}
      onRefresh={() => {
        setRefreshing(true)
        void refresh().finally(() => setRefreshing(false))
      }}
    />
  )
}

import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import type { Device } from '../device/device'
import { isApiError } from './ApiError'
import { isLongList } from './pages'

const RETRIES = 2

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The network's state is only a hint, so a request is always tried once.
        networkMode: 'offlineFirst',
        retry: (failures, error) => failures < RETRIES && isApiError(error) && error.isTransient,
        refetchOnWindowFocus: ({ state }) => !isLongList(state.data),
        refetchOnReconnect: ({ state }) => !isLongList(state.data),
        // Answers stay for offline use. `persistQueries` drops the oldest.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  })
}

/** Queries refresh when the network or the app comes back. */
export function followDevice({ network, lifecycle }: Device): void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(network.isOnline())
    return network.onChange(setOnline)
  })
  focusManager.setEventListener((setFocused) => lifecycle.onChange(setFocused))
}

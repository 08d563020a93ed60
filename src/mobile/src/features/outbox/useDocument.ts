import type { SafetyDocument } from '@musarok/domain/documents/document'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useAccount } from '../session/hooks'
import { documentKey } from './documents/cache'
import { viewOf } from './documents/view'
import { useIsOnServer, useOutbox, useQueuedItems } from './hooks'

export interface DocumentQuery {
  data: SafetyDocument | undefined
  error: unknown
  /** It was deleted, or this user may no longer see it. `error` says which. */
  isGone: boolean
  refetch(): Promise<unknown>
}

/** A document with this phone's unsent work laid over it. It is polled while it is processed. */
export function useDocument(id: string): DocumentQuery {
  const { documents } = useOutbox()
  const account = useAccount()
  const items = useQueuedItems(id)
  const isOnServer = useIsOnServer(id)

  const { data, error, refetch } = useQuery({
    queryKey: documentKey(id),
    queryFn: () => documents.fetch(id),
    enabled: isOnServer,
    refetchInterval: ({ state }) =>
      state.data?.document?.status === 'processing' && documents.pollMs(id),
  })

  const known = data?.document
  return {
    data: useMemo(() => viewOf(known, items, account), [known, items, account]),
    error: data?.gone ?? error,
    isGone: data?.gone !== undefined,
    refetch: async () => isOnServer && refetch(),
  }
}

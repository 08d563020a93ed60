import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { documentKey } from '../../outbox/documents/cache'
import { useIsOnServer, useOutbox } from '../../outbox/hooks'
import { useDocument, type DocumentQuery } from '../../outbox/useDocument'

const POLL_MS = 5_000

/** A draft is also polled while it is in front, since the crew signs and others edit meanwhile. */
export function useWatchedDocument(id: string): DocumentQuery {
  const { documents } = useOutbox()
  const query = useDocument(id)
  const isFocused = useIsFocused()
  useQuery({
    queryKey: documentKey(id),
    queryFn: () => documents.fetch(id),
    enabled: useIsOnServer(id) && isFocused && query.data?.status === 'draft',
    refetchInterval: POLL_MS,
    notifyOnChangeProps: [],
  })
  return query
}

import type { HistoryEvent } from '@musarok/domain/documents/history'
import { getHistory } from '@musarok/domain/documents/routes'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useApi } from '../../session/hooks'

export function useHistory(id: string): UseQueryResult<HistoryEvent[]> {
  const api = useApi()
  return useQuery({
    queryKey: ['history', id],
    queryFn: async () => (await api.call(getHistory, { params: { id } })).events,
  })
}

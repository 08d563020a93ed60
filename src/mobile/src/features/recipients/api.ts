import type { Recipient } from '@musarok/domain/recipients/recipient'
import { listRecipients } from '@musarok/domain/recipients/routes'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { Api } from '../../api/client'
import { useApi } from '../session/hooks'

type Recipients = { items: Recipient[] }

const queryKey = ['recipients']
const POLL_MS = { sending: 2_000, otherwise: 10_000 }

/** Polled, because mail goes and consent comes while the screen is open. */
export function useRecipients(): UseQueryResult<Recipient[]> {
  const api = useApi()
  return useQuery({
    queryKey,
    queryFn: async () => (await api.call(listRecipients, {})).items,
    refetchInterval: ({ state }) =>
      state.data?.some(({ mail }) => mail?.state === 'queued')
        ? POLL_MS.sending
        : POLL_MS.otherwise,
  })
}

/** Every change is answered with the whole list. */
export function useRecipientChange<Input = void>(
  send: (api: Api, input: Input) => Promise<Recipients>
): UseMutationResult<Recipients, Error, Input> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    async onSuccess({ items }) {
      await queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData(queryKey, items)
    },
  })
}

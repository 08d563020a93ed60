import type { Consent } from '@musarok/domain/recipients/recipient'
import { getConsent } from '@musarok/domain/recipients/routes'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useParams } from 'wouter'
import { call } from '../../api/call'

/** What the page's link is about, and the answer that only a pressed button sends. */
export function useConsent(send: (params: { token: string }) => Promise<Consent>): {
  consent: UseQueryResult<Consent>
  answer: UseMutationResult<Consent, Error, void>
} {
  const { token } = useParams<{ token: string }>()
  const queryClient = useQueryClient()
  const consent = useQuery({
    queryKey: ['consent', token],
    queryFn: () => call(getConsent, { params: { token } }),
  })
  const answer = useMutation({
    mutationFn: () => send({ token }),
    onSuccess: (changed) => queryClient.setQueryData(['consent', token], changed),
  })
  return { consent, answer }
}

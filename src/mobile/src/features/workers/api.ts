import { Refusal } from '@musarok/domain/api/errors'
import type { RouteInput, RouteOutput } from '@musarok/domain/api/route'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { getDocument } from '@musarok/domain/documents/routes'
import type { Signature } from '@musarok/domain/signing/signature'
import {
  listFlaggedSignatures,
  listWorkers,
  type FlaggedSignature,
} from '@musarok/domain/workers/routes'
import { useIsFocused } from '@react-navigation/native'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { Api } from '../../api/client'
import { toastError } from '../../components/feedback'
import { useApi } from '../session/hooks'
import { usePages, type Pages } from './usePages'

type RosterFilter = Omit<RouteInput<typeof listWorkers>['query'], 'offset'>

export function useRoster(filter: RosterFilter): Pages<RouteOutput<typeof listWorkers>> {
  const api = useApi()
  return usePages('roster', filter, (input) => api.call(listWorkers, input))
}

export function useFlaggedSignatures(
  siteId: string | undefined
): UseQueryResult<RouteOutput<typeof listFlaggedSignatures>> {
  const api = useApi()
  return useQuery({
    queryKey: ['flaggedSignatures', { siteId }],
    queryFn: () => api.call(listFlaggedSignatures, { query: { siteId } }),
    subscribed: useIsFocused(),
  })
}

export interface OpenedSignature {
  document: SafetyDocument
  signature: Signature
}

/** Reads the document afresh, since a copy on the phone may be older than the signature. */
export function useOpenSignature(): UseMutationResult<OpenedSignature, unknown, FlaggedSignature> {
  const api = useApi()
  return useMutation({
    async mutationFn({ id, documentId }: FlaggedSignature) {
      const document = await api.call(getDocument, { params: { id: documentId } })
      const signature = document.signatures.find((each) => each.id === id)
      if (!signature) throw new Refusal('not_found')
      return { document, signature }
    },
    onError: toastError,
  })
}

/** A write that may change any roster, crew, signature or total, so all of them are read again. */
export function useWorkerChange<Input, Result>(
  change: (api: Api, input: Input) => Promise<Result>
): UseMutationResult<Result, unknown, Input> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (input: Input) => change(api, input),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: toastError,
  })
}

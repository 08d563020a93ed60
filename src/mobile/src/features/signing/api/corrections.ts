import type { RouteInput } from '@musarok/domain/api/route'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import {
  listCandidates,
  moveSignature,
  reviewSignature,
  voidSignature,
  type Candidate,
} from '@musarok/domain/signing/routes'
import type { Signature } from '@musarok/domain/signing/signature'
import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { toastError } from '../../../components/feedback'
import { useOutbox } from '../../outbox/hooks'
import { useApi } from '../../session/hooks'

export function useCandidates(
  { id, workerId }: Signature,
  search = ''
): UseQueryResult<Candidate[]> {
  const api = useApi()
  return useQuery({
    queryKey: ['signatureCandidates', id, workerId, search],
    queryFn: ({ signal }) =>
      api.call(listCandidates, { params: { id }, query: { search }, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
    gcTime: 0,
  })
}

export interface Corrections {
  move(to: RouteInput<typeof moveSignature>['body']): void
  review(answer: RouteInput<typeof reviewSignature>['body']): void
  void(): void
  isBusy: boolean
}

/** `onSaved` gets the signature as it now is, unless it was voided. */
export function useCorrections(id: string, onSaved: (signature?: Signature) => void): Corrections {
  const api = useApi()
  const { documents } = useOutbox()

  const { mutate, isPending } = useMutation({
    mutationFn: (call: () => Promise<SafetyDocument>) => call(),
    onSuccess(document) {
      documents.rememberWithEffects(document)
      onSaved(document.signatures.find((signature) => signature.id === id))
    },
    onError: toastError,
  })

  const params = { id }
  return {
    move: (body) => mutate(() => api.call(moveSignature, { params, body })),
    review: (body) => mutate(() => api.call(reviewSignature, { params, body })),
    void: () => mutate(() => api.call(voidSignature, { params })),
    isBusy: isPending,
  }
}

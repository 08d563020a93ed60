import {
  closeSignSession,
  listSessionSignatures,
  openSignSession,
  type SessionState,
} from '@musarok/domain/signing/routes'
import {
  replaceEqualDeep,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query'
import { toastError } from '../../../components/feedback'
import { useIsOnServer, useOutbox } from '../../outbox/hooks'
import { useApi } from '../../session/hooks'

const POLL_MS = 3_000

// The address holds the token, and a screen that opens anew must ask anew.
const NEVER_KEPT = { meta: { persist: false }, gcTime: 0 }

export interface SignSession {
  /** `undefined` until the server has opened it. */
  opened: { id: string; url: string } | undefined
  state: SessionState
  secondsLeft: number | undefined
  /** Why it could not be opened, or why the list is not up to date. */
  error: unknown
  isOpening: boolean
  reopen(): void
}

/** Opens signing, and keeps the document's signatures up to date while it is open. */
export function useSignSession(documentId: string, enabled: boolean): SignSession {
  const api = useApi()
  const { documents } = useOutbox()
  const isOnServer = useIsOnServer(documentId)

  const opening = useQuery({
    queryKey: ['signSession', documentId],
    queryFn: () => api.call(openSignSession, { body: { documentId } }),
    enabled: enabled && isOnServer,
    // Asking again would open a session that was closed, so only the user does.
    staleTime: 'static',
    ...NEVER_KEPT,
  })

  async function poll(id: string): Promise<Pick<SignSession, 'state' | 'secondsLeft'>> {
    const { signatures, revision, ...live } = await api.call(listSessionSignatures, {
      params: { id },
    })
    // The held revision stays, because the document's other parts are no newer than before.
    const held = documents.get(documentId)
    if (
      held &&
      revision > held.revision &&
      replaceEqualDeep(held.signatures, signatures) !== held.signatures
    )
      documents.remember({ ...held, signatures })
    return live
  }

  const sessionId = opening.data?.id
  const live = useQuery({
    queryKey: ['signSessionState', sessionId],
    queryFn: sessionId ? () => poll(sessionId) : skipToken,
    refetchInterval: ({ state }) => (state.data?.state ?? 'open') === 'open' && POLL_MS,
    retry: false,
    ...NEVER_KEPT,
  })

  return {
    opened: opening.data,
    state: live.data?.state ?? 'open',
    secondsLeft: live.data?.secondsLeft,
    error: opening.error ?? live.error,
    isOpening: opening.isFetching,
    reopen: () => void opening.refetch(),
  }
}

export function useCloseSigning(): UseMutationResult<void, unknown, string> {
  const api = useApi()
  return useMutation({
    mutationFn: (id: string) => api.call(closeSignSession, { params: { id } }),
    onError: toastError,
  })
}

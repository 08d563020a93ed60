import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useSession, useSessionActions } from '../session/hooks'
import { SEATS_KEY } from '../team/api'
import { createPurchases, type Outcome, type Purchases } from './purchases'

type Errand = (purchases: Purchases) => Promise<Outcome>

/** Runs one errand at the store, and ends once the screens show its result. */
export function usePurchases(): UseMutationResult<Outcome, Error, Errand> {
  const session = useSession()
  // A changed account is also what lets the outbox resume.
  const { setAccount } = useSessionActions()
  return useMutation({
    mutationFn: (errand: Errand) => errand(createPurchases(session, setAccount)),
    onSuccess(outcome) {
      const refreshed = session.queryClient.invalidateQueries({ queryKey: [SEATS_KEY] })
      return outcome === 'applied' && refreshed
    },
  })
}

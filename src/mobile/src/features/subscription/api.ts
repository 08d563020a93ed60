import { getSubscription } from '@musarok/domain/subscription/routes'
import type { Subscription } from '@musarok/domain/subscription/subscription'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { PriceResult } from '../../device/billing'
import { useDevice } from '../../device/context'
import { useApi, useMembership } from '../session/hooks'
import { SEATS_KEY } from '../team/api'

/** Asks only for the supervisor. */
export function useSubscription(): UseQueryResult<Subscription> {
  const api = useApi()
  return useQuery({
    queryKey: [SEATS_KEY, 'subscription'],
    queryFn: () => api.call(getSubscription),
    enabled: useMembership().role === 'supervisor',
  })
}

/** The store's own price, which is not saved on the phone. */
export function usePrice(seats: number): UseQueryResult<PriceResult> {
  const { billing } = useDevice()
  return useQuery({
    queryKey: ['price', seats],
    queryFn: () => billing.getPrice(seats),
    gcTime: 60_000,
    meta: { persist: false },
  })
}

import { getSubscription } from '@musarok/domain/subscription/routes'
import type { Subscription } from '@musarok/domain/subscription/subscription'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { PriceResult } from '../../device/billing'
import { useDevice } from '../../device/context'
import { useApi, useMembership } from '../session/hooks'
import { SEATS_KEY } from '../team/api'

const PRICE_FRESH_MS = 60_000

/** Never has data for a manager. */
export function useSubscription(): UseQueryResult<Subscription> {
  const api = useApi()
  return useQuery({
    queryKey: [SEATS_KEY, 'subscription'],
    queryFn: () => api.call(getSubscription),
    enabled: useMembership().role === 'supervisor',
  })
}

/** The store's own price, which is never kept from an earlier visit. */
export function usePrice(seats: number): UseQueryResult<PriceResult> {
  const { billing } = useDevice()
  return useQuery({
    queryKey: ['price', seats],
    queryFn: () => billing.getPrice(seats),
    staleTime: ({ state }) => (state.data?.outcome === 'priced' ? PRICE_FRESH_MS : 0),
    gcTime: PRICE_FRESH_MS,
    meta: { persist: false },
  })
}

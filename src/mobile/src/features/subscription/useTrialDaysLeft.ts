import { trialDaysLeft } from '@musarok/domain/subscription/subscription'
import { useSyncExternalStore } from 'react'
import { useDevice } from '../../device/context'
import { useMembership } from '../session/hooks'

/** Counted again when the app comes to the front. */
export function useTrialDaysLeft(): number {
  const { clock, lifecycle } = useDevice()
  const { trialEndsAt } = useMembership().organization
  return useSyncExternalStore(lifecycle.onChange, () => trialDaysLeft(trialEndsAt, clock.now()))
}

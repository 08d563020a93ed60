import { useEffect } from 'react'
import { useDevice } from '../../../device/context'
import { useMembership } from '../../session/hooks'
import { usePurchases } from '../usePurchases'

/** Sends the store's proofs at launch, on return and on reconnection. A failure waits for the next. */
export function PurchaseWatcher(): null {
  const { lifecycle, network } = useDevice()
  const isSupervisor = useMembership().role === 'supervisor'
  const { mutate } = usePurchases()

  useEffect(() => {
    if (!isSupervisor) return undefined
    const catchUpIf = (isBack: boolean) => isBack && mutate((purchases) => purchases.catchUp())
    const subscriptions = [lifecycle.onChange(catchUpIf), network.onChange(catchUpIf)]
    catchUpIf(true)
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [isSupervisor, lifecycle, network, mutate])
  return null
}

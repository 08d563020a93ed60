import { useEffect, useState, type ReactNode } from 'react'
import type { StoreHappening, StoreRequest, StoreState } from '../../../billing/protocol'
import { runAction } from '../../runAction'
import { sendSignal } from '../../signals'
import { Choice, TaskButton } from '../controls'
import { usePhoneAccount } from '../phoneApp'

export function StorePanel(): ReactNode {
  const organization = usePhoneAccount()?.membership?.organization
  const buyer = organization?.id
  const [state, setState] = useState<StoreState>()
  useEffect(() => {
    if (buyer) void runAction<StoreState>('store', { buyer, ask: 'state' }).then(setState)
  }, [buyer])
  if (!organization) return <p className="note">Sign in to an organisation to control its store.</p>

  async function ask(request: StoreRequest): Promise<void> {
    setState(await runAction<StoreState>('store', { buyer, ...request }))
    sendSignal('foreground')
  }
  const happen = (happening: StoreHappening) => ask({ ask: 'happen', happening })

  return (
    <>
      <Choice
        label="Subscription"
        options={[
          ['trial', 'Trial'],
          ['active', 'Active'],
          ['grace', 'Grace'],
          ['expired', 'Expired'],
        ]}
        value={organization.subStatus}
        onChange={happen}
      />
      <Choice
        label="Purchases"
        options={[
          ['purchased', 'Succeed'],
          ['failed', 'Fail'],
          ['cancelled', 'Cancel'],
          ['pending', 'Pending'],
          ['unavailable', 'No store, as on Android'],
        ]}
        value={state?.mood ?? 'purchased'}
        onChange={(mood) => ask({ ask: 'mood', mood })}
      />
      {state?.mood === 'pending' && (
        <TaskButton run={() => happen('approve')}>Approve the pending purchase</TaskButton>
      )}
      <TaskButton run={() => happen('renew')}>Reach the next billing date</TaskButton>
      <TaskButton run={() => happen('cancel')}>Turn off renewal</TaskButton>
    </>
  )
}

import { CADENCES, type Cadence } from '@musarok/domain/reports/periods'
import type { ReactNode } from 'react'
import { runAction } from '../../runAction'
import { sendSignal } from '../../signals'
import { TaskButton } from '../controls'
import { usePhoneAccount } from '../phoneApp'

export function ReportsPanel(): ReactNode {
  const orgId = usePhoneAccount()?.membership?.organization.id

  async function run(cadence: Cadence): Promise<string> {
    if (!orgId) return 'Sign in to an organisation first.'
    const outcome = await runAction<string>('runReport', { orgId, cadence })
    sendSignal('foreground')
    return outcome
  }

  return CADENCES.map((cadence) => (
    <TaskButton key={cadence} run={() => run(cadence)}>
      Run the {cadence} report now
    </TaskButton>
  ))
}

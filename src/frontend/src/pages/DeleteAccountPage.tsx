import { CircleCheck } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CardPage } from '../components/CardPage'
import { DeletionConfirm } from '../features/accounts/DeletionConfirm'
import { DeletionSignIn, type DeletionSession } from '../features/accounts/DeletionSignIn'

export default function DeleteAccountPage(): ReactNode {
  const { t } = useTranslation('accounts')
  const [state, setState] = useState<DeletionSession | 'signedOut' | 'deleted'>('signedOut')
  if (state === 'signedOut') return <DeletionSignIn onSignedIn={setState} />
  if (state === 'deleted')
    return <CardPage icon={CircleCheck} title={t('deletion.done')} lead={t('deletion.farewell')} />
  return <DeletionConfirm session={state} onChange={setState} />
}

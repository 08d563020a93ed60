import Lock from 'lucide-react-native/icons/lock'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../components/EmptyState'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useDocument } from '../features/outbox/useDocument'
import { SignerTurn } from '../features/signing/components/SignerTurn'
import { useScreenKeptOn } from '../features/signing/useScreenKeptOn'
import { useSigningRefusal } from '../features/signing/useSigningRefusal'
import { errorText } from '../i18n/errorText'
import type { ScreenProps } from '../navigation/routes'

export function SignHereScreen({ route }: ScreenProps<'SignHere'>): ReactNode {
  const { t } = useTranslation('signing')
  const query = useDocument(route.params.documentId)
  const refusal = useSigningRefusal(query.data)
  const [turn, setTurn] = useState(0)
  useScreenKeptOn()

  // A new key leaves nothing of one worker for the next.
  if (query.data && !refusal)
    return <SignerTurn key={turn} document={query.data} onNext={() => setTurn(turn + 1)} />

  return (
    <Screen title={t('signHere.title')}>
      <QueryState query={query}>
        {() => <EmptyState icon={Lock} title={t('qr.closed')} message={errorText(refusal)} />}
      </QueryState>
    </Screen>
  )
}

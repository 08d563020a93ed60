import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Button, ButtonRow } from '../components/Button'
import { toast } from '../components/feedback'
import { Notice } from '../components/Notice'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useOnline } from '../device/useOnline'
import { useDocument } from '../features/outbox/useDocument'
import { useCloseSigning, useSignSession } from '../features/signing/api/signSession'
import { LiveList } from '../features/signing/components/LiveList'
import { QrPanel } from '../features/signing/components/QrPanel'
import { useSigningRefusal } from '../features/signing/useSigningRefusal'
import { errorText } from '../i18n/errorText'
import type { ScreenProps } from '../navigation/routes'

/** On a lower screen, the action card and a recording's bar would leave no room for the code. */
const LEAST_HEIGHT_FOR_CARD = 700

export function SigningQrScreen({ route, navigation }: ScreenProps<'SigningQr'>): ReactNode {
  const { t } = useTranslation('signing')
  const { documentId } = route.params
  const isOnline = useOnline()
  const query = useDocument(documentId)
  const refusal = useSigningRefusal(query.data)
  const takesSignatures = !!query.data && !refusal
  const session = useSignSession(documentId, takesSignatures && isOnline)
  const closing = useCloseSigning()
  const shown = isOnline && session.state === 'open' && session.opened
  const { height } = useWindowDimensions()
  const actionsScroll = !!shown && height < LEAST_HEIGHT_FOR_CARD

  function leave(): void {
    toast(t('qr.closed'))
    navigation.goBack()
  }

  const actions = takesSignatures && (
    <ButtonRow>
      <Button
        variant={shown ? 'secondary' : 'primary'}
        label={t('signHere.title')}
        onPress={() => navigation.navigate('SignHere', { documentId })}
      />
      {shown && (
        <Button
          variant="neutral"
          label={t('qr.close')}
          busy={closing.isPending}
          onPress={() => closing.mutate(shown.id, { onSuccess: leave })}
        />
      )}
    </ButtonRow>
  )

  return (
    <Screen
      title={t('qr.title')}
      scroll={!query.data}
      offline={false}
      actions={!actionsScroll && actions}
    >
      <QueryState query={query}>
        {(document) => (
          <LiveList
            document={document}
            header={
              refusal ? (
                <Notice icon={Lock} title={t('qr.closed')} message={errorText(refusal)} />
              ) : (
                <>
                  <QrPanel documentId={documentId} session={session} />
                  {actionsScroll && actions}
                </>
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  )
}

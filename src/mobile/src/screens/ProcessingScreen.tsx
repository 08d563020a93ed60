import { useIsFocused } from '@react-navigation/native'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import FileX from 'lucide-react-native/icons/file-x'
import MapPin from 'lucide-react-native/icons/map-pin'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { FactStrip } from '../components/FactStrip'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { SkeletonRows } from '../components/SkeletonRows'
import { UploadState } from '../features/outbox/components/UploadState'
import { useQueuedItems, useUploadStatus } from '../features/outbox/hooks'
import { useDocument } from '../features/outbox/useDocument'
import { ProcessingSteps } from '../features/processing/components/ProcessingSteps'
import { useOpenEditor } from '../features/processing/useOpenEditor'
import { useFormat, useReadOnly } from '../features/session/hooks'
import { errorText } from '../i18n/errorText'
import type { ScreenProps } from '../navigation/routes'

export function ProcessingScreen({ route, navigation }: ScreenProps<'Processing'>): ReactNode {
  const { documentId } = route.params
  const { t } = useTranslation(['processing', 'recorder'])
  const format = useFormat()
  const isReadOnly = useReadOnly()
  const query = useDocument(documentId)
  const upload = useUploadStatus(documentId)
  const awaitsVerdict = useQueuedItems(documentId).some((item) => !item.refusal)
  const openEditor = useOpenEditor(documentId)

  // Not from under the signing QR, which the crew may still be scanning.
  const movesOn = useIsFocused() && query.data !== undefined && query.data.status !== 'processing'
  useEffect(() => {
    if (movesOn) openEditor()
  }, [movesOn, openEditor])

  if (query.isGone) {
    return (
      <Screen title={t('title')}>
        <UploadState documentId={documentId} />
        {/* "Too short" deletes an empty document a moment before the outbox hears why. */}
        {awaitsVerdict ? (
          <SkeletonRows />
        ) : (
          <EmptyState icon={FileX} title={errorText(query.error)} />
        )}
      </Screen>
    )
  }

  const actions = query.data && !isReadOnly && (
    <Button
      label={t('recorder:showQr')}
      icon={QrCode}
      onPress={() => navigation.navigate('SigningQr', { documentId })}
    />
  )
  return (
    <Screen title={t('title')} offline={!upload.hasAudio && t('offline')} actions={actions}>
      {upload.phase !== 'sending' && <UploadState documentId={documentId} />}
      <QueryState query={query}>
        {({ date, siteName, recordedSeconds, processing }) => (
          <>
            <FactStrip
              facts={[
                { icon: Calendar, text: format.day(date) },
                { icon: MapPin, text: siteName },
                recordedSeconds > 0 && { icon: Clock, text: format.duration(recordedSeconds) },
              ]}
            />
            {processing && <ProcessingSteps documentId={documentId} processing={processing} />}
            <AppText variant="muted">
              {t(processing?.stage === 'preparingModel' ? 'modelHint' : 'hint')}
            </AppText>
            <Button label={t('openNow')} variant="neutral" compact onPress={openEditor} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}

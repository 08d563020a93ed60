import { useNavigation } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../components/Button'
import { toastError } from '../../../components/feedback'
import { Notice } from '../../../components/Notice'
import { useDevice } from '../../../device/context'
import { useOutbox, useUploadStatus } from '../hooks'
import { itemsOf } from '../queue'
import { refusalText } from '../refusalText'
import { shareFiles } from '../share'
import { UploadProgress } from './UploadProgress'

/** Says what of a document is still on the phone, and why. Nothing, while all goes well. */
export function UploadState({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation('outbox')
  const navigation = useNavigation()
  const device = useDevice()
  const outbox = useOutbox()
  const status = useUploadStatus(documentId)
  const { phase, hasAudio, isRecording, refusal } = status

  function shareAudio(): void {
    const items = itemsOf(outbox.store.getState().items, documentId)
    const recordings = items.filter((item) => item.kind === 'recording')
    shareFiles(device, recordings).catch(toastError)
  }
  const share =
    hasAudio && !isRecording ? { label: t('shareAudio'), onPress: shareAudio } : undefined

  if (phase === 'sent') return null
  if (phase === 'sending') {
    return (
      <>
        <UploadProgress status={status} />
        {share && <Button {...share} variant="plain" compact />}
      </>
    )
  }

  if (phase === 'conflict' || phase === 'refused') {
    return (
      <Notice
        tone="warning"
        title={t(`${phase}.title`)}
        message={refusal && refusalText(refusal)}
        action={{
          label: t(`${phase}.action`),
          onPress: () => navigation.navigate('Conflict', { documentId }),
        }}
        secondAction={share}
      />
    )
  }

  if (phase === 'retrying') {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title={t('retrying.title')}
        message={t('retrying.message')}
        action={{ label: t('retrying.action'), onPress: () => outbox.retry(documentId) }}
        secondAction={share}
      />
    )
  }

  // For text and photos, the screen's own offline card says enough.
  if (phase === 'offline' && !hasAudio) return null
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t(`${phase}.title`)}
      message={t(`${phase}.message`)}
      action={share}
    />
  )
}

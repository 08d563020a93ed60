import type { SafetyDocument } from '@musarok/domain/documents/document'
import { useNavigation } from '@react-navigation/native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Notice } from '../../../components/Notice'
import { colors } from '../../../components/theme'
import { factLine } from '../../../i18n/format'
import { useUploadStatus } from '../../outbox/hooks'
import { useFormat } from '../../session/hooks'

/** Nothing for an ordinary draft. */
export function StatusNotice({ document }: { document: SafetyDocument }): ReactNode {
  const { t } = useTranslation('documents')
  const navigation = useNavigation()
  const format = useFormat()
  const { id: documentId, status, finalization } = document
  const { isRecording, hasAudio } = useUploadStatus(documentId)

  if (isRecording) return <Notice icon={AudioLines} message={t('editor.recording')} />
  // While audio is still on the phone, the upload state says what is awaited.
  if (status === 'processing' && !hasAudio) {
    const onPress = () => navigation.navigate('Processing', { documentId })
    return (
      <Notice
        icon={AudioLines}
        message={t('editor.processing')}
        action={{ label: t('today.next.progress'), onPress }}
      />
    )
  }
  if (!finalization) return null

  const changed = document.changedAfterFinal && (
    <AppText variant="label" color={colors.warning}>
      {t('editor.changedAfterFinal')}
    </AppText>
  )
  return status === 'final' ? (
    <Notice
      tone="accent"
      icon={Lock}
      title={t('editor.finalTitle')}
      message={factLine(format.dateTime(finalization.at), finalization.byName)}
    >
      {changed}
    </Notice>
  ) : (
    <Notice
      tone="warning"
      icon={LockOpen}
      title={t('editor.reopenedTitle')}
      message={t('editor.reopened')}
    >
      {changed}
    </Notice>
  )
}

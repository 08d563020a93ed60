import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Column } from '../../../components/layout'
import { ProgressBar } from '../../../components/ProgressBar'
import type { UploadStatus } from '../status'

/** Only for a finished recording: the rest is sent too quickly to watch. */
export function UploadProgress({ status }: { status: UploadStatus }): ReactNode {
  const { t } = useTranslation('outbox')
  if (!status.hasAudio || status.isRecording) return null

  const label = t('sendingAudio', { percent: Math.floor(100 * (status.progress ?? 0)) })
  return (
    <Column gap="xs">
      <AppText variant="caption" tabular>
        {label}
      </AppText>
      <ProgressBar fraction={status.progress} label={label} />
    </Column>
  )
}

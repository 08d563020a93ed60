import CloudOff from 'lucide-react-native/icons/cloud-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../../components/Badge'
import { useUploadStatus } from '../hooks'
import { UploadProgress } from './UploadProgress'

/** The short form of `UploadState`, for a row of a list. */
export function UploadLine({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation('outbox')
  const status = useUploadStatus(documentId)
  const { phase, hasAudio, refusal } = status

  if (phase === 'sent') return null
  if (phase === 'sending') return <UploadProgress status={status} />
  const label = phase === 'offline' && hasAudio ? t('offline.title') : t(`${phase}.short`)
  return <Badge tone="warning" icon={refusal ? TriangleAlert : CloudOff} label={label} />
}

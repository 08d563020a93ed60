import Ear from 'lucide-react-native/icons/ear'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'

export function DoubtNotice({ onConfirm }: { onConfirm(): void }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'checking' })
  return (
    <Notice
      tone="warning"
      icon={Ear}
      message={t('doubtfulHint')}
      action={{ label: t('correct'), onPress: onConfirm }}
    />
  )
}

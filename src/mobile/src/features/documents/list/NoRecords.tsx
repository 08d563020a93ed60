import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Action } from '../../../components/Button'
import { EmptyState } from '../../../components/EmptyState'

export function NoRecords({ action }: { action?: Action }): ReactNode {
  const { t } = useTranslation('documents')
  return (
    <EmptyState
      icon={Mic}
      tone="accent"
      title={t('home.empty')}
      message={t('home.emptyHint')}
      action={action}
    />
  )
}

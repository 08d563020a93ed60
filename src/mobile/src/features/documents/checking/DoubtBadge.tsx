import Ear from 'lucide-react-native/icons/ear'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../../components/Badge'

export function DoubtBadge(): ReactNode {
  const { t } = useTranslation('documents')
  return <Badge tone="warning" icon={Ear} label={t('checking.doubtful')} />
}

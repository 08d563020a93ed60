import { useNavigation } from '@react-navigation/native'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'

export function FullExportRow(): ReactNode {
  const { t } = useTranslation('exporting', { keyPrefix: 'everything' })
  const navigation = useNavigation()
  return (
    <ListRow
      icon={Download}
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => navigation.navigate('FullExport')}
    />
  )
}

import { useNavigation } from '@react-navigation/native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { useFlaggedSignatures } from '../api'

/** Leads to the signatures that wait for a manager, while there are any. */
export function FlaggedRow({ siteId }: { siteId: string | undefined }): ReactNode {
  const { t } = useTranslation('workers', { keyPrefix: 'flagged' })
  const navigation = useNavigation()
  const { data } = useFlaggedSignatures(siteId)
  if (!data?.total) return null
  const holdsHours = data.items.some(({ review }) => review === 'namesakes')
  return (
    <ListRow
      icon={TriangleAlert}
      tone="warning"
      title={t('count', { count: data.total })}
      subtitle={holdsHours ? t('holdsHours') : undefined}
      onPress={() => navigation.navigate('FlaggedSignatures', { siteId })}
    />
  )
}

import { useNavigation } from '@react-navigation/native'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Files from 'lucide-react-native/icons/files'
import FolderArchive from 'lucide-react-native/icons/folder-archive'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { Section } from '../../../components/Section'
import { useMembership } from '../../session/hooks'

export function HomeLinks(): ReactNode {
  const { t } = useTranslation(['documents', 'exporting', 'subscription', 'team'])
  const navigation = useNavigation()
  const isSupervisor = useMembership().role === 'supervisor'
  return (
    <Section title={t('home.manage')}>
      <ListRow
        icon={Files}
        title={t('list.title')}
        onPress={() => navigation.navigate('Documents')}
      />
      <ListRow
        icon={FolderArchive}
        title={t('exporting:pack.title')}
        onPress={() => navigation.navigate('InspectionPack')}
      />
      {isSupervisor && (
        <>
          <ListRow
            icon={UsersRound}
            title={t('team:title')}
            onPress={() => navigation.navigate('Team')}
          />
          <ListRow
            icon={CreditCard}
            title={t('subscription:title')}
            onPress={() => navigation.navigate('Subscription')}
          />
        </>
      )}
    </Section>
  )
}

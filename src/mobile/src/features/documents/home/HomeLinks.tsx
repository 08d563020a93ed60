import { useNavigation } from '@react-navigation/native'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Clock from 'lucide-react-native/icons/clock'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Files from 'lucide-react-native/icons/files'
import FolderArchive from 'lucide-react-native/icons/folder-archive'
import HardHat from 'lucide-react-native/icons/hard-hat'
import Mails from 'lucide-react-native/icons/mails'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { Section } from '../../../components/Section'
import { useMembership } from '../../session/hooks'

export function HomeLinks(): ReactNode {
  const { t } = useTranslation([
    'documents',
    'exporting',
    'hours',
    'recipients',
    'reports',
    'subscription',
    'team',
    'workers',
  ])
  const navigation = useNavigation()
  const isSupervisor = useMembership().role === 'supervisor'
  return (
    <Section title={t('home.manage')}>
      <ListRow
        icon={Files}
        title={t('list.title')}
        onPress={() => navigation.navigate('Documents')}
      />
      <ListRow icon={Clock} title={t('hours:title')} onPress={() => navigation.navigate('Hours')} />
      <ListRow
        icon={HardHat}
        title={t('workers:title')}
        onPress={() => navigation.navigate('Roster')}
      />
      <ListRow
        icon={ChartColumn}
        title={t('reports:title')}
        onPress={() => navigation.navigate('Reports')}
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
            icon={Mails}
            title={t('recipients:title')}
            onPress={() => navigation.navigate('Recipients')}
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

import { useNavigation } from '@react-navigation/native'
import Files from 'lucide-react-native/icons/files'
import FolderArchive from 'lucide-react-native/icons/folder-archive'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { Section } from '../../../components/Section'

export function HomeLinks(): ReactNode {
  const { t } = useTranslation(['documents', 'exporting'])
  const navigation = useNavigation()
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
    </Section>
  )
}

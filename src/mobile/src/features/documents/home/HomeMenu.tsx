import { useNavigation } from '@react-navigation/native'
import FileUp from 'lucide-react-native/icons/file-up'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MenuButton } from '../../../components/MenuSheet'
import { useOutbox } from '../../outbox/hooks'
import { useImportAudio } from '../../recorder/useImportAudio'
import { useReadOnly, useSite } from '../../session/hooks'

export function HomeMenu(): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'home' })
  const navigation = useNavigation()
  const outbox = useOutbox()
  const importAudio = useImportAudio()
  const site = useSite()
  const canWrite = !useReadOnly() && site !== undefined

  function typeMeeting(siteId: string): void {
    navigation.navigate('Document', { documentId: outbox.createDocument({ type: 'tbm', siteId }) })
  }

  return (
    <MenuButton
      items={[
        canWrite && {
          label: t('typeMeeting'),
          icon: PencilLine,
          onPress: () => typeMeeting(site.id),
        },
        canWrite && {
          label: t('importMeeting'),
          icon: FileUp,
          onPress: () => importAudio({ type: 'tbm' }),
        },
        { label: t('info'), icon: UserRound, onPress: () => navigation.navigate('Info') },
      ]}
    />
  )
}

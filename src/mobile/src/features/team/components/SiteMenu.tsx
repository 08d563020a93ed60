import { activeManagers } from '@musarok/domain/team/team'
import { useNavigation } from '@react-navigation/native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import FileText from 'lucide-react-native/icons/file-text'
import Link from 'lucide-react-native/icons/link'
import Pencil from 'lucide-react-native/icons/pencil'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MenuSheet } from '../../../components/MenuSheet'
import type { SiteSheetProps } from '../useSiteSheets'

export function SiteMenu({ team, site, sheets }: SiteSheetProps): ReactNode {
  const { t } = useTranslation('team')
  const navigation = useNavigation()
  const { id, todaysMeeting } = site
  const disabled = !sheets.canChange
  const newInvite = site.managerId
    ? { label: t('changeManager'), description: t('change.hint'), icon: ArrowLeftRight }
    : { label: t('inviteManager'), icon: UserRoundPlus }

  return (
    <MenuSheet
      visible={sheets.current === 'menu'}
      title={site.name}
      onClose={sheets.close}
      items={[
        todaysMeeting && {
          label: t('today.open'),
          icon: FileText,
          onPress: () => navigation.navigate('Document', { documentId: todaysMeeting.id }),
        },
        {
          ...(site.invite ? { label: t('invite.show'), icon: Link } : newInvite),
          disabled,
          onPress: () => sheets.invite(id),
        },
        activeManagers(team).length > 0 && {
          label: t('assign.title'),
          icon: UsersRound,
          disabled,
          onPress: () => sheets.open('assign', id),
        },
        { label: t('site.rename'), icon: Pencil, disabled, onPress: () => sheets.open('name', id) },
      ]}
    />
  )
}

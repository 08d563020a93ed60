import { hasFreeSeat } from '@musarok/domain/subscription/seats'
import { reactivateMember } from '@musarok/domain/team/routes'
import { sitesOf, type Team, type TeamMember } from '@musarok/domain/team/team'
import UserRound from 'lucide-react-native/icons/user-round'
import UserRoundCheck from 'lucide-react-native/icons/user-round-check'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from '../../../components/feedback'
import { ListRow } from '../../../components/ListRow'
import { MenuButton } from '../../../components/MenuSheet'
import { useReadOnly } from '../../session/hooks'
import { useTeamChange } from '../api'
import { useDeactivate } from '../useDeactivate'
import { siteNames } from '../warnings'

export function MemberRow({ team, member }: { team: Team; member: TeamMember }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'member' })
  const { name, active } = member
  const isReadOnly = useReadOnly()
  const deactivate = useDeactivate(team)
  const reactivate = useTeamChange((api, id: string) =>
    api.call(reactivateMember, { params: { id } }).then(() => toast(t('reactivated', { name })))
  )
  const isSupervisor = member.role === 'supervisor'
  const duty = isSupervisor ? t('supervisor') : siteNames(sitesOf(team, member)) || t('noSite')
  const action = active
    ? {
        label: t('deactivate'),
        icon: UserRoundX,
        destructive: true,
        onPress: () => deactivate(member),
      }
    : {
        label: t('reactivate'),
        icon: UserRoundCheck,
        description: t(hasFreeSeat(team) ? 'takesSeat' : 'needsSeat'),
        disabled: isReadOnly || !hasFreeSeat(team),
        onPress: () => reactivate.mutate(member.id),
      }

  return (
    <ListRow
      icon={active ? UserRound : UserRoundX}
      tone={active ? 'accent' : 'neutral'}
      title={name}
      subtitle={[active ? duty : t('inactive'), member.email].filter(Boolean).join('\n')}
      accessory={!isSupervisor && <MenuButton plain title={name} items={[action]} />}
    />
  )
}

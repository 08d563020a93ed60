import { managerOf, type Team, type TeamSite } from '@musarok/domain/team/team'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Link from 'lucide-react-native/icons/link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../../components/Badge'
import { ListRow } from '../../../components/ListRow'
import { factLine } from '../../../i18n/format'

interface Props {
  team: Team
  site: TeamSite
  onPress(): void
}

export function SiteRow({ team, site, onPress }: Props): ReactNode {
  const { t } = useTranslation('team')
  const meeting = site.todaysMeeting
  return (
    <ListRow
      icon={meeting ? CircleCheck : Clock}
      tone={meeting ? 'accent' : 'neutral'}
      title={site.name}
      subtitle={factLine(
        managerOf(team, site)?.name ?? t('site.noManager'),
        t(`today.${meeting?.status ?? 'none'}`)
      )}
      onPress={onPress}
    >
      {site.invite && <Badge tone="warning" icon={Link} label={t('invite.open')} />}
    </ListRow>
  )
}

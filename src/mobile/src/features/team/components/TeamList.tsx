import { seatLimit } from '@musarok/domain/subscription/seats'
import type { Team, TeamMember, TeamSite } from '@musarok/domain/team/team'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import UsersRound from 'lucide-react-native/icons/users-round'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FactStrip } from '../../../components/FactStrip'
import { List } from '../../../components/List'
import { Segmented } from '../../../components/Segmented'
import { ReadOnlyNotice } from '../../session/ReadOnlyNotice'
import type { SiteSheets } from '../useSiteSheets'
import { MemberRow } from './MemberRow'
import { SeatExcess } from './SeatExcess'
import { SiteRow } from './SiteRow'

const TABS = ['sites', 'members'] as const

interface Props {
  team: Team
  sheets: SiteSheets
  onRefresh(): Promise<unknown>
}

export function TeamList({ team, sheets, onRefresh }: Props): ReactNode {
  const { t } = useTranslation(['team', 'subscription'])
  const [tab, setTab] = useState<(typeof TABS)[number]>('sites')
  const { sites, seatsUsed: used, seatsPaid } = team
  const met = sites.filter(({ todaysMeeting }) => todaysMeeting).length

  const header = (
    <>
      <FactStrip
        facts={[
          { icon: CalendarCheck, text: t('today.count', { met, count: sites.length }) },
          { icon: UsersRound, text: t('subscription:seatsUsed', { used, count: seatsPaid }) },
        ]}
      />
      <ReadOnlyNotice />
      {used > seatLimit(team) && <SeatExcess used={used} seats={seatLimit(team)} />}
      <Segmented
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={(chosen: typeof tab) => setTab(chosen)}
      />
    </>
  )
  return (
    <List<TeamSite | TeamMember>
      data={team[tab]}
      header={header}
      onRefresh={onRefresh}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'role' in item ? (
          <MemberRow key={item.id} team={team} member={item} />
        ) : (
          <SiteRow team={team} site={item} onPress={() => sheets.open('menu', item.id)} />
        )
      }
    />
  )
}

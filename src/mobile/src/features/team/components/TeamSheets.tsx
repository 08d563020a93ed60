import { managerOf, type Team, type TeamSite } from '@musarok/domain/team/team'
import MapPin from 'lucide-react-native/icons/map-pin'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet'
import { factLine } from '../../../i18n/format'
import type { SiteSheets } from '../useSiteSheets'
import { AssignSheet } from './AssignSheet'
import { InviteSheet } from './InviteSheet'
import { SiteMenu } from './SiteMenu'
import { SiteNameSheet } from './SiteNameSheet'

export function TeamSheets({ team, sheets }: { team: Team; sheets: SiteSheets }): ReactNode {
  const { t } = useTranslation('team')
  const { site, current } = sheets

  const choiceOf = (choice: TeamSite): MenuItem => ({
    label: choice.name,
    icon: MapPin,
    description: factLine(managerOf(team, choice)?.name, choice.invite && t('invite.open')),
    onPress: () => sheets.invite(choice.id),
  })
  const newSite = { label: t('site.new'), icon: Plus, onPress: () => sheets.open('nameThenInvite') }

  return (
    <>
      <MenuSheet
        visible={current === 'vacant'}
        title={t('invite.whichSite')}
        items={[...team.sites.filter(({ managerId }) => !managerId).map(choiceOf), newSite]}
        onClose={sheets.close}
      />
      <MenuSheet
        visible={current === 'managed'}
        title={t('change.whichSite')}
        items={team.sites.filter(({ managerId }) => managerId).map(choiceOf)}
        onClose={sheets.close}
      />
      <SiteNameSheet sheets={sheets} />
      {site && <SiteMenu team={team} site={site} sheets={sheets} />}
      {site && <AssignSheet team={team} site={site} sheets={sheets} />}
      {site?.invite && <InviteSheet team={team} site={site} sheets={sheets} invite={site.invite} />}
    </>
  )
}

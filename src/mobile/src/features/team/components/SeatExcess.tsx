import { activeManagers, sitesOf, type Team } from '@musarok/domain/team/team'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { Notice } from '../../../components/Notice'
import { QueryState } from '../../../components/QueryState'
import { Sheet } from '../../../components/Sheet'
import { useTeam } from '../api'
import { useDeactivate } from '../useDeactivate'
import { siteNames } from '../warnings'

/** Lets the supervisor choose who gives up a seat. For when more are used than `seats`. */
export function SeatExcess({ used, seats }: { used: number; seats: number }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'excess' })
  const team = useTeam()
  const [isOpen, setOpen] = useState(false)
  const advice = t('advice', { count: used - seats })
  return (
    <>
      <Notice
        tone="warning"
        title={t('title', { used })}
        message={advice}
        action={{ label: t('choose'), onPress: () => setOpen(true) }}
      />
      <Sheet visible={isOpen} title={t('choose')} onClose={() => setOpen(false)}>
        <AppText variant="muted">{advice}</AppText>
        <QueryState query={team}>{(loaded) => <Candidates team={loaded} />}</QueryState>
      </Sheet>
    </>
  )
}

function Candidates({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('team')
  const deactivate = useDeactivate(team)
  const managers = activeManagers(team)
  return (
    <Column gap="none">
      {managers.map((manager) => (
        <ListRow
          key={manager.id}
          icon={UserRound}
          title={manager.name}
          subtitle={siteNames(sitesOf(team, manager)) || t('member.noSite')}
          last={manager === managers.at(-1)}
          onPress={() => deactivate(manager)}
        />
      ))}
    </Column>
  )
}

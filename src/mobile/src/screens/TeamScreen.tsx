import { useFocusEffect } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '../components/Button'
import { IconButton } from '../components/IconButton'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useTeam } from '../features/team/api'
import { TeamList } from '../features/team/components/TeamList'
import { TeamSheets } from '../features/team/components/TeamSheets'
import { useSiteSheets } from '../features/team/useSiteSheets'

export function TeamScreen(): ReactNode {
  const { t } = useTranslation('team')
  const query = useTeam()
  const sheets = useSiteSheets(query)
  const { refetch } = query
  // Today's meeting may have been finalized on the screen above.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))

  const actions = (
    <ButtonRow>
      <Button
        label={t('inviteManager')}
        busy={sheets.isInviting}
        onPress={() => sheets.open('vacant')}
      />
      {query.data?.sites.some(({ managerId }) => managerId) && (
        <Button
          variant="secondary"
          label={t('changeManager')}
          disabled={sheets.isInviting}
          onPress={() => sheets.open('managed')}
        />
      )}
    </ButtonRow>
  )
  const addSite = (
    <IconButton icon={Plus} label={t('site.add')} onPress={() => sheets.open('name')} />
  )
  return (
    <Screen
      title={t('title')}
      scroll={!query.data}
      offline={t('offline')}
      trailing={sheets.canChange && addSite}
      actions={sheets.canChange && actions}
    >
      <QueryState query={query}>
        {(team) => (
          <>
            <TeamList team={team} sheets={sheets} onRefresh={refetch} />
            <TeamSheets team={team} sheets={sheets} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}

import Share from 'lucide-react-native/icons/share'
import UsersRound from 'lucide-react-native/icons/users-round'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { Pinned, Screen } from '../components/Screen'
import { Section } from '../components/Section'
import { SiteFilter } from '../features/documents/SiteFilter'
import { useExportHours, useHours } from '../features/hours/api'
import { HalfYearFilter } from '../features/hours/components/HalfYearFilter'
import { HoursRow } from '../features/hours/components/HoursRow'
import { MeetingTimeSetting } from '../features/hours/components/MeetingTimeSetting'
import { ProgressCard } from '../features/hours/components/ProgressCard'
import { useCurrentHalfYear } from '../features/hours/useCurrentHalfYear'
import { useMembership } from '../features/session/hooks'
import { FlaggedRow } from '../features/workers/components/FlaggedRow'
import { WorkerList } from '../features/workers/components/WorkerList'
import { WorkerSearch } from '../features/workers/components/WorkerSearch'
import type { ScreenProps } from '../navigation/routes'

export function HoursScreen({ route, navigation }: ScreenProps<'Hours'>): ReactNode {
  const { t } = useTranslation(['hours', 'workers'])
  const isSupervisor = useMembership().role === 'supervisor'
  const [siteId, setSiteId] = useState(route.params?.siteId)
  const currentHalfYear = useCurrentHalfYear()
  const [halfYear, setHalfYear] = useState(route.params?.halfYear ?? currentHalfYear)
  const [search, setSearch] = useState('')
  const filter = { siteId, halfYear, search }
  const hours = useHours(filter)
  const exportAction = useExportHours({ siteId, halfYear })
  const { summary, countsMeetingTime = false } = hours.data ?? {}

  return (
    <Screen
      title={t('title')}
      trailing={isSupervisor && summary && <MeetingTimeSetting counts={countsMeetingTime} />}
      scroll={false}
      offline={t('offline')}
      actions={<Button {...exportAction} icon={Share} disabled={!summary?.workers} />}
    >
      <Pinned>
        <WorkerSearch onSearch={setSearch} />
      </Pinned>
      <WorkerList
        pages={hours}
        filter={filter}
        chips={
          <>
            <HalfYearFilter value={halfYear} onChange={setHalfYear} />
            <SiteFilter value={siteId} onChange={setSiteId} />
          </>
        }
        header={
          <>
            {!!summary?.workers && (
              <ProgressCard
                progress={summary}
                headline={t('crewComplete', summary)}
                detail={t(countsMeetingTime ? 'basisWithMeetings' : 'basis')}
              />
            )}
            <FlaggedRow siteId={siteId} />
            <Section
              title={t('workers:count', { count: summary?.workers ?? 0 })}
              action={{
                label: t('workers:title'),
                onPress: () => navigation.navigate('Roster', { siteId }),
              }}
            />
          </>
        }
        rowOf={(worker) => (
          <HoursRow
            worker={worker}
            countsMeetingTime={countsMeetingTime}
            onPress={() => navigation.navigate('Worker', { workerId: worker.id, halfYear })}
          />
        )}
        empty={<EmptyState icon={UsersRound} title={t('nobody')} message={t('nobodyHint')} />}
      />
    </Screen>
  )
}

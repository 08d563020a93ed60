import UsersRound from 'lucide-react-native/icons/users-round'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { FilterChip } from '../components/Chip'
import { EmptyState } from '../components/EmptyState'
import { Pinned, Screen } from '../components/Screen'
import { Section } from '../components/Section'
import { SiteFilter } from '../features/documents/SiteFilter'
import { useMembership, useReadOnly, useSite } from '../features/session/hooks'
import { ReadOnlyNotice } from '../features/session/ReadOnlyNotice'
import { useRoster } from '../features/workers/api'
import { AddWorkerSheet } from '../features/workers/components/AddWorkerSheet'
import { FlaggedRow } from '../features/workers/components/FlaggedRow'
import { WorkerList } from '../features/workers/components/WorkerList'
import { WorkerRow } from '../features/workers/components/WorkerRow'
import { WorkerSearch } from '../features/workers/components/WorkerSearch'
import type { ScreenProps } from '../navigation/routes'

const STATUSES = ['present', 'left'] as const

export function RosterScreen({ route, navigation }: ScreenProps<'Roster'>): ReactNode {
  const { t } = useTranslation('workers')
  const { sites } = useMembership()
  const homeSite = useSite()
  const isReadOnly = useReadOnly()
  const [siteId, setSiteId] = useState(route.params?.siteId)
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('present')
  const [search, setSearch] = useState('')
  const [isAdding, setAdding] = useState(false)
  const filter = { siteId, status, search }
  const roster = useRoster(filter)
  const count = roster.data?.total ?? 0
  const addsTo = isReadOnly ? undefined : (siteId ?? homeSite?.id)

  const importAction = addsTo
    ? {
        label: t('import.action'),
        onPress: () => navigation.navigate('RosterImport', { siteId: addsTo }),
      }
    : undefined
  const actions = addsTo && <Button label={t('add.title')} onPress={() => setAdding(true)} />
  return (
    <Screen title={t('title')} scroll={false} offline={t('offline')} actions={actions}>
      <Pinned>
        <WorkerSearch onSearch={setSearch} />
      </Pinned>
      <WorkerList
        pages={roster}
        filter={filter}
        chips={
          <>
            <FilterChip
              title={t('status.title')}
              options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
            <SiteFilter value={siteId} onChange={setSiteId} />
          </>
        }
        header={
          <>
            <ReadOnlyNotice />
            <FlaggedRow siteId={siteId} />
            <Section title={t('count', { count })} action={importAction} />
          </>
        }
        rowOf={(worker) => (
          <WorkerRow
            worker={worker}
            showsSites={sites.length > 1 && !siteId}
            onPress={() => navigation.navigate('Worker', { workerId: worker.id })}
          />
        )}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
          />
        }
      />
      {isAdding && addsTo && <AddWorkerSheet siteId={addsTo} onGone={() => setAdding(false)} />}
    </Screen>
  )
}

import { CADENCES, REPORT_TIME, type Cadence } from '@musarok/domain/reports/periods'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Mails from 'lucide-react-native/icons/mails'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { IconButton } from '../components/IconButton'
import { List } from '../components/List'
import { Notice } from '../components/Notice'
import { QueryState } from '../components/QueryState'
import { Pinned, Screen } from '../components/Screen'
import { Segmented } from '../components/Segmented'
import { useReports } from '../features/reports/api'
import { Disclaimer } from '../features/reports/components/Disclaimer'
import { ReportRow } from '../features/reports/components/ReportRow'
import { useMembership, useReadOnly } from '../features/session/hooks'
import type { ScreenProps } from '../navigation/routes'

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation(['reports', 'recipients'])
  const isSupervisor = useMembership().role === 'supervisor'
  const isReadOnly = useReadOnly()
  const [cadence, setCadence] = useState<Cadence>('weekly')
  const list = useReports(cadence)
  const nothing = (
    <EmptyState
      icon={ChartColumn}
      title={t(`empty.${cadence}`)}
      message={t(`emptyHint.${cadence}`, { time: REPORT_TIME })}
    />
  )

  return (
    <Screen
      title={t('title')}
      scroll={false}
      offline={t('offline')}
      trailing={
        isSupervisor && (
          <IconButton
            icon={Mails}
            label={t('recipients:title')}
            onPress={() => navigation.navigate('Recipients')}
          />
        )
      }
      actions={
        isSupervisor &&
        !isReadOnly && (
          <Button
            variant="secondary"
            label={t(`preview.open.${cadence}`)}
            onPress={() => navigation.navigate('ReportPreview', { cadence })}
          />
        )
      }
    >
      <Pinned>
        <Segmented
          label={t('period')}
          options={CADENCES.map((value) => ({ value, label: t(`cadence.${value}`) }))}
          value={cadence}
          onChange={setCadence}
        />
      </Pinned>
      <List
        key={cadence}
        data={list.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReportRow summary={item} />}
        header={
          <>
            {isReadOnly && <Notice tone="warning" message={t('paused')} />}
            <Disclaimer />
          </>
        }
        empty={<QueryState query={list}>{() => nothing}</QueryState>}
        loadingMore={list.isFetchingNextPage}
        onEndReached={() => list.hasNextPage && void list.fetchNextPage({ cancelRefetch: false })}
        onRefresh={list.refetch}
      />
    </Screen>
  )
}

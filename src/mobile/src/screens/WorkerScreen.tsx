import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Row } from '../components/layout'
import { QueryState } from '../components/QueryState'
import { Pinned, Screen } from '../components/Screen'
import { SkeletonRows } from '../components/SkeletonRows'
import { useWorkerHours } from '../features/hours/api'
import { CreditList } from '../features/hours/components/CreditList'
import { HalfYearFilter } from '../features/hours/components/HalfYearFilter'
import { useCurrentHalfYear } from '../features/hours/useCurrentHalfYear'
import { useReadOnly } from '../features/session/hooks'
import { WorkerMenu } from '../features/workers/components/WorkerMenu'
import type { ScreenProps } from '../navigation/routes'

export function WorkerScreen({ route: { params } }: ScreenProps<'Worker'>): ReactNode {
  const { t } = useTranslation(['workers', 'hours'])
  const isReadOnly = useReadOnly()
  const current = useCurrentHalfYear()
  const [halfYear, setHalfYear] = useState(params.halfYear ?? current)
  const query = useWorkerHours(params.workerId, halfYear)
  const worker = query.data?.worker

  return (
    <Screen
      title={worker?.name ?? t('worker')}
      trailing={worker && !isReadOnly && <WorkerMenu worker={worker} />}
      scroll={false}
      offline={t('hours:offline')}
    >
      <Pinned>
        <Row>
          <HalfYearFilter value={halfYear} onChange={setHalfYear} />
        </Row>
      </Pinned>
      <QueryState
        query={query}
        loading={
          <Pinned>
            <SkeletonRows />
          </Pinned>
        }
      >
        {(hours) => <CreditList hours={hours} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  )
}

import { addDays } from '@musarok/domain/calendar'
import { REPORT_TIME } from '@musarok/domain/reports/periods'
import { documentCount } from '@musarok/domain/reports/report'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { EmptyState } from '../components/EmptyState'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useReportPreview } from '../features/reports/api'
import { ReportView } from '../features/reports/components/ReportView'
import { useFormat } from '../features/session/hooks'
import type { ScreenProps } from '../navigation/routes'

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>): ReactNode {
  const { t } = useTranslation('reports', { keyPrefix: 'preview' })
  const format = useFormat()
  const { cadence } = route.params
  const query = useReportPreview(cadence)
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(report) =>
          documentCount(report.counts) === 0 ? (
            <EmptyState icon={ChartColumn} title={t(`empty.${cadence}`)} message={t('emptyHint')} />
          ) : (
            <>
              <AppText variant="muted">
                {t('lead', { date: format.date(addDays(report.end, 1)), time: REPORT_TIME })}
              </AppText>
              <ReportView report={report} footnote={t('footnote')} />
            </>
          )
        }
      </QueryState>
    </Screen>
  )
}

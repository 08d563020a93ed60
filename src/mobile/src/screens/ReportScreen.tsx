import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useReport } from '../features/reports/api'
import { ReportView } from '../features/reports/components/ReportView'
import { useFormat } from '../features/session/hooks'
import type { ScreenProps } from '../navigation/routes'

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation('reports')
  const format = useFormat()
  const query = useReport(route.params.reportId)
  const cadence = query.data?.body.cadence
  return (
    <Screen
      title={cadence ? t(`titles.${cadence}`) : t('title')}
      offline={t('offline')}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ body, mailing, createdAt }) => (
          <ReportView
            report={body}
            mailing={mailing}
            footnote={t('frozen', { at: format.dateTime(createdAt) })}
          />
        )}
      </QueryState>
    </Screen>
  )
}

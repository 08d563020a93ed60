import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { List } from '../components/List'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { HistoryRow } from '../features/exports/history/HistoryRow'
import { useHistory } from '../features/exports/history/useHistory'
import { useDocument } from '../features/outbox/useDocument'
import type { ScreenProps } from '../navigation/routes'

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation('exporting')
  const { documentId } = route.params
  const type = useDocument(documentId).data?.type ?? 'tbm'
  const history = useHistory(documentId)

  return (
    <Screen title={t('history.title')} scroll={false} offline={t('history.offline')}>
      <List
        data={history.data}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <HistoryRow documentId={documentId} type={type} event={item} />}
        empty={<QueryState query={history}>{() => null}</QueryState>}
        onRefresh={history.refetch}
      />
    </Screen>
  )
}

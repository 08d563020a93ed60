import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../../components/EmptyState'
import { List } from '../../../components/List'
import { ErrorNotice } from '../../../components/Notice'
import { QueryState } from '../../../components/QueryState'
import { SideScroller } from '../../../components/SideScroller'
import { useOnline } from '../../../device/useOnline'
import type { Pages } from '../usePages'

interface Props<Item extends { id: string }> {
  pages: Pages<{ items: Item[]; nextOffset: number | null }>
  filter: { search: string }
  /** They scroll with the rows, which keeps room for the rows on a small phone with large text. */
  chips: ReactNode
  header: ReactNode
  /** When there is nobody, and no search is the reason. */
  empty: ReactNode
  rowOf(item: Item): ReactElement
}

export function WorkerList<Item extends { id: string }>({
  pages,
  filter,
  chips,
  header,
  empty,
  rowOf,
}: Props<Item>): ReactNode {
  const { t } = useTranslation(['workers', 'common'])
  const isOnline = useOnline()
  const retry = { label: t('common:retry'), onPress: () => void pages.refetch() }
  const noMatch = <EmptyState icon={SearchX} title={t('noMatch')} message={t('noMatchHint')} />
  return (
    <List
      // Another filter starts at the top.
      key={JSON.stringify(filter)}
      data={pages.data?.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => rowOf(item)}
      header={
        <>
          <SideScroller>{chips}</SideScroller>
          {pages.data && isOnline && <ErrorNotice error={pages.error} action={retry} />}
          {pages.data && !filter.search && header}
        </>
      }
      empty={<QueryState query={pages}>{() => (filter.search ? noMatch : empty)}</QueryState>}
      loadingMore={pages.isLoadingMore}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      onRefresh={pages.refetch}
    />
  )
}

import FolderArchive from 'lucide-react-native/icons/folder-archive'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../components/EmptyState'
import { IconButton } from '../components/IconButton'
import { List } from '../components/List'
import { ErrorNotice } from '../components/Notice'
import { QueryState } from '../components/QueryState'
import { Pinned, Screen } from '../components/Screen'
import { SearchField } from '../components/SearchField'
import { useSettled } from '../components/useSettled'
import { useOnline } from '../device/useOnline'
import { DocumentFilters } from '../features/documents/list/DocumentFilters'
import { DocumentRow } from '../features/documents/list/DocumentRow'
import { NoRecords } from '../features/documents/list/NoRecords'
import type { DocumentFilter } from '../features/outbox/documents/summaries'
import { useDocumentList } from '../features/outbox/useDocumentList'
import { useStartRecording } from '../features/recorder/useStartRecording'
import { useMembership, useSite } from '../features/session/hooks'
import type { ScreenProps } from '../navigation/routes'

export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation(['documents', 'common', 'exporting'])
  const { sites } = useMembership()
  const site = useSite()
  const startRecording = useStartRecording()
  const isOnline = useOnline()
  const [filter, setFilter] = useState<DocumentFilter>({})
  const [typed, setTyped] = useState('')
  const query = { ...filter, search: useSettled(typed) }
  const list = useDocumentList(query)
  const showsSite = sites.length > 1 && !filter.siteId

  function clear(): void {
    setFilter({})
    setTyped('')
  }

  const nothing = Object.values(query).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatch')}
      message={t('list.noMatchHint')}
      action={{ label: t('list.clear'), onPress: clear }}
    />
  ) : (
    <NoRecords
      action={
        site && { label: t('home.newMeeting'), onPress: () => startRecording({ type: 'tbm' }) }
      }
    />
  )

  return (
    <Screen
      title={t('list.title')}
      trailing={
        <IconButton
          icon={FolderArchive}
          label={t('exporting:pack.title')}
          onPress={() => navigation.navigate('InspectionPack', filter)}
        />
      }
      scroll={false}
      offline={t('list.offline')}
    >
      <Pinned>
        <SearchField label={t('list.search')} value={typed} onChangeText={setTyped} />
        <DocumentFilters filter={filter} onChange={setFilter} />
        {isOnline && list.data && (
          <ErrorNotice
            error={list.error}
            action={{ label: t('common:retry'), onPress: list.refetch }}
          />
        )}
      </Pinned>
      <List
        // Another filter starts at the top.
        key={JSON.stringify(query)}
        data={list.data}
        keyExtractor={({ id }) => id}
        getItemType={({ status }) => status}
        renderItem={({ item }) => <DocumentRow summary={item} showsSite={showsSite} />}
        empty={<QueryState query={list}>{() => nothing}</QueryState>}
        loadingMore={list.isLoadingMore}
        onEndReached={list.loadMore}
        onEndReachedThreshold={3}
        onRefresh={list.refetch}
      />
    </Screen>
  )
}

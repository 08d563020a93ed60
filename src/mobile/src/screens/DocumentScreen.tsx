import FileX from 'lucide-react-native/icons/file-x'
import type { ReactNode } from 'react'
import { EmptyState } from '../components/EmptyState'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useWatchedDocument } from '../features/documents/api/useWatchedDocument'
import { DocumentEditor } from '../features/documents/editor/DocumentEditor'
import { UploadState } from '../features/outbox/components/UploadState'
import { errorText } from '../i18n/errorText'
import type { ScreenProps } from '../navigation/routes'

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { documentId } = route.params
  const query = useWatchedDocument(documentId)
  if (query.data)
    return <DocumentEditor key={documentId} document={query.data} onRefresh={query.refetch} />

  return (
    <Screen>
      <UploadState documentId={documentId} />
      {query.isGone ? (
        <EmptyState icon={FileX} title={errorText(query.error)} />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  )
}

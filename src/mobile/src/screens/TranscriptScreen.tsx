import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { Transcript } from '../features/documents/checking/Transcript'
import { useDocument } from '../features/outbox/useDocument'
import type { ScreenProps } from '../navigation/routes'

export function TranscriptScreen({ route }: ScreenProps<'Transcript'>): ReactNode {
  const { t } = useTranslation('documents')
  const query = useDocument(route.params.documentId)
  return (
    <Screen title={t('transcript.title')} scroll={!query.data}>
      <QueryState query={query}>{(document) => <Transcript document={document} />}</QueryState>
    </Screen>
  )
}

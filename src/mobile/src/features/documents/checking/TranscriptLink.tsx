import type { SafetyDocument } from '@musarok/domain/documents/document'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { useTranscript } from '../api/useTranscript'

/** It also fetches the sentences, so that a tapped line shows its source at once, and offline. */
export function TranscriptLink({ document }: { document: SafetyDocument }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'transcript' })
  const navigation = useNavigation()
  const { data } = useTranscript(document)
  return (
    <ListRow
      title={t('title')}
      value={data && t('sentences', { count: data.length })}
      onPress={() => navigation.navigate('Transcript', { documentId: document.id })}
    />
  )
}

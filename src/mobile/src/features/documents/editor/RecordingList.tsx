import { LIMITS } from '@musarok/domain/limits'
import type { Recording } from '@musarok/domain/recordings/recording'
import FileUp from 'lucide-react-native/icons/file-up'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '../../../components/Button'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { Section } from '../../../components/Section'
import { useImportAudio } from '../../recorder/useImportAudio'
import { useStartRecording } from '../../recorder/useStartRecording'
import { useFormat } from '../../session/hooks'
import type { Editor } from './useEditor'

/** A class can outlast one recording, so a training holds several. */
export function RecordingList({ editor: { document, isEditable } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'recordings' })
  const format = useFormat()
  const startRecording = useStartRecording()
  const importAudio = useImportAudio()
  const { id: documentId, recordings, recordedSeconds } = document
  if (!isEditable && recordings.length === 0) return null

  function lengthOf({ state, durationSec }: Recording): string {
    if (state === 'stored') return format.duration(durationSec ?? 0)
    return t(state === 'receiving' || state === 'sealed' ? 'pending' : 'unusable')
  }

  return (
    <Section
      title={t('title')}
      detail={recordedSeconds > 0 ? format.duration(recordedSeconds) : undefined}
      gap="md"
    >
      {recordings.length > 0 && (
        <Column gap="none">
          {recordings.map((recording, index) => (
            <ListRow
              key={recording.id}
              icon={Mic}
              title={t('part', { number: index + 1 })}
              subtitle={format.dateTime(recording.startedAt)}
              value={lengthOf(recording)}
            />
          ))}
        </Column>
      )}
      {isEditable && recordings.length < LIMITS.recordingsPerDocument && (
        <ButtonRow>
          <Button
            compact
            variant="neutral"
            icon={Mic}
            label={t('add')}
            onPress={() => startRecording({ documentId })}
          />
          <Button
            compact
            variant="neutral"
            icon={FileUp}
            label={t('import')}
            onPress={() => importAudio({ documentId })}
          />
        </ButtonRow>
      )}
    </Section>
  )
}

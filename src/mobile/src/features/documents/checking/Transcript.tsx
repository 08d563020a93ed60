import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import type { FlashListRef } from '@shopify/flash-list'
import TextQuote from 'lucide-react-native/icons/text-quote'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { EmptyState } from '../../../components/EmptyState'
import { List } from '../../../components/List'
import { QueryState } from '../../../components/QueryState'
import { Section } from '../../../components/Section'
import { useReadOnly } from '../../session/hooks'
import { useTranscript } from '../api/useTranscript'
import { isWithin, sourcesInUse } from './lines'
import { PutIntoSheet } from './PutIntoSheet'
import { SentenceRow } from './SentenceRow'
import { usePlayback } from './usePlayback'

/** Everything that was said. It plays on from any sentence, and keeps the one being heard in view. */
export function Transcript({ document }: { document: SafetyDocument }): ReactNode {
  const { t } = useTranslation('documents')
  const transcript = useTranscript(document)
  const playback = usePlayback(document.id)
  const isEditable = !useReadOnly() && document.status !== 'final'
  const list = useRef<FlashListRef<TranscriptSentence>>(null)
  const [choice, setChoice] = useState<{ sentence: TranscriptSentence; visible: boolean }>()
  const sentences = transcript.data ?? []
  const sources = sourcesInUse(document)
  const typedLines = new Set(Object.values(document.fields).flatMap((text) => text.split('\n')))

  const { current: heard } = playback
  useEffect(() => {
    if (heard) list.current?.scrollToItem({ item: heard, viewPosition: 0.3, animated: true })
  }, [heard])

  function partTitle({ recordingId }: TranscriptSentence, index: number): ReactNode {
    if (document.recordings.length < 2 || sentences[index - 1]?.recordingId === recordingId)
      return null
    const number = document.recordings.findIndex(({ id }) => id === recordingId) + 1
    return <Section title={t('recordings.part', { number })} />
  }

  return (
    <>
      <List
        ref={list}
        data={sentences}
        header={
          isEditable &&
          sentences.length > 0 && <AppText variant="muted">{t('transcript.hint')}</AppText>
        }
        empty={
          <QueryState query={transcript}>
            {() => <EmptyState icon={TextQuote} title={t('transcript.empty')} />}
          </QueryState>
        }
        renderItem={({ item: sentence, index }) => (
          <>
            {partTitle(sentence, index)}
            <SentenceRow
              sentence={sentence}
              playback={playback}
              isUsed={isWithin(sentence, sources) || typedLines.has(sentence.text)}
              onPlay={() => playback.play(sentences.slice(index))}
              onPress={isEditable ? () => setChoice({ sentence, visible: true }) : undefined}
            />
          </>
        )}
      />
      {choice && (
        <PutIntoSheet
          {...choice}
          document={document}
          onClose={() => setChoice({ ...choice, visible: false })}
        />
      )}
    </>
  )
}

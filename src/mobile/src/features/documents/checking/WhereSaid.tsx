import type { Source } from '@musarok/domain/documents/content'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Field } from '../../../components/Field'
import { QueryState } from '../../../components/QueryState'
import { SkeletonRows } from '../../../components/SkeletonRows'
import { colors, space } from '../../../components/theme'
import { useOnline } from '../../../device/useOnline'
import { useTranscript } from '../api/useTranscript'
import { isWithin } from './lines'
import { SentenceRow } from './SentenceRow'
import { usePlayback } from './usePlayback'

interface Props {
  document: SafetyDocument
  sources: Source[]
}

/** The sentences that a line rests on, to read and to hear. */
export function WhereSaid({ document, sources }: Props): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'checking' })
  const isOnline = useOnline()
  const transcript = useTranscript(document)
  const playback = usePlayback(document.id)

  function quote(all: TranscriptSentence[]): ReactNode {
    const sentences = all.filter((sentence) => isWithin(sentence, sources))
    if (sentences.length === 0) return <AppText variant="muted">{t('sourceGone')}</AppText>
    return sentences.map((sentence, index) => (
      <SentenceRow
        key={index}
        sentence={sentence}
        playback={playback}
        onPlay={() => playback.play(sentences.slice(index))}
      />
    ))
  }

  return (
    <Field label={t('source')}>
      <View style={styles.quote}>
        {isOnline || transcript.data ? (
          <QueryState query={transcript} loading={<SkeletonRows count={1} />}>
            {quote}
          </QueryState>
        ) : (
          <AppText variant="muted">{t('sourceOffline')}</AppText>
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.hairline },
})

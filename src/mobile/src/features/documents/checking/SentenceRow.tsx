import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { IconButton } from '../../../components/IconButton'
import { Row } from '../../../components/layout'
import { Pulse } from '../../../components/Pulse'
import { colors, radius, sizes, space } from '../../../components/theme'
import { timerText } from '../../../i18n/format'
import type { Playback } from './usePlayback'

interface Props {
  sentence: TranscriptSentence
  playback: Playback
  /** The form rests on it. */
  isUsed?: boolean
  onPlay(): void
  onPress?(): void
}

export function SentenceRow({ sentence, playback, isUsed, onPlay, onPress }: Props): ReactNode {
  const { t } = useTranslation('documents')
  const isCurrent = playback.current === sentence
  const time = timerText(sentence.start)
  const button = (
    <IconButton
      tone={isCurrent ? 'accent' : 'neutral'}
      icon={isCurrent ? Square : Play}
      label={isCurrent ? t('checking.stop') : t('checking.play', { time })}
      onPress={isCurrent ? playback.stop : onPlay}
    />
  )
  const words = (
    <>
      <Row>
        <AppText variant="caption" tabular>
          {time}
        </AppText>
        {isUsed && (
          <AppText variant="label" color={colors.accent}>
            {t('transcript.used')}
          </AppText>
        )}
        {sentence.doubtful && (
          <AppText variant="label" color={colors.warning}>
            {t('transcript.unclear')}
          </AppText>
        )}
      </Row>
      <AppText>{sentence.text}</AppText>
    </>
  )

  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.words, pressed && styles.pressed]}
        >
          {words}
        </Pressable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {isCurrent && playback.isLoading ? <Pulse>{button}</Pulse> : button}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.sm,
    paddingRight: space.sm,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.accentTint },
  words: { flex: 1, minHeight: sizes.touch, padding: space.sm, borderRadius: radius.control },
  pressed: { backgroundColor: colors.strip },
})

import { useNavigation, useRoute } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Icon } from '../../../components/Icon'
import { Pinned } from '../../../components/Screen'
import { radius, sizes, space, tones } from '../../../components/theme'
import { timerText } from '../../../i18n/format'
import { useRecorder, useRecorderState } from '../hooks'
import { secondsLeft } from '../state'
import { useStatus } from './useStatus'

/** The most at which each text stays one line beside Stop, on the narrowest phone. */
const MAX_TEXT_SCALE = 1.5

/** Stands on every other screen while a recording runs, and leads back to it. */
export function RecordingBar(): ReactNode {
  const isUnderWay = useRecorderState((state) => state.recording !== undefined)
  const { name } = useRoute()
  return isUnderWay && name !== 'Recorder' && <Bar />
}

function Bar(): ReactNode {
  const { t } = useTranslation('recorder')
  const navigation = useNavigation()
  const recorder = useRecorder()
  const isStopping = useRecorderState((state) => state.phase === 'stopping')
  const left = t('left', { time: timerText(useRecorderState(secondsLeft)) })
  const { label, tone } = useStatus()
  const { ink, tint } = tones[tone]

  return (
    <Pinned>
      <View style={[styles.bar, { backgroundColor: tint }]}>
        <Pressable
          role="button"
          aria-label={t('backToRecorder', { status: label, left })}
          onPress={() => navigation.navigate('Recorder', undefined, { pop: true })}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <View style={styles.text}>
            <AppText variant="label" color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {label}
            </AppText>
            <AppText variant="caption" color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE} tabular>
              {left}
            </AppText>
          </View>
          <Icon icon={ChevronRight} color={ink} size={sizes.smallIcon} />
        </Pressable>
        <Button
          label={t('stopShort')}
          accessibilityLabel={t('stop')}
          variant="danger"
          compact
          busy={isStopping}
          onPress={recorder.finish}
        />
      </View>
    </Pinned>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs, borderRadius: radius.card },
  link: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
  },
  pressed: { opacity: 0.6 },
  text: { flexShrink: 1 },
})

import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../../../components/theme'
import { useDevice } from '../../../device/context'
import { useRecorder, useRecorderState } from '../hooks'
import { FLOOR_DB } from '../state'

const BARS = 32
const HEIGHT = 44
const BAR_WIDTH = 4
/** Speech at arm's length fills the meter. */
const FULL_DB = -10

/** The last few seconds of sound, the newest on the right. */
export function LevelMeter(): ReactNode {
  const { t } = useTranslation('recorder')
  const { lifecycle } = useDevice()
  const { store } = useRecorder()
  const isLive = useRecorderState((state) => state.phase === 'recording')
  const [levels, setLevels] = useState(() => Array<number>(BARS).fill(0))

  useEffect(
    () =>
      store.subscribe(({ seconds, levelDb }, before) => {
        // Nobody sees it in a pocket, and the battery has to last the day.
        if (seconds === before.seconds || !lifecycle.isActive()) return
        const level = Math.min(1, Math.max(0, (levelDb - FLOOR_DB) / (FULL_DB - FLOOR_DB)))
        setLevels((earlier) => [...earlier.slice(1), level])
      }),
    [lifecycle, store]
  )

  const backgroundColor = isLive ? colors.danger : colors.hairline
  return (
    <View
      accessible
      role="meter"
      aria-label={t('level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * (levels.at(-1) ?? 0))}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, { backgroundColor, height: level * HEIGHT }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radius.round },
})

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Pulse } from './Pulse'
import { colors, radius, tones, type Tone } from './theme'

interface Props {
  /** From 0 to 1. Without it, the bar pulses. */
  fraction?: number
  /** Read out by screen readers. */
  label: string
  tone?: Tone
  thick?: boolean
}

export function ProgressBar({ fraction, label, tone = 'accent', thick }: Props): ReactNode {
  const percent =
    fraction === undefined ? undefined : Math.round(100 * Math.min(1, Math.max(0, fraction)))
  const fill = [styles.fill, thick && styles.thick, { backgroundColor: tones[tone].ink }]
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? (
        <Pulse>
          <View style={[fill, styles.unknown]} />
        </Pulse>
      ) : (
        <View style={[fill, { width: `${percent}%` }]} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  fill: { height: 6, borderRadius: radius.round },
  thick: { height: 12 },
  unknown: { opacity: 0.4 },
})

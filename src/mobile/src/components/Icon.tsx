import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, sizes, tones, type Tone } from './theme'

interface Props {
  icon: LucideIcon
  size?: number
}

/** An icon beside text: screen readers skip it, and long text cannot squeeze it. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = colors.muted,
}: Props & { color?: string }): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} />
    </View>
  )
})

export function IconDisc({
  icon,
  size = 42,
  tone = 'neutral',
}: Props & { tone?: Tone }): ReactNode {
  const { ink, tint } = tones[tone]
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon icon={icon} size={size / 2} color={ink} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
})

import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { colors, DISABLED_OPACITY, radius, sizes, tones, type Tone } from './theme'

interface Props {
  icon: LucideIcon
  /** Read out by screen readers. */
  label: string
  onPress(): void
  tone?: Tone
  /** No disc behind the icon until it is pressed. */
  plain?: boolean
  disabled?: boolean
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = 'neutral',
  plain,
  disabled,
}: Props): ReactNode {
  const { ink, tint } = tones[tone]
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        !plain && { backgroundColor: tint },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon size={sizes.icon} color={tone === 'neutral' ? colors.text : ink} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pressed: { backgroundColor: colors.hairline },
  disabled: { opacity: DISABLED_OPACITY },
})

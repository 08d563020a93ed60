import { KAKAO_COLORS } from '@musarok/domain/brand'
import type { LucideIcon } from 'lucide-react-native'
import { Children, type ComponentType, type ReactNode } from 'react'
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from './AppText'
import { colors, DISABLED_OPACITY, radius, sizes, space } from './theme'

const VARIANTS = {
  primary: { ink: colors.ground, fill: colors.accent, pressedFill: colors.accentPressed },
  secondary: { ink: colors.accent, fill: colors.accentTint, pressedFill: colors.accentTintPressed },
  neutral: { ink: colors.text, fill: colors.strip, pressedFill: colors.hairline },
  white: { ink: colors.text, fill: colors.ground, pressedFill: colors.hairline },
  danger: { ink: colors.ground, fill: colors.danger, pressedFill: colors.dangerStrong },
  plain: { ink: colors.accent, fill: 'transparent', pressedFill: colors.accentTint },
  plainDanger: { ink: colors.danger, fill: 'transparent', pressedFill: colors.dangerTint },
  kakao: KAKAO_COLORS,
}

/** On a narrower screen a main button drops its icon, which keeps its label on one line. */
const ROOM_FOR_ICONS = 375

/** Something that the user can do, for a component that draws the button itself. */
export interface Action {
  label: string
  onPress(): void
  icon?: LucideIcon
  /** Shows a spinner and ignores presses. */
  busy?: boolean
  disabled?: boolean
}

interface Props extends Omit<Action, 'icon'> {
  icon?: ComponentType<{ size: number; color: string }>
  variant?: keyof typeof VARIANTS
  /** For an action inside the content: lower than a main action. */
  compact?: boolean
  accessibilityLabel?: string
}

export function Button({
  label,
  onPress,
  icon,
  busy,
  disabled,
  variant = 'primary',
  compact,
  accessibilityLabel,
}: Props): ReactNode {
  const { ink, fill, pressedFill } = VARIANTS[variant]
  const isNarrow = useWindowDimensions().width < ROOM_FOR_ICONS
  // Kakao's rules require its symbol.
  const Icon = isNarrow && !compact && variant !== 'kakao' ? undefined : icon
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        disabled && styles.disabled,
        { backgroundColor: pressed ? pressedFill : fill },
      ]}
    >
      {(busy || Icon) && (
        <View aria-hidden>
          {Icon && !busy ? (
            <Icon size={sizes.icon} color={ink} />
          ) : (
            <ActivityIndicator color={ink} />
          )}
        </View>
      )}
      <AppText variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  )
}

/** Two buttons of equal width, which stack when a label needs more than half. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainAction,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touch },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', margin: -space.xs },
  // Just under half, so that rounding never wraps two cells that fit.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: space.xs },
})

import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { OptionSheet, type Choice } from './OptionSheet'
import { colors, DISABLED_OPACITY, radius, sizes, space } from './theme'

interface Props {
  label: string
  onPress(): void
  selected?: boolean
  icon?: LucideIcon
  /** It opens a list of options. */
  dropdown?: boolean
  disabled?: boolean
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  dropdown,
  disabled,
  accessibilityLabel,
}: Props): ReactNode {
  const ink = selected ? colors.accent : colors.text
  const isToggle = selected !== undefined && !dropdown
  const leading = isToggle && selected ? Check : icon
  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? selected : undefined}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        selected && styles.selected,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {leading && <Icon icon={leading} size={sizes.smallIcon} color={ink} />}
      <AppText variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {dropdown && <Icon icon={ChevronDown} size={sizes.smallIcon} color={ink} />}
    </Pressable>
  )
}

/** A filter. Its first option means "no filter", and any other lights the chip. */
export function FilterChip<Value>(choice: Choice<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false)
  const index = choice.options.findIndex((option) => option.value === choice.value)
  const label = choice.options[index]?.label ?? choice.title
  return (
    <>
      <Chip
        dropdown
        label={label}
        accessibilityLabel={`${choice.title}: ${label}`}
        selected={index > 0}
        onPress={() => setOpen(true)}
      />
      <OptionSheet {...choice} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.round,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.hairline },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
})

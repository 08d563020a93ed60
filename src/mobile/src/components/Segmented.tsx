import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { colors, radius, sizes, space } from './theme'

interface Props<Value> {
  /** Read out by screen readers. */
  label: string
  options: { value: Value; label: string }[]
  /** May be none of the options. */
  value: Value | null | undefined
  onChange(value: Value): void
  disabled?: boolean
}

/** One of two or three short choices. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactNode {
  const chosenInk = disabled ? colors.muted : colors.accent
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              { minWidth: `${99.9 / options.length}%` },
              pressed && styles.pressed,
              isChosen && { borderColor: chosenInk, backgroundColor: colors.ground },
            ]}
          >
            <AppText variant="strong" align="center" color={isChosen ? chosenInk : colors.muted}>
              {option.label}
            </AppText>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    borderRadius: radius.control,
    backgroundColor: colors.strip,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.hairline },
})

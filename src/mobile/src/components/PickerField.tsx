import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { boxStyles, Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { colors, space } from './theme'

interface Props extends FieldProps {
  /** The chosen value, as the user reads it. */
  text: string
  icon?: LucideIcon
  readOnly?: boolean
  onPress(): void
}

/** A field whose value is chosen in a sheet or the date picker. */
export function PickerField({
  text,
  icon = ChevronDown,
  readOnly,
  onPress,
  ...field
}: Props): ReactNode {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${text}`}
        disabled={readOnly}
        onPress={() => onPress()}
        style={({ pressed }) => [
          boxStyles.box,
          styles.box,
          pressed && styles.pressed,
          !!field.error && boxStyles.invalid,
          readOnly && boxStyles.locked,
        ]}
      >
        <AppText style={styles.text}>{text}</AppText>
        {!readOnly && <Icon icon={icon} />}
      </Pressable>
    </Field>
  )
}

const styles = StyleSheet.create({
  box: { paddingVertical: space.md },
  pressed: { backgroundColor: colors.strip },
  text: { flex: 1 },
})

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { colors, radius, sizes, space } from './theme'

export interface FieldProps {
  label: string
  /** The label is only read out, where a heading or an icon already shows it. */
  hideLabel?: boolean
  hint?: string
  error?: string
}

/** A label above a control, with its hint or its error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" color={colors.muted}>
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon icon={CircleAlert} size={sizes.smallIcon} color={colors.danger} />
          <AppText variant="caption" color={colors.danger} style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  )
}

/** The outlined box that typed and picked values share. */
export const boxStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  locked: { borderColor: colors.strip, backgroundColor: colors.strip },
})

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
})

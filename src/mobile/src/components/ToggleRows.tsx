import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { colors, radius, sizes } from './theme'

interface Props {
  title: string
  subtitle?: string
  value: boolean
  onChange(value: boolean): void
  disabled?: boolean
}

/** The whole row is the control, because the system's switch is too small for a glove. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb}>
        {value && <Icon icon={Check} size={16} color={colors.accent} />}
      </View>
    </View>
  )
  return (
    <ListRow
      {...row}
      fullTitle
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  )
}

export function CheckboxRow({ value, onChange, ...row }: Props): ReactNode {
  const box = (
    <View style={[styles.box, value && styles.boxOn]}>
      {value && <Icon icon={Check} size={sizes.smallIcon} color={colors.ground} />}
    </View>
  )
  return (
    <ListRow
      {...row}
      fullTitle
      role="checkbox"
      aria-checked={value}
      leading={box}
      trailing={null}
      onPress={() => onChange(!value)}
    />
  )
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.ground,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.fieldBorder,
    borderRadius: 7,
  },
  boxOn: { borderColor: colors.accent, backgroundColor: colors.accent },
})

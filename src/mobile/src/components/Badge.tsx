import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { radius, space, tones, type Tone } from './theme'

interface Props {
  label: string
  tone?: Tone
  icon?: LucideIcon
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ink, tint } = tones[tone]
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon icon={icon} size={16} color={ink} />}
        <AppText variant="label" color={ink} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label, however the parent aligns its children.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
})

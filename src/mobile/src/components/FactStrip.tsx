import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { colors, radius, sizes, space } from './theme'

interface Fact {
  icon: LucideIcon
  text: string
}

export function FactStrip({ facts }: { facts: (Fact | false | null | undefined)[] }): ReactNode {
  return (
    <View style={styles.strip}>
      {facts.map(
        (fact, index) =>
          fact && (
            <View key={index} style={styles.fact}>
              <Icon icon={fact.icon} size={sizes.smallIcon} />
              <AppText variant="muted" color={colors.text} style={styles.text}>
                {fact.text}
              </AppText>
            </View>
          )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.strip,
  },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
})

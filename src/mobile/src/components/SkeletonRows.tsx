import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Pulse } from './Pulse'
import { colors, radius, space } from './theme'

const TITLE_WIDTHS = ['72%', '54%', '64%'] as const

export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Pulse>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.disc} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
        ))}
      </Pulse>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { height: 72, flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { width: 42, height: 42, borderRadius: radius.round, backgroundColor: colors.strip },
  lines: { flex: 1, gap: 10 },
  line: { height: 16, borderRadius: radius.round, backgroundColor: colors.strip },
  subtitle: { width: '40%', height: 12 },
})

import type { ReportBody } from '@musarok/domain/reports/report'
import { wordFigures } from '@musarok/domain/reports/wording'
import { factLine } from '@musarok/domain/text'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { colors, radius, space } from '../../../components/theme'
import { useLanguage } from '../../../i18n/i18n'

export function Figures({ report }: { report: ReportBody }): ReactNode {
  return (
    <View style={styles.grid}>
      {wordFigures(report, useLanguage()).map(({ label, value, before }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={factLine(label, value, before)}
          style={styles.cell}
        >
          <View style={styles.tile}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="figure">{value}</AppText>
            {!!before && <AppText variant="caption">{before}</AppText>}
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: space.xs },
  tile: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.strip,
  },
})

import { ACCIDENT_KIND_NAMES } from '@musarok/domain/minutes/accidentKinds'
import type { ReportBody } from '@musarok/domain/reports/report'
import { REPORT_TEXTS } from '@musarok/domain/reports/wording'
import { factLine } from '@musarok/domain/text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Row } from '../../../components/layout'
import { colors } from '../../../components/theme'
import { useLanguage } from '../../../i18n/i18n'
import { FirstFew } from './FirstFew'
import { Legend } from './Legend'

/** A bar for each accident kind, with a thinner one below it for the period before. */
export function KindChart({ report }: { report: ReportBody }): ReactNode {
  const { t } = useTranslation('reports')
  const language = useLanguage()
  const earlier = report.before && REPORT_TEXTS[language].before[report.cadence]
  // Half a period against a whole one would always look like a drop.
  const showsChange = !!earlier && report.through === report.end
  const most = Math.max(...report.kinds.flatMap(({ count, before }) => [count, before]))
  const lengthOf = (count: number): ViewStyle => ({ width: `${(100 * count) / most}%` })

  return (
    <>
      {!!earlier && (
        <Legend
          keys={[
            [t('thisPeriod'), styles.now],
            [earlier, styles.before],
          ]}
        />
      )}
      <FirstFew items={report.kinds} count={6}>
        {({ kind, count, before }) => {
          const name = ACCIDENT_KIND_NAMES[kind][language]
          const label = factLine(name, String(count), earlier && `${earlier} ${before}`)
          return (
            <View key={kind} accessible role="img" aria-label={label} style={styles.kind}>
              <Row spread>
                <AppText style={styles.name}>{name}</AppText>
                <Row>
                  {showsChange && count !== before && (
                    <AppText variant="caption" color={count > before ? colors.warning : undefined}>
                      {count > before ? `+${count - before}` : `−${before - count}`}
                    </AppText>
                  )}
                  <AppText variant="strong" tabular>
                    {count}
                  </AppText>
                </Row>
              </Row>
              <View style={[styles.now, lengthOf(count)]} />
              {!!earlier && <View style={[styles.before, lengthOf(before)]} />}
            </View>
          )
        }}
      </FirstFew>
    </>
  )
}

const styles = StyleSheet.create({
  kind: { gap: 3 },
  name: { flexShrink: 1 },
  now: { height: 12, borderRadius: 3, backgroundColor: colors.accent },
  before: { height: 5, borderRadius: 2, backgroundColor: colors.fieldBorder },
})

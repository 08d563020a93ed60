import { daysOf } from '@musarok/domain/reports/periods'
import type { ReportBody, SiteFigures } from '@musarok/domain/reports/report'
import { REPORT_TEXTS, wordCounts } from '@musarok/domain/reports/wording'
import { factLine } from '@musarok/domain/text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Row } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { colors, space } from '../../../components/theme'
import { useLanguage } from '../../../i18n/i18n'
import { FirstFew } from './FirstFew'
import { Legend } from './Legend'

function markOf({ metOn, missedOn }: SiteFigures, day: string): ViewStyle {
  if (metOn.includes(day)) return styles.met
  return missedOn.includes(day) ? styles.missed : styles.off
}

/** For each site, a strip with one mark a day. The marks differ in shape as well as colour. */
export function SiteChart({ report }: { report: ReportBody }): ReactNode {
  const { t } = useTranslation('reports')
  const language = useLanguage()
  const texts = REPORT_TEXTS[language]
  const days = daysOf(report)
  const spoken = (label: string, dates: string[]): string =>
    dates.length > 0 ? `${label}: ${texts.days(dates)}` : ''

  return (
    <>
      <Legend
        keys={[
          [t('days.met'), styles.met],
          [t('days.missed'), styles.missed],
          [t('days.off'), styles.off],
        ]}
      />
      <FirstFew items={report.sites} count={6}>
        {(site, index) => (
          <ListRow
            key={site.id}
            title={site.name}
            subtitle={wordCounts(site.counts, language)}
            accessible
            role="img"
            aria-label={factLine(
              site.name,
              wordCounts(site.counts, language),
              spoken(t('days.missed'), site.missedOn)
            )}
          >
            <View style={styles.strip}>
              {days.map((day) => (
                <View key={day} style={[styles.day, markOf(site, day)]} />
              ))}
            </View>
            {index === 0 && (
              <Row spread>
                <AppText variant="caption">{texts.days([report.start])}</AppText>
                <AppText variant="caption">{texts.days([report.end])}</AppText>
              </Row>
            )}
          </ListRow>
        )}
      </FirstFew>
      {report.daysOff.length > 0 && (
        <AppText variant="caption" style={styles.note}>
          {texts.daysOff(report.daysOff)}
        </AppText>
      )}
    </>
  )
}

// Every mark has a border, so that all are equally wide and the days line up from site to site.
const MARK = { height: 20, borderRadius: 3, borderWidth: 1.5 }

const styles = StyleSheet.create({
  strip: { height: MARK.height, flexDirection: 'row', alignItems: 'center', gap: 2 },
  day: { flex: 1 },
  met: { ...MARK, borderColor: colors.accent, backgroundColor: colors.accent },
  missed: {
    ...MARK,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
  off: { ...MARK, height: 4, borderColor: colors.hairline, backgroundColor: colors.hairline },
  note: { paddingTop: space.md },
})

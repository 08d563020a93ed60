import { shownPercent, type Progress } from '@musarok/domain/hours/progress'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Card, Row } from '../../../components/layout'
import { ProgressBar } from '../../../components/ProgressBar'
import { colors } from '../../../components/theme'

interface Props {
  progress: Progress
  headline: string
  detail: string
}

/** The head of the dashboard, and of a worker's page. */
export function ProgressCard({ progress, headline, detail }: Props): ReactNode {
  const { t } = useTranslation('hours')
  const percent = shownPercent(progress)
  return (
    <Card gap="sm">
      <AppText variant="label" color={colors.muted}>
        {t('recorded')}
      </AppText>
      <Row spread>
        <AppText variant="title" style={styles.headline}>
          {headline}
        </AppText>
        <AppText variant="title" color={colors.accent} tabular>
          {`${percent}%`}
        </AppText>
      </Row>
      <ProgressBar thick label={t('recorded')} fraction={percent / 100} />
      <AppText variant="caption">{detail}</AppText>
    </Card>
  )
}

const styles = StyleSheet.create({ headline: { flexShrink: 1 } })

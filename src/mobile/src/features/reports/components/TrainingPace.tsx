import type { Pace } from '@musarok/domain/reports/report'
import { REPORT_TEXTS } from '@musarok/domain/reports/wording'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Column, Row } from '../../../components/layout'
import { ProgressBar } from '../../../components/ProgressBar'
import { tones } from '../../../components/theme'
import { useLanguage } from '../../../i18n/i18n'
import { Legend } from './Legend'

export function TrainingPace({ pace }: { pace: Pace }): ReactNode {
  const { t } = useTranslation('reports')
  const texts = REPORT_TEXTS[useLanguage()]
  const tone = pace.isOnPace ? 'accent' : 'warning'
  return (
    <>
      <Row spread>
        <AppText variant="figure">{pace.percent}%</AppText>
        <Badge tone={tone} label={pace.isOnPace ? texts.onPace : texts.behindPace} />
      </Row>
      <Column gap="xs">
        <ProgressBar thick tone={tone} label={t('pace.recorded')} fraction={pace.percent / 100} />
        <ProgressBar
          tone="neutral"
          label={t('pace.elapsed')}
          fraction={pace.elapsedPercent / 100}
        />
      </Column>
      <Legend
        keys={[
          [t('pace.recorded'), { height: 12, borderRadius: 3, backgroundColor: tones[tone].ink }],
          [t('pace.elapsed'), { height: 6, borderRadius: 3, backgroundColor: tones.neutral.ink }],
        ]}
      />
      <AppText variant="muted">{texts.pace(pace)}</AppText>
    </>
  )
}

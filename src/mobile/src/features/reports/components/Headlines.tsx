import type { Finding } from '@musarok/domain/reports/finding'
import type { ReportBody } from '@musarok/domain/reports/report'
import { REPORT_TEXTS, wordFinding } from '@musarok/domain/reports/wording'
import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Hourglass from 'lucide-react-native/icons/hourglass'
import MicOff from 'lucide-react-native/icons/mic-off'
import Repeat from 'lucide-react-native/icons/repeat'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Button } from '../../../components/Button'
import { Card, Column } from '../../../components/layout'
import { Notice } from '../../../components/Notice'
import { useLanguage } from '../../../i18n/i18n'

const ICONS: Record<Finding['type'], LucideIcon> = {
  silent: MicOff,
  missed: CalendarX,
  idle: CalendarOff,
  rising: TrendingUp,
  recurring: Repeat,
  unanswered: ShieldAlert,
  training: Hourglass,
}

export function Headlines({ report: { headlines, cadence } }: { report: ReportBody }): ReactNode {
  const { t } = useTranslation('reports')
  const navigation = useNavigation()
  const language = useLanguage()
  if (headlines.length === 0)
    return <Notice tone="accent" message={REPORT_TEXTS[language].nothingStandsOut} />

  return headlines.map((finding, index) => {
    const { place, title, detail } = wordFinding(finding, cadence, language)
    const label = t('viewRecords', { count: finding.mentionCount })
    return (
      <Card key={index}>
        <Badge tone="warning" icon={ICONS[finding.type]} label={place} />
        <Column gap="xs">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="muted">{detail}</AppText>
        </Column>
        {finding.mentionCount > 0 && (
          <Button
            variant="neutral"
            compact
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            onPress={() => navigation.navigate('Finding', { finding, cadence })}
          />
        )}
        {finding.type === 'training' && (
          <Button
            variant="neutral"
            compact
            label={t('openHours')}
            onPress={() => navigation.navigate('Hours', finding.hours)}
          />
        )}
      </Card>
    )
  })
}

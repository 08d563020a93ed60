import type { ReportSummary } from '@musarok/domain/reports/report'
import { REPORT_TEXTS, wordCounts } from '@musarok/domain/reports/wording'
import { useNavigation } from '@react-navigation/native'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { ListRow } from '../../../components/ListRow'
import { colors } from '../../../components/theme'
import { useLanguage } from '../../../i18n/i18n'

export function ReportRow({ summary }: { summary: ReportSummary }): ReactNode {
  const { t } = useTranslation('reports')
  const navigation = useNavigation()
  const language = useLanguage()
  const { id, cadence, counts, headline, mailing } = summary
  const unsent = mailing ? mailing.waiting + mailing.undelivered : 0

  return (
    <ListRow
      title={REPORT_TEXTS[language].periods[cadence](summary)}
      subtitle={wordCounts(counts, language)}
      value={
        unsent > 0 && (
          <Badge tone="warning" icon={MailWarning} label={t('mailing.unsent', { count: unsent })} />
        )
      }
      onPress={() => navigation.navigate('Report', { reportId: id })}
    >
      {headline && (
        <AppText variant="muted" color={colors.text} numberOfLines={3}>
          {headline[language]}
        </AppText>
      )}
    </ListRow>
  )
}

import type { Mailing, ReportBody } from '@musarok/domain/reports/report'
import { REPORT_TEXTS } from '@musarok/domain/reports/wording'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import MailCheck from 'lucide-react-native/icons/mail-check'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { FactStrip } from '../../../components/FactStrip'
import { Section } from '../../../components/Section'
import { useLanguage } from '../../../i18n/i18n'
import { useFormat } from '../../session/hooks'
import { Disclaimer } from './Disclaimer'
import { Figures } from './Figures'
import { Headlines } from './Headlines'
import { KindChart } from './KindChart'
import { MailingNotice } from './MailingNotice'
import { OtherFindings } from './OtherFindings'
import { SiteChart } from './SiteChart'
import { TrainingPace } from './TrainingPace'

interface Props {
  report: ReportBody
  mailing?: Mailing | null
  /** Says which moment its figures are of. */
  footnote: string
}

export function ReportView({ report, mailing, footnote }: Props): ReactNode {
  const { t } = useTranslation('reports')
  const format = useFormat()
  const { headings, periods } = REPORT_TEXTS[useLanguage()]
  const { cadence, sites, kinds, training } = report
  const onlySite = sites.length === 1 ? sites[0]?.name : undefined

  return (
    <>
      <FactStrip
        facts={[
          { icon: CalendarRange, text: periods[cadence](report) },
          { icon: MapPin, text: onlySite ?? t('sites', { amount: sites.length }) },
          !!mailing?.sent && { icon: MailCheck, text: t('mailing.sent', { count: mailing.sent }) },
        ]}
      />
      <Disclaimer />
      {mailing && <MailingNotice {...mailing} />}
      <Section title={headings.headlines} gap="md">
        <Headlines report={report} />
      </Section>
      <Section title={headings.figures} gap="md">
        <Figures report={report} />
      </Section>
      {kinds.length > 0 && (
        <Section title={headings.kinds} gap="md">
          <KindChart report={report} />
        </Section>
      )}
      <Section title={headings.sites}>
        <SiteChart report={report} />
      </Section>
      {training && (
        <Section title={headings.training} detail={format.halfYear(report.start)} gap="sm">
          <TrainingPace pace={training} />
        </Section>
      )}
      <OtherFindings report={report} />
      <AppText variant="caption">{footnote}</AppText>
    </>
  )
}

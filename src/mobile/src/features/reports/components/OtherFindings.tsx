import type { ReportBody } from '@musarok/domain/reports/report'
import { groupFindings, wordFinding } from '@musarok/domain/reports/wording'
import { factLine } from '@musarok/domain/text'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../../components/ListRow'
import { Section } from '../../../components/Section'
import { useLanguage } from '../../../i18n/i18n'
import { FirstFew } from './FirstFew'

export function OtherFindings({
  report: { findings, cadence },
}: {
  report: ReportBody
}): ReactNode {
  const { t } = useTranslation('reports')
  const navigation = useNavigation()
  const language = useLanguage()

  return groupFindings(findings, language).map((group) => (
    <Section key={group.heading} title={group.heading}>
      <FirstFew items={group.findings} count={4}>
        {(finding, index) => {
          const { place, title } = wordFinding(finding, cadence, language)
          const count = finding.mentionCount
          return (
            <ListRow
              key={index}
              title={title}
              fullTitle
              subtitle={factLine(place, count > 0 && t('records', { count }))}
              onPress={() => navigation.navigate('Finding', { finding, cadence })}
            />
          )
        }}
      </FirstFew>
    </Section>
  ))
}

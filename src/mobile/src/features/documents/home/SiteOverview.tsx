import type { DocumentSummary } from '@musarok/domain/documents/document'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Section } from '../../../components/Section'
import { HoursBar } from '../../hours/components/HoursBar'
import { DocumentRow } from '../list/DocumentRow'
import { NoRecords } from '../list/NoRecords'
import { TodayCard } from './TodayCard'
import { useToday } from './useToday'

const RECENT = 4

/** `documents` are the site's, newest first. */
export function SiteOverview({ documents }: { documents: DocumentSummary[] }): ReactNode {
  const { t } = useTranslation('documents')
  const navigation = useNavigation()
  const today = useToday()
  if (documents.length === 0) return <NoRecords />
  const meetings = documents.filter(({ type, date }) => type === 'tbm' && date === today)

  return (
    <>
      <TodayCard meeting={meetings.find(({ status }) => status !== 'final') ?? meetings[0]} />
      <HoursBar />
      <Section
        title={t('home.recent')}
        action={{ label: t('home.seeAll'), onPress: () => navigation.navigate('Documents') }}
      >
        {documents.slice(0, RECENT).map((summary) => (
          <DocumentRow key={summary.id} summary={summary} />
        ))}
      </Section>
    </>
  )
}

import type { SafetyDocument } from '@musarok/domain/documents/document'
import { JOB_TYPE_NAMES } from '@musarok/domain/workers/jobType'
import Check from 'lucide-react-native/icons/check'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { List } from '../../../components/List'
import { ListRow } from '../../../components/ListRow'
import { Segmented } from '../../../components/Segmented'
import { factLine } from '../../../i18n/format'
import { useLanguage } from '../../../i18n/i18n'
import { useUnsignedCrew } from '../api/crew'
import { AttendeeRow } from './AttendeeRow'

interface Props {
  document: SafetyDocument
  header: ReactNode
}

/** Who has signed, newest first, or who of the site's crew has not. */
export function LiveList({ document, header }: Props): ReactNode {
  const { t } = useTranslation('signing')
  const language = useLanguage()
  const [tab, setTab] = useState<'signed' | 'unsigned'>('signed')
  const people = { signed: [...document.signatures].reverse(), unsigned: useUnsignedCrew(document) }
  const tabs = (['signed', 'unsigned'] as const).map((value) => ({
    value,
    label: t(`live.${value}.tab`, { people: people[value].length }),
  }))

  return (
    <List<(typeof people)[typeof tab][number]>
      data={people[tab]}
      keyExtractor={({ id }) => id}
      header={
        <>
          {header}
          <Segmented label={t('attendees.title')} options={tabs} value={tab} onChange={setTab} />
        </>
      }
      empty={
        <AppText variant="muted" align="center">
          {t(`live.${tab}.empty`)}
        </AppText>
      }
      renderItem={({ item }) =>
        'signedAt' in item ? (
          <AttendeeRow signature={item} icon={Check} />
        ) : (
          <ListRow
            icon={UserRound}
            title={item.name}
            subtitle={factLine(JOB_TYPE_NAMES[item.jobType][language], item.employer)}
          />
        )
      }
    />
  )
}

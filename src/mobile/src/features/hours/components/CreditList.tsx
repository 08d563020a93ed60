import type { RouteOutput } from '@musarok/domain/api/route'
import type { DocumentType } from '@musarok/domain/documents/content'
import type { Credit, getWorkerHours } from '@musarok/domain/hours/routes'
import { useNavigation } from '@react-navigation/native'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../../components/EmptyState'
import { List } from '../../../components/List'
import { ListRow } from '../../../components/ListRow'
import { Segmented } from '../../../components/Segmented'
import { factLine } from '../../../i18n/format'
import { useFormat } from '../../session/hooks'
import { WorkerFacts } from '../../workers/components/WorkerFacts'
import { useProgressTexts } from '../useProgressTexts'
import { ProgressCard } from './ProgressCard'

const ICONS = { training: GraduationCap, tbm: Mic }
const TYPES: DocumentType[] = ['training', 'tbm']

interface Props {
  hours: RouteOutput<typeof getWorkerHours>
  onRefresh(): Promise<unknown>
}

/** A worker's half-year, and the documents that make it up, newest first. */
export function CreditList({ hours, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('hours', { keyPrefix: 'credits' })
  const { ratio, needs, meetings } = useProgressTexts(hours)
  const [type, setType] = useState<DocumentType>('training')
  const creditsOf = (wanted: DocumentType): Credit[] =>
    hours.credits.filter((credit) => credit.type === wanted)
  const tabs = TYPES.map((value) => ({
    value,
    label: t(`${value}.tab`, { amount: creditsOf(value).length }),
  }))

  return (
    <List
      data={creditsOf(type).reverse()}
      keyExtractor={({ documentNumber }) => String(documentNumber)}
      renderItem={({ item }) => <CreditRow credit={item} />}
      header={
        <>
          <WorkerFacts worker={hours.worker} />
          <ProgressCard progress={hours} headline={ratio} detail={factLine(needs, meetings)} />
          <Segmented label={t('kind')} options={tabs} value={type} onChange={setType} />
        </>
      }
      empty={<EmptyState icon={ICONS[type]} title={t(`${type}.none`)} message={t('noneHint')} />}
      onRefresh={onRefresh}
    />
  )
}

function CreditRow({ credit }: { credit: Credit }): ReactNode {
  const { t } = useTranslation(['hours', 'documents'])
  const navigation = useNavigation()
  const format = useFormat()
  const { documentId, type } = credit
  const row = {
    subtitle: factLine(format.day(credit.date), credit.siteName),
    value: format.duration(credit.minutes * 60),
  }
  if (!documentId) return <ListRow {...row} icon={Lock} title={t(`credits.${type}.elsewhere`)} />
  return (
    <ListRow
      {...row}
      icon={ICONS[type]}
      tone="accent"
      title={credit.title || t(`documents:kind.${type}`)}
      onPress={() => navigation.navigate('Document', { documentId })}
    />
  )
}

import type { Worker } from '@musarok/domain/workers/worker'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../../components/Badge'
import { ListRow } from '../../../components/ListRow'
import { factLine } from '../../../i18n/format'
import { useFormat } from '../../session/hooks'
import { siteLine, useJobLine } from '../facts'

interface Props {
  worker: Worker
  showsSites?: boolean
  disabled?: boolean
  onPress(): void
}

export function WorkerRow({ worker, showsSites = true, ...row }: Props): ReactNode {
  const { t } = useTranslation('workers')
  const format = useFormat()
  const { name, leftOn, lastSignedOn } = worker
  return (
    <ListRow
      {...row}
      icon={UserRound}
      title={name}
      value={leftOn !== null && <Badge label={t('status.left')} />}
      subtitle={factLine(useJobLine(worker), showsSites && siteLine(worker))}
      footnote={
        lastSignedOn ? t('lastSigned', { date: format.day(lastSignedOn) }) : t('neverSigned')
      }
    />
  )
}

import type { Worker } from '@musarok/domain/workers/worker'
import HardHat from 'lucide-react-native/icons/hard-hat'
import MapPin from 'lucide-react-native/icons/map-pin'
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FactStrip } from '../../../components/FactStrip'
import { Notice } from '../../../components/Notice'
import { useFormat, useReadOnly } from '../../session/hooks'
import { siteLine, useJobLine } from '../facts'
import { useLeftMark } from '../useLeftMark'

export function WorkerFacts({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers', { keyPrefix: 'left' })
  const format = useFormat()
  const isReadOnly = useReadOnly()
  const undo = useLeftMark(worker)
  return (
    <>
      <FactStrip
        facts={[
          { icon: HardHat, text: useJobLine(worker) },
          worker.sites.length > 0 && { icon: MapPin, text: siteLine(worker) },
        ]}
      />
      {worker.leftOn !== null && (
        <Notice
          tone="warning"
          icon={UserRoundMinus}
          title={t('since', { date: format.date(worker.leftOn) })}
          message={t('effect')}
          action={isReadOnly ? undefined : undo}
        />
      )}
    </>
  )
}

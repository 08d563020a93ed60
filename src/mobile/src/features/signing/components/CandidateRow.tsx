import type { Candidate } from '@musarok/domain/signing/routes'
import { JOB_TYPE_NAMES } from '@musarok/domain/workers/jobType'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../../components/Badge'
import { ListRow } from '../../../components/ListRow'
import { factLine } from '../../../i18n/format'
import { useLanguage } from '../../../i18n/i18n'
import { useFormat } from '../../session/hooks'

interface Props {
  candidate: Candidate
  /** The signature counts as this worker's now. */
  isCurrent: boolean
  last?: boolean
  disabled?: boolean
  onPress?(): void
}

/** A worker, with all that tells namesakes apart. */
export function CandidateRow({ candidate, isCurrent, ...row }: Props): ReactNode {
  const { t } = useTranslation('signing')
  const language = useLanguage()
  const format = useFormat()
  const { name, jobType, employer, siteNames, lastSignedOn } = candidate

  return (
    <ListRow
      {...row}
      icon={UserRound}
      title={name}
      value={isCurrent && <Badge tone="accent" label={t('picker.current')} />}
      subtitle={factLine(
        JOB_TYPE_NAMES[jobType][language],
        employer,
        siteNames.join(', '),
        lastSignedOn && t('picker.lastSigned', { date: format.date(lastSignedOn) })
      )}
    />
  )
}

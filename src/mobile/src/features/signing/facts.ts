import type { Signature } from '@musarok/domain/signing/signature'
import { JOB_TYPE_NAMES } from '@musarok/domain/workers/jobType'
import { useTranslation } from 'react-i18next'
import { factLine } from '../../i18n/format'
import { useLanguage } from '../../i18n/i18n'
import { useFormat } from '../session/hooks'

/** The job type, which way someone signed, and when. */
export function useSignatureFacts(
  { jobType, method, signedAt }: Signature,
  moment: 'time' | 'dateTime'
): string {
  const { t } = useTranslation('signing')
  const language = useLanguage()
  const format = useFormat()
  return factLine(
    JOB_TYPE_NAMES[jobType][language],
    t(`methods.${method}`),
    format[moment](signedAt)
  )
}

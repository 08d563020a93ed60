import { REPORT_TEXTS } from '@musarok/domain/reports/wording'
import type { ReactNode } from 'react'
import { Notice } from '../../../components/Notice'
import { useLanguage } from '../../../i18n/i18n'

export function Disclaimer(): ReactNode {
  return <Notice message={REPORT_TEXTS[useLanguage()].disclaimer} />
}

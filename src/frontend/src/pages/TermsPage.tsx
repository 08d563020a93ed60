import type { ReactNode } from 'react'
import { LegalPage } from '../features/legal/LegalPage'
import { termsInEnglish } from '../features/legal/terms.en'
import { termsInKorean } from '../features/legal/terms.ko'

export default function TermsPage(): ReactNode {
  return <LegalPage page="terms" texts={{ ko: termsInKorean, en: termsInEnglish }} />
}

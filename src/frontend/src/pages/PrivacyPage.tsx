import type { ReactNode } from 'react'
import { LegalPage } from '../features/legal/LegalPage'
import { privacyInEnglish } from '../features/legal/privacy.en'
import { privacyInKorean } from '../features/legal/privacy.ko'

export default function PrivacyPage(): ReactNode {
  return <LegalPage page="privacy" texts={{ ko: privacyInKorean, en: privacyInEnglish }} />
}

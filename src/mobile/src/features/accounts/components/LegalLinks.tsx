import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpenPage } from '../useOpenPage'
import { QuietLinks } from './QuietLinks'

export function LegalLinks(): ReactNode {
  const { t } = useTranslation('accounts')
  const openPage = useOpenPage()
  return (
    <QuietLinks
      underlined
      links={[
        { label: t('terms'), onPress: () => openPage('terms') },
        { label: t('privacy'), onPress: () => openPage('privacy') },
      ]}
    />
  )
}

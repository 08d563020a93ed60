import { PAGES } from '@musarok/domain/website/pages'
import { TrafficCone } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkButton } from '../components/Button'
import { CardPage } from '../components/CardPage'

export default function NotFoundPage(): ReactNode {
  const { t } = useTranslation()
  return (
    <CardPage
      icon={TrafficCone}
      tone="warning"
      title={t('notFound.title')}
      lead={t('notFound.lead')}
    >
      <LinkButton variant="neutral" href={PAGES.home}>
        {t('notFound.home')}
      </LinkButton>
    </CardPage>
  )
}

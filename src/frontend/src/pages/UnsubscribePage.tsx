import { unsubscribe } from '@musarok/domain/recipients/routes'
import { CircleCheck, MailX } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { call } from '../api/call'
import { Button } from '../components/Button'
import { CardPage, SmallPrint } from '../components/CardPage'
import { ErrorNotice } from '../components/Notice'
import { QueryPage } from '../components/QueryPage'
import { useConsent } from '../features/recipients/useConsent'

export default function UnsubscribePage(): ReactNode {
  const { t } = useTranslation('recipients', { keyPrefix: 'unsubscribe' })
  const { consent, answer } = useConsent((params) => call(unsubscribe, { params }))
  return (
    <QueryPage query={consent}>
      {({ status, ...about }) =>
        status === 'revoked' ? (
          <CardPage icon={CircleCheck} title={t('done')} lead={t('lead', about)}>
            <SmallPrint>{t('wayBack')}</SmallPrint>
          </CardPage>
        ) : (
          <CardPage icon={MailX} tone="neutral" title={t('title')} lead={t('lead', about)}>
            <ErrorNotice error={answer.error} />
            <Button busy={answer.isPending} onClick={() => answer.mutate()}>
              {t('stop')}
            </Button>
          </CardPage>
        )
      }
    </QueryPage>
  )
}

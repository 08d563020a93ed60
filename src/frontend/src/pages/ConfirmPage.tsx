import { confirmConsent } from '@musarok/domain/recipients/routes'
import { Mail, MailCheck } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { call } from '../api/call'
import { Button } from '../components/Button'
import { CardPage, SmallPrint } from '../components/CardPage'
import { ErrorNotice, Notice } from '../components/Notice'
import { QueryPage } from '../components/QueryPage'
import { useConsent } from '../features/recipients/useConsent'

export default function ConfirmPage(): ReactNode {
  const { t } = useTranslation('recipients', { keyPrefix: 'confirm' })
  const { consent, answer } = useConsent((params) =>
    call(confirmConsent, { params, body: { agreed: true } })
  )
  return (
    <QueryPage query={consent}>
      {({ status, cadence, ...about }) =>
        status === 'confirmed' ? (
          <CardPage icon={MailCheck} title={t('done')} lead={t(`doneLead.${cadence}`, about)}>
            <SmallPrint>{t('wayOut')}</SmallPrint>
          </CardPage>
        ) : (
          <CardPage icon={Mail} title={t('title')} lead={t(`lead.${cadence}`, about)}>
            <Notice>{t('privacy')}</Notice>
            <ErrorNotice error={answer.error} />
            <Button busy={answer.isPending} onClick={() => answer.mutate()}>
              {t('agree')}
            </Button>
            <SmallPrint>{t('wayOut')}</SmallPrint>
          </CardPage>
        )
      }
    </QueryPage>
  )
}

import { CODE_MINUTES } from '@musarok/domain/limits'
import { MailCheck } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { CardPage, SmallPrint } from '../../components/CardPage'
import { ErrorNotice, Notice } from '../../components/Notice'
import type { CodeRequest } from './useCodeRequest'

interface Props {
  email: string
  request: CodeRequest
  /** The form that takes the code. */
  children: ReactNode
}

export function CodeStep({ email, request, children }: Props): ReactNode {
  const { t } = useTranslation('accounts')
  const [askedAgain, setAskedAgain] = useState(false)

  function askAgain(): void {
    setAskedAgain(true)
    request.mutate({ email })
  }

  return (
    <CardPage icon={MailCheck} title={t('code.title')} lead={t('code.sentTo', { email })}>
      {children}
      <SmallPrint>{t('code.help', { minutes: CODE_MINUTES })}</SmallPrint>
      <ErrorNotice error={request.error} />
      {askedAgain && request.isSuccess && (
        <div role="status">
          <Notice tone="accent" icon={MailCheck} title={t('code.resent')} />
        </div>
      )}
      <Button compact variant="neutral" busy={request.isPending} onClick={askAgain}>
        {t('code.resend')}
      </Button>
      <Button compact variant="plain" onClick={request.startOver}>
        {t('code.changeAddress')}
      </Button>
    </CardPage>
  )
}

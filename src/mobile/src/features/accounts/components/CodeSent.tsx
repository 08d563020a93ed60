import { CODE_MINUTES } from '@musarok/domain/limits'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { toast } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import type { MailedCode } from '../useMailedCode'

interface Props {
  email: string
  request: MailedCode['request']
  /** The fields. */
  children: ReactNode
}

/** The second step of sign-up and of a reset: where the code went, and how to get another. */
export function CodeSent({ email, request, children }: Props): ReactNode {
  const { t } = useTranslation('accounts')
  const resend = () => request.mutate(email, { onSuccess: () => toast(t('code.resent')) })
  return (
    <>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {t('code.title')}
        </AppText>
        <AppText variant="muted">{t('code.sentTo', { email })}</AppText>
      </Column>
      {children}
      <AppText variant="caption">{t('code.help', { minutes: CODE_MINUTES })}</AppText>
      <Button
        compact
        variant="neutral"
        label={t('code.resend')}
        busy={request.isPending}
        onPress={resend}
      />
    </>
  )
}

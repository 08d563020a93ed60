import { LIMITS } from '@musarok/domain/limits'
import { secondsToMinutes } from 'date-fns/secondsToMinutes'
import MailCheck from 'lucide-react-native/icons/mail-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { toast, toastError } from '../../../components/feedback'
import { IconDisc } from '../../../components/Icon'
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
  const resend = () =>
    request.mutate(email, { onSuccess: () => toast(t('code.resent')), onError: toastError })
  return (
    <>
      <IconDisc icon={MailCheck} tone="accent" size={56} />
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {t('code.title')}
        </AppText>
        <AppText variant="muted">{t('code.sentTo', { email })}</AppText>
      </Column>
      {children}
      <AppText variant="caption">
        {t('code.help', { minutes: secondsToMinutes(LIMITS.codeSeconds) })}
      </AppText>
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

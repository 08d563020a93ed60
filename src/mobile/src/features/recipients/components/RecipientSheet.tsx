import {
  UNDELIVERED_STATES,
  type Preferences,
  type Recipient,
} from '@musarok/domain/recipients/recipient'
import {
  removeRecipient,
  resendToRecipient,
  updateRecipient,
} from '@musarok/domain/recipients/routes'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { confirm, toast, toastError } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import { Notice } from '../../../components/Notice'
import { Sheet, type SheetProps } from '../../../components/Sheet'
import { useAfterClose } from '../../../components/useAfterClose'
import { useFormat, useReadOnly } from '../../session/hooks'
import { useRecipientChange } from '../api'
import { troubleOf } from '../trouble'
import { PreferenceFields } from './PreferenceFields'

interface Props extends Omit<SheetProps, 'title'> {
  recipient: Recipient
}

export function RecipientSheet({ recipient, ...sheet }: Props): ReactNode {
  const { t } = useTranslation('recipients')
  const format = useFormat()
  const isReadOnly = useReadOnly()
  const { closeThen, onGone } = useAfterClose(sheet.onClose)
  const { id, email, status, mail } = recipient
  const params = { id }
  const update = useRecipientChange((api, body: Preferences) =>
    api.call(updateRecipient, { params, body })
  )
  const resend = useRecipientChange((api) => api.call(resendToRecipient, { params }))
  const remove = useRecipientChange((api) => api.call(removeRecipient, { params }))
  const trouble = troubleOf(recipient)
  const canResend = status !== 'confirmed' || (!!mail && UNDELIVERED_STATES.includes(mail.state))

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('remove.question'),
      message: t('remove.message', { email }),
      confirmLabel: t('remove.label'),
      destructive: true,
    })
    if (agreed) remove.mutate(undefined, { onError: toastError })
  }

  function sendAgain(): void {
    resend.mutate(undefined, {
      onSuccess: () => closeThen(() => toast(t('resend.done'))),
      onError: toastError,
    })
  }

  return (
    <Sheet {...sheet} title={email} onGone={onGone}>
      <Column gap="xs">
        <AppText>{t(`meaning.${status}`)}</AppText>
        {mail && (
          <AppText variant="caption">
            {t(`lastMail.${mail.state}`, {
              mail: t(`mail.${mail.kind}`),
              at: format.dateTime(mail.at),
            })}
          </AppText>
        )}
      </Column>
      {trouble && <Notice tone={trouble.tone} message={t(`${trouble.state}.message`)} />}
      <PreferenceFields
        value={update.isPending ? update.variables : recipient}
        onChange={(preferences) => update.mutate(preferences, { onError: toastError })}
        disabled={isReadOnly}
      />
      <Column gap="xs">
        {canResend && !isReadOnly && (
          <Button
            variant="secondary"
            label={t(`resend.${status}`)}
            busy={resend.isPending}
            onPress={sendAgain}
          />
        )}
        <Button
          variant="plainDanger"
          label={t('remove.label')}
          onPress={() => closeThen(askToRemove)}
        />
      </Column>
    </Sheet>
  )
}

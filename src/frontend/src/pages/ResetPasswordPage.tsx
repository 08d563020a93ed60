import { zodResolver } from '@hookform/resolvers/zod'
import {
  requestResetCode,
  resetPassword,
  type CodeWithPassword,
} from '@musarok/domain/accounts/routes'
import { LIMITS } from '@musarok/domain/limits'
import { useMutation } from '@tanstack/react-query'
import { CircleCheck } from 'lucide-react'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { call } from '../api/call'
import { Button } from '../components/Button'
import { CardPage } from '../components/CardPage'
import { TextField } from '../components/Fields'
import { ErrorNotice } from '../components/Notice'
import { CodeStep } from '../features/accounts/CodeStep'
import { useCodeRequest } from '../features/accounts/useCodeRequest'

export default function ResetPasswordPage(): ReactNode {
  const { t } = useTranslation(['accounts', 'common'])
  const request = useCodeRequest(requestResetCode)
  const address = useForm({
    resolver: zodResolver(requestResetCode.body),
    defaultValues: { email: '' },
  })
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPassword.body.omit({ email: true })),
    defaultValues: { code: '', password: '' },
  })
  const reset = useMutation({
    mutationFn: (body: CodeWithPassword) => call(resetPassword, { body }),
  })
  const email = request.sentTo

  if (reset.isSuccess)
    return <CardPage icon={CircleCheck} title={t('reset.done')} lead={t('reset.next')} />

  if (email) {
    return (
      <CodeStep email={email} request={request}>
        <form noValidate onSubmit={handleSubmit((form) => reset.mutate({ ...form, email }))}>
          <TextField control={control} name="code" kind="code" label={t('code.label')} />
          <TextField
            control={control}
            name="password"
            kind="newPassword"
            label={t('reset.newPassword')}
            hint={t('passwordHint', { length: LIMITS.passwordMinLength })}
          />
          <ErrorNotice error={reset.error} />
          <Button type="submit" busy={reset.isPending}>
            {t('reset.finish')}
          </Button>
        </form>
      </CodeStep>
    )
  }

  return (
    <CardPage title={t('common:pages.resetPassword')} lead={t('reset.lead')}>
      <form noValidate onSubmit={address.handleSubmit((form) => request.mutate(form))}>
        <TextField control={address.control} name="email" kind="email" label={t('email')} />
        <ErrorNotice error={request.error} />
        <Button type="submit" busy={request.isPending}>
          {t('code.send')}
        </Button>
      </form>
    </CardPage>
  )
}

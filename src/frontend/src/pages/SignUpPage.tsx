import { zodResolver } from '@hookform/resolvers/zod'
import { requestSignUpCode, signUp } from '@musarok/domain/accounts/routes'
import { LIMITS, TRIAL_DAYS } from '@musarok/domain/limits'
import { PAGES } from '@musarok/domain/website/pages'
import { useMutation } from '@tanstack/react-query'
import { CircleCheck, Gift } from 'lucide-react'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { Trans, useTranslation } from 'react-i18next'
import { call } from '../api/call'
import { Button } from '../components/Button'
import { CardPage, SmallPrint } from '../components/CardPage'
import { Choice, FieldError, TextField } from '../components/Fields'
import { ErrorNotice, Notice } from '../components/Notice'
import { StoreLinks } from '../components/StoreLinks'
import { CodeStep } from '../features/accounts/CodeStep'
import { useCodeRequest } from '../features/accounts/useCodeRequest'

// In a tab of their own, so that what was typed stays.
const LEGAL_LINKS = {
  terms: <a href={PAGES.terms} target="_blank" />,
  privacy: <a href={PAGES.privacy} target="_blank" />,
}

export default function SignUpPage(): ReactNode {
  const { t } = useTranslation(['accounts', 'common'])
  const request = useCodeRequest(requestSignUpCode)
  const { control, register, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(signUp.body.omit({ code: true })),
    defaultValues: { name: '', email: '', password: '', agreesToTerms: false },
  })
  const codeForm = useForm({
    resolver: zodResolver(signUp.body.pick({ code: true })),
    defaultValues: { code: '' },
  })
  const create = useMutation({
    mutationFn: ({ code }: { code: string }) => call(signUp, { body: { ...getValues(), code } }),
  })
  const email = request.sentTo

  if (create.isSuccess) {
    return (
      <CardPage icon={CircleCheck} title={t('signUp.done')} lead={t('signUp.next', { email })}>
        <Notice icon={Gift}>{t('signUp.trial', { days: TRIAL_DAYS })}</Notice>
        <StoreLinks />
      </CardPage>
    )
  }

  if (email) {
    return (
      <CodeStep email={email} request={request}>
        <form noValidate onSubmit={codeForm.handleSubmit((form) => create.mutate(form))}>
          <TextField control={codeForm.control} name="code" kind="code" label={t('code.label')} />
          <ErrorNotice error={create.error} />
          <Button type="submit" busy={create.isPending}>
            {t('signUp.finish')}
          </Button>
        </form>
      </CodeStep>
    )
  }

  return (
    <CardPage title={t('common:pages.signUp')} lead={t('signUp.lead')}>
      <form noValidate onSubmit={handleSubmit((form) => request.mutate(form))}>
        <TextField control={control} name="name" kind="name" label={t('name')} />
        <TextField control={control} name="email" kind="email" label={t('email')} />
        <TextField
          control={control}
          name="password"
          kind="newPassword"
          label={t('password')}
          hint={t('passwordHint', { length: LIMITS.passwordMinLength })}
        />
        <div>
          <Choice type="checkbox" {...register('agreesToTerms')}>
            <Trans t={t} i18nKey="signUp.agree" components={LEGAL_LINKS} />
          </Choice>
          <FieldError code={formState.errors.agreesToTerms?.message} />
        </div>
        <ErrorNotice error={request.error} />
        <Button type="submit" busy={request.isPending}>
          {t('code.send')}
        </Button>
      </form>
      <SmallPrint>{t('signUp.invited')}</SmallPrint>
    </CardPage>
  )
}

import { zodResolver } from '@hookform/resolvers/zod'
import {
  requestResetCode,
  resetPassword,
  type CodeWithPassword,
} from '@musarok/domain/accounts/routes'
import { LIMITS } from '@musarok/domain/limits'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button } from '../components/Button'
import { FormTextField } from '../components/FormTextField'
import { Screen } from '../components/Screen'
import { CodeSent } from '../features/accounts/components/CodeSent'
import { refusalAt } from '../features/accounts/refusalAt'
import { useMailedCode, useRedeemCode } from '../features/accounts/useMailedCode'
import type { ScreenProps } from '../navigation/routes'

const resolver = zodResolver(resetPassword.body.omit({ email: true }))

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation('accounts')
  const { sentTo, request, changeAddress } = useMailedCode(requestResetCode)
  const address = useForm({
    resolver: zodResolver(requestResetCode.body),
    defaultValues: route.params,
  })
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { code: '', password: '' },
  })
  const reset = useRedeemCode(
    (api, body: CodeWithPassword) => api.call(resetPassword, { body }),
    t('password.changed')
  )

  if (!sentTo) {
    const sendCode = address.handleSubmit(({ email }) => request.mutate(email))
    return (
      <Screen
        title={t('reset.title')}
        actions={<Button label={t('code.send')} busy={request.isPending} onPress={sendCode} />}
      >
        <AppText variant="muted">{t('reset.intro')}</AppText>
        <FormTextField
          control={address.control}
          name="email"
          kind="email"
          label={t('email')}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
      </Screen>
    )
  }

  const finish = handleSubmit((form) =>
    reset.mutate({ ...form, email: sentTo }, refusalAt(setError, 'code', 'code_wrong'))
  )
  return (
    <Screen
      title={t('reset.title')}
      onBack={changeAddress}
      actions={<Button label={t('password.change')} busy={reset.isPending} onPress={finish} />}
    >
      <CodeSent email={sentTo} request={request}>
        <FormTextField
          control={control}
          name="code"
          kind="code"
          label={t('code.label')}
          autoFocus
        />
        <FormTextField
          control={control}
          name="password"
          kind="newPassword"
          label={t('password.new')}
          hint={t('password.hint', { length: LIMITS.passwordMinLength })}
          onSubmitEditing={finish}
        />
      </CodeSent>
    </Screen>
  )
}

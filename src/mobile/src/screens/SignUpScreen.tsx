import { zodResolver } from '@hookform/resolvers/zod'
import { requestSignUpCode, signUp } from '@musarok/domain/accounts/routes'
import type { RouteInput } from '@musarok/domain/api/route'
import { LIMITS } from '@musarok/domain/limits'
import { useRef, type ReactNode } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ScrollView } from 'react-native'
import { Field } from '../components/Field'
import { Button } from '../components/Button'
import { FormTextField } from '../components/FormTextField'
import { Column } from '../components/layout'
import { Screen } from '../components/Screen'
import { CheckboxRow } from '../components/ToggleRows'
import { CodeSent } from '../features/accounts/components/CodeSent'
import { LegalLinks } from '../features/accounts/components/LegalLinks'
import { refusalAt } from '../features/accounts/refusalAt'
import { useMailedCode, useRedeemCode } from '../features/accounts/useMailedCode'
import { errorText } from '../i18n/errorText'
import type { ScreenProps } from '../navigation/routes'
import { useLeaveGuard } from '../navigation/useLeaveGuard'

const detailsResolver = zodResolver(signUp.body.omit({ code: true }))
const codeResolver = zodResolver(signUp.body.pick({ code: true }))

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation('accounts')
  const { sentTo, request, changeAddress } = useMailedCode(requestSignUpCode)
  const { control, handleSubmit, getValues, setFocus, formState } = useForm({
    resolver: detailsResolver,
    defaultValues: { name: '', email: route.params.email, password: '', agreesToTerms: false },
  })
  const codeForm = useForm({ resolver: codeResolver, defaultValues: { code: '' } })
  const create = useRedeemCode(
    (api, body: RouteInput<typeof signUp>['body']) => api.call(signUp, { body }),
    t('signUp.done')
  )
  const scroll = useRef<ScrollView>(null)
  const sendCode = () =>
    handleSubmit(
      ({ email }) => request.mutate(email),
      ({ name, email, password }) => {
        // A text field with an error takes the focus. The box cannot, and may be under the keyboard.
        if (!name && !email && !password) scroll.current?.scrollToEnd()
      }
    )()
  const finish = codeForm.handleSubmit(({ code }) =>
    create.mutate({ ...getValues(), code }, refusalAt(codeForm.setError, 'code', 'code_wrong'))
  )
  useLeaveGuard(formState.isDirty)

  if (sentTo) {
    return (
      <Screen
        title={t('signUp.title')}
        onBack={changeAddress}
        actions={<Button label={t('signUp.finish')} busy={create.isPending} onPress={finish} />}
      >
        <CodeSent email={sentTo} request={request}>
          <FormTextField
            control={codeForm.control}
            name="code"
            kind="code"
            label={t('code.label')}
            autoFocus
            onSubmitEditing={finish}
          />
        </CodeSent>
      </Screen>
    )
  }

  return (
    <Screen
      title={t('signUp.title')}
      scrollRef={scroll}
      actions={<Button label={t('code.send')} busy={request.isPending} onPress={sendCode} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('email')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        kind="newPassword"
        label={t('password.label')}
        hint={t('password.hint', { length: LIMITS.passwordMinLength })}
      />
      <Column gap="xs">
        <Controller
          control={control}
          name="agreesToTerms"
          render={({ field, fieldState: { error } }) => (
            <Field hideLabel label={t('signUp.agree')} error={error && errorText(error.message)}>
              <CheckboxRow
                title={t('signUp.agree')}
                subtitle={t('signUp.agreeDetail')}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <LegalLinks />
      </Column>
    </Screen>
  )
}

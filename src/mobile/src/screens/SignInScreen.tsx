import { zodResolver } from '@hookform/resolvers/zod'
import { inviteTokenIn, kakaoOutcomeIn } from '@musarok/domain/accounts/links'
import { signIn } from '@musarok/domain/accounts/routes'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Wordmark } from '../components/Brand'
import { Button } from '../components/Button'
import { FormTextField } from '../components/FormTextField'
import { Column } from '../components/layout'
import { ErrorNotice } from '../components/Notice'
import { Screen } from '../components/Screen'
import { useServiceInfo } from '../features/accounts/api'
import { InviteField } from '../features/accounts/components/InviteField'
import { KakaoButton } from '../features/accounts/components/KakaoButton'
import { LanguageChip } from '../features/accounts/components/LanguageChoice'
import { LegalLinks } from '../features/accounts/components/LegalLinks'
import { QuietLinks } from '../features/accounts/components/QuietLinks'
import { useOpenedLinks } from '../features/accounts/useOpenedLinks'
import { usePendingInvite } from '../features/accounts/usePendingInvite'
import { useSignIn } from '../features/accounts/useSignIn'
import type { ScreenProps } from '../navigation/routes'

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('accounts')
  const hasKakao = useServiceInfo().data?.hasKakao
  const invite = usePendingInvite()
  const [showsInvite, setShowsInvite] = useState(!!invite.token)
  const flow = useSignIn(invite)
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signIn.body),
    values: { email: route.params?.email ?? '', password: '' },
  })
  const submit = handleSubmit((proof) => flow.withPassword(proof))
  const goTo = (screen: 'SignUp' | 'ResetPassword') => () =>
    navigation.navigate(screen, { email: getValues('email') })

  useOpenedLinks((link) => {
    const outcome = kakaoOutcomeIn('app', link)
    if (outcome) flow.finishKakao(outcome)
    if (inviteTokenIn(link)) {
      invite.set(link)
      setShowsInvite(true)
    }
  })

  return (
    <Screen trailing={<LanguageChip />} offline={t('signIn.offline')}>
      <Column centered>
        <Wordmark size={52} />
        <AppText variant="muted" align="center">
          {t('signIn.tagline')}
        </AppText>
      </Column>

      {showsInvite && <InviteField invite={invite} hint={t('invite.signInToAccept')} />}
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
        kind="password"
        label={t('password.label')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={flow.error} />
      <Column gap="sm">
        <Button label={t('signIn.action')} busy={flow.busyWith === 'password'} onPress={submit} />
        {hasKakao && <KakaoButton busy={flow.busyWith === 'kakao'} onPress={flow.beginKakao} />}
        <QuietLinks
          links={[
            { label: t('signUp.title'), onPress: goTo('SignUp') },
            { label: t('reset.title'), onPress: goTo('ResetPassword') },
            !showsInvite && { label: t('invite.have'), onPress: () => setShowsInvite(true) },
          ]}
        />
      </Column>
      <Column gap="none">
        {hasKakao && (
          <AppText variant="caption" align="center">
            {t('signIn.kakaoTerms')}
          </AppText>
        )}
        <LegalLinks />
      </Column>
    </Screen>
  )
}

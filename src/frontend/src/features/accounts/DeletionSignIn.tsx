import { zodResolver } from '@hookform/resolvers/zod'
import type { SignedIn } from '@musarok/domain/accounts/account'
import { kakaoProofOf } from '@musarok/domain/accounts/kakaoProof'
import { kakaoOutcomeIn } from '@musarok/domain/accounts/links'
import { signIn, signInToDelete, startKakao } from '@musarok/domain/accounts/routes'
import { KAKAO_COLORS, KAKAO_SYMBOL } from '@musarok/domain/brand'
import { PAGES } from '@musarok/domain/website/pages'
import { useMutation } from '@tanstack/react-query'
import { useEffect, type CSSProperties, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { call } from '../../api/call'
import { useServiceInfo } from '../../api/serviceInfo'
import { Button, LinkButton } from '../../components/Button'
import { CardPage } from '../../components/CardPage'
import { TextField } from '../../components/Fields'
import { ErrorNotice, Notice } from '../../components/Notice'

const SECRET_KEY = 'musarok.kakao'
const KAKAO_LOOK: CSSProperties = Object.fromEntries(
  Object.entries(KAKAO_COLORS).map(([role, color]) => [`--${role}`, color])
)

/** Held in memory only. The password is kept so that it is typed once. */
export type DeletionSession = SignedIn & { password?: string }

async function visitKakao(): Promise<undefined> {
  const { url, secret } = await call(startKakao, { body: { starter: 'website' } })
  sessionStorage.setItem(SECRET_KEY, secret)
  location.assign(url)
}

interface Props {
  onSignedIn(session: DeletionSession): void
}

export function DeletionSignIn({ onSignedIn }: Props): ReactNode {
  const { t } = useTranslation(['accounts', 'common'])
  const hasKakao = useServiceInfo().data?.hasKakao
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signIn.body),
    defaultValues: { email: '', password: '' },
  })
  const {
    mutate: attempt,
    isPending,
    error,
  } = useMutation({
    mutationFn: (run: () => Promise<DeletionSession | undefined>) => run(),
    onSuccess: (session) => session && onSignedIn(session),
  })
  const submit = handleSubmit((body) =>
    attempt(async () => ({ ...(await call(signInToDelete, { body })), password: body.password }))
  )

  useEffect(() => {
    const outcome = kakaoOutcomeIn('website', location.pathname + location.hash)
    if (!outcome) return
    history.replaceState(null, '', location.pathname)
    attempt(() =>
      call(signInToDelete, { body: kakaoProofOf(outcome, sessionStorage.getItem(SECRET_KEY)) })
    )
  }, [attempt])

  return (
    <CardPage title={t('common:pages.deleteAccount')} lead={t('deletion.signInFirst')}>
      <Notice>{t('deletion.summary')}</Notice>
      <form noValidate onSubmit={submit}>
        <TextField control={control} name="email" kind="email" label={t('email')} />
        <TextField control={control} name="password" kind="password" label={t('password')} />
        <ErrorNotice error={error} />
        <Button type="submit" busy={isPending}>
          {t('deletion.signIn')}
        </Button>
      </form>
      {hasKakao && (
        <Button style={KAKAO_LOOK} onClick={() => attempt(visitKakao)}>
          <svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
            <path d={KAKAO_SYMBOL} fill="currentColor" />
          </svg>
          {t('deletion.kakao')}
        </Button>
      )}
      <LinkButton compact variant="plain" href={PAGES.resetPassword}>
        {t('deletion.forgot')}
      </LinkButton>
    </CardPage>
  )
}

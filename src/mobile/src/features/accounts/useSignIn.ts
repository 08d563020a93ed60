import type { SignedIn } from '@musarok/domain/accounts/account'
import type { KakaoOutcome } from '@musarok/domain/accounts/links'
import { kakaoProofOf } from '@musarok/domain/accounts/kakaoProof'
import {
  signIn,
  signInWithKakao,
  startKakao,
  type PasswordProof,
} from '@musarok/domain/accounts/routes'
import { useMutation } from '@tanstack/react-query'
import { useDevice } from '../../device/context'
import { useApi, useSessionActions, useSignOutReason } from '../session/hooks'
import type { PendingInvite } from './usePendingInvite'

const KAKAO_SECRET_KEY = 'kakao.secret'

type Way = 'password' | 'kakao'

interface SignInFlow {
  withPassword(proof: PasswordProof): void
  /** Opens Kakao's page in the browser, which comes back as a link for `finishKakao`. */
  beginKakao(): void
  finishKakao(outcome: KakaoOutcome): void
  busyWith: Way | undefined
  /** Why the last try failed, or before any try, why the last session ended. */
  error: unknown
}

export function useSignIn(pending: PendingInvite): SignInFlow {
  const api = useApi()
  const session = useSessionActions()
  const signOutReason = useSignOutReason()
  const { links, secrets } = useDevice()
  const attempt = useMutation({
    mutationFn: ({ run }: { way: Way; run(): Promise<void> }) => run(),
  })
  const invite = pending.token || undefined

  async function enter(signedIn: SignedIn): Promise<void> {
    pending.set('')
    await session.signIn(signedIn)
  }

  async function visitKakao(): Promise<void> {
    const { url, secret } = await api.call(startKakao, { body: { starter: 'app' } })
    // The system may end the app while the browser is in front.
    await secrets.set(KAKAO_SECRET_KEY, secret)
    await links.open(url)
  }

  async function returnFromKakao(outcome: KakaoOutcome): Promise<void> {
    const proof = kakaoProofOf(outcome, await secrets.get(KAKAO_SECRET_KEY))
    await enter(await api.call(signInWithKakao, { body: { ...proof, invite } }))
    await secrets.remove(KAKAO_SECRET_KEY)
  }

  return {
    withPassword: (proof) =>
      attempt.mutate({
        way: 'password',
        run: () => api.call(signIn, { body: { ...proof, invite } }).then(enter),
      }),
    beginKakao: () => attempt.mutate({ way: 'kakao', run: visitKakao }),
    finishKakao: (outcome) => attempt.mutate({ way: 'kakao', run: () => returnFromKakao(outcome) }),
    busyWith: attempt.isPending ? attempt.variables.way : undefined,
    error: attempt.isIdle ? signOutReason : attempt.error,
  }
}

import { kakaoCallback } from '@musarok/domain/accounts/routes'
import { Refusal } from '@musarok/domain/api/errors'
import { emailSchema, nameSchema } from '@musarok/domain/text'
import { z } from 'zod'
import type { Settings } from '../../../settings'

const TIMEOUT_MS = 10_000
const CODE_SPENT = 'KOE320'
const NOT_LINKED = -101

const failureSchema = z.object({ error_code: z.string(), code: z.number() }).partial()
const tokenSchema = z.object({ access_token: z.string() })
// Only the id is certain. A user can withhold the rest.
const userSchema = z.object({
  id: z.string().regex(/^\d+$/),
  kakao_account: z
    .object({
      profile: z.object({ nickname: nameSchema }).optional().catch(undefined),
      email: emailSchema.optional().catch(undefined),
      is_email_verified: z.boolean().optional(),
    })
    .optional(),
})

export interface KakaoUser {
  kakaoId: string
  name: string | null
  email: string | null
}

interface KakaoClient {
  consentUrl(state: string): string
  /** Spends an authorisation code. Kakao's tokens are not kept. */
  identify(code: string): Promise<KakaoUser>
  unlink(kakaoId: string): Promise<void>
}

/** Holds Kakao's error code alone, because its description echoes the authorisation code. */
class KakaoFailure extends Error {
  constructor(readonly code: string | number) {
    super(`Kakao answered ${code}`)
  }
}

async function ask(
  url: URL,
  { form, authorization }: { form?: Record<string, string>; authorization?: string }
): Promise<unknown> {
  const response = await fetch(url, {
    method: form ? 'POST' : 'GET',
    headers: authorization ? { authorization } : {},
    body: form && new URLSearchParams(form),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  })
  const text = await response.text()
  if (response.status >= 500) throw new KakaoFailure(response.status)
  // An id has 64 bits, which a JavaScript number would round.
  const answer: unknown = JSON.parse(text.replace(/("id"\s*:\s*)(\d+)/g, '$1"$2"'))
  if (response.ok) return answer
  const failure = failureSchema.parse(answer)
  throw new KakaoFailure(failure.error_code ?? failure.code ?? response.status)
}

const isFailure = (error: unknown, code: string | number): boolean =>
  error instanceof KakaoFailure && error.code === code

export function kakaoClient(settings: Settings): KakaoClient {
  const { KAKAO_CLIENT_ID, KAKAO_CLIENT_SECRET, KAKAO_ADMIN_KEY, KAKAO_AUTH_URL, KAKAO_API_URL } =
    settings
  if (!KAKAO_CLIENT_ID || !KAKAO_CLIENT_SECRET) throw new Refusal('kakao_unavailable')
  const app = { client_id: KAKAO_CLIENT_ID, redirect_uri: settings.PUBLIC_URL + kakaoCallback.path }

  return {
    consentUrl(state) {
      const query = new URLSearchParams({ ...app, response_type: 'code', state })
      return new URL(`/oauth/authorize?${query}`, KAKAO_AUTH_URL).href
    },

    async identify(code) {
      const form = {
        ...app,
        client_secret: KAKAO_CLIENT_SECRET,
        grant_type: 'authorization_code',
        code,
      }
      const grant = await ask(new URL('/oauth/token', KAKAO_AUTH_URL), { form }).catch(
        (error: unknown) => {
          throw isFailure(error, CODE_SPENT) ? new Refusal('kakao_replayed') : error
        }
      )
      const authorization = `Bearer ${tokenSchema.parse(grant).access_token}`
      const { id, kakao_account: account } = userSchema.parse(
        await ask(new URL('/v2/user/me', KAKAO_API_URL), { authorization })
      )
      return {
        kakaoId: id,
        name: account?.profile?.nickname ?? null,
        email: (account?.is_email_verified && account.email) || null,
      }
    },

    async unlink(kakaoId) {
      await ask(new URL('/v1/user/unlink', KAKAO_API_URL), {
        authorization: `KakaoAK ${KAKAO_ADMIN_KEY}`,
        form: { target_id_type: 'user_id', target_id: kakaoId },
      }).catch((error: unknown) => {
        if (!isFailure(error, NOT_LINKED)) throw error
      })
    },
  }
}

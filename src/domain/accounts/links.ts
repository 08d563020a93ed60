import { z } from 'zod'
import { LINK_SCHEME } from '../brand'
import { LIMITS } from '../limits'
import { PAGES } from '../website/pages'

// Links are read by pattern, because React Native's `URL` misreads custom schemes.

/** The token of an invite link of either scheme, also from a whole message around the link. */
export function inviteTokenIn(text: string): string | undefined {
  return /\/invite\/([\w-]+)/i.exec(text)?.[1]
}

/** An invite as people paste it: its link, or its code with any spaces. */
export const pastedInviteSchema = z
  .string()
  .overwrite((pasted) => inviteTokenIn(pasted) ?? pasted.replace(/[\s\p{Cf}\p{Cc}]/gu, ''))
  .min(1, 'invite_required')
  .max(LIMITS.tokenLength, 'invite_unknown')

export const kakaoStarterSchema = z.enum(['app', 'website'])
export type KakaoStarter = z.infer<typeof kakaoStarterSchema>

/** How a visit to Kakao ended. `error` is an error code. */
export type KakaoOutcome = { ticket: string } | { error: string }

const KAKAO_RETURNS: Record<KakaoStarter, string> = {
  app: `${LINK_SCHEME}://auth/kakao?`,
  // A fragment reaches no proxy's log.
  website: `${PAGES.deleteAccount}#`,
}

export function kakaoReturnLink(starter: KakaoStarter, outcome: KakaoOutcome): string {
  const result = 'ticket' in outcome ? `ticket=${outcome.ticket}` : `error=${outcome.error}`
  return KAKAO_RETURNS[starter] + result
}

export function kakaoOutcomeIn(starter: KakaoStarter, link: string): KakaoOutcome | undefined {
  if (!link.startsWith(KAKAO_RETURNS[starter])) return undefined
  const [, name, value] = /[?#](ticket|error)=([\w-]+)/.exec(link) ?? []
  if (!value) return undefined
  return name === 'ticket' ? { ticket: value } : { error: value }
}

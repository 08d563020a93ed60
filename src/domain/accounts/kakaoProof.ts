import { isErrorCode, Refusal } from '../api/errors'
import type { KakaoOutcome } from './links'
import type { KakaoProof } from './routes'

/** What to send for a session after a visit to Kakao. Throws the reason when there is nothing. */
export function kakaoProofOf(outcome: KakaoOutcome, secret: string | null | undefined): KakaoProof {
  if ('error' in outcome)
    throw new Refusal(isErrorCode(outcome.error) ? outcome.error : 'kakao_failed')
  if (!secret) throw new Refusal('kakao_replayed')
  return { ticket: outcome.ticket, secret }
}

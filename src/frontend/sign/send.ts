import type { RefusalBody } from '@musarok/domain/api/schemas'
import { signProblemOf, type SignEnding, type SignProblem } from '@musarok/domain/signing/languages'
import type { SigningOutcome } from '@musarok/domain/signing/routes'
import type { PageSignature } from '@musarok/domain/signing/submission'

const PATIENCE_MS = 20_000

const ENDINGS: Record<string, SignEnding> = {
  signing_closed: 'closed',
  signing_expired: 'expired',
  not_found: 'unknown',
}

type Answer = { outcome: SigningOutcome | SignEnding } | { problem: SignProblem }

export async function send(signature: PageSignature): Promise<Answer> {
  const patience = new AbortController()
  setTimeout(() => patience.abort(), PATIENCE_MS)
  try {
    const response = await fetch(location.pathname, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(signature),
      signal: patience.signal,
    })
    if (response.ok) return (await response.json()) as Answer
    const { code } = (await response.json()) as RefusalBody
    const outcome = ENDINGS[code]
    return outcome ? { outcome } : { problem: signProblemOf(code) }
  } catch {
    return { problem: 'unreachable' }
  }
}

import { Refusal } from '@musarok/domain/api/errors'
import type { Consent } from '@musarok/domain/recipients/recipient'
import { audit } from '../../platform/audit'
import type { Platform } from '../../platform/platform'
import { throttle } from '../../platform/throttle'
import { randomToken } from '../../platform/tokens'
import { cancelWaitingMail } from './queue'

type TokenColumn = 'confirmToken' | 'unsubscribeToken'

interface Visit {
  token: string
  /** It counts only when the token is bad. */
  address: string
}

async function followLink(
  platform: Platform,
  { token, address }: Visit,
  columns: TokenColumn[]
): Promise<Consent> {
  const consent = await platform.db
    .selectFrom('recipients')
    .innerJoin('organizations as o', 'o.id', 'recipients.orgId')
    .select(['email', 'status', 'cadence', 'o.name as organizationName'])
    .where((eb) => eb.or(columns.map((column) => eb(column, '=', token))))
    .executeTakeFirst()
  if (consent) return consent
  await throttle(platform, 'badTokensPerAddress', address)
  throw new Refusal('consent_link_unknown')
}

export function readConsent(platform: Platform, visit: Visit): Promise<Consent> {
  return followLink(platform, visit, ['confirmToken', 'unsubscribeToken'])
}

/** The recipient's own answer. A repeat changes nothing, and it works whatever the subscription. */
export async function answerConsent(
  platform: Platform,
  visit: Visit,
  status: 'confirmed' | 'revoked'
): Promise<Consent> {
  const column = status === 'confirmed' ? 'confirmToken' : 'unsubscribeToken'
  const at = platform.now()
  await platform.db.transaction().execute(async (trx) => {
    const changed = await trx
      .updateTable('recipients')
      // No link from before a refusal can undo it.
      .set({ status, ...(status === 'revoked' && { confirmToken: randomToken(128) }) })
      .where(column, '=', visit.token)
      .where('status', '!=', status)
      .returning(['id', 'orgId'])
      .executeTakeFirst()
    if (!changed) return
    const { id: recipientId, orgId } = changed
    await cancelWaitingMail(trx, recipientId, at)
    const action = `recipient.${status}` as const
    await audit(trx, { action, at, orgId, actorId: null, details: { recipientId } })
  })
  return followLink(platform, visit, [column])
}

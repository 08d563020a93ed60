import { randomUUID } from 'node:crypto'
import { Refusal } from '@musarok/domain/api/errors'
import { routePath, type RouteOutput } from '@musarok/domain/api/route'
import { LIMITS } from '@musarok/domain/limits'
import {
  getSignPage,
  type listSessionSignatures,
  type openSignSession,
  type SessionState,
} from '@musarok/domain/signing/routes'
import type { SubscriptionStatus } from '@musarok/domain/subscription/status'
import { addSeconds, differenceInSeconds } from 'date-fns'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import { lookUp } from '../../platform/database/lookUp'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { randomToken } from '../../platform/tokens'
import type { Services } from '../../services'
import { lockDocument, lockOpenDocument } from '../documents/access'
import { signaturesJson } from './json'

/** An expired subscription makes records read-only, so it closes signing too. */
export function stateAt(
  session: { open: boolean; expiresAt: Date },
  subStatus: SubscriptionStatus,
  now: Date
): SessionState {
  if (!session.open || subStatus === 'expired') return 'closed'
  return now < session.expiresAt ? 'open' : 'expired'
}

/** Each member gets a token of their own, which ends with their access to the document. */
export async function openSigning(
  services: Services,
  member: Member,
  documentId: string
): Promise<RouteOutput<typeof openSignSession>> {
  const at = services.now()
  const { id, token, expiresAt } = await services.db.transaction().execute(async (trx) => {
    const { orgId } = await lockOpenDocument(trx, member, documentId)
    const current = await trx
      .selectFrom('signSessions')
      .selectAll()
      .where(({ and }) => and({ documentId, openedBy: member.id, open: true }))
      .where('expiresAt', '>', at)
      .executeTakeFirst()
    if (current) return current

    const session = {
      id: randomUUID(),
      documentId,
      openedBy: member.id,
      token: randomToken(128),
      expiresAt: addSeconds(at, LIMITS.signSessionSeconds),
    }
    await trx.insertInto('signSessions').values(session).execute()
    const details = { sessionId: session.id }
    await audit(trx, {
      action: 'signing.opened',
      at,
      orgId,
      actorId: member.id,
      documentId,
      details,
    })
    return session
  })
  const url = services.settings.PUBLIC_URL + routePath(getSignPage, { token })
  return { id, url, expiresAt: expiresAt.toISOString() }
}

/** One statement, because every phone that shows a QR code polls it. */
const findSigning = lookUp('uuid', (db, id) =>
  db
    .selectFrom('signSessions')
    .innerJoin('documents as d', 'd.id', 'signSessions.documentId')
    .select(['open', 'expiresAt', 'd.siteId', 'd.revision', signaturesJson.as('signatures')])
    .where('signSessions.id', '=', id)
)

export async function readSigning(
  platform: Platform,
  member: Member,
  id: string
): Promise<RouteOutput<typeof listSessionSignatures>> {
  const session = await findSigning(platform.db, id)
  if (!session) throw new Refusal('not_found')
  requireSite(member, session.siteId)

  const now = platform.now()
  const state = stateAt(session, member.subStatus, now)
  const secondsLeft = state === 'open' ? differenceInSeconds(session.expiresAt, now) : 0
  return { state, secondsLeft, revision: session.revision, signatures: session.signatures }
}

/** Ends every member's QR code of a locked document. */
export async function closeSessions(trx: Trx, documentId: string): Promise<void> {
  await trx
    .updateTable('signSessions')
    .set({ open: false })
    .where(({ and }) => and({ documentId, open: true }))
    .execute()
}

/** Under the document's lock, so that no signature arrives after the answer. */
export async function closeSigning(platform: Platform, member: Member, id: string): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    const { documentId } = await trx
      .selectFrom('signSessions')
      .select('documentId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    const { orgId } = await lockDocument(trx, member, documentId)
    // A late repeat must not close a session that was opened since.
    if (!(await findSigning(trx, id))?.open) return
    await closeSessions(trx, documentId)
    await audit(trx, {
      action: 'signing.closed',
      at: platform.now(),
      orgId,
      actorId: member.id,
      documentId,
      details: { sessionId: id },
    })
  })
}

import { Refusal } from '@musarok/domain/api/errors'
import type { SignPageData } from '@musarok/domain/signing/page'
import type { SessionState, SigningOutcome } from '@musarok/domain/signing/routes'
import type { PageSignature } from '@musarok/domain/signing/submission'
import { publicTopic } from '@musarok/domain/signing/topic'
import { statusAt } from '@musarok/domain/subscription/status'
import { sql } from 'kysely'
import type { Database, Trx } from '../../platform/database/database'
import { lookUp } from '../../platform/database/lookUp'
import type { Platform } from '../../platform/platform'
import { throttle } from '../../platform/throttle'
import { sha256 } from '../../platform/tokens'
import { lockDocumentRow } from '../documents/access'
import { drawSubmission, isRecorded, recordSignature } from './record'
import { stateAt } from './sessions'
import { inTurn } from './turns'

/** Who follows a link. The address counts only when the token is bad. */
interface Visit {
  token: string
  address: string
}

interface LinkedSession {
  id: string
  documentId: string
  state: SessionState
}

/** Otherwise a manager who has lost the site could go on adding signatures through their link. */
const isOpen = sql<boolean>`s.open and (
  exists (select from sites where id = d.site_id and manager_id = s.opened_by)
  or exists (select from users where id = s.opened_by and org_id = d.org_id and role = 'supervisor')
)`

const findByToken = lookUp('text', (db, token) =>
  db
    .selectFrom('signSessions as s')
    .innerJoin('documents as d', 'd.id', 's.documentId')
    .innerJoin('organizations as o', 'o.id', 'd.orgId')
    .select(['s.id', 's.documentId', 's.expiresAt', 'o.subStatus', 'o.accessEndsAt'])
    .select(isOpen.as('open'))
    .where('s.token', '=', token)
)

async function findSession(
  db: Database,
  token: string,
  now: Date
): Promise<LinkedSession | undefined> {
  const session = await findByToken(db, token)
  return session && { ...session, state: stateAt(session, statusAt(session, now), now) }
}

export async function readSignPageData(platform: Platform, visit: Visit): Promise<SignPageData> {
  const session = await followLink(platform, visit)
  if (session?.state !== 'open') return { state: session?.state ?? 'unknown' }

  const { fields, ...occasion } = await platform.db
    .selectFrom('documents as d')
    .innerJoin('sites', 'sites.id', 'd.siteId')
    .select(['sites.name as siteName', 'd.date', 'd.type', 'd.fields'])
    .where('d.id', '=', session.documentId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
  return { state: 'open', occasion: { ...occasion, topic: publicTopic(fields) } }
}

async function followLink(platform: Platform, visit: Visit): Promise<LinkedSession | undefined> {
  const session = await findSession(platform.db, visit.token, platform.now())
  if (!session) await throttle(platform, 'badTokensPerAddress', visit.address)
  return session
}

export async function signByLink(
  platform: Platform,
  visit: Visit,
  { browserId, ...submission }: PageSignature
): Promise<SigningOutcome> {
  const at = platform.now()
  const linked = await followLink(platform, visit)
  if (!linked) throw new Refusal('not_found')
  await inTurn(linked.id, () => throttle(platform, 'submissionsPerSignSession', linked.id))
  const { documentId } = linked
  const drawn = drawSubmission(submission)

  async function record(trx: Trx): Promise<SigningOutcome> {
    const document = await lockDocumentRow(trx, documentId)
    // Read again, because Finalize or Close signing may have held the lock meanwhile.
    const session = await findSession(trx, visit.token, at)
    if (!document || !session) throw new Refusal('not_found')
    if (await isRecorded(trx, document.id, drawn.id)) return 'signed'
    if (session.state !== 'open') throw new Refusal(`signing_${session.state}`)

    const browserKey = sha256(document.orgId + browserId + drawn.nameKey)
    const arrival = { ...drawn, method: 'qr', browserKey, signedAt: at } as const
    return recordSignature(trx, document, arrival, { at, actorId: null })
  }
  return inTurn(documentId, () => platform.db.transaction().execute(record))
}

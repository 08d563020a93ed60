import { randomInt } from 'node:crypto'
import type { CodeWithPassword } from '@musarok/domain/accounts/routes'
import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { hash } from '@node-rs/argon2'
import { addSeconds } from 'date-fns'
import type { Trx } from '../../platform/database/database'
import type { CodePurpose } from '../../platform/database/tables/accounts'
import type { Job } from '../../platform/jobs'
import { deliver } from '../../platform/mail/deliver'
import type { Platform } from '../../platform/platform'
import { resetThrottle, throttle } from '../../platform/throttle'
import { sha256 } from '../../platform/tokens'
import type { Services } from '../../services'
import { codeMail, otherWayMail, type CodeRequest } from './codeMails'
import { emailSubject, findUser } from './signIn'

export const mailCodeJob: Job<CodeRequest> = {
  name: 'mail-code',
  // Someone is waiting, so tries are close together, for about half an hour.
  queue: { retryDelay: 1, retryDelayMax: 60, retryLimit: 35, deleteAfterSeconds: 3600 },
  work: { localConcurrency: 2, burstWhenBatchFull: true },
}

/** An IPv6 subscriber is free to choose the second half of their address. */
const networkOf = (ip: string): string =>
  ip.includes('.') ? ip : ip.replace(/::.*/, '').split(':', 4).join(':')

/** Does the same work for every address. Only the mail tells whether it has an account. */
export async function requestCode(
  platform: Platform,
  request: CodeRequest,
  ip: string
): Promise<void> {
  const network = networkOf(ip)
  const asker = `${request.email} ${network}`
  await throttle(platform, 'codesPerNetwork', network)
  await throttle(platform, 'codesPerAsker', asker)
  await throttle(platform, 'dailyCodesPerAsker', asker)
  await throttle(platform, 'dailyCodesPerAccount', request.email)
  await platform.jobs.send(platform.db, mailCodeJob, request)
}

/** The code is made here, so that no job holds one and a late mail still has a fresh one. */
export async function mailCode(services: Services, request: CodeRequest): Promise<void> {
  const { db, mailer, settings } = services
  const { email, purpose } = request
  const hasAccount = !!(await findUser(db, emailSubject(email)))
  if (hasAccount !== (purpose === 'reset')) {
    await deliver(mailer, otherWayMail(request, settings.PUBLIC_URL))
    return
  }

  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0')
  const issued = { email, purpose, codeHash: sha256(code) }
  const expiresAt = addSeconds(services.now(), LIMITS.codeSeconds)
  // Earlier codes stay valid: mail arrives out of order, and a stranger can ask for one too.
  await db
    .insertInto('mailedCodes')
    .values({ ...issued, expiresAt })
    .execute()
  try {
    await deliver(mailer, codeMail(request, code))
  } catch (error) {
    // Otherwise each retry would add one more code for a guess to hit.
    await db
      .deleteFrom('mailedCodes')
      .where(({ and }) => and(issued))
      .execute()
    throw error
  }
}

/** Checks a code, and spends it in the transaction in which `apply` stores the password. */
export async function redeemCode(
  platform: Platform,
  purpose: CodePurpose,
  { email, code, password }: CodeWithPassword,
  apply: (trx: Trx, passwordHash: string) => Promise<unknown>
): Promise<void> {
  function requireMatch(codes: { codeHash: string }[]): void {
    if (!codes.some(({ codeHash }) => codeHash === sha256(code))) throw new Refusal('code_wrong')
  }

  await throttle(platform, 'codeTriesPerAccount', email)
  const live = await platform.db
    .updateTable('mailedCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where(({ and }) => and({ email, purpose }))
    .where('expiresAt', '>', platform.now())
    .where('tries', '<', LIMITS.codeTries)
    .returning('codeHash')
    .execute()
  requireMatch(live)

  const passwordHash = await hash(password)
  await platform.db.transaction().execute(async (trx) => {
    const spent = await trx
      .deleteFrom('mailedCodes')
      .where(({ and }) => and({ email, purpose }))
      .returning('codeHash')
      .execute()
    requireMatch(spent)
    await apply(trx, passwordHash)
  })
  // Wrong passwords from before must not lock out someone who has just proved the address.
  await resetThrottle(platform, 'passwordTriesPerAccount', email)
}

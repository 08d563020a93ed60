import { LIMITS } from '@musarok/domain/limits'
import { subSeconds } from 'date-fns'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'

export const cleanUpJob: Job = { name: 'clean-up-accounts', cron: '17 * * * *' }

/** Each of these is already refused when read. This only frees the rows. */
export async function cleanUp(platform: Platform): Promise<void> {
  const { db } = platform
  const now = platform.now()
  const idleSince = subSeconds(now, LIMITS.sessionIdleSeconds)
  await db.deleteFrom('sessions').where('usedAt', '<', idleSince).execute()
  await db.deleteFrom('mailedCodes').where('expiresAt', '<', now).execute()
  await db.deleteFrom('kakaoTickets').where('expiresAt', '<', now).execute()
  await db.deleteFrom('rateCounters').where('resetsAt', '<', now).execute()
}

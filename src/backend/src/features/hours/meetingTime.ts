import { audit } from '../../platform/audit'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { lockAsSupervisor } from '../organizations/lock'

export interface HoursSettings {
  organizationName: string
  timeZone: string
  countsMeetingTime: boolean
}

export function readHoursSettings(db: Database, orgId: string): Promise<HoursSettings> {
  return db
    .selectFrom('organizations')
    .select(['name as organizationName', 'timeZone', 'countsMeetingTime'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow()
}

/** The audit event is the record of who confirmed that the leaders are qualified, and when. */
export async function countMeetingTime(
  platform: Platform,
  member: Member,
  countsMeetingTime: boolean
): Promise<void> {
  const { id: actorId, orgId } = member
  await platform.db.transaction().execute(async (trx) => {
    const before = await lockAsSupervisor(trx, member)
    if (before.countsMeetingTime === countsMeetingTime) return
    await trx
      .updateTable('organizations')
      .set({ countsMeetingTime })
      .where('id', '=', orgId)
      .execute()
    const action = countsMeetingTime ? 'hours.meetings_counted' : 'hours.meetings_uncounted'
    await audit(trx, { action, at: platform.now(), orgId, actorId })
  })
}

import { Refusal } from '@musarok/domain/api/errors'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { Actor } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { dissolveOrganization } from '../organizations/dissolve'
import { lockAsSupervisor } from '../organizations/lock'
import { kakaoIdOf, unlinkKakaoJob } from './kakao/unlink'
import { confirmPassword } from './passwords'

/** Sessions go with the user. Their sites lose their manager, and keep their documents. */
export async function eraseUser(platform: Platform, trx: Trx, userId: string): Promise<void> {
  const { orgId, authSubject } = await trx
    .deleteFrom('users')
    .where('id', '=', userId)
    // The role may have been handed to this user since their request began.
    .where('role', '=', 'manager')
    .returning(['orgId', 'authSubject'])
    .executeTakeFirstOrThrow(() => new Refusal('supervisor_must_hand_over'))
  const kakaoId = kakaoIdOf(authSubject)
  if (kakaoId) await platform.jobs.send(trx, unlinkKakaoJob, { kakaoId })
  await audit(trx, { action: 'account.deleted', at: platform.now(), orgId, actorId: userId })
}

export async function deleteOwnAccount(
  platform: Platform,
  actor: Actor,
  { password, organizationName }: { password?: string; organizationName?: string }
): Promise<void> {
  await confirmPassword(platform, actor, password)
  await platform.db.transaction().execute(async (trx) => {
    if (organizationName && 'orgId' in actor) {
      const organization = await lockAsSupervisor(trx, actor)
      await dissolveOrganization(platform, trx, organization, {
        actorId: actor.id,
        organizationName,
      })
    }
    await eraseUser(platform, trx, actor.id)
  })
}

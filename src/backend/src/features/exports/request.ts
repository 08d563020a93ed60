import { Refusal } from '@musarok/domain/api/errors'
import type { Archive } from '@musarok/domain/exports/archive'
import type { ArchiveRow } from '../../platform/database/tables/exports'
import { audit } from '../../platform/audit'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { throttle } from '../../platform/throttle'
import { jobOf } from './jobs'
import { readArchive } from './read'
import { documentsIn, keptUntil } from './scope'

type Order = Pick<ArchiveRow, 'id' | 'language' | 'siteId' | 'period'>

export async function requestArchive(
  platform: Platform,
  member: Member,
  order: Order
): Promise<Archive> {
  const { id, siteId, period, language } = order
  const { orgId } = member
  if (siteId) requireSite(member, siteId)

  const { all, final } = await documentsIn(platform.db, { orgId, siteId, period })
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere('status', '=', 'final').as('final'),
    ])
    .executeTakeFirstOrThrow()
  if (siteId && final === 0) throw new Refusal('export_empty')
  await throttle(platform, siteId ? 'packsPerUser' : 'fullExportsPerUser', member.id)

  const at = platform.now()
  await platform.db.transaction().execute(async (trx) => {
    const isNew = await trx
      .insertInto('archives')
      .values({
        ...order,
        orgId,
        total: siteId ? final : all,
        drafts: all - final,
        requestedAt: at,
        expiresAt: keptUntil(at),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
    if (!isNew) return

    await trx
      .updateTable('archives')
      .set({ expiresAt: at })
      .where('id', '<>', id)
      .where('orgId', '=', orgId)
      .where('siteId', 'is not distinct from', siteId)
      .where('period', 'is not distinct from', period)
      .where('language', '=', language)
      .execute()
    await audit(trx, {
      action: siteId ? 'export.pack_requested' : 'export.everything_requested',
      at,
      orgId,
      actorId: member.id,
      details: { archiveId: id, ...(siteId && { siteId, ...period }) },
    })
    await platform.jobs.send(trx, jobOf(order), { archiveId: id, part: 1 })
  })
  return readArchive(platform, member, id)
}

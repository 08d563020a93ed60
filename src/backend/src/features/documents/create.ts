import type { ParsedInput } from '@musarok/domain/api/route'
import type { createDocument } from '@musarok/domain/documents/routes'
import { audit } from '../../platform/audit'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'

/** Does nothing when the id is taken or was deleted; reading it back then gives the answer. */
export async function createDraft(
  platform: Platform,
  member: Member,
  draft: ParsedInput<typeof createDocument>['body']
): Promise<void> {
  requireSite(member, draft.siteId)
  const { orgId } = member
  const now = platform.now()

  await platform.db.transaction().execute(async (trx) => {
    // Holding the counter's row keeps numbers free of gaps when a request is repeated.
    const { last } = await trx
      .insertInto('documentNumbers')
      .values({ orgId, last: 0 })
      .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ orgId }))
      .returning('last')
      .executeTakeFirstOrThrow()
    const known = await trx
      .selectFrom('documents')
      .select('id')
      .where('id', '=', draft.id)
      .unionAll(
        trx.selectFrom('tombstones').select('documentId as id').where('documentId', '=', draft.id)
      )
      .executeTakeFirst()
    if (known) return

    const number = last + 1
    await trx
      .updateTable('documentNumbers')
      .set({ last: number })
      .where('orgId', '=', orgId)
      .execute()
    await trx
      .insertInto('documents')
      .values({
        ...draft,
        orgId,
        number,
        createdBy: member.id,
        authorName: member.name,
        createdAt: new Date(draft.createdAt),
        receivedAt: now,
        updatedAt: now,
      })
      .execute()
    await audit(trx, {
      action: 'document.created',
      at: now,
      orgId,
      actorId: member.id,
      documentId: draft.id,
    })
  })
}

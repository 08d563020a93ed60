import { Refusal } from '@musarok/domain/api/errors'
import type { ParsedInput } from '@musarok/domain/api/route'
import { differingKeys, pickContent, type ContentKey } from '@musarok/domain/documents/content'
import type { Conflict, editDocument } from '@musarok/domain/documents/routes'
import type { FieldMarks } from '../../platform/database/tables/documents'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { moveCrew } from '../signing/crew'
import { lockDocument } from './access'
import { contentColumns, recordChange } from './update'

export async function applyEdit(
  platform: Platform,
  member: Member,
  id: string,
  { editId, baseRevision, changes }: ParsedInput<typeof editDocument>['body']
): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    const document = await lockDocument(trx, member, id)
    // First, so that a repeat is still done after a later edit or Finalize. A refusal rolls it back.
    const isNew = await trx
      .insertInto('appliedEdits')
      .values({ documentId: id, id: editId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
    if (!isNew) return
    if (document.status === 'final') throw new Refusal('document_final')
    if (changes.siteId) requireSite(member, changes.siteId)

    const keys = differingKeys(document, changes)
    if (keys.length === 0) return
    const clashing = keys.filter((key) => clashes(document.fieldMarks, key, baseRevision))
    if (clashing.length > 0) {
      const theirs = pickContent(document, clashing)
      throw new Refusal('edit_conflict', { revision: document.revision, theirs } satisfies Conflict)
    }

    await recordChange(
      trx,
      document,
      {
        action: 'document.edited',
        at: platform.now(),
        actorId: member.id,
        details: { fields: keys },
      },
      contentColumns(document, changes, { keys, byPerson: true })
    )
    if (changes.siteId && keys.includes('siteId')) await moveCrew(trx, document, changes.siteId)
  })
}

/**
 * Typed text replaces the AI's, just as if it had arrived first. Hazard rows are the exception,
 * because one typed row would wipe out a whole list that the person has never seen.
 */
function clashes(marks: FieldMarks, key: ContentKey, baseRevision: number): boolean {
  const mark = marks[key]
  return !!mark && mark.revision > baseRevision && (mark.byPerson || key === 'hazards')
}

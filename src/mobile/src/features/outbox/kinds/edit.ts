import {
  differingKeys,
  pickContent,
  withChanges,
  type Changes,
  type ContentKey,
} from '@musarok/domain/documents/content'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { conflictSchema, editDocument, type Conflict } from '@musarok/domain/documents/routes'
import { isApiError } from '../../../api/ApiError'
import type { Item, ItemOf } from '../items'
import type { Queue } from '../queue'
import { holds, withDraftedRows } from './changes'
import { addressTo, TYPING_MS, type Context, type Kind } from './kind'

type Edit = ItemOf<'edit'>

function lastEditOf(queue: Queue, documentId: string, field: ContentKey): Edit | undefined {
  const matches = (edit: Edit) => edit.document.id === documentId && edit.field === field
  return queue.ofKind('edit').filter(matches).at(-1)
}

/** `shown` is the document as the user sees it, before these changes. */
export function queueEdit(context: Context, shown: SafetyDocument, changes: Changes): void {
  const { queue } = context
  for (const field of differingKeys(shown, changes)) {
    const change = pickContent(changes, [field])
    const last = lastEditOf(queue, shown.id, field)
    // The server ignores a repeated id, so an edit that may have arrived must not take new text.
    if (last && !last.unanswered) {
      queue.update(last, { change, refusal: conflictOf(last) && last.refusal })
    } else {
      const base = { before: pickContent(shown, [field]), baseRevision: shown.revision }
      queue.add({ kind: 'edit', ...addressTo(context, shown.id), field, change, ...base })
    }
  }
}

/** The other person's value, for an edit that clashed with it. */
export function conflictOf(item: Item): Conflict | undefined {
  if (item.kind !== 'edit' || item.refusal?.code !== 'edit_conflict') return undefined
  return conflictSchema.safeParse(item.refusal.details).data
}

/** Sends `change` in place of the other person's value, which the user has now seen. */
export function overrule({ queue }: Context, edit: Edit, change: Changes): void {
  const conflict = conflictOf(edit)
  if (!conflict) return
  const { theirs: before, revision: baseRevision } = conflict
  queue.update(edit, { change, before, baseRevision, refusal: undefined })
}

export const edit: Kind<Edit> = {
  gatherMs: TYPING_MS,

  async send(item, { api, documents, queue }, transfer) {
    const { id: editId, document, change, before } = item
    // If the server still holds what the user typed over, as after this phone's own last edit,
    // there is nothing to clash with.
    const known = documents.get(document.id)
    const isCurrent = known && holds(known, before)
    const baseRevision = Math.max(item.baseRevision, isCurrent ? known.revision : 0)

    try {
      const body = { editId, baseRevision, changes: change }
      const params = { id: document.id }
      documents.remember(await api.call(editDocument, { params, body, ...transfer }))
      return 'done'
    } catch (error) {
      if (!isApiError(error, 'edit_conflict')) throw error
      const { revision, theirs } = conflictSchema.parse(error.details)
      const merged = holds(theirs, before)
        ? change
        : withDraftedRows({ before, theirs, mine: change })
      if (!merged || revision <= baseRevision) throw error
      queue.update(item, { change: merged, before: theirs, baseRevision: revision })
      return { againInMs: 0 }
    }
  },

  /** What was typed into the field meanwhile contains this text, and takes its place. */
  onRefused(item, { queue }) {
    const last = lastEditOf(queue, item.document.id, item.field)
    if (!last || last.id === item.id) return
    queue.update(last, { before: item.before, baseRevision: item.baseRevision })
    queue.remove(item)
  },

  layOver: (document, { change }) => withChanges(document, change),
}

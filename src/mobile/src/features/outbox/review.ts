import type { RefusalBody } from '@musarok/domain/api/schemas'
import type { Changes } from '@musarok/domain/documents/content'
import type { Item, ItemOf } from './items'
import { conflictOf } from './kinds/edit'

/** What of one document waits for the user. */
export interface Review {
  conflicts: { edit: ItemOf<'edit'>; theirs: Changes }[]
  /** By the server's reason. */
  refused: { refusal: RefusalBody; items: Item[] }[]
}

export function reviewOf(items: Item[]): Review {
  const review: Review = { conflicts: [], refused: [] }
  // When the document itself was refused, all the rest is stuck for the same reason.
  const ofDocument = items.find((item) => item.kind === 'create')?.refusal

  for (const item of items) {
    const refusal = item.refusal ?? ofDocument
    const conflict = conflictOf(item)
    const group = review.refused.find((each) => each.refusal.code === refusal?.code)
    if (conflict && item.kind === 'edit') review.conflicts.push({ edit: item, ...conflict })
    else if (group) group.items.push(item)
    else if (refusal) review.refused.push({ refusal, items: [item] })
  }
  return review
}

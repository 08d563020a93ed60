import type { ErrorCode } from '@musarok/domain/api/errors'
import type { Item } from './items'
import { queueDiscard } from './kinds/discard'
import type { Context } from './kinds/kind'
import { subjectOf } from './lanes'
import { itemsOf } from './queue'

/** After these the server may still hold a part of the recording, which is of no use. */
const LEAVE_AUDIO_BEHIND: (string | undefined)[] = [
  'too_large',
  'recording_fragmented',
  'recording_too_long',
  'recording_unreadable',
] satisfies ErrorCode[]

/** Erases a refused item at the user's wish, with whatever builds on it. */
export function giveUp(context: Context, refused: Item): void {
  if (refused.kind === 'recording' && LEAVE_AUDIO_BEHIND.includes(refused.refusal?.code))
    return queueDiscard(context, refused)

  const { queue } = context
  const buildsOnIt = (item: Item) =>
    refused.kind === 'create' || subjectOf(item) === subjectOf(refused)
  // Last first, so that a kill in between sets nothing loose that was held back.
  itemsOf(queue.items(), refused.document.id).filter(buildsOnIt).reverse().forEach(queue.erase)
}

import { isErrorCode, Refusal } from '@musarok/domain/api/errors'
import { isUnsent, type Item } from './items'
import type { Queue, QueueState } from './queue'
import type { Sender } from './sender'

function obstacleTo(item: Item, { failures }: QueueState): Refusal | undefined {
  if (item.refusal) {
    const { code, details } = item.refusal
    return new Refusal(isErrorCode(code) ? code : 'invalid_request', details)
  }
  if (item.kind === 'recording' && !item.finished) return new Refusal('document_processing')
  const failure = failures[item.id]
  return failure && new Refusal(failure)
}

/** Sends the chosen items now. Rejects with the reason as soon as one of them cannot go. */
export function flush(
  queue: Queue,
  sender: Sender,
  chosen: (item: Item) => boolean
): Promise<void> {
  const unsent = () => queue.items().filter((item) => chosen(item) && isUnsent(item))
  sender.hurry(unsent())

  return new Promise((resolve, reject) => {
    function check(state: QueueState): void {
      const [obstacle] = unsent().flatMap((item) => obstacleTo(item, state) ?? [])
      if (unsent().length > 0 && !obstacle) return
      unsubscribe()
      if (obstacle) reject(obstacle)
      else resolve()
    }
    const unsubscribe = queue.store.subscribe(check)
    check(queue.store.getState())
  })
}

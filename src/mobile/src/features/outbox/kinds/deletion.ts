import { deleteDocument } from '@musarok/domain/documents/routes'
import { isGone } from '../documents/cache'
import type { ItemOf } from '../items'
import { itemsOf } from '../queue'
import { addressTo, type Context, type Kind } from './kind'

export function queueDeletion(context: Context, documentId: string): void {
  context.queue.add({ kind: 'deletion', ...addressTo(context, documentId) })
}

export const deletion: Kind<ItemOf<'deletion'>> = {
  async send(item, { api, documents, queue }, transfer) {
    const { id } = item.document
    try {
      await api.call(deleteDocument, { params: { id }, ...transfer })
    } catch (error) {
      if (!isGone(error)) throw error
    }
    documents.forget(id)
    for (const held of itemsOf(queue.items(), id)) if (held.id !== item.id) queue.erase(held)
    return 'done'
  },
}

import { removePhoto } from '@musarok/domain/documents/photoRoutes'
import type { ItemOf } from '../items'
import { queuedCaptions } from './caption'
import { addressTo, type Context, type Kind } from './kind'
import { queuedPhoto } from './photo'

export function queuePhotoRemoval(context: Context, documentId: string, photoId: string): void {
  const { queue } = context
  const queued = queuedPhoto(context, photoId)
  const mayBeOnServer = !queued || queued.unanswered
  if (mayBeOnServer) queue.add({ kind: 'photoRemoval', ...addressTo(context, documentId), photoId })
  queuedCaptions(context, photoId).forEach(queue.remove)
  if (queued) queue.erase(queued)
}

export const photoRemoval: Kind<ItemOf<'photoRemoval'>> = {
  async send({ document, photoId }, { api, documents }, transfer) {
    const params = { documentId: document.id, id: photoId }
    documents.remember(await api.call(removePhoto, { params, ...transfer }))
    return 'done'
  },

  layOver: (document, { photoId }) => ({
    ...document,
    photos: document.photos.filter(({ id }) => id !== photoId),
  }),
}

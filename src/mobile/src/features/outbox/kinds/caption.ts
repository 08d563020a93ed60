import { captionPhoto } from '@musarok/domain/documents/photoRoutes'
import type { ItemOf } from '../items'
import { addressTo, TYPING_MS, type Context, type Kind } from './kind'
import { queuedPhoto } from './photo'

export function queuedCaptions({ queue }: Context, photoId: string): ItemOf<'caption'>[] {
  return queue.ofKind('caption').filter((item) => item.photoId === photoId)
}

export function queueCaption(
  context: Context,
  documentId: string,
  photoId: string,
  caption: string
): void {
  const { queue } = context
  const last = queuedCaptions(context, photoId).at(-1) ?? queuedPhoto(context, photoId)
  if (last && !last.unanswered) queue.update(last, { caption, refusal: undefined })
  else queue.add({ kind: 'caption', ...addressTo(context, documentId), photoId, caption })
}

export const caption: Kind<ItemOf<'caption'>> = {
  gatherMs: TYPING_MS,

  async send({ document, photoId, caption }, { api, documents }, transfer) {
    const params = { documentId: document.id, id: photoId }
    documents.remember(await api.call(captionPhoto, { params, body: { caption }, ...transfer }))
    return 'done'
  },

  layOver: (document, { photoId, caption }) => ({
    ...document,
    photos: document.photos.map((each) => (each.id === photoId ? { ...each, caption } : each)),
  }),
}

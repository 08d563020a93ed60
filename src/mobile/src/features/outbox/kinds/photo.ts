import { Refusal } from '@musarok/domain/api/errors'
import { addPhoto, getPhotoImage } from '@musarok/domain/documents/photoRoutes'
import type { PickedPhoto } from '../../../device/files'
import type { ItemOf } from '../items'
import { addressTo, type Context, type Kind } from './kind'

export function queuePhoto(
  context: Context,
  documentId: string,
  { name, takenAt }: PickedPhoto
): string {
  const address = addressTo(context, documentId)
  context.queue.add({ kind: 'photo', ...address, name, takenAt, caption: '' })
  return address.id
}

export function queuedPhoto({ queue }: Context, photoId: string): ItemOf<'photo'> | undefined {
  return queue.ofKind('photo').find(({ id }) => id === photoId)
}

export const photo: Kind<ItemOf<'photo'>> = {
  async send({ id, document, name, takenAt, caption }, context, transfer) {
    const { api, device, documents, keptFiles } = context
    // A missing file would look like a network error, and be tried for ever.
    if ((await device.files.size(name)) === undefined) throw new Refusal('file_missing')

    const form = { id, documentId: document.id, takenAt, caption }
    const answer = await device.files.withFormPart({ name, mimeType: 'image/jpeg' }, (part) =>
      api.upload(addPhoto, { form, part, ...transfer })
    )
    await keptFiles.adopt(getPhotoImage, { id }, name)
    documents.remember(answer)
    return 'done'
  },

  layOver(document, { id, caption, takenAt }) {
    if (document.photos.some((each) => each.id === id)) return document
    return { ...document, photos: [...document.photos, { id, caption, takenAt }] }
  },
}

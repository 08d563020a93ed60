import {
  addPhoto,
  captionPhoto,
  getPhotoImage,
  removePhoto,
} from '@musarok/domain/documents/photoRoutes'
import {
  createDocument,
  deleteDocument,
  editDocument,
  finalizeDocument,
  getDocument,
  getEarlierWordings,
  getEdition,
  getHistory,
  listDocuments,
  reopenDocument,
  verifyEdition,
} from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { worker, type Feature } from '../../feature'
import { withUpload } from '../../platform/http/upload'
import { createDraft } from './create'
import { deleteDraft, purgeFolder } from './delete'
import { findEarlierWordings } from './earlierWordings'
import { applyEdit } from './edit'
import { isEditionIntact, readEdition } from './editions'
import { finalize, reopen } from './finalize'
import { readHistory } from './history'
import { readDocumentPage } from './list'
import { attachPhoto, detachPhoto, purgePhoto, setCaption, streamPhoto } from './photos'
import { readDocument } from './read'

export const documents: Feature = {
  routes(api, services) {
    const { db } = services

    api.handle(listDocuments, ({ actor, query }) => readDocumentPage(db, actor, query))
    api.handle(getDocument, ({ actor, params }) => readDocument(db, actor, params.id))
    api.handle(createDocument, async ({ actor, body }) => {
      await createDraft(services, actor, body)
      return readDocument(db, actor, body.id)
    })
    api.handle(editDocument, async ({ actor, params, body }) => {
      await applyEdit(services, actor, params.id, body)
      return readDocument(db, actor, params.id)
    })
    api.handle(finalizeDocument, async ({ actor, params }) => {
      await finalize(services, actor, params.id)
      return readDocument(db, actor, params.id)
    })
    api.handle(reopenDocument, async ({ actor, params }) => {
      await reopen(services, actor, params.id)
      return readDocument(db, actor, params.id)
    })
    api.handle(deleteDocument, ({ actor, params }) => deleteDraft(services, actor, params.id))

    api.handle(getEdition, ({ actor, params }) => readEdition(db, actor, params))
    api.handle(verifyEdition, async ({ actor, params }) => ({
      intact: await isEditionIntact(services, actor, params),
    }))
    api.handle(getHistory, async ({ actor, params }) => ({
      events: await readHistory(db, actor, params.id),
    }))
    api.handle(getEarlierWordings, async ({ actor, params }) => ({
      items: await findEarlierWordings(db, actor, params.id),
    }))

    api.handle(addPhoto, ({ actor, request }) =>
      withUpload(request, { form: addPhoto.form, maxBytes: LIMITS.photoBytes }, async (upload) => {
        await attachPhoto(services, actor, upload)
        return readDocument(db, actor, upload.form.documentId)
      })
    )
    api.handle(captionPhoto, async ({ actor, params, body }) => {
      await setCaption(services, actor, params, body.caption)
      return readDocument(db, actor, params.documentId)
    })
    api.handle(removePhoto, async ({ actor, params }) => {
      await detachPhoto(services, actor, params)
      return readDocument(db, actor, params.documentId)
    })
    api.handle(getPhotoImage, ({ actor, params }) => streamPhoto(services, actor, params.id))
  },

  workers: [
    worker(purgeFolder, ({ files }, { folder }) => files.removeFolder(folder)),
    worker(purgePhoto, ({ files }, { fileKey }) => files.remove(fileKey)),
  ],
}

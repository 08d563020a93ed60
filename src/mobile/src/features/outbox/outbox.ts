import { DEFAULT_TIME_ZONE } from '@musarok/domain/calendar'
import type { Changes } from '@musarok/domain/documents/content'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { getPhotoImage } from '@musarok/domain/documents/photoRoutes'
import type { PhoneSignature } from '@musarok/domain/signing/submission'
import type { StoreApi } from 'zustand/vanilla'
import type { PickedPhoto } from '../../device/files'
import { startKeptFiles } from '../session/keptFiles'
import type { Service, Session } from '../session/session'
import { createDocumentCache, type DocumentCache } from './documents/cache'
import { viewOf } from './documents/view'
import { flush } from './flush'
import { giveUp } from './giveUp'
import type { Item, ItemOf } from './items'
import { queueCaption } from './kinds/caption'
import { queueCreate, type NewDocument } from './kinds/create'
import { queueDeletion } from './kinds/deletion'
import { overrule, queueEdit } from './kinds/edit'
import type { Context } from './kinds/kind'
import { queuedPhoto, queuePhoto } from './kinds/photo'
import { queuePhotoRemoval } from './kinds/photoRemoval'
import { queueSignature } from './kinds/signature'
import { itemsOf, openQueue, type QueueState } from './queue'
import { createRecordings, type OutboxRecordings } from './recordings'
import { startSender } from './sender'
import { noteSignIn } from './stranded'

/** Every change to a document goes through here. It is on disk when the call returns. */
export interface Outbox extends Service {
  store: StoreApi<QueueState>
  documents: DocumentCache
  /** The document as the phone holds it, with unsent work laid over it. */
  view(documentId: string): SafetyDocument | undefined

  /** Makes a draft dated today, and returns its id. */
  createDocument(document: NewDocument): string
  /** Call it on every keystroke. */
  edit(documentId: string, changes: Changes): void
  deleteDocument(documentId: string): void
  /** Takes over the file, and returns the photo's id. */
  addPhoto(documentId: string, photo: PickedPhoto): string
  captionPhoto(documentId: string, photoId: string, caption: string): void
  removePhoto(documentId: string, photoId: string): void
  /** The photo's name in `Files`, whether it has been sent or not. */
  photoFile(photoId: string): Promise<string>
  addSignature(documentId: string, signature: PhoneSignature): void
  unsentSignatures(documentId: string): PhoneSignature[]
  recordings: OutboxRecordings

  /** Resolves once the server knows the document, and rejects with the reason if it cannot. */
  whenCreated(documentId: string): Promise<void>
  /** The same for all that this phone holds for the document. */
  flush(documentId: string): Promise<void>
  /** Tries the document's waiting and refused items again, now. */
  retry(documentId: string): void
  /** Settles a conflict with this value. */
  overrule(edit: ItemOf<'edit'>, change: Changes): void
  /** Gives up a refused item, with its files and whatever builds on it. */
  discard(item: Item): void
}

export function startOutbox(session: Session): Outbox {
  const { api, device } = session
  const queue = openQueue(session.storage, device.files)
  const documents = createDocumentCache(session)
  const keptFiles = session.service(startKeptFiles)
  const context: Context = { api, device, queue, documents, keptFiles }
  const sender = startSender(context)
  noteSignIn(device, session.account().id)

  const hurryAll = () => sender.hurry(queue.items())
  let wasOnline = device.network.isOnline()
  const subscriptions = [
    device.network.onChange((isOnline) => {
      // A request that began on the dead link would only run into its time-out.
      if (isOnline && !wasOnline) sender.abort()
      if (isOnline) hurryAll()
      wasOnline = isOnline
    }),
    // Also on leaving: it may be the last chance to send what was just typed.
    device.lifecycle.onChange(hurryAll),
    session.onAccountChange(hurryAll),
  ]
  hurryAll()

  const itemsFor = (documentId: string) => itemsOf(queue.items(), documentId)
  const view = (id: string) => viewOf(documents.get(id), itemsFor(id), session.account())

  return {
    store: queue.store,
    documents,
    view,

    createDocument(document) {
      const timeZone = session.account().membership?.organization.timeZone ?? DEFAULT_TIME_ZONE
      return queueCreate(context, document, timeZone)
    },
    edit(documentId, changes) {
      const shown = view(documentId)
      if (shown) queueEdit(context, shown, changes)
    },
    deleteDocument: (documentId) => queueDeletion(context, documentId),
    addPhoto: (...photo) => queuePhoto(context, ...photo),
    captionPhoto: (...caption) => queueCaption(context, ...caption),
    removePhoto: (...photo) => queuePhotoRemoval(context, ...photo),
    photoFile: async (id) =>
      queuedPhoto(context, id)?.name ?? keptFiles.fetch(getPhotoImage, { id }),
    addSignature: (...signature) => queueSignature(context, ...signature),
    unsentSignatures: (documentId) =>
      itemsFor(documentId).flatMap((item) => (item.kind === 'signature' ? item.signature : [])),
    recordings: createRecordings(context, sender),

    whenCreated: (id) =>
      flush(queue, sender, (item) => item.document.id === id && item.kind === 'create'),
    flush: (id) => flush(queue, sender, (item) => item.document.id === id),
    retry(documentId) {
      const refused = itemsFor(documentId).filter((item) => item.refusal)
      refused.forEach((item) => queue.update(item, { refusal: undefined }))
      sender.hurry(itemsFor(documentId))
    },
    overrule: (edit, change) => overrule(context, edit, change),
    discard: (item) => giveUp(context, item),

    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      await sender.stop()
    },
  }
}

import { isUnderWay } from '@musarok/domain/recordings/recording'
import { discardRecording } from '@musarok/domain/recordings/routes'
import { isApiError } from '../../../api/ApiError'
import type { ItemOf } from '../items'
import { itemsOf } from '../queue'
import { addressTo, type Context, type Kind } from './kind'

export function queueDiscard(context: Context, recording: ItemOf<'recording'>): void {
  const { queue } = context
  const address = addressTo(context, recording.document.id)
  queue.add({ kind: 'discard', ...address, recordingId: recording.id })
  queue.erase(recording)
}

export const discard: Kind<ItemOf<'discard'>> = {
  async send({ document: { id: documentId }, recordingId }, { api, documents, queue }, transfer) {
    // Still there if the app was killed in the middle of `queueDiscard`.
    queue
      .ofKind('recording')
      .filter(({ id }) => id === recordingId)
      .forEach(queue.erase)

    const hasMoreWork = itemsOf(queue.items(), documentId).length > 1
    const { document } = await api
      .call(discardRecording, {
        params: { documentId, id: recordingId },
        query: { ifEmpty: hasMoreWork ? 'keep' : 'delete' },
        ...transfer,
      })
      .catch((error: unknown) => {
        if (isApiError(error, 'document_deleted')) return { document: null }
        throw error
      })
    if (document) documents.remember(document)
    else documents.forget(documentId)
    return 'done'
  },

  layOver(document, { recordingId }) {
    const recordings = document.recordings.filter(({ id }) => id !== recordingId)
    if (recordings.some(isUnderWay)) return { ...document, recordings }
    return { ...document, recordings, status: 'draft', processing: null }
  },
}

import { LIMITS } from '@musarok/domain/limits'
import { discardRecording, sealRecording, sendPiece } from '@musarok/domain/recordings/routes'
import { worker, type Feature } from '../../feature'
import { withUpload } from '../../platform/http/upload'
import { readDocument } from '../documents/read'
import { compactJob, compactRecording } from './compact'
import { discard } from './discard'
import { receivePiece } from './receive'
import { seal } from './seal'

export const recordings: Feature = {
  routes(api, services) {
    api.handle(sendPiece, async ({ actor, request }) => {
      const rules = { form: sendPiece.form, maxBytes: LIMITS.recordingBytes, resumable: true }
      const bytes = await withUpload(request, rules, (piece) =>
        receivePiece(services, actor, piece)
      )
      return { bytes }
    })
    api.handle(sealRecording, async ({ actor, params, body }) => {
      const verdict = await seal(services, actor, { ...params, ...body })
      return { ...verdict, document: await readDocument(services.db, actor, body.documentId) }
    })
    api.handle(discardRecording, async ({ actor, params, query }) => {
      const outcome = await discard(services, actor, { ...params, ...query })
      if (outcome === 'deleted') return { document: null }
      return { document: await readDocument(services.db, actor, params.documentId) }
    })
  },
  workers: [worker(compactJob, compactRecording)],
}

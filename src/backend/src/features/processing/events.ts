import type { Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { Platform } from '../../platform/platform'
import { updateDocument } from '../documents/update'
import type { OpenRecording } from '../recordings/open'
import { runningJob } from './jobs'
import { partsOf } from './parts'
import { enqueue, sendJob } from './tasks'

/** New bytes or the seal arrived. It runs in that transaction, with the document locked. */
export async function onAudio(
  trx: Trx,
  platform: Platform,
  { document, recording }: OpenRecording
): Promise<void> {
  if (document.status === 'draft')
    await updateDocument(trx, document.id, platform.now(), { status: 'processing', problem: null })

  if (recording.state === 'sealed') await enqueue(trx, platform, document)
  else if (document.status !== 'final')
    await sendJob(trx, platform, runningJob, { documentId: document.id })
}

/** A recording was removed from a locked document that stays. */
export async function onRecordingRemoved(
  trx: Trx,
  platform: Platform,
  document: DocumentRow
): Promise<void> {
  const { id } = document
  const task = await trx
    .deleteFrom('processingTasks')
    .where('documentId', '=', id)
    .returning('id')
    .executeTakeFirst()
  if ((await partsOf(trx, id)).length === 0)
    return updateDocument(trx, id, platform.now(), {
      problem: null,
      transcript: '',
      recordedSeconds: 0,
    })

  await updateDocument(trx, id, platform.now(), { problem: null, status: task && 'processing' })
  await enqueue(trx, platform, document)
}

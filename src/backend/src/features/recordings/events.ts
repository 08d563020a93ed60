import type { Trx } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'
import { updateDocument } from '../documents/update'
import type { OpenRecording } from './open'

/** New bytes or the seal arrived. It runs in that transaction, with the document locked. */
export async function onAudio(
  trx: Trx,
  platform: Platform,
  { document }: OpenRecording
): Promise<void> {
  if (document.status !== 'draft') return
  await updateDocument(trx, document.id, platform.now(), { status: 'processing', problem: null })
}

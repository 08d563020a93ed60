import type { Database } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'
import { lockDocumentRow } from '../documents/access'
import { abandonedBefore } from './parts'
import { enqueue } from './tasks'

/** In `processing`, with no audio on its way and no task. */
function stranded(db: Database, now: Date, onlyId?: string): Promise<{ id: string }[]> {
  const running = db
    .selectFrom('recordings')
    .select('documentId')
    .where('state', '=', 'receiving')
    .where('lastReceivedAt', '>', abandonedBefore(now))
  const query = db
    .selectFrom('documents')
    .select('id')
    .where('status', '=', 'processing')
    .where('id', 'not in', running)
    .where('id', 'not in', db.selectFrom('processingTasks').select('documentId'))
  return (onlyId ? query.where('id', '=', onlyId) : query).execute()
}

/** Makes drafts of the recordings that were never sealed. */
export async function sweep(platform: Platform): Promise<void> {
  for (const { id } of await stranded(platform.db, platform.now())) {
    await platform.db.transaction().execute(async (trx) => {
      const document = await lockDocumentRow(trx, id)
      const [still] = await stranded(trx, platform.now(), id)
      if (document && still) await enqueue(trx, platform, document)
    })
  }
}

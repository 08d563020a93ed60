import { subSeconds } from 'date-fns'
import type { Database } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'
import { lockDocumentRow } from '../documents/access'
import { writeJob } from './jobs'
import { abandonedBefore } from './parts'
import { enqueue, jobFor, sendJob } from './tasks'

const OVERDUE_SECONDS = 30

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

/** Sees to it that nothing stays in `processing`. */
export async function sweep(platform: Platform): Promise<void> {
  await resendJobs(platform)
  await queueUnsealed(platform)
}

/**
 * A send is dropped while a job for the same document waits, and that job can run before the task
 * is committed. Where the task still has its job, this adds nothing or a harmless repeat.
 */
async function resendJobs(platform: Platform): Promise<void> {
  const { db, now } = platform
  const tasks = await db
    .selectFrom('processingTasks')
    .selectAll()
    .where('queuedAt', '<', subSeconds(now(), OVERDUE_SECONDS))
    .execute()
  for (const task of tasks)
    await sendJob(db, platform, task.stage === 'writing' ? writeJob : jobFor(task), task)
}

async function queueUnsealed(platform: Platform): Promise<void> {
  for (const { id } of await stranded(platform.db, platform.now())) {
    await platform.db.transaction().execute(async (trx) => {
      const document = await lockDocumentRow(trx, id)
      const [still] = await stranded(trx, platform.now(), id)
      if (document && still) await enqueue(trx, platform, document)
    })
  }
}

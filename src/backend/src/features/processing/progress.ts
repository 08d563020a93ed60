import type { Processing, Recording } from '@musarok/domain/recordings/recording'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import { lookUp } from '../../platform/database/lookUp'
import type { TaskRow } from '../../platform/database/tables/processing'

const UNKNOWN = { progress: null, queuePosition: null, secondsLeft: null }

const findTask = lookUp('uuid', (db, documentId) =>
  db
    .selectFrom('processingTasks')
    .select(['id', 'stage', 'progress', 'audioLeft', 'pace', 'load', 'queuedAt'])
    .where('documentId', '=', documentId)
)

/** What a document in `processing` is waiting for. */
export async function processingOf(
  db: Database,
  { id, recordings }: { id: string; recordings: Recording[] }
): Promise<Processing> {
  const task = await findTask(db, id)
  if (!task) {
    // Otherwise the draft was written a moment after the document was read.
    const isReceiving = recordings.some(({ state }) => state === 'receiving')
    return { ...UNKNOWN, stage: isReceiving ? 'receiving' : 'writing' }
  }

  const { stage, progress, audioLeft, pace } = task
  if (stage === 'queued') return waitOf(db, task)
  if (stage === 'writing') return { ...UNKNOWN, stage }
  if (stage === 'preparingModel') return { ...UNKNOWN, stage, progress }
  return { ...UNKNOWN, stage, progress, secondsLeft: pace && Math.ceil(audioLeft * pace) }
}

async function waitOf(
  db: Database,
  { id, load, queuedAt, audioLeft }: Pick<TaskRow, 'id' | 'load' | 'queuedAt' | 'audioLeft'>
): Promise<Processing> {
  const isAhead = sql`(load, queued_at, id) < (${load}, ${queuedAt}, ${id})`
  const line = await db
    .selectFrom('processingTasks')
    .select([
      sql<number>`count(*) filter (where stage = 'queued' and ${isAhead})`.as('waitingAhead'),
      sql<number>`coalesce(sum(audio_left) filter (where ${isAhead}), 0)`.as('audioAhead'),
      sql<number>`count(*) filter (where stage = 'transcribing')`.as('workers'),
      sql<number | null>`avg(pace)`.as('pace'),
      sql<boolean | null>`bool_or(stage = 'preparingModel')`.as('awaitsModel'),
      sql<number | null>`max(progress) filter (where stage = 'preparingModel')`.as('modelProgress'),
    ])
    .executeTakeFirstOrThrow()

  if (line.awaitsModel && line.workers === 0)
    return { ...UNKNOWN, stage: 'preparingModel', progress: line.modelProgress }
  const audio = line.audioAhead / Math.max(1, line.workers) + audioLeft
  return {
    stage: 'queued',
    progress: null,
    queuePosition: line.waitingAhead + 1,
    secondsLeft: line.pace && Math.ceil(audio * line.pace),
  }
}

import { randomUUID } from 'node:crypto'
import { sum } from 'es-toolkit'
import { sql } from 'kysely'
import type { Database, Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { TaskRow } from '../../platform/database/tables/processing'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'
import { backlogJob, stoppedJob, type DocumentJob } from './jobs'
import { endedParts, heardSeconds, partsOf, unheardSeconds, type Part } from './parts'

/** Any ordinary meeting is under this load, also one that was recorded offline. */
const MOST_URGENT_LOAD = 20 * 60
/** At the queues' delays, about a quarter of an hour of failing. */
const MOST_ATTEMPTS = 35

type Standing = Pick<TaskRow, 'audioLeft' | 'load' | 'progress'>

/**
 * The load is the audio that the organisation would have had transcribed by the time this document
 * is done, if its documents took equal turns. So a meeting with seconds left goes first, and each
 * further recording of one organisation stands further back than the first of another.
 */
export async function standingOf(
  db: Database,
  { documentId, orgId }: Pick<TaskRow, 'documentId' | 'orgId'>,
  parts: Part[]
): Promise<Standing> {
  const segments = parts.flatMap((part) => part.segments)
  const audioLeft = Math.ceil(sum(segments.map(unheardSeconds)))
  const heard = sum(segments.map(heardSeconds))
  const { others } = await db
    .selectFrom('processingTasks')
    .select(sql<number>`coalesce(sum(least(audio_left, ${audioLeft})), 0)`.as('others'))
    .where('orgId', '=', orgId)
    .where('documentId', '!=', documentId)
    .executeTakeFirstOrThrow()
  return { audioLeft, load: audioLeft + others, progress: heard && heard / (heard + audioLeft) }
}

export const jobFor = ({ load }: Standing): Job<DocumentJob> =>
  load <= MOST_URGENT_LOAD ? stoppedJob : backlogJob

export function sendJob(
  db: Database,
  { jobs }: Platform,
  job: Job<DocumentJob>,
  { documentId, load = 0 }: DocumentJob & { load?: number }
): Promise<void> {
  return jobs.send(db, job, { documentId }, { singletonKey: documentId, priority: -load })
}

/** Puts a locked document in the queue for its draft, in place of any earlier task. */
export async function enqueue(trx: Trx, platform: Platform, document: DocumentRow): Promise<void> {
  const owner = { documentId: document.id, orgId: document.orgId }
  const parts = endedParts(await partsOf(trx, document.id), platform.now())
  const task: TaskRow = {
    ...owner,
    ...(await standingOf(trx, owner, parts)),
    id: randomUUID(),
    stage: 'queued',
    pace: null,
    attempts: 0,
    problem: null,
    queuedAt: platform.now(),
  }
  await trx
    .insertInto('processingTasks')
    .values(task)
    .onConflict((conflict) => conflict.column('documentId').doUpdateSet(task))
    .execute()
  await sendJob(trx, platform, jobFor(task), task)
}

/** Counts an attempt at a step. `undefined` when the document has no task at that step. */
export function attemptTask(
  db: Database,
  documentId: string,
  step: 'transcribe' | 'write'
): Promise<TaskRow | undefined> {
  return db
    .updateTable('processingTasks')
    .set({ attempts: sql`attempts + 1` })
    .where('documentId', '=', documentId)
    .where('stage', step === 'write' ? '=' : '!=', 'writing')
    .returningAll()
    .executeTakeFirst()
}

export const isHopeless = ({ attempts }: TaskRow): boolean => attempts > MOST_ATTEMPTS

/** False when the task is no longer this worker's: replaced, deleted, or transcribed by another. */
export async function updateTask(
  db: Database,
  { id }: TaskRow,
  changes: Partial<TaskRow>
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('processingTasks')
    .set(changes)
    .where('id', '=', id)
    .where('stage', '!=', 'writing')
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0n
}

/** Ends this worker's turn at a task, and sends the job that goes on with it. */
export function passOn(
  platform: Platform,
  task: TaskRow,
  job: Job<DocumentJob>,
  changes: Partial<TaskRow>
): Promise<void> {
  return platform.db.transaction().execute(async (trx) => {
    if (await updateTask(trx, task, { ...changes, attempts: 0 }))
      await sendJob(trx, platform, job, { ...task, ...changes })
  })
}

export async function isOvertaken(db: Database, { load }: Standing): Promise<boolean> {
  const ahead = await db
    .selectFrom('processingTasks')
    .select('id')
    .where('stage', '=', 'queued')
    .where('load', '<', load)
    .limit(1)
    .executeTakeFirst()
  return ahead !== undefined
}

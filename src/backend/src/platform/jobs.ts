import { CompiledQuery } from 'kysely'
import { PgBoss, type Queue, type SendOptions, type WorkOptions } from 'pg-boss'
import type { Logger } from 'pino'
import { prepare, type Database } from './database/database'
import { factsOf } from './log'
import type { PlatformSettings } from './settings'

declare const payload: unique symbol

/** A kind of background work. An attempt can run beside its own retry, so it must be repeatable. */
export interface Job<Data extends object = object> {
  name: string
  queue?: Omit<Queue, 'name'>
  work?: WorkOptions
  /** Also sent on this schedule, with no data. A time that passes during downtime is skipped. */
  cron?: string
  [payload]?: Data
}

export interface Attempt {
  /** Aborts when the attempt expires or the worker stops. */
  signal: AbortSignal
  /** No retry follows if this one throws. */
  isLast: boolean
}

export interface Jobs {
  /** Pass a transaction as `db`, and the job exists only if that commits. */
  send<Data extends object>(
    db: Database,
    job: Job<Data>,
    data: NoInfer<Data>,
    options?: SendOptions
  ): Promise<void>
  work<Data extends object>(
    job: Job<Data>,
    run: (data: Data, attempt: Attempt) => Promise<void>
  ): Promise<void>
  /** As of a few seconds ago. `failed` counts the jobs that were given up and are still kept. */
  count(): Promise<{ queue: string; ready: number; active: number; failed: number }[]>
  close(): Promise<void>
}

const QUEUE_DEFAULTS: Omit<Queue, 'name'> = {
  notify: true,
  // Gives a killed worker's job back within seconds, instead of when the job expires.
  heartbeatSeconds: 15,
  retryLimit: 20,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
}

/** A queue keeps its options in the database, so those of an earlier release are replaced. */
async function declareQueues(boss: PgBoss, kinds: Job[]): Promise<void> {
  const known = new Set((await boss.getQueues()).map(({ name }) => name))
  for (const { name, queue } of kinds) {
    const { policy = 'standard', ...options } = { ...QUEUE_DEFAULTS, ...queue }
    if (known.has(name)) await boss.updateQueue(name, options)
    else await boss.createQueue(name, { policy, ...options })
  }
}

export async function openJobs(
  settings: PlatformSettings,
  log: Logger,
  kinds: Job[]
): Promise<Jobs> {
  const boss = new PgBoss({
    connectionString: settings.DATABASE_URL,
    max: 4,
    useListenNotify: true,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
  })
  boss.on('error', (err) => log.warn({ reason: err.message }, 'job queue error'))
  await boss.start()
  await declareQueues(boss, kinds)

  return {
    async send(db, job, data, options) {
      // Every piece of audio sends a job, and this statement takes longer to plan than to run.
      const executeSql = (text: string, values?: unknown[]): Promise<{ rows: unknown[] }> =>
        db.withoutPlugins().executeQuery(prepare(CompiledQuery.raw(text, values)))
      await boss.send(job.name, data, { ...options, db: { executeSql } })
    },
    async work<Data extends object>(
      job: Job<Data>,
      run: (data: Data, attempt: Attempt) => Promise<void>
    ) {
      if (job.cron) await boss.schedule(job.name, job.cron, {})
      // Retries and delayed jobs raise no notification, so polling stays brisk.
      const options = {
        notifyPollingIntervalSeconds: 2,
        ...job.work,
        includeMetadata: true,
      } as const
      await boss.work<Data, void, typeof options>(job.name, options, async (batch) => {
        for (const { id, data, signal, retryCount, retryLimit } of batch) {
          await run(data, { signal, isLast: retryCount >= retryLimit }).catch((err: unknown) => {
            log.warn({ err, job: job.name, jobId: id }, 'job failed')
            // The queue stores what is thrown.
            throw factsOf(err)
          })
        }
      })
    },
    count: async () =>
      (await boss.getQueues(kinds.map(({ name }) => name))).map((queue) => ({
        queue: queue.name,
        ready: queue.readyCount,
        active: queue.activeCount,
        failed: queue.failedCount,
      })),
    close: () => boss.stop({ timeout: 10_000 }),
  }
}

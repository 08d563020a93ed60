import type { Job } from '../../platform/jobs'

export interface DocumentJob {
  documentId: string
}

function documentJob(name: string, localConcurrency = 1): Job<DocumentJob> {
  return {
    name: `processing.${name}`,
    queue: {
      // With the document as the key: at most one job at work on it, and one waiting.
      policy: 'stately',
      // A task counts its own attempts, since those that end in a kill have to count too.
      retryLimit: 500,
      retryDelay: 1,
      retryDelayMax: 30,
      expireInSeconds: 3600,
      deleteAfterSeconds: 600,
    },
    work: { localConcurrency, burstWhenBatchFull: true },
  }
}

/** Transcribes what is left of a stopped meeting. It takes the recogniser from the two below. */
export const stoppedJob = documentJob('stopped')
/** The same for a long backlog, which shares the recogniser with the running meetings. */
export const backlogJob = documentJob('backlog')
/** Transcribes one stretch of a running meeting. */
export const runningJob = documentJob('running')
/** Apart from the others, so that a slow language model never holds up the recogniser. */
export const writeJob = documentJob('write', 4)

export const sweepJob: Job = {
  name: 'processing.sweep',
  cron: '* * * * *',
  queue: { retryLimit: 0 },
}

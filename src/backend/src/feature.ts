import type { Api } from './platform/http/api'
import type { Attempt, Job } from './platform/jobs'
import type { Services } from './services'

export interface Worker {
  job: Job
  start(services: Services): Promise<void>
}

/** What a subject adds to the server. */
export interface Feature {
  routes?(api: Api, services: Services): void
  workers?: Worker[]
  /** Loads what its workers will need. Jobs are taken meanwhile, and also if it fails. */
  warmUp?(services: Services): Promise<unknown>
}

export function worker<Data extends object>(
  job: Job<Data>,
  run: (services: Services, data: Data, attempt: Attempt) => Promise<void>
): Worker {
  return {
    job,
    start: (services) => services.jobs.work(job, (data, attempt) => run(services, data, attempt)),
  }
}

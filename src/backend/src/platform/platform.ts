import type { Logger } from 'pino'
import type { Database } from './database/database'
import type { FileStore } from './fileStore'
import type { Jobs } from './jobs'
import type { Mailer } from './mail/mailer'

/** What every feature stands on. */
export interface Platform {
  db: Database
  jobs: Jobs
  files: FileStore
  mailer: Mailer
  log: Logger
  /** The only source of the time, so that tests can move it. Rules never use SQL's `now()`. */
  now(): Date
}

import type { JobType } from '@musarok/domain/workers/jobType'
import type { Generated } from 'kysely'

export interface WorkerTables {
  workers: {
    id: Generated<string>
    orgId: string
    name: string
    /** `matchKey` of the name. */
    nameKey: string
    jobType: JobType
    employer: Generated<string>
    leftOn: string | null
    createdAt: Date
  }
  siteWorkers: {
    siteId: string
    workerId: string
    /** Someone added or imported the worker here, who therefore stays with no signature. */
    onRoster: Generated<boolean>
  }
}

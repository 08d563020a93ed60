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
    /** Someone added or imported this worker, who therefore stays with no signature. */
    onRoster: Generated<boolean>
    leftOn: string | null
    createdAt: Date
  }
  siteWorkers: { siteId: string; workerId: string }
}

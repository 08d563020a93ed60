import type { ArchiveRow } from '../../platform/database/tables/exports'
import type { Job } from '../../platform/jobs'

export interface PartJob {
  archiveId: string
  part: number
}

const queue = { retryLimit: 4, retryDelay: 2, expireInSeconds: 3600 }

export const packJob: Job<PartJob> = { name: 'exports.pack', queue }
/** A queue of its own, so that a pack for a waiting inspector never stands behind it. */
export const everythingJob: Job<PartJob> = {
  name: 'exports.everything',
  queue: { ...queue, retryLimit: 8 },
}

export const purgeJob: Job = { name: 'exports.purge', cron: '17 * * * *', queue: { retryLimit: 0 } }

export const jobOf = ({ siteId }: Pick<ArchiveRow, 'siteId'>): Job<PartJob> =>
  siteId ? packJob : everythingJob

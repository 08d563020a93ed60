import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import type { Attempt } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'
import { scratchPath } from '../../platform/scratch'
import { claimFile } from '../documents/claimFile'
import { fillPart, type FilledPart } from './fillPart'
import { jobOf, type PartJob } from './jobs'
import { archiveFolder, keptUntil } from './scope'
import { writeZip } from './zip'

/** False if the archive has gone or was replaced, or another attempt stored this part first. */
function storePart(
  platform: Platform,
  { isLast, ...part }: PartJob & FilledPart & { fileKey: string; bytes: number }
): Promise<boolean> {
  const { done } = part
  const now = platform.now()
  return claimFile(platform, part.fileKey, async (trx) => {
    const archive = await beingBuilt({ ...platform, db: trx }, part.archiveId)
      .forUpdate()
      .executeTakeFirst()
    if (!archive) return false
    const isFirst = await trx
      .insertInto('archiveParts')
      .values(part)
      .onConflict((conflict) => conflict.doNothing())
      .returning('part')
      .executeTakeFirst()
    if (!isFirst) return false

    await trx
      .updateTable('archives')
      .set({ done, expiresAt: keptUntil(now), ...(isLast && { status: 'ready', total: done }) })
      .where('id', '=', archive.id)
      .execute()
    if (!isLast)
      await platform.jobs.send(trx, jobOf(archive), { archiveId: archive.id, part: part.part + 1 })
    return true
  })
}

function beingBuilt({ db, now }: Platform, id: string) {
  return db
    .selectFrom('archives')
    .selectAll()
    .where('id', '=', id)
    .where('status', '=', 'building')
    .where('expiresAt', '>', now())
}

/**
 * One job writes one part and sends the next. So a failure costs one part, the local disk holds
 * one, and organisations take turns.
 */
export async function buildPart(
  platform: Platform,
  job: PartJob,
  { signal, isLast }: Attempt
): Promise<void> {
  const { db, files } = platform
  const archive = await beingBuilt(platform, job.archiveId).executeTakeFirst()
  if (!archive) return

  const path = scratchPath()
  const fileKey = `${archiveFolder(archive)}/${randomUUID()}.zip`
  try {
    const filled = await writeZip(path, archive.requestedAt, (zip) =>
      fillPart({ db, files, archive, zip, part: job.part }, signal)
    )
    await files.putFile(fileKey, path)
    await storePart(platform, { ...job, ...filled, fileKey })
  } catch (error) {
    if (isLast)
      await db
        .updateTable('archives')
        .set({ status: 'failed' })
        .where('id', '=', archive.id)
        .where('status', '=', 'building')
        .execute()
    throw error
  } finally {
    await rm(path, { force: true })
  }
}

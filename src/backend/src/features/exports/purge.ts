import type { Platform } from '../../platform/platform'
import { archiveFolder } from './scope'

/** The files go first, so that a failure leaves the row for the next run. */
export async function purgeArchives(platform: Platform): Promise<void> {
  const { db, files } = platform
  const expired = await db
    .selectFrom('archives')
    .select(['id', 'orgId'])
    .where('expiresAt', '<=', platform.now())
    .execute()
  for (const archive of expired) {
    await files.removeFolder(archiveFolder(archive))
    await db.deleteFrom('archives').where('id', '=', archive.id).execute()
  }
}

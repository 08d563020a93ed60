import { Refusal } from '@musarok/domain/api/errors'
import type { Trx } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'

/**
 * Runs the transaction that makes a row name a file which was just stored. If `claim` refuses or
 * gives false, the file is removed. After any other failure it stays, as the commit may have passed.
 */
export async function claimFile(
  { db, files }: Platform,
  fileKey: string,
  claim: (trx: Trx) => Promise<boolean>
): Promise<boolean> {
  try {
    const isClaimed = await db.transaction().execute(claim)
    if (!isClaimed) await files.remove(fileKey)
    return isClaimed
  } catch (error) {
    if (error instanceof Refusal) await files.remove(fileKey)
    throw error
  }
}

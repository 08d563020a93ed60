import type { Trx } from '../../platform/database/database'
import { lockWorkers } from '../workers/lock'

/** Deletes those of the workers who have no signature left and whom nobody put on the roster. */
export async function forgetUnsignedWorkers(trx: Trx, workerIds: string[]): Promise<void> {
  if (workerIds.length === 0) return
  // Locked first, so that the delete sees a signature that another document is just receiving.
  await lockWorkers(trx, workerIds)
  await trx
    .deleteFrom('workers')
    .where('id', 'in', workerIds)
    .where('onRoster', '=', false)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('signatures')
            .select('id')
            .whereRef('workerId', '=', 'workers.id')
            .where('voidedAt', 'is', null)
        )
      )
    )
    .execute()
}

import type { Device } from '../../device/device'
import { storeIfRoom } from '../../device/storage'
import { accountStorage } from '../session/session'
import { isUnsent, type Item } from './items'
import { readItems } from './queue'

const LAST_ACCOUNT_KEY = 'outbox.lastAccount'
const SHUT_OUT_KEY = 'outbox.shutOutAccount'

export function noteSignIn({ storage }: Device, accountId: string): void {
  storage.remove(SHUT_OUT_KEY)
  storeIfRoom(storage, LAST_ACCOUNT_KEY, accountId)
}

/** Remembers past a restart that it was the server, and not the user, who ended the last session. */
export function noteShutOut({ storage }: Device): void {
  const accountId = storage.get(LAST_ACCOUNT_KEY)
  if (accountId) storeIfRoom(storage, SHUT_OUT_KEY, accountId)
}

/**
 * The unsent audio of a user whom the server has shut out, and who may never sign in again. It is
 * offered until someone signs in, and never after users have signed out themselves.
 */
export function strandedRecordings({ storage }: Device, wasJustShutOut: boolean): Item[] {
  const accountId = storage.get(wasJustShutOut ? LAST_ACCOUNT_KEY : SHUT_OUT_KEY)
  if (!accountId) return []
  const { items } = readItems(accountStorage(storage, accountId))
  return items.filter((item) => item.kind === 'recording' && isUnsent(item))
}

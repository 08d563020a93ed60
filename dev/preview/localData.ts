import type { SignedIn } from '@musarok/domain/accounts/account'
import { ACCOUNT_KEY, TOKEN_KEY } from '../../src/mobile/src/features/session/keys'

/** How `localStorage` is shared out. */
export const PREFIXES = { storage: 'storage.', secrets: 'secrets.', simulator: 'simulator.' }

export const STORED_ACCOUNT = PREFIXES.storage + ACCOUNT_KEY

/** The app's next launch finds that user signed in. */
export function storeSignIn({ token, account }: SignedIn): void {
  localStorage.setItem(PREFIXES.secrets + TOKEN_KEY, token)
  localStorage.setItem(STORED_ACCOUNT, JSON.stringify(account))
}

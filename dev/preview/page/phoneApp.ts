import type { Account } from '@musarok/domain/accounts/account'
import { useMemo, useSyncExternalStore } from 'react'
import { createStore } from 'zustand/vanilla'
import { STORED_ACCOUNT } from '../localData'

/** Counts the app's launches. The frame loads the app afresh for each. */
export const launches = createStore(() => 0)

export function restartApp(): void {
  launches.setState((count) => count + 1)
}

function subscribe(notify: () => void): () => void {
  window.addEventListener('storage', notify)
  const unsubscribe = launches.subscribe(notify)
  return () => {
    window.removeEventListener('storage', notify)
    unsubscribe()
  }
}

/** Who is signed in on the phone. */
export function usePhoneAccount(): Account | undefined {
  const stored = useSyncExternalStore(subscribe, () => localStorage.getItem(STORED_ACCOUNT))
  return useMemo(() => (stored ? (JSON.parse(stored) as Account) : undefined), [stored])
}

import { createContext } from 'react'
import type { SessionStore, SignedInState } from './store'

export const SessionStoreContext = createContext<SessionStore | undefined>(undefined)

// Screens read the account from here and not from the store, so that a sign-out removes them
// before they can see it missing.
export const SignedInContext = createContext<SignedInState | undefined>(undefined)

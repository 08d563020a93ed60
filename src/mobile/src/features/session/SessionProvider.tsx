import { QueryClientProvider } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { createQueryClient } from '../../api/queryClient'
import { SessionStoreContext, SignedInContext } from './context'
import type { SessionStore } from './store'

interface Props {
  store: SessionStore
  children: ReactNode
}

/** Its children are mounted afresh for each account, so that no screen keeps another's data. */
export function SessionProvider({ store, children }: Props): ReactNode {
  const current = useStore(store, (state) => state.current)
  const [signedOutClient] = useState(createQueryClient)

  return (
    <SessionStoreContext value={store}>
      <SignedInContext value={current}>
        <QueryClientProvider
          key={current?.account.id}
          client={current?.session.queryClient ?? signedOutClient}
        >
          {children}
        </QueryClientProvider>
      </SignedInContext>
    </SessionStoreContext>
  )
}

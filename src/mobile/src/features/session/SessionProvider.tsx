import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { createQueryClient } from '../../api/queryClient'
import { withdrawQuestions } from '../../components/feedback'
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
  const accountId = current?.account.id

  // A question is drawn outside the screens, and may name the account's workers or sites.
  useEffect(() => withdrawQuestions, [accountId])

  return (
    <SessionStoreContext value={store}>
      <SignedInContext value={current}>
        <QueryClientProvider
          key={accountId}
          client={current?.session.queryClient ?? signedOutClient}
        >
          {children}
        </QueryClientProvider>
      </SignedInContext>
    </SessionStoreContext>
  )
}

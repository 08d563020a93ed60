import { PAGES, type PageName } from '@musarok/domain/website/pages'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { lazy, type ComponentType, type ReactNode } from 'react'
import { Route, Switch } from 'wouter'
import { Layout } from './layout/Layout'
import HomePage from './pages/HomePage'
import NotFoundPage from './pages/NotFoundPage'

const COMPONENTS: Record<PageName, ComponentType> = {
  // Accounts
  home: HomePage,
  signUp: lazy(() => import('./pages/SignUpPage')),
  resetPassword: lazy(() => import('./pages/ResetPasswordPage')),
  deleteAccount: lazy(() => import('./pages/DeleteAccountPage')),
  terms: lazy(() => import('./pages/TermsPage')),
  privacy: lazy(() => import('./pages/PrivacyPage')),
  // Team
  invite: lazy(() => import('./pages/InvitePage')),
  // Reports
  confirm: lazy(() => import('./pages/ConfirmPage')),
  unsubscribe: lazy(() => import('./pages/UnsubscribePage')),
}

// A failure is shown at once, with its reason and a way to try again.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', staleTime: Infinity },
    mutations: { networkMode: 'always' },
  },
})

export function App(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <Layout>
        <Switch>
          {Object.entries(COMPONENTS).map(([name, Page]) => (
            <Route key={name} path={PAGES[name as PageName]}>
              <Page />
            </Route>
          ))}
          <Route component={NotFoundPage} />
        </Switch>
      </Layout>
    </QueryClientProvider>
  )
}

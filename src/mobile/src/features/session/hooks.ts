import type { Account, Membership, Site } from '@musarok/domain/accounts/account'
import type { ErrorCode } from '@musarok/domain/api/errors'
import { DEFAULT_TIME_ZONE } from '@musarok/domain/calendar'
import { use, useMemo } from 'react'
import { useStore } from 'zustand'
import type { Api } from '../../api/client'
import { useDevice } from '../../device/context'
import { createFormat, type Format } from '../../i18n/format'
import { useLanguage } from '../../i18n/i18n'
import { SessionStoreContext, SignedInContext } from './context'
import type { Service, Session, StartService } from './session'
import type { SessionActions, SessionStore, SignedInState } from './store'

export type Stage = 'signedOut' | 'noOrganization' | 'member'

function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext)
  if (!store) throw new Error('There is no SessionProvider above this component')
  return store
}

function useSignedIn(): SignedInState {
  const current = use(SignedInContext)
  if (!current) throw new Error('This component needs a signed-in user')
  return current
}

export function useStage(): Stage {
  const current = use(SignedInContext)
  if (!current) return 'signedOut'
  return current.account.membership ? 'member' : 'noOrganization'
}

export function useSessionActions(): SessionActions {
  return useSessionStore().getState().actions
}

export function useSignOutReason(): ErrorCode | undefined {
  return useStore(useSessionStore(), (state) => state.signOutReason)
}

/** Also works while signed out, for the public calls. */
export function useApi(): Api {
  const { publicApi } = useSessionStore().getState()
  return use(SignedInContext)?.session.api ?? publicApi
}

export function useSession(): Session {
  return useSignedIn().session
}

export function useService<S extends Service>(start: StartService<S>): S {
  return useSession().service(start)
}

export function useAccount(): Account {
  return useSignedIn().account
}

export function useMembership(): Membership {
  const { membership } = useAccount()
  if (!membership) throw new Error('This component needs a member of an organisation')
  return membership
}

/** The chosen site, or else the first. A manager may have none. */
export function useSite(): Site | undefined {
  const { siteId } = useSignedIn()
  const { sites } = useMembership()
  return sites.find((site) => site.id === siteId) ?? sites[0]
}

/** Only the server's word counts: a phone that is offline cannot know of a purchase. */
export function useReadOnly(): boolean {
  return useMembership().organization.subStatus === 'expired'
}

/** Formats in the user's language and the organisation's time zone. */
export function useFormat(): Format {
  const language = useLanguage()
  const { clock } = useDevice()
  const organization = use(SignedInContext)?.account.membership?.organization
  const timeZone = organization?.timeZone ?? DEFAULT_TIME_ZONE
  return useMemo(() => createFormat(language, timeZone, clock), [language, timeZone, clock])
}

import { accountSchema, type Account, type SignedIn } from '@musarok/domain/accounts/account'
import { getAccount, signOut } from '@musarok/domain/accounts/routes'
import type { ErrorCode } from '@musarok/domain/api/errors'
import { languageSchema, type Language } from '@musarok/domain/language'
import { replaceEqualDeep } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { createApi, type Api } from '../../api/client'
import type { Device } from '../../device/device'
import { readStored, storeIfRoom } from '../../device/storage'
import { currentLanguage, i18n } from '../../i18n/i18n'
import { ACCOUNT_KEY, LANGUAGE_KEY, TOKEN_KEY } from './keys'
import { openSession, type OpenSession, type StartService } from './session'

const SITE_KEY = 'site'

/** A mistyped password is a 401 too, and must not end the session. */
const SESSION_ENDED: ErrorCode[] = ['signed_out', 'account_inactive']
const ACCOUNT_OUTDATED: ErrorCode[] = [
  'subscription_expired',
  'organization_required',
  'supervisor_only',
]

export interface SignedInState {
  session: OpenSession
  account: Account
  /** The site last chosen, to which the user may have lost access since. */
  siteId: string | undefined
}

export interface SessionActions {
  signIn(signedIn: SignedIn): Promise<void>
  /** Works offline. Unsent work stays on the phone for this account's next sign-in. */
  signOut(): Promise<void>
  /** Takes an account that a call has just returned. */
  setAccount(account: Account): void
  /** Never rejects: with no answer, the stored account stands. */
  refreshAccount(): Promise<void>
  chooseSite(siteId: string): void
  chooseLanguage(language: Language): void
}

interface SessionState {
  current: SignedInState | undefined
  /** Why the server ended the last session, or this one, which a recording keeps open. */
  signOutReason: ErrorCode | undefined
  /** For the calls that need no account. */
  publicApi: Api
  actions: SessionActions
}

export type SessionStore = StoreApi<SessionState>

/** Opens the stored account at once, with no network. `services` start at every sign-in. */
export function createSessionStore(device: Device, services: StartService[]): SessionStore {
  const { storage, secrets } = device
  const connection = { serverUrl: device.serverUrl, files: device.files, language: currentLanguage }
  let closing: Promise<unknown> = Promise.resolve()

  const actions: SessionActions = {
    async signIn({ token, account }) {
      await end()
      await secrets.set(TOKEN_KEY, token)
      storage.set(ACCOUNT_KEY, JSON.stringify(account))
      begin(account, token)
    },

    async signOut() {
      // Not awaited: on a bad link the user should not have to wait to leave.
      current()?.session.api.call(signOut).catch(ignore)
      await end()
    },

    setAccount(fresh) {
      const before = current()
      if (before?.account.id !== fresh.id) return
      const account = replaceEqualDeep(before.account, fresh)
      if (account === before.account) return
      storeIfRoom(storage, ACCOUNT_KEY, JSON.stringify(account))
      store.setState({ current: { ...before, account } })
    },

    async refreshAccount() {
      const before = current()
      const fresh = await before?.session.api.call(getAccount).catch(ignore)
      // An account that was set meanwhile may be newer than this answer.
      if (fresh && current()?.account === before?.account) actions.setAccount(fresh)
    },

    chooseSite(siteId) {
      const before = current()
      if (!before) return
      before.session.storage.set(SITE_KEY, siteId)
      store.setState({ current: { ...before, siteId } })
    },

    chooseLanguage(language) {
      storage.set(LANGUAGE_KEY, language)
      void i18n.changeLanguage(language)
    },
  }

  const store = createStore<SessionState>(() => ({
    current: undefined,
    signOutReason: undefined,
    publicApi: createApi(connection),
    actions,
  }))

  function current(): SignedInState | undefined {
    return store.getState().current
  }

  function begin(account: Account, token?: string): void {
    // A late answer or listener of an ended session must not touch the next one.
    const own = (state = current()) => (state?.session === session ? state : undefined)

    const session: OpenSession = openSession({
      device,
      api: createApi({
        ...connection,
        token: async () => (token ??= own() && (await secrets.get(TOKEN_KEY))),
        onRefusal({ code }) {
          if (!own()) return
          if (SESSION_ENDED.includes(code)) {
            if (session.isBusy()) store.setState({ signOutReason: code })
            else void end(code)
          }
          if (ACCOUNT_OUTDATED.includes(code)) void actions.refreshAccount()
        },
      }),
      account() {
        const latest = current()?.account
        return latest?.id === account.id ? latest : account
      },
      onAccountChange: (listener) =>
        store.subscribe((state, before) => {
          const latest = own(state.current)?.account
          if (latest && latest !== before.current?.account) listener(latest)
        }),
    })

    const siteId = session.storage.get(SITE_KEY)
    store.setState({ current: { session, account, siteId }, signOutReason: undefined })
    services.forEach((start) => session.service(start))
  }

  async function end(signOutReason?: ErrorCode): Promise<void> {
    const session = current()?.session
    if (session) {
      storage.remove(ACCOUNT_KEY)
      store.setState({ current: undefined, signOutReason })
      closing = session.close().then(() => secrets.remove(TOKEN_KEY).catch(ignore))
    }
    await closing
  }

  const chosenLanguage = languageSchema.safeParse(storage.get(LANGUAGE_KEY)).data
  void i18n.changeLanguage(chosenLanguage ?? device.systemLanguage)

  // The account decides, because iOS keeps a token in the keychain after the app is removed.
  const stored = readStored(storage, ACCOUNT_KEY, accountSchema)
  if (stored) begin(stored)

  const refreshIf = (isBack: boolean) => void (isBack && actions.refreshAccount())
  device.network.onChange(refreshIf)
  device.lifecycle.onChange(refreshIf)
  void actions.refreshAccount()

  return store
}

function ignore(): undefined {
  return undefined
}

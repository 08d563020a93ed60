import type { Account } from '@musarok/domain/accounts/account'
import type { QueryClient } from '@tanstack/react-query'
import type { Api } from '../../api/client'
import { persistQueries } from '../../api/persistQueries'
import { createQueryClient } from '../../api/queryClient'
import type { Device } from '../../device/device'
import { storageUnder } from '../../device/storage'
import type { Storage, Unsubscribe } from '../../device/system'

export interface Service {
  /** Called at sign-out. Unsent work stays in `Session.storage` for the next sign-in. */
  stop(): void | Promise<void>
  /** While true, only the user can end the session. The server's next refusal ends it afterwards. */
  isBusy?(): boolean
}

/** Starts something that lives outside React for as long as one account is signed in. */
export type StartService<S extends Service = Service> = (session: Session) => S

/** What belongs to one signed-in account. */
export interface Session {
  device: Device
  api: Api
  queryClient: QueryClient
  /** Keys that no other account sees. They outlive a sign-out. */
  storage: Storage
  account(): Account
  onAccountChange(listener: (account: Account) => void): Unsubscribe
  /** This session's one instance of a service, started on first use. */
  service<S extends Service>(start: StartService<S>): S
}

export interface OpenSession extends Session {
  isBusy(): boolean
  /** Stops the services and forgets what can be fetched again. */
  close(): Promise<void>
}

export function accountStorage(storage: Storage, accountId: string): Storage {
  return storageUnder(storage, `account.${accountId}.`)
}

export function openSession(
  base: Pick<Session, 'device' | 'api' | 'account' | 'onAccountChange'>
): OpenSession {
  const storage = accountStorage(base.device.storage, base.account().id)
  const answers = storageUnder(storage, 'query.')
  const queryClient = createQueryClient()
  const stopPersisting = persistQueries(queryClient, answers, base.device.appVersion)
  const services = new Map<StartService, Service>()

  const session: OpenSession = {
    ...base,
    queryClient,
    storage,

    service<S extends Service>(start: StartService<S>) {
      if (!services.has(start)) services.set(start, start(session))
      return services.get(start) as S
    },

    isBusy: () => [...services.values()].some((service) => service.isBusy?.()),
    async close() {
      stopPersisting()
      answers.keys().forEach((key) => answers.remove(key))
      // Newest first, so that a service can still hand its work to one that it depends on.
      for (const service of [...services.values()].reverse()) {
        try {
          await service.stop()
        } catch (error) {
          console.error(error)
        }
      }
      queryClient.clear()
    },
  }
  return session
}

import { getAccount, signIn, signOut } from '@musarok/domain/accounts/routes'
import type { Feature } from '../../feature'
import { readAccount } from './readAccount'
import { closeSession } from './sessions'
import { signInWithPassword } from './signIn'

export const accounts: Feature = {
  routes(api, services) {
    api.handle(signIn, ({ body }) => signInWithPassword(services, body))
    api.handle(signOut, ({ actor }) => closeSession(services, actor))
    api.handle(getAccount, ({ actor }) => readAccount(services, actor.id))
  },
}

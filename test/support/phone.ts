import { setTimeout as sleep } from 'node:timers/promises'
import { getAccount } from '@musarok/domain/accounts/routes'
import { startOutbox } from '../../src/mobile/src/features/outbox/outbox'
import type { StartService } from '../../src/mobile/src/features/session/session'
import { createSessionStore } from '../../src/mobile/src/features/session/store'
import { createFakePhone } from '../fakes/device'
import type { TestMember } from './fixtures'
import { openLink } from './link'

const PATIENCE_MS = 50_000

export type TestApp = Awaited<ReturnType<typeof openApp>>

/** The app without its screens, signed in on a fake phone, behind a link that can fail. */
export async function openApp(member: TestMember, services: StartService[] = [startOutbox]) {
  const link = await openLink(member.server.url)
  const phone = createFakePhone(link.url)
  let store = createSessionStore(phone.launch(), services)

  const app = {
    phone,
    link,
    get actions() {
      return store.getState().actions
    },
    get session() {
      return store.getState().current?.session
    },
    get outbox() {
      return app.session.service(startOutbox)
    },
    items: () => app.outbox.store.getState().items,

    async signIn({ token, call }: TestMember) {
      await app.actions.signIn({ token, account: await call(getAccount) })
    },
    setOnline(isOnline: boolean) {
      link.isUp = isOnline
      if (!isOnline) link.cut()
      phone.setOnline(isOnline)
    },
    /** Kills the app, and launches it again. */
    restart() {
      phone.kill()
      link.cut()
      phone.isActive = true
      store = createSessionStore(phone.launch(), services)
    },
    /** Lets the phone's time race, so that no backoff is waited out, until `isDone`. */
    async until(isDone: () => unknown) {
      const deadline = Date.now() + PATIENCE_MS
      while (!(await isDone())) {
        if (Date.now() > deadline) {
          const state = JSON.stringify(app.session && app.outbox.store.getState())
          throw new Error(`Never came true: ${isDone}\n${state}`)
        }
        phone.advance(250)
        await sleep(5)
      }
    },
    /** Until the queue holds nothing but refused items. */
    drained: () => app.until(() => app.items().every((item) => item.refusal)),
    async close() {
      phone.kill()
      await link.close()
    },
  }
  await app.signIn(member)
  return app
}

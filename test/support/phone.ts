import { randomBytes, randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { getAccount } from '@musarok/domain/accounts/routes'
import { startOutbox } from '../../src/mobile/src/features/outbox/outbox'
import { uploadStatusOf } from '../../src/mobile/src/features/outbox/status'
import type { StartService } from '../../src/mobile/src/features/session/session'
import { createSessionStore } from '../../src/mobile/src/features/session/store'
import { createFakePhone } from '../fakes/device'
import { plainImage } from './documents'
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
    status: (id: string) => uploadStatusOf(app.outbox.store.getState(), id, phone.isOnline),

    async signIn({ token, call }: TestMember) {
      await app.actions.signIn({ token, account: await call(getAccount) })
    },
    setOnline(isOnline: boolean) {
      link.isUp = isOnline
      if (!isOnline) link.cut()
      phone.setOnline(isOnline)
    },
    kill() {
      phone.kill()
      // The dead run's code is still in this process, and must not go on sending.
      void app.session?.service(startOutbox).stop()
      link.cut()
    },
    restart() {
      app.kill()
      phone.isActive = true
      store = createSessionStore(phone.launch(), services)
    },
    /** Until `isDone`, lets the phone's time race whenever it is not waiting for the server. */
    async until(isDone: () => unknown) {
      const deadline = Date.now() + PATIENCE_MS
      while (!(await isDone())) {
        if (Date.now() > deadline) {
          const state = JSON.stringify(app.session && app.outbox.store.getState())
          throw new Error(`Never came true: ${isDone}\n${state}`)
        }
        if (link.pending.size === 0) phone.advance(250)
        await sleep(2)
      }
    },
    reaches: (id: string, phase: string) => app.until(() => app.status(id).phase === phase),
    /** Until the queue holds nothing but refused items. */
    drained: () => app.until(() => app.items().every((item) => item.refusal)),
    async close() {
      app.kill()
      await link.close()
    },
  }
  await app.signIn(member)
  return app
}

/** Queues a finished recording of one file. */
export function queueAudio(app: TestApp, documentId: string, audio = randomBytes(300_000)) {
  const { recordings } = app.outbox
  const name = `${randomUUID()}.aac`
  const recordingId = recordings.begin(documentId, 'ko')
  recordings.addSegment(recordingId, { name, mimeType: 'audio/aac' })
  app.phone.files.set(name, audio)
  recordings.finish(recordingId, audio.length / 6000)
  return { recordingId, name, audio }
}

export async function queuePhoto(app: TestApp, documentId: string, image?: Buffer) {
  const name = `${randomUUID()}.jpg`
  app.phone.files.set(
    name,
    image ?? (await plainImage({ width: 64, height: 48 }).jpeg().toBuffer())
  )
  return app.outbox.addPhoto(documentId, { name, takenAt: new Date().toISOString() })
}

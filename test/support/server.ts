import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildApp, startWorkers } from '@musarok/backend/app'
import { openServices } from '@musarok/backend/openServices'
import type { Services } from '@musarok/backend/services'
import { readSettings } from '@musarok/backend/settings'
import { createScriptedSpeech } from '../fakes/speech'
import { createClient } from './client'
import { createTestDatabase } from './database'
import { startMailbox } from './mailbox'

export interface TestServerOptions {
  /** Settings, by their names in the environment. */
  env?: Record<string, string | undefined>
  /** Stand-ins, in place of the real services. */
  services?: Partial<Services>
  /** Whether jobs are taken. */
  workers?: boolean
  /** Without it, speech is scripted, so that no model is downloaded or loaded. */
  realSpeech?: boolean
}

const modelSettings = Object.entries(process.env).filter(([name]) =>
  /^(SPEECH|MINUTES)_/.test(name)
)

/** A clock that keeps running, and can be moved. */
function createClock() {
  let offset = 0
  return {
    now: () => new Date(Date.now() + offset),
    advance: (seconds: number) => void (offset += seconds * 1000),
    set: (moment: string | Date) => void (offset = new Date(moment).getTime() - Date.now()),
    reset: () => void (offset = 0),
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** The real server on loopback, with a database, a file store and a mailbox of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const [database, mailbox, folder] = await Promise.all([
    createTestDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'musarok-files-')),
  ])
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'no-reply@musarok.example',
    FILES_DIR: folder,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...(options.realSpeech && Object.fromEntries(modelSettings)),
    ...options.env,
  }
  const settings = readSettings(env)
  const clock = createClock()
  const real = await openServices(settings)
  const services: Services = {
    ...real,
    now: clock.now,
    ...(!options.realSpeech && {
      speech: createScriptedSpeech(),
      // Most tests fill no form, so the writer loads with its first.
      minutesWriter: { ...real.minutesWriter, prepare: async () => {} },
    }),
    ...options.services,
  }
  const { server, routes } = await buildApp(services)
  const url = await server.listen({ host: '127.0.0.1', port: 0 })
  // The port is known only now.
  settings.PUBLIC_URL = env.PUBLIC_URL = url
  if (options.workers) await startWorkers(services)

  return {
    url,
    env,
    services,
    routes,
    clock,
    mailbox,
    nobody: createClient(url),
    async close() {
      const closed = server.close()
      server.server.closeAllConnections()
      await closed
      await services.close()
      await services.speech.close()
      await Promise.all([mailbox.close(), database.drop(), rm(folder, { recursive: true })])
    },
  }
}

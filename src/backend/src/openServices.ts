import { pino } from 'pino'
import { FEATURES } from './features'
import { createMinutesWriter } from './features/minutes/createWriter'
import { createAppleVerifier } from './features/subscription/apple/verifier'
import { openDatabase } from './platform/database/database'
import { migrate } from './platform/database/migrate'
import { openFileStore } from './platform/fileStore'
import { openJobs } from './platform/jobs'
import { openMailer } from './platform/mail/mailer'
import type { Services } from './services'
import type { Settings } from './settings'
import { createSpeech } from './speech/speech'

/** Connects the real services and brings the database up to date. */
export async function openServices(settings: Settings): Promise<Services> {
  const log = pino({ level: settings.LOG_LEVEL })
  const db = openDatabase(settings, log)
  await migrate(db)
  const kinds = FEATURES.flatMap(({ workers = [] }) => workers.map(({ job }) => job))
  const jobs = await openJobs(settings, log, kinds)
  const speech = createSpeech(settings)

  return {
    settings,
    log,
    db,
    jobs,
    speech,
    files: openFileStore(settings),
    mailer: openMailer(settings),
    minutesWriter: createMinutesWriter(settings),
    storeVerifiers: [createAppleVerifier(settings)],
    now: () => new Date(),
    async close() {
      await jobs.close()
      await speech.close()
      await db.destroy()
    },
  }
}

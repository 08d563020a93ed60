import { FEATURES } from './features'
import { startWorkbookWriter } from './features/exports/packing'
import { createMinutesWriter } from './features/minutes/createWriter'
import { createAppleVerifier } from './features/subscription/apple/verifier'
import { openDatabase } from './platform/database/database'
import { migrate } from './platform/database/migrate'
import { openFileStore } from './platform/fileStore'
import { openJobs } from './platform/jobs'
import { openLog } from './platform/log'
import { openMailer } from './platform/mail/mailer'
import type { Services } from './services'
import { blame, type Settings } from './settings'
import { createSpeech } from './speech/speech'

/** Connects the real services and brings the database up to date. */
export async function openServices(settings: Settings): Promise<Services> {
  const log = openLog(settings.LOG_LEVEL)
  const db = openDatabase(settings, log)
  await migrate(db).catch(blame('DATABASE_URL', 'The database could not be opened and migrated'))
  const kinds = FEATURES.flatMap(({ workers = [] }) => workers.map(({ job }) => job))
  const jobs = await openJobs(settings, log, kinds)
  const speech = createSpeech(settings)
  const workbookWriter = startWorkbookWriter()

  return {
    settings,
    log,
    db,
    jobs,
    speech,
    workbookWriter,
    files: await openFileStore(settings),
    mailer: openMailer(settings),
    minutesWriter: createMinutesWriter(settings),
    storeVerifiers: [createAppleVerifier(settings)],
    now: () => new Date(),
    async close() {
      await jobs.close()
      await Promise.all([speech.close(), workbookWriter.close()])
      await db.destroy()
    },
  }
}

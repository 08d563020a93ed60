import type { FastifyInstance } from 'fastify'
import { buildApp, startWorkers } from './app'
import { buildMetrics } from './metrics'
import { openServices } from './openServices'
import { probeFileStore } from './platform/fileStore'
import { drain } from './platform/http/drain'
import { onShutdown } from './platform/shutdown'
import { readProductionSettings } from './productionSettings'
import type { Services } from './services'
import { blame, SettingsError } from './settings'

type Role = 'api' | 'worker'

async function checkStores({ settings, files, mailer, log }: Services): Promise<void> {
  const store = settings.S3_BUCKET ? 'S3_BUCKET, its endpoint and its keys' : 'FILES_DIR'
  await probeFileStore(files).catch(blame(store, 'A file could not be stored there'))
  // Mail waits in the queue, so a mail server that is down is no reason to turn crews away.
  mailer.verify().catch((err: unknown) => log.error({ err }, 'no mail can be sent: check SMTP_URL'))
}

async function serve(role: Role): Promise<void> {
  const settings = readProductionSettings(process.env)
  const services = await openServices(settings)
  const { log } = services
  // Node would print the error whole, with any row of the database that it carries.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed')
    process.exit(1)
  })
  await checkStores(services)

  let api: FastifyInstance | undefined
  if (role === 'api') api = (await buildApp(services)).server
  const metrics = settings.METRICS_PORT === undefined ? undefined : buildMetrics(services, api)
  onShutdown(async () => {
    log.info('stopping')
    for (const server of [api, metrics]) if (server) await drain(server)
    await services.close()
  })

  const metricsUrl = await metrics
    ?.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT })
    .catch(blame('METRICS_HOST and METRICS_PORT', 'Cannot listen there'))
  const url = await api
    ?.listen({ host: settings.HOST, port: settings.PORT })
    .catch(blame('HOST and PORT', 'Cannot listen there'))
  const takesJobs = role === 'worker' || settings.RUN_WORKER
  if (takesJobs) await startWorkers(services)
  log.info({ url, metricsUrl, takesJobs }, 'started')
}

/** Runs a production process on the real services, until it is told to stop. */
export async function start(role: Role): Promise<void> {
  try {
    await serve(role)
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error
    console.error(`${error.message}\nSee docs/settings.md.`)
    process.exit(1)
  }
}

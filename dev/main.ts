import { existsSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { buildApp, startWorkers } from '@musarok/backend/app'
import { openServices } from '@musarok/backend/openServices'
import { onShutdown } from '@musarok/backend/platform/shutdown'
import type { Services } from '@musarok/backend/services'
import { readSettings } from '@musarok/backend/settings'
import { STORE_PATH } from './billing/protocol'
import { askStore, keepSubscribed } from './billing/store'
import { fakeStoreVerifier } from './billing/verifier'
import { DEMO_ORGANIZATION } from './demo/logins'
import { hasDemo, seedDemo } from './demo/seed'
import { startKakaoStandIn } from './kakao/standIn'
import { prepareDatabase } from './server/database'
import { startMailbox } from './server/mailbox'
import { freePort, localNetworkAddress, LOOPBACK } from './server/network'
import { returnAppLinksToPreview, startPreview } from './server/preview'
import { watchWebsite } from './server/website'

if (existsSync('.env')) process.loadEnvFile()
const DATABASE_URL =
  process.env.DATABASE_URL || `postgres://postgres:postgres@${LOOPBACK}:5432/musarok_dev`

// Otherwise building the website would put Vite, and so the preview, into production mode.
process.env.NODE_ENV = 'development'

const { values: flags } = parseArgs({ options: { host: { type: 'boolean' } } })

const problem = await prepareDatabase(DATABASE_URL)
if (problem) {
  console.error(`\n${problem}\n`)
  process.exit(1)
}

const host = flags.host ? localNetworkAddress() : LOOPBACK
const mailbox = await startMailbox()
const kakao = await startKakaoStandIn(host)
const port = await freePort(Number(process.env.PORT || 3000))
const settings = readSettings({
  LOG_LEVEL: 'warn',
  MAIL_FROM: 'no-reply@musarok.example',
  OPERATOR_NAME: '무사록 데모',
  OPERATOR_EMAIL: 'help@musarok.example',
  // A developer who sets a key of their own reaches the real Kakao.
  ...(!process.env.KAKAO_CLIENT_ID && kakao.env),
  ...process.env,
  // These win over .env, so that the demo's mail and links never leave this machine.
  DATABASE_URL,
  PUBLIC_URL: `http://${host}:${port}`,
  SMTP_URL: mailbox.smtpUrl,
  WEBSITE_DIR: 'data/website',
})

const website = await watchWebsite(settings.WEBSITE_DIR)
const services: Services = {
  ...(await openServices(settings)),
  storeVerifiers: [fakeStoreVerifier],
}
if (!(await hasDemo(services))) {
  console.log('\n  Writing half a year of demo records. This happens once.')
  await seedDemo(services)
}
await keepSubscribed(services, DEMO_ORGANIZATION.id)

const preview = await startPreview(services, `http://${LOOPBACK}:${port}`, mailbox.url)
const { server } = await buildApp(services)
returnAppLinksToPreview(server, preview.url)
server.post(STORE_PATH, ({ body }) => askStore(services, body))
await server.listen({ host: flags.host ? '0.0.0.0' : LOOPBACK, port })
await startWorkers(services)

onShutdown(async () => {
  await Promise.all([preview.close(), website.close(), server.close()])
  await services.close()
  await Promise.all([mailbox.close(), kakao.close()])
})

console.log(`
  Musarok is running. Open the phone preview, and stop with Ctrl+C.

  Phone preview    ${preview.url}
  Website and API  ${settings.PUBLIC_URL}
  Mailbox          ${mailbox.url}
`)

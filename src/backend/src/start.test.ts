import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { request } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { createTestDatabase } from '../../../test/support/database'
import { startMailbox } from '../../../test/support/mailbox'
import { startProcess } from '../../../test/support/process'

const [database, mailbox, folder] = await Promise.all([
  createTestDatabase(),
  startMailbox(),
  mkdtemp(join(tmpdir(), 'musarok-files-')),
])
const build = `dist/test-${process.pid}`
execFileSync(process.execPath, ['--import', 'tsx', 'src/backend/build.ts', build])

afterAll(() => rm(build, { recursive: true }))
afterAll(() => Promise.all([database.drop(), mailbox.close(), rm(folder, { recursive: true })]))

function run(entry: string, settings = {}) {
  const running = startProcess(join(build, entry), {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: 0,
    METRICS_PORT: 0,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'no-reply@musarok.example',
    FILES_DIR: folder,
    WEBSITE_DIR: 'src/frontend',
    // It holds no model, so none is downloaded or loaded.
    SPEECH_MODEL: folder,
    ...settings,
  })
  onTestFinished(() => running.stop('SIGKILL'))
  return running
}

test('a database that cannot be opened is named, with no stack trace', async () => {
  const { code, stderr } = await run('main.js', { DATABASE_URL: `${database.url}_missing` }).ended
  expect(code).toBe(1)
  expect(stderr).toContain('DATABASE_URL: ')
  expect(stderr).not.toMatch(/^\s+at /m)
})

test('an API and a worker migrate together, share the work, report, and stop gracefully', async () => {
  const api = run('main.js', { RUN_WORKER: 'false' })
  const worker = run('worker.js')
  const [{ url, metricsUrl, takesJobs }, ofWorker] = await Promise.all([
    api.logs('started'),
    worker.logs('started'),
  ])
  expect([takesJobs, ofWorker.url]).toEqual([false, undefined])

  for (const probe of [`${url}/health`, `${url}/ready`, `${ofWorker.metricsUrl}/ready`])
    expect((await fetch(probe)).status).toBe(200)
  expect((await fetch(`${url}/metrics`)).status).toBe(404)
  const metrics = await (await fetch(`${metricsUrl}/metrics`)).text()
  expect(metrics).toContain('_seconds_count{method="GET",route="/ready",status="200"} 1')
  expect(metrics).toContain('musarok_jobs{queue="mail-code",state="ready"} 0')
  expect(metrics).toContain('musarok_drafts_waiting 0')

  const mailed = mailbox.next('newcomer@example.com')
  const underWay = request(`${url}/auth/signup/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  })
  await once(underWay, 'continue')
  const stopping = api.logs('stopping')
  void api.stop()
  await stopping
  const [response] = await once(underWay.end('{"email":"newcomer@example.com"}'), 'response')
  expect(response.resume().statusCode).toBe(204)
  expect((await api.ended).code).toBe(0)

  await mailed
  expect((await worker.stop()).code).toBe(0)
})

import { randomUUID } from 'node:crypto'
import { FEATURES } from '@musarok/backend/features'
import { APPLE } from '@musarok/backend/features/subscription/apple/payloads'
import { fakeStoreVerifier } from '../../dev/billing/verifier'
import { startKakaoStandIn } from '../../dev/kakao/standIn'
import { newManager, type TestMember } from '../support/fixtures'
import { startTestServer } from '../support/server'

export type Theatre = Awaited<ReturnType<typeof openTheatre>>
export type Stage = Awaited<ReturnType<typeof newStage>>

/** A server on which every route can succeed, and on which jobs run only when asked to. */
export async function openTheatre(websiteFolder: string) {
  const kakao = await startKakaoStandIn('127.0.0.1')
  const server = await startTestServer({
    env: {
      ...kakao.env,
      WEBSITE_DIR: websiteFolder,
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
    },
    services: { storeVerifiers: [fakeStoreVerifier, { ...fakeStoreVerifier, store: APPLE }] },
  })

  const { jobs } = server.services
  const { send } = jobs
  const handlers = new Map()
  let sent = []
  jobs.work = async (job, run) => void handlers.set(job, run)
  jobs.send = (db, job, data, options) => {
    if (!options?.startAfter) sent.push({ job, data })
    return send(db, job, data, options)
  }
  for (const { workers = [] } of FEATURES)
    for (const worker of workers) await worker.start(server.services)

  return {
    server,
    /** Does `work`, and then the jobs that follow from it. */
    async withJobs<Result>(work: () => Promise<Result>) {
      sent = []
      const result = await work()
      const attempt = { signal: new AbortController().signal, isLast: true }
      for (const { job, data } of sent) await handlers.get(job)(data, attempt)
      return result
    },
    close: () => Promise.all([server.close(), kakao.close()]),
  }
}

/** A site with its manager. Its name, and all that is written there, holds `secret`. */
export async function newStage(theatre: Theatre, supervisor: TestMember) {
  const secret = `기밀${randomUUID().slice(0, 8)}`
  const manager = await newManager(supervisor, { siteName: secret })
  return { ...theatre, supervisor, manager, secret }
}

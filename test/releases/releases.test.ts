import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { startWorkers } from '@musarok/backend/app'
import { sweep } from '@musarok/backend/features/processing/sweep'
import { joinByInvite, signIn } from '@musarok/domain/accounts/routes'
import { getDocument, listDocuments, verifyEdition } from '@musarok/domain/documents/routes'
import { listReports } from '@musarok/domain/reports/routes'
import { getSubscription } from '@musarok/domain/subscription/routes'
import pg from 'pg'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { unpack } from '../support/archives'
import { createClient } from '../support/client'
import { createTestDatabase } from '../support/database'
import { newUser, PASSWORD, type TestMember } from '../support/fixtures'
import { filesIn } from '../support/forms'
import { minutesByName } from '../support/hours'
import { openApp } from '../support/phone'
import { whenProcessed } from '../support/processing'
import { newRecording, storedAudio } from '../support/recordings'
import { startTestServer, type TestServer } from '../support/server'

const RELEASES = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.zip'))

describe.each(RELEASES)('after an upgrade from %s', (release) => {
  const saved = filesIn(readFileSync(join(import.meta.dirname, release)))
  const read = (name: string) => Buffer.from(saved[name])
  const under = (folder: string) =>
    Object.keys(saved)
      .filter((name) => name.startsWith(folder))
      .map((name) => [name.slice(folder.length), read(name)])
  const { final, ...facts } = JSON.parse(read('facts.json').toString())
  const audio = read('audio')
  let database, server: TestServer, manager: TestMember

  beforeAll(async () => {
    database = await createTestDatabase()
    const client = new pg.Client(database.url)
    await client.connect()
    await client.query(read('database.sql').toString()).finally(() => client.end())

    server = await startTestServer({ env: { DATABASE_URL: database.url } })
    for (const [key, content] of under('store/')) await server.services.files.putBytes(key, content)
    server.clock.set(facts.savedAt)
    server.clock.advance(60)
    await startWorkers(server.services)
    manager = { server, token: facts.managerToken, ...createClient(server.url, facts.managerToken) }
  })
  afterAll(async () => {
    await server.close()
    await database.drop()
  })

  test('passwords, seats and invites hold', async () => {
    const body = { email: facts.supervisorEmail, password: PASSWORD }
    const { token } = await server.nobody.call(signIn, { body })
    await (await newUser(server)).call(joinByInvite, { body: { invite: facts.invite } })
    expect(await createClient(server.url, token).call(getSubscription)).toMatchObject({
      seatsPaid: 3,
      seatsUsed: 3,
    })
  })

  test('a final document is whole, with its hash, photo, signature and audio', async () => {
    const params = { id: final.id, edition: 1 }
    expect(await manager.call(getDocument, { params })).toMatchObject(final)
    expect(await manager.call(verifyEdition, { params })).toEqual({ intact: true })
    expect(await storedAudio(server, final.recordings[0].id)).toEqual([audio])
  })

  test('search, hours, reports and packs still show it', async () => {
    const found = await manager.call(listDocuments, { query: { search: '비계' } })
    expect(found.items.map(({ id }) => id)).toContain(final.id)
    expect(await minutesByName(manager, { halfYear: final.date })).toEqual([['김민수', 120]])
    const reports = await manager.call(listReports, { query: { cadence: 'monthly' } })
    expect(reports.items).toHaveLength(1)
    expect(Object.keys(await unpack(manager, facts.pack)).join()).toContain('.xlsx')
  })

  test('a queued meeting and a half-sent one get their drafts', async () => {
    const { documentId, id, offset } = facts.running
    const recording = newRecording(manager, documentId, { id })
    await recording.send(audio.subarray(offset), { offset })
    expect((await recording.seal([audio])).resend).toEqual([])
    // The queue drops a job that is weeks old, and the sweep sends it again.
    await sweep(server.services)
    for (const each of [facts.queuedId, documentId])
      expect((await whenProcessed(manager, each)).transcript).toBe(final.transcript)
  })

  test("the phone's queue is sent", async () => {
    const app = await openApp(manager)
    onTestFinished(() => app.close())
    app.kill()
    const disk = { ...JSON.parse(read('phone.json').toString()), files: under('phone/') }
    for (const [name, entries] of Object.entries(disk)) app.phone[name] = new Map(entries)
    app.restart()

    expect(app.outbox.store.getState().unreadable).toBe(0)
    await app.until(() => app.items().length === 0)
    expect(await whenProcessed(manager, facts.unsentId)).toMatchObject({
      transcript: final.transcript,
      fields: { place: '지하 2층' },
      photos: [{ caption: '개구부' }],
      signatures: [{ name: '이서연' }],
    })
  })
})

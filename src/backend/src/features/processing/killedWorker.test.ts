import { fork } from 'node:child_process'
import { once } from 'node:events'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { createScriptedSpeech, scriptedAudio } from '../../../../../test/fakes/speech'
import { newDraft, newSupervisor } from '../../../../../test/support/fixtures'
import { whenProcessed } from '../../../../../test/support/processing'
import { uploadRecording } from '../../../../../test/support/recordings'
import { startTestServer } from '../../../../../test/support/server'
import { startWorkers } from '../../app'

test('when a worker is killed, another resumes where it was', async () => {
  const speech = createScriptedSpeech()
  const server = await startTestServer({ services: { speech } })
  onTestFinished(() => server.close())
  const member = await newSupervisor(server)
  const { id } = await newDraft(member)
  await uploadRecording(member, id, scriptedAudio(100, { 1: 'before', 70: 'after' }))

  const worker = fork('test/support/dyingWorker.ts', ['60'], {
    env: server.env,
    execArgv: ['--import', 'tsx'],
  })
  expect(await once(worker, 'exit')).toEqual([null, 'SIGKILL'])
  // Spares the test the wait for the missing heartbeats.
  await sql`update pgboss.job set heartbeat_on = now() - interval '1 minute'
    where state = 'active'`.execute(server.services.db)

  await startWorkers(server.services)
  expect((await whenProcessed(member, id)).transcript).toBe('before\nafter')
  expect(speech.heard.map(({ from }) => from)).toEqual([60, 90])
})

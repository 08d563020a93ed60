import { execFileSync } from 'node:child_process'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join, relative } from 'node:path'
import { makeReport } from '@musarok/backend/features/reports/make'
import { monthOf } from '@musarok/domain/calendar'
import { deleteDocument, finalizeDocument } from '@musarok/domain/documents/routes'
import { addRecipient } from '@musarok/domain/recipients/routes'
import { zipSync } from 'fflate'
import { version } from '../../package.json'
import { openTheatre, type Theatre } from '../access/stage'
import { MEETING, scriptedAudio } from '../fakes/speech'
import { askForPack } from '../support/archives'
import { attachPhoto } from '../support/documents'
import { newDraft, newManager, newSupervisor, type TestMember } from '../support/fixtures'
import { newFinalTraining } from '../support/hours'
import { openApp, queueAudio, queuePhoto } from '../support/phone'
import { newRecording, uploadRecording } from '../support/recordings'
import { showQr, submission } from '../support/signing'
import { buySeats, newInvite } from '../support/team'

// Saves what this release leaves in a database, a file store and a phone. It needs pg_dump.

const AUDIO = scriptedAudio(12, MEETING.ko)

async function fillServer(
  { withJobs, server }: Theatre,
  supervisor: TestMember,
  manager: TestMember
) {
  await buySeats(supervisor, 3)
  await supervisor.call(addRecipient, { body: { email: 'reader@example.com' } })
  await manager.call(deleteDocument, { params: await newDraft(manager) })

  const { id, date } = await newDraft(manager)
  await withJobs(() => uploadRecording(manager, id, AUDIO))
  await attachPhoto(manager, id, { caption: '안전난간' })
  await (await showQr(manager, id)).submit({ name: '김민수' })
  const final = await manager.call(finalizeDocument, { params: { id } })
  await newFinalTraining(manager, 120, { signers: ['김민수'] })
  await makeReport(server.services, { orgId: manager.orgId, cadence: 'monthly', ...monthOf(date) })
  const pack = await withJobs(() => askForPack(manager, date.slice(0, 7)))

  const [queued, running] = [await newDraft(manager), await newDraft(manager)]
  await uploadRecording(manager, queued.id, AUDIO)
  const recording = newRecording(manager, running.id)
  const offset = await recording.send(AUDIO.subarray(0, 30_001))
  return {
    final,
    pack,
    queuedId: queued.id,
    running: { documentId: running.id, id: recording.id, offset },
    invite: (await newInvite(supervisor)).token,
  }
}

/** A whole meeting, made with no network. */
async function fillPhone(manager: TestMember) {
  const app = await openApp(manager)
  app.setOnline(false)
  const id = app.outbox.createDocument({ siteId: manager.siteId, type: 'tbm' })
  app.outbox.edit(id, { fields: { place: '지하 2층' } })
  app.outbox.captionPhoto(id, await queuePhoto(app, id), '개구부')
  app.outbox.addSignature(id, {
    ...submission({ name: '이서연' }),
    signedAt: new Date().toISOString(),
  })
  queueAudio(app, id, AUDIO)
  await app.close()
  return { id, ...app.phone }
}

/** As plain statements, which a client can run with no psql, on any version that we support. */
function dump(databaseUrl: string) {
  const options = ['--inserts', '--no-owner', '--no-privileges', databaseUrl]
  const script = execFileSync('pg_dump', options, { encoding: 'utf8' })
  return Buffer.from(script.replace(/^(\\|SET transaction_timeout).*$/gm, ''))
}

async function filesUnder(folder: string) {
  const files = {}
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name)
    if (entry.isFile()) files[`store/${relative(folder, path)}`] = await readFile(path)
  }
  return files
}

const theatre = await openTheatre('dist/website')
try {
  const { server } = theatre
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor)
  const records = await fillServer(theatre, supervisor, manager)
  const { id: unsentId, storage, secrets, files } = await fillPhone(manager)
  const facts = {
    ...records,
    unsentId,
    savedAt: server.services.now(),
    supervisorEmail: supervisor.email,
    managerToken: manager.token,
  }
  const path = join(import.meta.dirname, `${version}.zip`)
  const contents = {
    'database.sql': dump(server.env.DATABASE_URL),
    'facts.json': Buffer.from(JSON.stringify(facts)),
    'phone.json': Buffer.from(JSON.stringify({ storage: [...storage], secrets: [...secrets] })),
    audio: AUDIO,
    ...Object.fromEntries([...files].map(([name, content]) => [`phone/${name}`, content])),
    ...(await filesUnder(server.env.FILES_DIR)),
  }
  // What a release has saved is never written over.
  await writeFile(path, zipSync(contents), { flag: 'wx' })
  console.log(`Saved ${relative('.', path)}`)
} finally {
  await theatre.close()
}

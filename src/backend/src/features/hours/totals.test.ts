import { randomUUID } from 'node:crypto'
import { halfYearOf } from '@musarok/domain/calendar'
import { countedMinutes } from '@musarok/domain/documents/document'
import {
  deleteDocument,
  finalizeDocument,
  getDocument,
  reopenDocument,
} from '@musarok/domain/documents/routes'
import { REQUIRED_MINUTES } from '@musarok/domain/hours/progress'
import { listHours } from '@musarok/domain/hours/routes'
import { moveSignature, voidSignature } from '@musarok/domain/signing/routes'
import { editWorker, mergeWorkers } from '@musarok/domain/workers/routes'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { edit, newFilledDraft } from '../../../../../test/support/documents'
import { newSupervisor } from '../../../../../test/support/fixtures'
import { crewNames } from '../../../../../test/support/forms'
import { startTestServer, type TestServer } from '../../../../../test/support/server'
import { sign } from '../../../../../test/support/signing'

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
  server.clock.set('2026-06-29T00:00:00Z')
})
afterAll(() => server.close())

const DATES = ['2026-06-30', '2026-07-01']
const NAMES = crewNames(4)
const pick = (items, n) => items[n % items.length] ?? { id: randomUUID() }

async function stored({ orgId }) {
  const { db } = server.services
  const documents = db.selectFrom('documents').where('orgId', '=', orgId)
  return {
    documents: await documents.selectAll().orderBy('number').execute(),
    workers: await db
      .selectFrom('workers')
      .selectAll()
      .where('orgId', '=', orgId)
      .orderBy('createdAt')
      .execute(),
    signatures: await db
      .selectFrom('signatures')
      .selectAll()
      .where('documentId', 'in', documents.select('id'))
      .where('voidedAt', 'is', null)
      .orderBy('signedAt')
      .execute(),
  }
}

/** The rule, applied to the rows themselves. */
async function expectDirectSums(member) {
  const { documents, workers, signatures } = await stored(member)
  for (const halfYear of DATES) {
    const sum = (worker, type) =>
      documents
        .filter((d) => d.status === 'final' && d.type === type)
        .filter((d) => halfYearOf(d.date).start === halfYearOf(halfYear).start)
        .filter((d) => signatures.some((s) => s.documentId === d.id && s.workerId === worker.id))
        .reduce((minutes, d) => minutes + countedMinutes(d), 0)
    const { items } = await member.call(listHours, { query: { halfYear } })
    expect(
      items.map((w) => [w.id, w.countedMinutes, w.meetingMinutes, w.requiredMinutes]).sort()
    ).toEqual(
      workers
        .map((w) => [w.id, sum(w, 'training'), sum(w, 'tbm'), REQUIRED_MINUTES[w.jobType]])
        .sort()
    )
  }
}

/** Drafts that one crew signed, each in another order. The minutes of most are recorded ones. */
async function signedDrafts(member, count, names) {
  const drafts = []
  for (let n = 0; n < count; n++) {
    const draft = await newFilledDraft(member, {
      type: n % 3 === 2 ? 'tbm' : 'training',
      date: pick(DATES, n >> 1),
      enteredMinutes: n === 0 ? 45 : null,
    })
    await server.services.db
      .updateTable('documents')
      .set({ recordedSeconds: 120 + 30 * n })
      .where('id', '=', draft.id)
      .execute()
    for (const name of n % 2 ? names : names.toReversed()) await sign(member, draft.id, { name })
    drafts.push(draft)
  }
  return drafts
}

const STEPS = {
  finalize: (member, { documents }, a) =>
    member.call(finalizeDocument, { params: pick(documents, a) }),
  reopen: (member, { documents }, a) => member.call(reopenDocument, { params: pick(documents, a) }),
  delete: (member, { documents }, a) => member.call(deleteDocument, { params: pick(documents, a) }),
  async edit(member, { documents }, a, b) {
    const document = await member.call(getDocument, { params: pick(documents, a) })
    return edit(member, document, { date: pick(DATES, b), enteredMinutes: b + 1 })
  },
  // A name that has signed already waits as a namesake, until a move settles it.
  sign: (member, { documents }, a, b) =>
    sign(member, pick(documents, a).id, { name: pick(NAMES, b) }),
  void: (member, { signatures }, a) => member.call(voidSignature, { params: pick(signatures, a) }),
  move: (member, { signatures, workers }, a, b) =>
    member.call(moveSignature, {
      params: pick(signatures, a),
      body: { workerId: pick(workers, b).id },
    }),
  settle: (member, { signatures }, a) =>
    member.call(moveSignature, {
      params: signatures.find(({ workerId }) => !workerId) ?? pick(signatures, a),
      body: { workerId: randomUUID(), isNew: true },
    }),
  merge: (member, { workers }, a, b) =>
    member.call(mergeWorkers, {
      params: pick(workers, a),
      body: { duplicateId: pick(workers, b).id },
    }),
  jobType: (member, { workers }, a, b) =>
    member.call(editWorker, {
      params: pick(workers, a),
      body: { jobType: pick(['office', 'nonOffice'], b) },
    }),
}

const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99), fc.nat(99)), {
  minLength: 20,
  maxLength: 25,
})

/** A refusal is a step like any other. A deadlock would be a 500. */
function take(member, rows, [name, a, b]) {
  return STEPS[name](member, rows, a, b).catch((error) => expect(error.status).toBeLessThan(500))
}

function holdsAfter(run) {
  return fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const member = await newSupervisor(server)
      const drafts = await signedDrafts(member, 4, NAMES)
      for (const params of drafts.slice(1, 3)) await member.call(finalizeDocument, { params })
      await run(member, sequence)
      await expectDirectSums(member)
    }),
    { numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true }
  )
}

test('the totals equal a direct sum after any sequence of changes', () =>
  holdsAfter(async (member, sequence) => {
    for (const step of sequence) await take(member, await stored(member), step)
  }))

test('and when all of those changes are made at once', () =>
  holdsAfter(async (member, sequence) => {
    const rows = await stored(member)
    await Promise.all(sequence.map((step) => take(member, rows, step)))
  }))

test('documents of one crew that are finalized at once never deadlock', async () => {
  const member = await newSupervisor(server)
  const drafts = await signedDrafts(member, 6, crewNames(12))
  for (let round = 0; round < 9; round++) {
    const route = round % 2 ? reopenDocument : finalizeDocument
    await Promise.all(drafts.map((params) => member.call(route, { params })))
  }
  await expectDirectSums(member)
})

test('the totals follow final records that are deleted in SQL, as a purge does', async () => {
  const member = await newSupervisor(server)
  const drafts = await signedDrafts(member, 3, NAMES)
  for (const params of drafts) await member.call(finalizeDocument, { params })
  const { db } = server.services
  await db.deleteFrom('documents').where('id', '=', drafts[0].id).execute()
  await db.deleteFrom('signatures').where('documentId', '=', drafts[1].id).execute()
  await expectDirectSums(member)
  await db.deleteFrom('organizations').where('id', '=', member.orgId).execute()
})

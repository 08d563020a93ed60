import { randomUUID } from 'node:crypto'
import * as hours from '@musarok/domain/hours/routes'
import * as routes from '@musarok/domain/workers/routes'
import { rule } from '../rule'
import type { Stage } from '../stage'
import { finalAt, listRules, newName } from './documents'
import { aSignature } from './signing'

const DETAILS = { jobType: 'nonOffice', employer: '' }

async function workerAt(stage: Stage) {
  const { signatures } = await finalAt(stage, { type: 'training', enteredMinutes: 60 })
  return { id: signatures[0].workerId, name: signatures[0].name }
}

const aWorker = async (stage: Stage) => ({ params: { id: (await workerAt(stage)).id } })

export const workerRules = [
  ...listRules(hours.listHours),
  ...listRules(hours.getHoursSummary),
  ...listRules(hours.getHoursWorkbook),
  rule(hours.getWorkerHours, 'that site', 'works', aWorker),
  rule(hours.setMeetingTime, 'own organization, as supervisor', 'refused', () => ({
    body: { counts: true, leadersAreQualified: true },
  })),

  ...listRules(routes.listWorkers),
  // A manager is told of a namesake at another site, so as not to enrol one person twice.
  rule(routes.listNamesakes, 'own organization', 'works', async (stage) => ({
    query: { name: (await workerAt(stage)).name },
  })),
  rule(routes.listFlaggedSignatures, 'own sites', 'works', (stage) =>
    aSignature(stage).then(() => ({}))
  ),
  rule(routes.listFlaggedSignatures, 'that site', 'works', ({ manager }) => ({
    query: { siteId: manager.siteId },
  })),
  rule(routes.enrolWorker, 'that site', 'refused', (stage) => ({
    body: { ...DETAILS, id: randomUUID(), name: newName(stage), siteIds: [stage.manager.siteId] },
  })),
  rule(routes.enrolWorker, 'that site', 'refused', async (stage) => ({
    body: { ...DETAILS, ...(await workerAt(stage)), siteIds: [stage.manager.siteId] },
  })),
  rule(routes.editWorker, 'that site', 'refused', async (stage) => ({
    ...(await aWorker(stage)),
    body: { employer: '대한비계', siteIds: [stage.manager.siteId] },
  })),
  rule(routes.mergeWorkers, 'that site', 'refused', async (stage) => ({
    ...(await aWorker(stage)),
    body: { duplicateId: (await workerAt(stage)).id },
  })),
  rule(routes.previewRoster, 'that site', 'refused', ({ manager }) => ({
    form: { siteId: manager.siteId },
    file: Buffer.from('이름,직종\n김민수,사무직\n'),
  })),
  rule(routes.importRoster, 'that site', 'refused', (stage) => ({
    body: { siteId: stage.manager.siteId, rows: [{ ...DETAILS, name: newName(stage) }] },
  })),
]

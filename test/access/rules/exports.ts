import { randomUUID } from 'node:crypto'
import * as routes from '@musarok/domain/exports/routes'
import { askForPack } from '../../support/archives'
import { rule } from '../rule'
import type { Stage } from '../stage'
import { anEdition, finalAt } from './documents'

/** Long ago, so that a pack is small in any organisation. */
const MONTH = '2001-01'

async function askForOne(stage: Stage) {
  await finalAt(stage, { date: `${MONTH}-02` })
  return askForPack(stage.manager, MONTH)
}

async function aPart(stage: Stage) {
  const { id } = await stage.withJobs(() => askForOne(stage))
  return { params: { id, part: 1 } }
}

export const exportRules = [
  rule(routes.getSignedEdition, 'that site', 'works', anEdition),
  rule(routes.requestPack, 'that site', 'works', async (stage) => {
    const { id } = await askForOne(stage)
    const { siteId } = stage.manager
    return { body: { id, siteId, language: 'ko', span: 'month', month: MONTH } }
  }),
  rule(routes.requestEverything, 'own organization, as supervisor', 'works', () => ({
    body: () => ({ id: randomUUID(), language: 'ko' }),
  })),
  rule(routes.listArchives, 'own sites', 'works', (stage) => askForOne(stage).then(() => ({}))),
  rule(routes.getArchivePart, 'that site', 'works', aPart),
  rule(routes.saveArchivePart, 'that site', 'works', async (stage) => ({
    ...(await aPart(stage)),
    body: (token) => ({ token }),
  })),
]

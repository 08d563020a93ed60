import { randomUUID } from 'node:crypto'
import * as photos from '@musarok/domain/documents/photoRoutes'
import * as routes from '@musarok/domain/documents/routes'
import {
  attachPhoto,
  hazardRow,
  newFilledDraft,
  newFinalDocument,
  plainImage,
} from '../../support/documents'
import { sign } from '../../support/signing'
import { rule } from '../rule'
import type { Stage } from '../stage'

const contentOf = ({ secret }: Stage) => ({
  fields: { workSummary: secret },
  hazards: [hazardRow(`비계 해체 중 추락 ${secret}`, secret)],
})

/** A name that nobody else has, so that signing with it makes a new worker. */
export const newName = ({ secret }: Stage) => `${secret} ${randomUUID().slice(0, 8)}`

export const draftAt = (stage: Stage) => newFilledDraft(stage.manager, contentOf(stage))

export const finalAt = (stage: Stage, changes = {}) =>
  newFinalDocument(stage.manager, { ...contentOf(stage), signers: [newName(stage)], ...changes })

export const aDraft = async (stage: Stage) => ({ params: { id: (await draftAt(stage)).id } })
export const aFinal = async (stage: Stage) => ({ params: { id: (await finalAt(stage)).id } })
export const anEdition = async (stage: Stage) => ({
  params: { id: (await finalAt(stage)).id, edition: 1 },
})

/** A list, once for all of the caller's sites and once for the site that it names. */
export const listRules = (route, query = {}) => [
  rule(route, 'own sites', 'works', (stage) => finalAt(stage).then(() => ({ query }))),
  rule(route, 'that site', 'works', async (stage) => ({
    query: { ...query, siteId: (await finalAt(stage)).siteId },
  })),
]

async function aPhoto(stage: Stage) {
  const { id: documentId } = await draftAt(stage)
  const id = randomUUID()
  await attachPhoto(stage.manager, documentId, { id, caption: stage.secret })
  return { params: { documentId, id } }
}

// prettier-ignore
export const documentRules = [
  ...listRules(routes.listDocuments),
  ...listRules(routes.listDocuments, { search: '비계' }),
  rule(routes.createDocument, 'that site', 'refused', ({ manager: { siteId } }) => ({
    body: { id: randomUUID(), siteId, type: 'tbm', date: '2026-03-02', createdAt: new Date() },
  })),
  rule(routes.createDocument, 'that site', 'refused', async (stage) => {
    const { id, siteId, type, date, createdAt } = await draftAt(stage)
    return { body: { id, siteId, type, date, createdAt } }
  }),
  rule(routes.getDocument, 'that site', 'works', aFinal),
  rule(routes.getHistory, 'that site', 'works', aFinal),
  rule(routes.getEarlierWordings, 'that site', 'works', aDraft),
  rule(routes.getEdition, 'that site', 'works', anEdition),
  rule(routes.verifyEdition, 'that site', 'works', anEdition),
  rule(routes.editDocument, 'that site', 'refused', async (stage) => {
    const { id, siteId, revision: baseRevision } = await draftAt(stage)
    const changes = { siteId, fields: { place: '3층' } }
    return { params: { id }, body: { editId: randomUUID(), baseRevision, changes } }
  }),
  rule(routes.finalizeDocument, 'that site', 'refused', async (stage) => {
    const { params } = await aDraft(stage)
    await sign(stage.manager, params.id, { name: newName(stage) })
    return { params }
  }),
  rule(routes.reopenDocument, 'that site', 'refused', aFinal),
  rule(routes.deleteDocument, 'that site', 'refused', aDraft),

  rule(photos.addPhoto, 'that site', 'refused', async (stage) => {
    const { id: documentId, createdAt: takenAt } = await draftAt(stage)
    const file = await plainImage().jpeg().toBuffer()
    return { form: { id: randomUUID(), documentId, takenAt }, file }
  }),
  rule(photos.captionPhoto, 'that site', 'refused', async (stage) => ({
    ...(await aPhoto(stage)),
    body: { caption: '안전난간' },
  })),
  rule(photos.removePhoto, 'that site', 'refused', aPhoto, { ignoresForeignId: true }),
  rule(photos.getPhotoImage, 'that site', 'works', async (stage) => ({
    params: { id: (await aPhoto(stage)).params.id },
  })),
]

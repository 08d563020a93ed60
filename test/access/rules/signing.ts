import { randomUUID } from 'node:crypto'
import * as routes from '@musarok/domain/signing/routes'
import { showQr, sign, submission } from '../../support/signing'
import { rule } from '../rule'
import type { Stage } from '../stage'
import { aDraft, aFinal, draftAt, finalAt, newName } from './documents'

async function qrAt(stage: Stage) {
  const qr = await showQr(stage.manager, (await draftAt(stage)).id)
  await qr.submit({ name: newName(stage) })
  return qr
}

/** It is flagged, since its worker first signed with another job type. */
export async function aSignature(stage: Stage) {
  const [{ name }] = (await finalAt(stage)).signatures
  const { id } = await sign(stage.manager, (await draftAt(stage)).id, { name, jobType: 'office' })
  return { params: { id } }
}

const aSession = async (stage: Stage) => ({ params: { id: (await qrAt(stage)).id } })
const aLink = async (stage: Stage) => ({ params: { token: (await qrAt(stage)).token } })

export const signingRules = [
  rule(routes.openSignSession, 'that site', 'refused', async (stage) => ({
    body: { documentId: (await draftAt(stage)).id },
  })),
  rule(routes.listSessionSignatures, 'that site', 'works', aSession),
  rule(routes.closeSignSession, 'that site', 'works', aSession),
  rule(routes.getSignPage, 'anyone', 'refused', aLink),
  rule(routes.submitSignature, 'anyone', 'refused', async (stage) => ({
    ...(await aLink(stage)),
    body: { ...submission(), browserId: randomUUID() },
  })),

  rule(routes.addSignature, 'that site', 'refused', async (stage) => ({
    ...(await aDraft(stage)),
    body: { ...submission(), signedAt: new Date() },
  })),
  rule(routes.getSignatureImages, 'that site', 'works', aFinal),
  rule(routes.listCrew, 'that site', 'works', async (stage) => ({
    params: { id: (await finalAt(stage)).siteId },
  })),
  rule(routes.listCandidates, 'that site', 'works', aSignature),
  rule(routes.moveSignature, 'that site', 'refused', async (stage) => ({
    ...(await aSignature(stage)),
    body: { workerId: (await finalAt(stage)).signatures[0].workerId },
  })),
  rule(routes.reviewSignature, 'that site', 'refused', async (stage) => ({
    ...(await aSignature(stage)),
    body: { reason: 'jobType', jobType: 'office' },
  })),
  rule(routes.voidSignature, 'that site', 'refused', aSignature),
]

import { randomUUID } from 'node:crypto'
import * as organizations from '@musarok/domain/organizations/routes'
import { getSubscription, notifyFromApple, sendProof } from '@musarok/domain/subscription/routes'
import * as routes from '@musarok/domain/team/routes'
import { FAKE_STORE } from '../../../dev/billing/protocol'
import { fakeStoreVerifier, signAsFakeStore } from '../../../dev/billing/verifier'
import { newManager } from '../../support/fixtures'
import { atStore, newInvite, newSite } from '../../support/team'
import { rule } from '../rule'
import type { Stage } from '../stage'
import { newName } from './documents'

const OWN = 'own organization, as supervisor'
const THAT = 'that organization, as supervisor'

const aMember = async ({ supervisor }: Stage) => ({
  params: { id: (await newManager(supervisor)).id },
})

async function purchase({ supervisor }: Stage) {
  return (await atStore(supervisor, { ask: 'purchase', seats: 50 })).signed[0]
}

export const teamRules = [
  rule(organizations.updateOrganization, OWN, 'refused', () => ({
    body: { name: '새빛건설', timeZone: 'Asia/Seoul' },
  })),
  rule(organizations.listSuccessors, OWN, 'works'),
  rule(organizations.handOverRole, THAT, 'works', ({ supervisor, manager }) => ({
    body: { userId: manager.id },
    undo: () => manager.call(organizations.handOverRole, { body: { userId: supervisor.id } }),
  })),

  rule(routes.getTeam, OWN, 'works'),
  rule(routes.addSite, OWN, 'refused', () => ({
    body: () => ({ id: randomUUID(), name: randomUUID() }),
  })),
  rule(routes.addSite, THAT, 'refused', ({ manager, secret }) => ({
    body: { id: manager.siteId, name: `${secret} 2` },
  })),
  rule(routes.renameSite, THAT, 'refused', (stage) => ({
    params: { id: stage.manager.siteId },
    body: { name: newName(stage) },
  })),
  rule(routes.assignSite, THAT, 'refused', async ({ supervisor, manager }) => ({
    params: { id: await newSite(supervisor) },
    body: { userId: manager.id },
  })),
  rule(routes.deactivateMember, THAT, 'works', aMember),
  rule(routes.reactivateMember, THAT, 'refused', async (stage) => {
    const request = await aMember(stage)
    await stage.supervisor.call(routes.deactivateMember, request)
    return request
  }),
  rule(routes.createInvite, THAT, 'refused', async ({ supervisor }) => ({
    body: { id: randomUUID(), siteId: await newSite(supervisor) },
  })),
  rule(routes.createInvite, THAT, 'refused', async ({ supervisor }) => {
    const { id, siteId } = await newInvite(supervisor)
    return { body: { id, siteId } }
  }),
  rule(routes.withdrawInvite, THAT, 'refused', async ({ supervisor }) => ({
    params: { id: (await newInvite(supervisor)).id },
  })),
  rule(routes.previewInvite, 'anyone', 'refused', async ({ supervisor }) => ({
    params: { token: (await newInvite(supervisor)).token },
  })),

  rule(getSubscription, OWN, 'works'),
  rule(sendProof, OWN, 'works', async (stage) => ({
    body: { store: FAKE_STORE, signed: await purchase(stage) },
  })),
  rule(notifyFromApple, 'anyone', 'works', async (stage) => {
    const payment = await fakeStoreVerifier.readProof(await purchase(stage))
    return { body: { signedPayload: signAsFakeStore([payment]) } }
  }),
]

import { randomUUID } from 'node:crypto'
import * as routes from '@musarok/domain/accounts/routes'
import { createOrganization } from '@musarok/domain/organizations/routes'
import { getAppleAssociation, getAssetLinks, getServiceInfo } from '@musarok/domain/website/routes'
import { mailedCode, newEmail, visitKakao } from '../../support/accounts'
import { newManager, newUser, PASSWORD as password } from '../../support/fixtures'
import { newInvite } from '../../support/team'
import { rule } from '../rule'
import type { Stage } from '../stage'

async function withCode({ server, withJobs }: Stage, route: routes.CodeRoute, email: string) {
  const ask = () => withJobs(() => server.nobody.call(route, { body: { email } }))
  return { email, password, code: await mailedCode(server, email, ask) }
}

const newAddress = () => ({ body: { email: newEmail() } })
const credentials = ({ manager }: Stage) => ({ body: { email: manager.email, password } })

// prettier-ignore
export const accountRules = [
  rule(getServiceInfo, 'anyone', 'works'),
  rule(getAssetLinks, 'anyone', 'works'),
  rule(getAppleAssociation, 'anyone', 'works'),

  rule(routes.requestSignUpCode, 'anyone', 'works', newAddress),
  rule(routes.requestResetCode, 'anyone', 'works', newAddress),
  rule(routes.signUp, 'anyone', 'works', async (stage) => {
    const proof = await withCode(stage, routes.requestSignUpCode, newEmail())
    return { body: { ...proof, name: '최민호', agreesToTerms: true } }
  }),
  rule(routes.resetPassword, 'anyone', 'works', async (stage) => {
    const { email } = await newManager(stage.supervisor)
    return { body: await withCode(stage, routes.requestResetCode, email) }
  }),
  rule(routes.signIn, 'anyone', 'works', credentials),
  rule(routes.signInToDelete, 'anyone', 'works', credentials),
  rule(routes.startKakao, 'anyone', 'works', () => ({ body: { starter: 'app' } })),
  rule(routes.kakaoCallback, 'anyone', 'works', () => ({ query: { error: 'access_denied' } })),
  rule(routes.signInWithKakao, 'anyone', 'works', async ({ server }) => ({
    body: (await visitKakao(server)).proof,
  })),

  rule(routes.getAccount, 'own account', 'works'),
  rule(routes.updateAccount, 'own account', 'works', () => ({ body: { name: '최민호' } })),
  rule(routes.changePassword, 'own account', 'works', () => ({
    body: { currentPassword: password, password },
  })),
  rule(routes.signOut, 'own account', 'works', async ({ supervisor }) => ({
    owner: await newManager(supervisor),
  }), { admitsReplaced: true }),
  rule(routes.deleteAccount, 'own account', 'works', async ({ supervisor }) => ({
    owner: await newManager(supervisor),
    body: { password },
  }), { admitsReplaced: true }),
  rule(createOrganization, 'own account', 'works', async ({ server }) => ({
    owner: await newUser(server),
    body: { id: randomUUID(), name: '새빛건설', siteName: '마곡 현장' },
  })),
  rule(routes.joinByInvite, 'its holder', 'refused', async ({ server, supervisor }) => ({
    owner: await newUser(server),
    body: { invite: (await newInvite(supervisor)).token },
  })),
]

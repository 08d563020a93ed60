import * as routes from '@musarok/domain/accounts/routes'
import type { FastifyRequest } from 'fastify'
import { worker, type Feature } from '../../feature'
import type { Api } from '../../platform/http/api'
import { languageOf } from '../../platform/http/language'
import type { Services } from '../../services'
import { acceptInvite, type CarriedInvite } from '../team/acceptInvite'
import { cleanUp, cleanUpJob } from './cleanUp'
import { mailCode, mailCodeJob, requestCode } from './codes'
import { signUpByEmail } from './createAccount'
import { deleteOwnAccount } from './deletion'
import { enterByKakao, identifyByKakao } from './kakao/signIn'
import { finishVisit, spendTicket, startVisit } from './kakao/tickets'
import { unlinkKakao, unlinkKakaoJob } from './kakao/unlink'
import { changeOwnPassword, resetPasswordByCode } from './passwords'
import { updateProfile } from './profile'
import { readAccount } from './readAccount'
import { closeSession } from './sessions'
import { enter, identifyByPassword, startSession } from './signIn'

function carried(token: string | undefined, request: FastifyRequest): CarriedInvite | undefined {
  return token ? { token, address: request.ip } : undefined
}

function serveEmailEntry(api: Api, services: Services): void {
  api.handle(routes.requestSignUpCode, ({ body, request }) =>
    requestCode(services, { ...body, purpose: 'signUp', language: languageOf(request) }, request.ip)
  )
  api.handle(routes.signUp, ({ body, request }) =>
    signUpByEmail(services, body, languageOf(request))
  )
  api.handle(routes.requestResetCode, ({ body, request }) =>
    requestCode(services, { ...body, purpose: 'reset', language: languageOf(request) }, request.ip)
  )
  api.handle(routes.resetPassword, ({ body }) => resetPasswordByCode(services, body))
  api.handle(routes.signIn, async ({ body, request }) =>
    enter(services, await identifyByPassword(services, body), carried(body.invite, request))
  )
}

function serveKakaoEntry(api: Api, services: Services): void {
  api.handle(routes.startKakao, async ({ body }) => startVisit(services, body.starter))
  api.handle(routes.kakaoCallback, async ({ query, reply }) => {
    reply.code(302).header('location', await finishVisit(services, query))
  })
  api.handle(routes.signInWithKakao, async ({ body, request }) =>
    enterByKakao(services, await spendTicket(services, body, request.ip), {
      language: languageOf(request),
      invite: carried(body.invite, request),
    })
  )
}

function serveOwnAccount(api: Api, services: Services): void {
  api.handle(routes.signOut, ({ actor }) => closeSession(services, actor))
  api.handle(routes.getAccount, ({ actor }) => readAccount(services, actor.id))
  api.handle(routes.updateAccount, async ({ actor, body }) => {
    await updateProfile(services, actor.id, body)
    return readAccount(services, actor.id)
  })
  api.handle(routes.changePassword, ({ actor, body }) => changeOwnPassword(services, actor, body))
  api.handle(routes.joinByInvite, async ({ actor, body, request }) => {
    await acceptInvite(services, actor.id, { token: body.invite, address: request.ip })
    return readAccount(services, actor.id)
  })
  api.handle(routes.signInToDelete, async ({ body, request }) => {
    const identity =
      'ticket' in body
        ? await identifyByKakao(services, await spendTicket(services, body, request.ip))
        : await identifyByPassword(services, body)
    return startSession(services, identity, { admitsInactive: true })
  })
  api.handle(routes.deleteAccount, ({ actor, body }) => deleteOwnAccount(services, actor, body))
}

export const accounts: Feature = {
  routes(api, services) {
    serveEmailEntry(api, services)
    serveKakaoEntry(api, services)
    serveOwnAccount(api, services)
  },
  workers: [
    worker(mailCodeJob, mailCode),
    worker(unlinkKakaoJob, unlinkKakao),
    worker(cleanUpJob, cleanUp),
  ],
}

import type { AddressInfo } from 'node:net'
import formBody from '@fastify/formbody'
import { randomToken } from '@musarok/backend/platform/tokens'
import { kakaoCallback } from '@musarok/domain/accounts/routes'
import Fastify, { type FastifyInstance } from 'fastify'
import { LOOPBACK } from '../server/network'
import { CONSENT_PAGE, errorPage } from './pages'

type Fields = Partial<Record<string, string>>
type Call = { Querystring: Fields; Body: Fields }

const KEYS = {
  KAKAO_CLIENT_ID: 'stand-in-rest-key',
  KAKAO_CLIENT_SECRET: 'stand-in-client-secret',
  KAKAO_ADMIN_KEY: 'stand-in-admin-key',
}

interface Memory {
  /** What was typed on the consent page, by authorisation code and then by access token. */
  byCode: Map<string, Fields>
  byToken: Map<string, Fields>
  linked: Set<string | undefined>
}

function requestFault(query: Fields): string | undefined {
  if (query.client_id !== KEYS.KAKAO_CLIENT_ID) return 'KOE101'
  if (!query.redirect_uri?.endsWith(kakaoCallback.path)) return 'KOE006'
  return query.response_type === 'code' ? undefined : 'KOE001'
}

/** kauth.kakao.com */
function serveAuthorisation(server: FastifyInstance, { byCode, byToken, linked }: Memory): void {
  server.route<Call>({
    method: ['GET', 'POST'],
    url: '/oauth/authorize',
    handler({ method, query, body }, reply) {
      const fault = requestFault(query)
      if (fault) return reply.code(400).type('text/html').send(errorPage(fault))
      if (method === 'GET') return reply.type('text/html').send(CONSENT_PAGE)

      const { redirect_uri, state = '' } = query
      const back = (answer: object) =>
        reply.redirect(`${redirect_uri}?${new URLSearchParams({ ...answer, state })}`)
      if (body.answer === 'cancel')
        return back({ error: 'access_denied', error_description: 'User denied access' })
      const code = randomToken(256)
      byCode.set(code, { ...body, redirect_uri })
      return back({ code })
    },
  })

  server.post<Call>('/oauth/token', ({ body, headers }, reply) => {
    const refuse = (status: number, error: string, error_code: string, error_description: string) =>
      reply.code(status).send({ error, error_code, error_description })
    const { code = '' } = body
    const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded')
    if (
      !isForm ||
      body.client_id !== KEYS.KAKAO_CLIENT_ID ||
      body.client_secret !== KEYS.KAKAO_CLIENT_SECRET
    )
      return refuse(401, 'invalid_client', 'KOE010', 'Bad client credentials')
    const consent = byCode.get(code)
    byCode.delete(code)
    if (!consent || body.grant_type !== 'authorization_code')
      return refuse(400, 'invalid_grant', 'KOE320', `authorization code not found for code=${code}`)
    if (body.redirect_uri !== consent.redirect_uri)
      return refuse(400, 'invalid_grant', 'KOE303', 'Redirect URI mismatch')
    if (consent.answer === 'fail') return refuse(500, 'server_error', 'KOE003', 'Temporary error')

    const access_token = randomToken(256)
    byToken.set(access_token, consent)
    linked.add(consent.id)
    return { token_type: 'bearer', access_token, expires_in: 21_599 }
  })
}

/** kapi.kakao.com */
function serveUsers(server: FastifyInstance, { byToken, linked }: Memory): void {
  server.get('/v2/user/me', ({ headers }, reply) => {
    const user = byToken.get(headers.authorization?.replace('Bearer ', '') ?? '')
    if (!user) return reply.code(401).send({ code: -401, msg: 'this access token does not exist' })
    const account = {
      ...(user.nickname && { profile: { nickname: user.nickname } }),
      ...(user.email && { email: user.email, is_email_valid: true, is_email_verified: true }),
    }
    // Written by hand, because Kakao sends its 64-bit id as a JSON number.
    return reply
      .type('application/json')
      .send(`{"id":${user.id},"kakao_account":${JSON.stringify(account)}}`)
  })

  server.post<Call>('/v1/user/unlink', ({ headers, body }, reply) => {
    if (headers.authorization !== `KakaoAK ${KEYS.KAKAO_ADMIN_KEY}`)
      return reply.code(401).send({ code: -401, msg: 'wrong appKey' })
    if (body.target_id_type !== 'user_id')
      return reply.code(400).send({ code: -2, msg: 'bad parameter' })
    if (!linked.delete(body.target_id))
      return reply.code(400).send({ code: -101, msg: 'NotRegisteredUserException' })
    return reply.type('application/json').send(`{"id":${body.target_id}}`)
  })
}

export interface KakaoStandIn {
  /** The settings that point a server here. */
  env: Record<string, string>
  isLinked(kakaoId: string): boolean
  close(): Promise<void>
}

/** Speaks Kakao Login's REST protocol, so that the server's real client is what runs. */
export async function startKakaoStandIn(host = LOOPBACK): Promise<KakaoStandIn> {
  const memory: Memory = { byCode: new Map(), byToken: new Map(), linked: new Set() }
  const server = Fastify({ forceCloseConnections: true })
  await server.register(formBody)
  serveAuthorisation(server, memory)
  serveUsers(server, memory)
  await server.listen({ host, port: 0 })
  const url = `http://${host}:${(server.server.address() as AddressInfo).port}`
  return {
    env: { ...KEYS, KAKAO_AUTH_URL: url, KAKAO_API_URL: url },
    isLinked: (kakaoId) => memory.linked.has(kakaoId),
    close: () => server.close(),
  }
}

import {
  deleteAccount,
  kakaoCallback,
  signInToDelete,
  signInWithKakao,
} from '@musarok/domain/accounts/routes'
import { LIMITS } from '@musarok/domain/limits'
import { afterAll, afterEach, expect, test } from 'vitest'
import { startKakaoStandIn } from '../../../../../../dev/kakao/standIn'
import { visitKakao } from '../../../../../../test/support/accounts'
import { createClient } from '../../../../../../test/support/client'
import { newUser } from '../../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../../test/support/server'

const kakao = await startKakaoStandIn()
const server = await startTestServer({ workers: true, env: kakao.env })
afterEach(() => server.clock.reset())
afterAll(() => server.close().then(kakao.close))

const trade = (body) => server.nobody.call(signInWithKakao, { body })
const signInAs = async (person) => trade((await visitKakao(server, person)).proof)
const REPLAYED = { code: 'kakao_replayed' }

test('an account is keyed by the whole id, and never by the e-mail address', async () => {
  const { id: byEmail, email } = await newUser(server)
  const first = await signInAs({ id: '9007199254740992', email })
  const neighbour = await signInAs({ id: '9007199254740993', email })
  const again = await signInAs({ id: '9007199254740992', nickname: '새 별명' })

  expect(first.account).toMatchObject({ name: '최민호', email, hasPassword: false })
  expect(again.account).toEqual(first.account)
  expect(new Set([byEmail, first.account.id, neighbour.account.id]).size).toBe(3)
})

test.each(['', '\u3164'])(
  'someone whose nickname is %j gets a name to change',
  async (nickname) => {
    expect((await signInAs({ nickname })).account).toMatchObject({
      name: 'Kakao user',
      email: null,
    })
  }
)

test('a ticket needs its own secret, works once and expires', async () => {
  const [{ proof }, other] = [await visitKakao(server), await visitKakao(server)]
  await expect(trade({ ...proof, secret: other.proof.secret })).rejects.toMatchObject(REPLAYED)
  await trade(proof)
  await expect(trade(proof)).rejects.toMatchObject(REPLAYED)

  server.clock.advance(LIMITS.kakaoTicketSeconds)
  await expect(trade(other.proof)).rejects.toMatchObject(REPLAYED)
})

test('a cancelled consent, a replayed callback and a failure each have their own reason', async () => {
  expect((await visitKakao(server, { answer: 'cancel' })).outcome).toEqual({
    error: 'kakao_cancelled',
  })
  expect((await visitKakao(server, { answer: 'fail' })).outcome).toEqual({ error: 'kakao_failed' })
  const visit = await visitKakao(server)
  expect(await visit.callBack()).toEqual({ error: 'kakao_replayed' })
  expect(await trade(visit.proof)).toHaveProperty('token')
})

test('a callback with a made-up state gives no ticket, and leads only to the app', async () => {
  const query = { code: 'made-up', state: 'https://elsewhere.example' }
  const response = await server.nobody.send(kakaoCallback, { query })
  expect(response.headers.get('location')).toBe('musarok://auth/kakao?error=kakao_failed')
})

test('a mistyped invite leaves neither an account nor a link at Kakao', async () => {
  const { id, proof } = await visitKakao(server)
  await expect(trade({ ...proof, invite: 'mistyped' })).rejects.toMatchObject({
    code: 'invite_unknown',
  })

  const { proof: body } = await visitKakao(server, { id, starter: 'website' })
  await expect(server.nobody.call(signInToDelete, { body })).rejects.toMatchObject({
    code: 'kakao_no_account',
  })
  await expect.poll(() => kakao.isLinked(id)).toBe(false)
})

test('deletion unlinks, and the next sign-in is a new account', async () => {
  const { id, proof } = await visitKakao(server)
  const { token, account } = await trade(proof)
  expect(kakao.isLinked(id)).toBe(true)

  await createClient(server.url, token).call(deleteAccount, { body: {} })
  await expect.poll(() => kakao.isLinked(id)).toBe(false)
  expect((await signInAs({ id })).account.id).not.toBe(account.id)
})

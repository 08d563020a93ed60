import { randomInt, randomUUID } from 'node:crypto'
import { kakaoOutcomeIn } from '@musarok/domain/accounts/links'
import { startKakao } from '@musarok/domain/accounts/routes'
import type { TestServer } from './server'

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`

/** Beyond what a JavaScript number holds exactly. */
export const newKakaoId = () => String(2n ** 62n + BigInt(randomInt(2 ** 47)))

/** The code in the mail that `ask` has sent to `email`. The server needs its workers. */
export async function mailedCode(server: TestServer, email: string, ask: () => Promise<unknown>) {
  const [mail] = await Promise.all([server.mailbox.next(email), ask()])
  return /^\d+$/m.exec(mail.text)?.[0]
}

const redirectOf = async (url: string, init?: RequestInit) =>
  (await fetch(url, { ...init, redirect: 'manual' })).headers.get('location')

/** Does what a browser does at Kakao. The server needs the `env` of `startKakaoStandIn`. */
export async function visitKakao(
  server: TestServer,
  { starter = 'app', answer = 'agree', id = newKakaoId(), nickname = '최민호', email = '' } = {}
) {
  const { url, secret } = await server.nobody.call(startKakao, { body: { starter } })
  const body = new URLSearchParams({ answer, id, nickname, email })
  const callbackUrl = await redirectOf(url, { method: 'POST', body })
  const callBack = async () => kakaoOutcomeIn(starter, await redirectOf(callbackUrl))
  const outcome = await callBack()
  return { id, outcome, proof: { ticket: outcome.ticket, secret }, callBack }
}

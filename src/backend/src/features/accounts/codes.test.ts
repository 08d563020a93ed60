import {
  changePassword,
  getAccount,
  requestResetCode,
  requestSignUpCode,
  resetPassword,
  signIn,
  signUp,
} from '@musarok/domain/accounts/routes'
import { LIMITS, RATES } from '@musarok/domain/limits'
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { mailedCode, newEmail } from '../../../../../test/support/accounts'
import { createClient } from '../../../../../test/support/client'
import { newUser, PASSWORD } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { cleanUp } from './cleanUp'
import { mailCode } from './codes'

const server = await startTestServer({ workers: true })
const { nobody, mailbox, services } = server
afterEach(() => server.clock.reset())
afterAll(() => server.close())

const NEW_PASSWORD = 'a new day on site'

const ask = (email, route = requestSignUpCode) => nobody.call(route, { body: { email } })
const codeFor = (email, route?) => mailedCode(server, email, () => ask(email, route))
const register = (email, code, password = PASSWORD) =>
  nobody.call(signUp, { body: { email, code, password, name: '한지원', agreesToTerms: true } })
const logIn = (email, password = PASSWORD) => nobody.call(signIn, { body: { email, password } })
const otherThan = (code) => (code === '000000' ? '000001' : '000000')
const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code
  )

async function repeat(times, call) {
  const outcomes = []
  while (outcomes.length < times) outcomes.push(await outcomeOf(call()))
  return outcomes
}

test('sign-up takes the address, code and password as people type them', async () => {
  const email = newEmail()
  const code = await mailedCode(server, email, () => ask(` ${email.toUpperCase()} `))
  await register(
    email,
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    '안전제일 오늘도 무사히'.normalize('NFD')
  )

  const { account } = await logIn(`${email.toUpperCase()} `, '안전제일 오늘도 무사히')
  expect(account).toMatchObject({ email, name: '한지원', language: 'en', membership: null })
})

test('the mail speaks the language of the request, and no table holds its code', async () => {
  const email = newEmail()
  const code = await mailedCode(server, email, () =>
    nobody.call(requestSignUpCode, { body: { email }, headers: { 'accept-language': 'ko' } })
  )
  expect(mailbox.to(email)).toMatchObject([
    { subject: '[무사록] 회원가입 인증번호', html: expect.stringContaining(code) },
  ])
  const rows = await services.db.selectFrom('mailedCodes').selectAll().execute()
  expect(rows.flatMap(Object.values)).not.toContain(code)
})

test("a stranger can neither claim an address nor spoil its owner's code", async () => {
  const email = newEmail()
  const code = await codeFor(email)
  const strangers = await codeFor(email)
  const guess = ['000000', '000001', '000002'].find((guess) => ![code, strangers].includes(guess))
  expect(await outcomeOf(register(email, guess, NEW_PASSWORD))).toBe('code_wrong')

  await register(email, code)
  expect(await outcomeOf(register(email, strangers, NEW_PASSWORD))).toBe('code_wrong')
  expect(await outcomeOf(logIn(email, NEW_PASSWORD))).toBe('wrong_credentials')
})

test('a code works once, also when it is sent three times at once', async () => {
  const { email } = await newUser(server)
  const body = { email, code: await codeFor(email, requestResetCode), password: NEW_PASSWORD }
  const outcomes = await Promise.all(
    [1, 2, 3].map(() => outcomeOf(nobody.call(resetPassword, { body })))
  )
  expect(outcomes.sort()).toEqual(['code_wrong', 'code_wrong', 'ok'])
})

test('a code expires, and dies after a few wrong tries', async () => {
  const email = newEmail()
  const expired = await codeFor(email)
  server.clock.advance(LIMITS.codeSeconds)
  expect(await outcomeOf(register(email, expired))).toBe('code_wrong')

  const guessed = await codeFor(email)
  await repeat(LIMITS.codeTries, () => register(email, otherThan(guessed)))
  expect(await outcomeOf(register(email, guessed))).toBe('code_wrong')
  expect(await outcomeOf(register(email, await codeFor(email)))).toBe('ok')
})

test('only the mail tells whether an address has an account', async () => {
  const [known, unknown] = [(await newUser(server)).email, newEmail()]
  expect(await codeFor(known, requestSignUpCode)).toBeUndefined()
  expect(await codeFor(unknown, requestResetCode)).toBeUndefined()
  expect(mailbox.to(known)[0].text).toContain(`${server.url}/reset-password`)
  expect(mailbox.to(unknown)[0].text).toContain(`${server.url}/signup`)
})

test.each([
  ['passwordTriesPerAccount', 'wrong_credentials', (email) => logIn(email, 'a wrong guess')],
  ['codeTriesPerAccount', 'code_wrong', (email) => register(email, '123456')],
  ['codesPerAsker', 'ok', (email) => ask(email, requestResetCode)],
])('%s holds alike with and without an account', async (rate, answer, attempt) => {
  const { count, perSeconds } = RATES[rate]
  const expected = [...Array(count).fill(answer), 'too_many_tries']
  const { email } = await newUser(server)
  for (const address of [email, newEmail()])
    expect(await repeat(count + 1, () => attempt(address))).toEqual(expected)

  server.clock.advance(perSeconds)
  expect(await outcomeOf(attempt(email))).toBe(answer)
})

test("one network can neither mail the world nor use up a stranger's codes", async () => {
  const send = vi.spyOn(services.jobs, 'send').mockResolvedValue()
  onTestFinished(() => send.mockRestore())
  const askFrom = (ip, email = newEmail()) =>
    nobody.call(requestResetCode, { body: { email }, headers: { 'x-forwarded-for': ip } })

  const email = newEmail()
  const { count, perSeconds } = RATES.codesPerAsker
  for (let asked = 0; asked < RATES.dailyCodesPerAccount.count; asked += count) {
    await repeat(count, () => askFrom('192.0.2.1', email))
    server.clock.advance(perSeconds)
  }
  expect(await outcomeOf(askFrom('192.0.2.1', email))).toBe('too_many_tries')
  expect(await outcomeOf(askFrom('192.0.2.2', email))).toBe('ok')

  const hosts = Array.from({ length: RATES.codesPerNetwork.count }, (_, host) => host + 1)
  await Promise.all(hosts.map((host) => askFrom(`2001:db8:1:1::${host}`)))
  expect(await outcomeOf(askFrom('2001:db8:1:1:a:b:c:d'))).toBe('too_many_tries')
  expect(await outcomeOf(askFrom('2001:db8:1:2::1'))).toBe('ok')
})

test('a mail is tried again when SMTP is down, and not when the address is refused', async () => {
  const email = newEmail()
  mailbox.refuseOnce(email, 421)
  await register(email, await codeFor(email))
  expect(mailbox.to(email)).toHaveLength(1)

  mailbox.refuseOnce(email, 550)
  await mailCode(services, { email, purpose: 'reset', language: 'ko' })
  expect(mailbox.to(email)).toHaveLength(1)
})

test('a reset ends every session, and lifts the block on wrong passwords', async () => {
  const user = await newUser(server)
  const { email } = user
  await repeat(RATES.passwordTriesPerAccount.count, () => logIn(email, 'a wrong guess'))
  expect(await outcomeOf(logIn(email))).toBe('too_many_tries')

  const code = await codeFor(email, requestResetCode)
  await nobody.call(resetPassword, { body: { email, code, password: NEW_PASSWORD } })
  expect(await outcomeOf(user.call(getAccount))).toBe('signed_out')
  expect(await outcomeOf(logIn(email))).toBe('wrong_credentials')
  expect(await outcomeOf(logIn(email, NEW_PASSWORD))).toBe('ok')
})

test('a change needs the current password, and ends only the other sessions', async () => {
  const user = await newUser(server)
  const otherPhone = createClient(server.url, (await logIn(user.email)).token)
  const change = (currentPassword, password = NEW_PASSWORD) =>
    outcomeOf(user.call(changePassword, { body: { currentPassword, password } }))

  expect(await change('a wrong guess')).toBe('wrong_password')
  expect(await change(PASSWORD, 'short')).toBe('password_too_short')
  expect(await change(PASSWORD)).toBe('ok')
  expect(await outcomeOf(user.call(getAccount))).toBe('ok')
  expect(await outcomeOf(otherPhone.call(getAccount))).toBe('signed_out')
  expect(await outcomeOf(logIn(user.email, NEW_PASSWORD))).toBe('ok')
})

test('the clean-up removes what has lapsed, and nothing else', async () => {
  await newUser(server)
  await codeFor(newEmail())
  server.clock.advance(2 * LIMITS.sessionIdleSeconds)
  const { id, email } = await newUser(server)
  await codeFor(email, requestResetCode)
  await cleanUp(services)

  const rowsOf = (table) => services.db.selectFrom(table).selectAll().execute()
  expect(await rowsOf('sessions')).toMatchObject([{ userId: id }])
  expect(await rowsOf('mailedCodes')).toMatchObject([{ email }])
  expect(await rowsOf('rateCounters')).toHaveLength(4)
})

import { getAccount, signIn, signInWithKakao } from '@musarok/domain/accounts/routes'
import type { Page } from '@playwright/test'
import { mailedCode, newEmail, visitKakao } from '../support/accounts'
import { newManager, newSupervisor, newUser, PASSWORD } from '../support/fixtures'
import { answerKakao, signInByEmail } from './support/accounts'
import { expect, test } from './support/test'
import { inspectPage } from './support/website'

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()
const heading = (page: Page) => page.getByRole('heading', { level: 1 })

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value)
}

async function signInToDelete(page: Page, email: string) {
  await page.goto('/delete-account')
  await fill(page, { 'E-mail': email, Password: PASSWORD })
  await press(page, 'Sign in')
}

test('the pages are accessible, speak both languages, and load nothing from elsewhere', async ({
  page,
  server,
}) => {
  const origins = new Set()
  const errors = []
  page.on('request', (request) => origins.add(new URL(request.url()).origin))
  page.on('pageerror', (error) => errors.push(error))

  await page.goto('/')
  await expect(heading(page)).toHaveText('Hold the meeting. The minutes follow.')
  await expect(page.locator('body')).not.toContainText('{{')
  await inspectPage(page, 'home-en')
  await page.getByRole('link', { name: 'Terms of service' }).click()
  await expect(page.getByText('a free trial of 7 days')).toBeVisible()
  await inspectPage(page, 'terms')

  await press(page, '한국어')
  await page.goto('/privacy')
  await expect(page).toHaveTitle('개인정보 처리방침 · 무사록')
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko')
  await inspectPage(page, 'privacy')
  expect((await page.goto('/no/such/page')).status()).toBe(404)
  await inspectPage(page, 'not-found')
  await page.getByRole('link', { name: '첫 화면으로' }).click()
  await inspectPage(page, 'home-ko')

  expect([...origins]).toEqual([server.url])
  expect(errors).toEqual([])
})

test('an account made on the website signs in to the app', async ({ page, phone, server }) => {
  const email = newEmail()
  await page.goto('/signup')
  await fill(page, { Name: '한지원', 'E-mail': email.toUpperCase(), Password: PASSWORD })
  await press(page, 'Send code')
  await expect(page.getByRole('alert')).toHaveText('You need to agree before you can sign up.')
  await inspectPage(page, 'web-sign-up')

  await page.getByRole('checkbox').check()
  await fill(page, { Code: await mailedCode(server, email, () => press(page, 'Send code')) })
  await press(page, 'Create account')
  await expect(heading(page)).toHaveText('Your account is ready')

  await phone.open()
  await signInByEmail(phone, email)
  await expect(phone.text('Welcome, 한지원')).toBeVisible()
})

test('a password is reset on the website', async ({ page, server }) => {
  const { email } = await newUser(server)
  const password = 'a new day on site'
  await page.goto('/reset-password')
  await fill(page, { 'E-mail': email })
  const code = await mailedCode(server, email, () => press(page, 'Send code'))
  await fill(page, { Code: code, 'New password': password })
  await inspectPage(page, 'web-reset')
  await press(page, 'Change password')

  await expect(heading(page)).toHaveText('Your password has been changed')
  expect(await server.nobody.call(signIn, { body: { email, password } })).toHaveProperty('token')
})

test('on the website one supervisor hands on and leaves, and the next deletes the organisation', async ({
  page,
  server,
}) => {
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor)
  await signInToDelete(page, supervisor.email)
  await page.getByRole('radio', { name: manager.name }).check()
  await inspectPage(page, 'web-delete')
  await press(page, 'Transfer the supervisor role')
  await press(page, 'Delete my account')
  await expect(heading(page)).toHaveText('Your account has been deleted')
  expect((await manager.call(getAccount)).membership.role).toBe('supervisor')

  await signInToDelete(page, manager.email)
  await fill(page, { 'Organisation name': '한빛건설' })
  await press(page, 'Delete account and organisation')
  await expect(heading(page)).toHaveText('Your account has been deleted')
  await expect(manager.call(getAccount)).rejects.toMatchObject({ status: 401 })
})

test('a Kakao account is deleted on the website', async ({ page, server, kakao }) => {
  const { id, proof } = await visitKakao(server)
  await server.nobody.call(signInWithKakao, { body: proof })

  await page.goto('/delete-account')
  await press(page, 'Login with Kakao')
  await answerKakao(page, { answer: 'Cancel' })
  await expect(page.getByRole('alert')).toHaveText('Kakao sign-in was cancelled.')
  await inspectPage(page, 'web-delete-sign-in')

  await press(page, 'Login with Kakao')
  await answerKakao(page, { id })
  await press(page, 'Delete my account')
  await expect(heading(page)).toHaveText('Your account has been deleted')
  await expect.poll(() => kakao.isLinked(id)).toBe(false)
})

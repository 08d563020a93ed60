import type { Page } from '@playwright/test'
import { mailedCode, newEmail, newKakaoId } from '../../support/accounts'
import { PASSWORD } from '../../support/fixtures'
import type { TestServer } from '../../support/server'
import type { Phone } from './phone'

// These start on the sign-in screen, in either language.

export async function signInByEmail(phone: Phone, email: string, password = PASSWORD) {
  await phone.field(/^(E-mail|이메일)$/).fill(email)
  await phone.field(/^(Password|비밀번호)$/).fill(password)
  await phone.button(/^(Sign in|로그인)$/).click()
}

export async function signUpByEmail(
  phone: Phone,
  server: TestServer,
  { name = '한지원', email = newEmail() } = {}
) {
  await phone.button(/^(Sign up|회원가입)$/).click()
  await phone.field(/^(Name|이름)$/).fill(name)
  await phone.field(/^(E-mail|이메일)$/).fill(email)
  await phone.field(/^(Password|비밀번호)$/).fill(PASSWORD)
  await phone.page.getByRole('checkbox').click()
  await phone.screenshot('sign-up')
  const code = await mailedCode(server, email, () =>
    phone.button(/Send code|인증번호 받기/).click()
  )
  await phone.field(/^(Code|인증번호)$/).fill(code)
  await phone.screenshot('sign-up-code')
  await phone.button(/Create account|가입 완료/).click()
  return { name, email }
}

export async function answerKakao(
  page: Page,
  { id = newKakaoId(), nickname = '최민호', answer = 'Agree and continue' } = {}
) {
  await page.getByLabel('Member number').fill(id)
  await page.getByLabel('Nickname').fill(nickname)
  // A browser cannot finish a navigation to the app's scheme.
  await page.getByRole('button', { name: answer }).click({ noWaitAfter: true })
  return id
}

/** The browser tab that the app opens. */
export async function openKakao(phone: Phone) {
  const [tab] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.button(/Login with Kakao|카카오 로그인/).click(),
  ])
  return tab
}

export async function signInByKakao(phone: Phone, person?: Parameters<typeof answerKakao>[1]) {
  return answerKakao(await openKakao(phone), person)
}

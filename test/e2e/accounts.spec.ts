import { getAccount, signOut } from '@musarok/domain/accounts/routes'
import { getDocument } from '@musarok/domain/documents/routes'
import { mailedCode } from '../support/accounts'
import { newDraft, newManager, newSupervisor, newUser, PASSWORD } from '../support/fixtures'
import {
  answerKakao,
  openKakao,
  signInByEmail,
  signInByKakao,
  signUpByEmail,
} from './support/accounts'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

async function openInfo(phone: Phone) {
  await phone.button(/^(More|더 ?보기)$/).click()
  await phone.answer(/Account and settings|내 정보와 설정/)
}

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test('a newcomer signs up with a mailed code, and founds an organisation', async ({
    phone,
    server,
  }) => {
    await phone.open()
    await expect(phone.button('카카오 로그인')).toBeVisible()
    await phone.screenshot('sign-in')
    await signUpByEmail(phone, server)

    await phone.field('회사 이름').fill('한빛건설')
    await phone.button('회사 등록').click()
    await expect(phone.text('이름을 입력해 주세요')).toBeVisible()
    await phone.field('첫 현장 이름').fill('성수동 현장')
    await phone.screenshot('create-organization')
    await phone.button('회사 등록').click()

    await openInfo(phone)
    await expect(phone.button(/회사 이름.*한빛건설/)).toBeVisible()
    await phone.screenshot('info', { height: 1300 })
  })
})

test('a forgotten password is reset with a mailed code', async ({ phone, server }) => {
  const { email } = await newSupervisor(server)
  await phone.open()
  await signInByEmail(phone, email, 'not my password')
  await expect(phone.text('The e-mail address or the password is wrong.')).toBeVisible()

  await phone.button('Reset password').click()
  const code = await mailedCode(server, email, () => phone.button('Send code').click())
  await phone.field('Code').fill(code === '000000' ? '000001' : '000000')
  await phone.field('New password').fill('a new day on site')
  await phone.button('Change password').click()
  await expect(phone.text('This code is wrong')).toBeVisible()
  await phone.screenshot('reset')

  await phone.field('Code').fill(code)
  await phone.button('Change password').click()
  await expect(phone.button('New meeting')).toBeVisible()
})

test('an ended session returns to Sign-in, and says why', async ({ phone, server }) => {
  const supervisor = await newSupervisor(server)
  await phone.open(supervisor)
  await expect(phone.button('New meeting')).toBeVisible()
  await supervisor.call(signOut)
  await phone.kill()

  await expect(phone.text('Please sign in again.')).toBeVisible()
  await signInByEmail(phone, supervisor.email)
  await expect(phone.button('New meeting')).toBeVisible()
})

test('Kakao sign-in can be cancelled, outlasts a killed app, and is unlinked at deletion', async ({
  phone,
  kakao,
}) => {
  await phone.open()
  await signInByKakao(phone, { answer: 'Cancel' })
  await expect(phone.text('Kakao sign-in was cancelled.')).toBeVisible()

  const tab = await openKakao(phone)
  await phone.kill()
  await expect(phone.button('Sign in')).toBeVisible()
  const id = await answerKakao(tab, { nickname: '최민호' })
  await expect(phone.text('Welcome, 최민호')).toBeVisible()
  expect(kakao.isLinked(id)).toBe(true)

  await phone.button('Account and settings').click()
  await phone.button('Delete account').click()
  await phone.button('Delete my account').click()
  await phone.answer('Delete for good')
  await expect(phone.text('Your account has been deleted')).toBeVisible()
  await expect.poll(() => kakao.isLinked(id)).toBe(false)
})

test('an invite is prefilled from either link, kept, and carried to the server', async ({
  phone,
  server,
}) => {
  await phone.open(undefined, { link: 'musarok://invite/from-scheme' })
  await expect(phone.field('Invite code')).toHaveValue('from-scheme')
  await phone.openLink(`${server.url}/invite/from_web?utm=talk`)
  await expect(phone.field('Invite code')).toHaveValue('from_web')
  await phone.kill()
  await expect(phone.field('Invite code')).toHaveValue('from_web')

  await signInByEmail(phone, (await newUser(server)).email)
  await expect(phone.text('There is no such invite').first()).toBeVisible()
  await phone.screenshot('sign-in-invite')
  await phone.button('Remove the invite').click()
  await phone.button('Sign in').click()

  await phone.page.getByRole('radio', { name: 'Join by invite' }).click()
  await phone.field('Invite code').fill(`Join us: ${server.url}/invite/pasted1 (7 days)`)
  await expect(phone.field('Invite code')).toHaveValue('pasted1')
  await phone.button('Accept invite').click()
  await expect(phone.text('There is no such invite').first()).toBeVisible()
})

test('Info changes names, password and language, and signs out with a word about unsent work', async ({
  phone,
  server,
}) => {
  const supervisor = await newSupervisor(server)
  await phone.open(supervisor)
  await openInfo(phone)

  await phone.button(/^Name/).click()
  await phone.field('Name').fill('한 지원')
  await phone.answer('Save')
  await phone.button(/^Time zone/).click()
  await phone.page.getByRole('radio', { name: 'Dubai' }).click()
  await phone.button('Change password').click()
  await phone.field('Current password').fill('a wrong guess')
  await phone.field('New password').fill('a new day on site')
  await phone.answer('Save')
  await expect(phone.text('That is not your current password.')).toBeVisible()
  await phone.screenshot('change-password')
  await phone.field('Current password').fill(PASSWORD)
  await phone.answer('Save')
  await expect(phone.text('Your password has been changed')).toBeVisible()

  await phone.button('Back').click()
  await phone.set({ airplane: true })
  await phone.button('New meeting').click()
  await expect(phone.text(/^Recording$/)).toBeVisible()
  await phone.advance(30)
  await phone.button('Stop').click()
  await expect(phone.text('Will process when online').first()).toBeVisible()
  await phone.kill()
  await openInfo(phone)
  await phone.button('Sign out').click()
  await expect(phone.text('1 document has not been sent in full')).toBeVisible()
  await phone.answer('Cancel')

  await phone.button(/^Language/).click()
  await phone.page.getByRole('radio', { name: '한국어' }).click()
  await expect(phone.button('로그아웃')).toBeVisible()
  await phone.set({ airplane: false })
  await expect
    .poll(() => supervisor.call(getAccount))
    .toMatchObject({
      name: '한 지원',
      language: 'ko',
      membership: { organization: { timeZone: 'Asia/Dubai' } },
    })
  await phone.button('로그아웃').click()
  await phone.answer('로그아웃')
  await expect(phone.button('로그인')).toBeVisible()
})

test('a supervisor hands the role on, and then deletes only their account', async ({
  phone,
  server,
}) => {
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor)
  const { id } = await newDraft(supervisor)
  await phone.open(supervisor)
  await openInfo(phone)
  await phone.button('Delete account').click()
  await phone.button('Delete account and organisation').click()
  await expect(phone.text("That is not the organisation's name.")).toBeVisible()
  await phone.screenshot('delete-supervisor', { height: 1300 })

  await phone.button(/Transfer the supervisor role/).click()
  await phone.answer(new RegExp(manager.name))
  await phone.answer('Transfer')
  await expect(phone.text('Your documents stay')).toBeVisible()
  await phone.field('Password').fill(PASSWORD)
  await phone.button('Delete my account').click()
  await phone.answer('Delete for good')

  await expect(phone.text('Your account has been deleted')).toBeVisible()
  expect(await phone.page.evaluate(() => Object.keys(localStorage).join())).not.toContain(
    supervisor.id
  )
  expect(await manager.call(getDocument, { params: { id } })).toMatchObject({
    authorName: supervisor.name,
  })
})

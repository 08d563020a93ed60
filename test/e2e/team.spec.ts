import { getTeam } from '@musarok/domain/team/routes'
import { newFinalDocument } from '../support/documents'
import { newDraft, newManager, newSupervisor } from '../support/fixtures'
import { newRecording } from '../support/recordings'
import { buySeats, newInvite } from '../support/team'
import { signInByKakao, signUpByEmail } from './support/accounts'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'
import { inspectPage } from './support/website'

async function sendLink(phone: Phone) {
  await phone.button(/Send link|링크 보내기/).click()
  return /http\S+/.exec((await phone.state()).sharedText)[0]
}

test('check 11: with every seat used, B takes over by Kakao and A loses access', async ({
  phone,
  newPhone,
  server,
}) => {
  const boss = await newSupervisor(server)
  const a = await newManager(boss)
  await buySeats(boss, 2)
  await newFinalDocument(a, { fields: { workSummary: 'Scaffold dismantling' } })
  await newRecording(a, (await newDraft(a, { type: 'training' })).id).send(new Uint8Array(10))
  const [phoneOfA, phoneOfB] = [await newPhone(), await newPhone()]
  await Promise.all([phone.open(boss), phoneOfA.open(a)])

  await phone.button('Team').click()
  await expect(phone.text('2 of 2 seats used')).toBeVisible()
  await expect(phone.text('1 of 2 sites met today')).toBeVisible()
  await phone.button(/^성수동 현장/).click()
  await phone.screenshot('site-menu')
  await phone.answer('Give to an existing manager')
  await phone.page.getByRole('radio', { name: a.name }).click()
  await expect(phone.button(/^성수동 현장 오태식/)).toBeVisible()

  await phone.button('Change manager').click()
  await phone.answer(/^판교 현장/)
  await expect(phone.text('also runs 성수동 현장')).toBeVisible()
  await expect(phone.text('1 recording has not fully arrived')).toBeVisible()
  await phone.screenshot('change-manager')
  await phone.answer('Create link')
  const link = await sendLink(phone)
  await phone.screenshot('invite')

  await phoneOfB.open(undefined, { link })
  await expect(phoneOfB.text('판교 현장')).toBeVisible()
  await phoneOfB.screenshot('invited')
  await signInByKakao(phoneOfB)
  await phoneOfB.button(/^Scaffold dismantling/).click()
  await expect(phoneOfB.text('This document is final')).toBeVisible()

  // Not a restart: Home's polling may have met the refusal already, and a restart forgets it.
  await phoneOfA.set({ locked: true })
  await phoneOfA.set({ locked: false })
  await expect(phoneOfA.text('This account no longer has access')).toBeVisible()
  await expect(phoneOfA.text('Scaffold dismantling')).toHaveCount(0)
  expect((await boss.call(getTeam)).seatsUsed).toBe(2)
})

test('a manager who is signed in takes a second site from its link', async ({ phone, server }) => {
  const boss = await newSupervisor(server)
  const invite = await newInvite(boss, { siteId: boss.siteId })
  await phone.open(await newManager(boss), { link: invite.url })

  await expect(phone.text('한빛건설 · 성수동 현장')).toBeVisible()
  await phone.answer('Accept invite')
  await expect(phone.button('Site: 성수동 현장')).toBeVisible()
  await expect(phone.button('Team')).toHaveCount(0)
})

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test("a new site's invite goes through KakaoTalk to someone who signs up", async ({
    phone,
    newPhone,
    browser,
    server,
  }) => {
    await phone.open(await newSupervisor(server))
    await phone.button('팀').click()
    await phone.button('관리자 초대').click()
    await phone.answer('새 현장')
    await phone.field('현장 이름').fill('성수동현장')
    await phone.answer('저장')
    await expect(phone.text('같은 이름의 현장이 이미 있습니다')).toBeVisible()
    await phone.field('현장 이름').fill('평택 물류센터')
    await phone.answer('저장')
    const link = await sendLink(phone)
    await phone.answer('닫기')
    await expect(phone.button(/^평택 물류센터.*초대 수락 대기/)).toBeVisible()
    await phone.screenshot('team')

    const chat = await browser.newPage({
      userAgent: 'Mozilla/5.0 (Linux; Android 14; wv) KAKAOTALK/11.0',
      permissions: ['clipboard-read'],
    })
    await chat.goto(link)
    await expect(chat.getByRole('link', { name: '앱 열기' })).toHaveAttribute(
      'href',
      `intent://invite/${link.split('/').at(-1)}#Intent;scheme=musarok;package=kr.musarok.app;end`
    )
    await inspectPage(chat, 'invite-page')
    await chat.getByRole('button', { name: '코드 복사' }).click()
    const code = await chat.evaluate(() => navigator.clipboard.readText())

    const invited = await newPhone()
    await invited.open()
    await invited.button('초대 코드').click()
    await invited.field('초대 코드').fill(code)
    await signUpByEmail(invited, server, { name: '정우진' })
    await invited.button('초대 수락').click()
    await expect(invited.page.getByRole('heading', { name: '평택 물류센터' })).toBeVisible()
    await chat.reload()
    await expect(chat.getByText('이미 사용한 초대입니다')).toBeVisible()
    await chat.close()
  })

  test('a site is renamed, an invite withdrawn, and a manager deactivated and back', async ({
    phone,
    server,
  }) => {
    const boss = await newSupervisor(server)
    await newManager(boss)
    await newInvite(boss, { siteId: boss.siteId })
    await phone.open(boss)
    await phone.button('팀').click()

    await phone.button(/^성수동 현장/).click()
    await phone.answer('현장 이름 바꾸기')
    await expect(phone.field('현장 이름')).toHaveValue('성수동 현장')
    await phone.field('현장 이름').fill('성수 2공구')
    await phone.answer('저장')
    await phone.button(/^성수 2공구/).click()
    await phone.answer('초대 링크 보기')
    await phone.button('초대 취소').click()
    await expect(phone.text('초대를 취소할까요?')).toBeVisible()
    await phone.answer('초대 취소')
    await expect(phone.text('초대 수락 대기')).toHaveCount(0)

    await phone.page.getByRole('radio', { name: '관리자' }).click()
    await phone.button(/: 오태식$/).click()
    await phone.answer('사용 중지')
    await expect(phone.text('판교 현장에는 관리자가 없게 됩니다')).toBeVisible()
    await phone.answer('사용 중지')
    await expect(phone.text('계정 5개 중 1개 사용')).toBeVisible()
    await phone.screenshot('people')
    await phone.button(/: 오태식$/).click()
    await phone.answer(/^다시 사용/)
    await expect(phone.text('계정 5개 중 2개 사용')).toBeVisible()

    await phone.button('뒤로').click()
    await expect(phone.button('현장: 성수 2공구')).toBeVisible()
  })
})

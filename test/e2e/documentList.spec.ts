import { signOut } from '@musarok/domain/accounts/routes'
import { getDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { newFilledDraft, seedDocuments } from '../support/documents'
import { newManager, newSupervisor } from '../support/fixtures'
import { sign } from '../support/signing'
import { expect, test } from './support/test'

test('a draft is deleted by a swipe, or from its menu, after a count of its signatures', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  const drafts = [
    await newFilledDraft(member, { fields: { workSummary: 'Roofing' } }),
    await newFilledDraft(member, { fields: { workSummary: 'Welding' } }),
  ]
  await phone.open(member)
  await phone.screenshot('home-en')
  await phone.button('Documents').click()
  await phone.button(/^Roofing/).hover()
  for (const name of ['Kim', 'Lee']) await sign(member, drafts[0].id, { name })

  const { x, y, height } = await phone.button(/^Roofing/).boundingBox()
  await phone.page.mouse.down()
  await phone.page.mouse.move(x + 10, y + height / 2, { steps: 8 })
  await phone.page.mouse.up()
  await phone.screenshot('list-swiped')
  await phone.button('Delete').click()
  await expect(phone.text('Its 2 signatures')).toBeVisible()
  await phone.answer('Delete')
  await phone.button('More: Welding').click()
  await phone.answer('Delete')
  await expect(phone.text('Delete this draft?')).toBeVisible()
  await phone.answer('Delete')

  await expect(phone.text('No records yet')).toBeVisible()
  for (const params of drafts)
    await expect.poll(async () => (await member.send(getDocument, { params })).status).toBe(410)
})

test('no draft can be deleted once the trial has ended', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  await newFilledDraft(member, { fields: { workSummary: 'Roofing' } })
  server.clock.advance(LIMITS.trialSeconds)
  await phone.open(member)
  await expect(phone.text('Read-only').first()).toBeVisible()
  await expect(phone.button(/^Roofing/)).toBeVisible()
  await expect(phone.button('More: Roofing')).toBeHidden()
})

test('a question goes with the session that asked it', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  await newFilledDraft(member, { fields: { workSummary: 'Roofing' } })
  await phone.open(member)
  await phone.button('More: Roofing').click()
  await phone.answer('Delete')
  await expect(phone.text('Delete this draft?')).toBeVisible()

  await phone.set({ airplane: true })
  await member.call(signOut)
  await phone.set({ airplane: false })
  await expect(phone.text('Delete this draft?')).toBeHidden()
  await expect(phone.button('Sign in')).toBeVisible()
})

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test('the list pages, filters and searches', async ({ phone, server }) => {
    const member = await newSupervisor(server)
    const manager = await newManager(member)
    await seedDocuments(member, { count: 60, siteIds: [member.siteId, manager.siteId] })
    const lastYear = server.clock.now().getFullYear() - 1
    await newFilledDraft(manager, {
      type: 'training',
      date: `${lastYear}-03-02`,
      fields: { topic: '밀폐공간 질식 예방' },
    })
    const oldest = phone.button(/^밀폐공간/)
    const rows = phone.button(/ · /)
    const choose = async (chip, name) => {
      await phone.button(chip).click()
      await phone.page.getByRole('radio', { name, exact: true }).click()
    }
    await phone.open(member)
    await choose(/^현장:/, '판교 현장')
    await expect(phone.text('모두 마쳤습니다')).toBeVisible()
    await phone.screenshot('home', { height: 1000 })
    await phone.button('전체 기록').click()
    await rows.first().hover()
    await phone.screenshot('list')

    await expect(async () => {
      await phone.page.mouse.wheel(0, 5000)
      expect(await oldest.isVisible()).toBe(true)
    }).toPass()

    await phone.field('기록 내용 검색').fill('질식')
    await expect(rows).toHaveText([/밀폐공간/])
    await choose(/^현장:/, '성수동 현장')
    await phone.button('조건 지우기').click()
    await choose(/^기간:/, `${lastYear}년 3월`)
    await expect(rows).toHaveText([/밀폐공간/])
    await choose(/^종류:/, 'TBM')
    await expect(phone.text('조건에 맞는 기록이 없습니다')).toBeVisible()
  })
})

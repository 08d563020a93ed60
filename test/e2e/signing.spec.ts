import { getDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { newFilledDraft, newFinalDocument } from '../support/documents'
import { newDraft, newManager, newSupervisor } from '../support/fixtures'
import { showQr, sign } from '../support/signing'
import { drawOn, readQr, signByQr, signPageOf } from './support/signPage'
import { expect, test } from './support/test'

const WORK = { fields: { workSummary: 'Strip the formwork' } }
const EARLIER = { date: '2025-03-03' }

async function openEditor(phone, member) {
  await phone.open(member)
  await phone.button(/^Strip the formwork/).click()
}

test('check 4: a name signed on a second phone appears in the live list within 5 seconds', async ({
  phone,
  server,
  newBrowser,
}) => {
  const member = await newSupervisor(server)
  await newFinalDocument(member, { ...EARLIER, signers: ['김민수', '王伟'] })
  await newFilledDraft(member, WORK)
  const { clock } = phone.page
  await clock.install()
  await openEditor(phone, member)
  await phone.button('Show signing QR').click()
  await expect(phone.text('Valid for 2 h')).toBeVisible()
  await expect(phone.text('Not yet 2')).toBeVisible()

  // The phone's timers get 4 of the 5 seconds, however busy this machine is.
  await clock.pauseAt(Date.now() + 60_000)
  const attendee = await newBrowser()
  await signByQr(phone, attendee, { name: '김민수' })
  await Promise.all([phone.page.waitForRequest(/signatures$/), clock.fastForward(4_000)])
  await clock.resume()

  await expect(phone.text('김민수')).toBeVisible()
  await phone.screenshot('signing-qr')
  await phone.page.getByRole('radio', { name: 'Not yet 1' }).click()
  await expect(phone.text('王伟')).toBeVisible()

  await phone.button('Close signing').click()
  await expect(phone.button(/^김민수.*By QR/)).toBeVisible()
  await attendee.reload()
  await expect(signPageOf(attendee).ending('closed')).toBeVisible()
})

test('the QR works during a recording, is renewed once expired, and leads back', async ({
  phone,
  server,
}) => {
  await phone.open(await newSupervisor(server))
  await phone.button('New meeting').click()
  await phone.button('Show signing QR').click()
  const first = await readQr(phone)
  expect((await phone.state()).isScreenKeptOn).toBe(true)
  await phone.screenshot('signing-qr-recording')

  server.clock.advance(LIMITS.signSessionSeconds)
  await expect(phone.text('This QR code has expired')).toBeVisible()
  await phone.screenshot('signing-qr-expired')
  await phone.button('Show a new QR').click()
  expect(await readQr(phone)).not.toBe(first)

  await phone.button(/Back to the recording/).click()
  await expect(phone.button('Pause')).toBeVisible()
  await expect.poll(phone.state).toMatchObject({ isScreenKeptOn: false })
})

test("the recording's bar does not take away a signature that is being made", async ({
  phone,
  server,
}) => {
  await phone.open(await newSupervisor(server))
  await phone.button('New meeting').click()
  await phone.button('Show signing QR').click()
  await phone.advance(20)
  await phone.button('Sign on this phone').click()
  const form = signPageOf(phone.page)
  await form.fill()
  // A page that scrolled under the finger would have cut the strokes short.
  expect((await form.pad.locator('path').getAttribute('d')).match(/,/g)).toHaveLength(9)
  expect((await phone.state()).isScreenKeptOn).toBe(true)

  await phone.button(/Back to the recording/).click()
  await phone.answer('Keep editing')
  await phone.button('Stop').click()
  await expect(phone.button('Stop')).toBeHidden()
  await form.submit()
  await expect(form.ending('signed')).toBeVisible()
})

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test('with no signal the phone is passed around, and the signatures follow later', async ({
    phone,
    server,
  }) => {
    const member = await newSupervisor(server)
    await newFinalDocument(member, { ...EARLIER, signers: ['Nguyễn Văn Đức', '이서준'] })
    const draft = await newFilledDraft(member, WORK)
    await openEditor(phone, member)
    await phone.button(/QR/).click()
    await expect(phone.text('미서명 2명')).toBeVisible()
    await phone.set({ airplane: true })
    await expect(phone.text('인터넷이 없어 QR을 띄울 수 없습니다')).toBeVisible()
    expect(await phone.scanQr()).toBeUndefined()
    await phone.screenshot('signing-qr-offline')

    await phone.button('이 휴대폰으로 서명').click()
    const form = signPageOf(phone.page, 'ko')
    await form.submit()
    await expect(phone.page.getByRole('alert')).toHaveCount(3)
    await expect(phone.text('직종을 골라 주세요.')).toBeInViewport()
    await form.fill()
    await phone.screenshot('sign-here', { height: 1400 })
    await form.submit()
    await phone.screenshot('sign-here-done')
    await phone.button('다음 사람').click()

    await expect(form.nameField).toHaveValue('')
    await form.fill({ name: '김 민수' })
    await phone.field('건의 사항 (선택)').fill('계단 조명이 어둡습니다')
    await form.submit()
    await phone.screenshot('sign-here-same-person')
    await phone.answer('네, 제가 이미 서명했습니다')
    await phone.button('다음 사람').click()

    await phone.button('언어: 한국어').click()
    await phone.page.getByRole('radio', { name: 'Tiếng Việt' }).click()
    await phone.button('Nguyễn Văn Đức').click()
    const vietnamese = signPageOf(phone.page, 'vi')
    await drawOn(vietnamese.pad)
    await vietnamese.submit()
    await phone.button('완료').click()
    await expect(phone.text('미서명 1명')).toBeVisible()

    await phone.kill()
    const reconnectedAt = new Date().toISOString()
    await phone.set({ airplane: false })
    const signatures = async () => (await member.call(getDocument, { params: draft })).signatures
    await expect.poll(signatures).toMatchObject([
      { name: '김민수', method: 'managerPhone', suggestion: '계단 조명이 어둡습니다' },
      { name: 'Nguyễn Văn Đức', method: 'managerPhone', review: null },
    ])
    expect((await signatures()).filter(({ signedAt }) => signedAt >= reconnectedAt)).toEqual([])
  })
})

test('the editor settles flags, and moves and voids signatures', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  await newFinalDocument(await newManager(member), { ...EARLIER, signers: ['王伟'] })
  const earlier = await newDraft(member, EARLIER)
  await sign(member, earlier.id)
  const officeKim = await sign(member, earlier.id, { jobType: 'office', samePerson: false })
  const lee = await sign(member, earlier.id, { name: '이서준' })
  const draft = await newFilledDraft(member, WORK)
  const qr = await showQr(member, draft.id)
  await qr.submit({ jobType: 'office' })
  await qr.submit({ name: '王伟', suggestion: 'The rail on the third floor is loose' })
  await qr.submit({ name: '이서쥰', jobType: 'office' })
  await sign(member, draft.id, { name: 'A passer-by' })
  await openEditor(phone, member)
  await expect(phone.text('Suggestion: The rail on the third floor is loose')).toBeVisible()
  await phone.screenshot('attendees', { height: 2000 })

  await phone.button(/^김민수.*Same name as another/).click()
  await phone.answer('Choose the worker')
  await phone.screenshot('attendee-picker')
  await phone.answer(/^김민수 Office/)

  await phone.button(/^王伟.*Known from another site/).click()
  await expect(phone.text(/판교 현장.*Last signed/)).toBeVisible()
  await phone.screenshot('attendee-sheet')
  await phone.answer('Yes, the same person')

  await phone.button(/^이서쥰/).click()
  await phone.answer('Move to another worker')
  await phone.field('Search by name').fill('서준')
  await phone.answer(/^이서준/)
  await phone.answer('Non-office')

  await phone.button(/^A passer-by.*On the manager's phone/).click()
  await phone.answer('Void signature')
  await expect(phone.text('Void the signature of A passer-by?')).toBeVisible()
  await phone.answer('Void signature')
  await expect(phone.text('3 people')).toBeVisible()

  expect((await member.call(getDocument, { params: draft })).signatures).toMatchObject([
    { workerId: officeKim.workerId, review: null },
    { name: '王伟', review: null },
    { workerId: lee.workerId, review: null },
  ])
})

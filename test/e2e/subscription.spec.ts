import { LIMITS } from '@musarok/domain/limits'
import { listDocuments } from '@musarok/domain/documents/routes'
import { getSubscription } from '@musarok/domain/subscription/routes'
import { newManager, newSupervisor, newUser } from '../support/fixtures'
import { atStore, buySeats, newInvite } from '../support/team'
import { signInByEmail } from './support/accounts'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

async function chooseSeats(phone: Phone, name: string) {
  await phone.button(/^Seats: /).click()
  await phone.page.getByRole('radio', { name, exact: true }).click()
  await expect(phone.button(`Seats: ${name}`)).toBeVisible()
}

async function leaveAndReturn(phone: Phone) {
  await phone.set({ locked: true })
  await phone.set({ locked: false })
}

test('check 8: after buying a third seat, an invite can be accepted at once', async ({
  phone,
  newPhone,
  server,
}) => {
  const boss = await newSupervisor(server)
  await newManager(boss)
  await buySeats(boss, 2)
  const invite = await newInvite(boss, { siteId: boss.siteId })
  const invited = await newPhone()
  await Promise.all([phone.open(boss), invited.open(undefined, { link: invite.url })])
  await signInByEmail(invited, (await newUser(server)).email)
  await expect(invited.text('Every seat is in use')).toBeVisible()

  await phone.button('Subscription').click()
  await expect(phone.text('2 of 2 seats used')).toBeVisible()
  await expect(phone.text('₩34,000')).toBeVisible()
  await expect(phone.button('Change')).toBeDisabled()
  await phone.button('One seat more').click()
  await expect(phone.text('₩49,000')).toBeVisible()
  await phone.button('Change').click()
  await expect(phone.text('2 of 3 seats used')).toBeVisible()

  await invited.button('Sign in').click()
  await expect(invited.button('New meeting')).toBeVisible()
})

test('check 9: choosing 3 of 5 seats applies from the next billing date', async ({
  phone,
  server,
}) => {
  const boss = await newSupervisor(server)
  for (const name of ['오태식', '박선영', '정우진']) await newManager(boss, { name })
  await buySeats(boss, 5)
  await phone.open(boss)
  await phone.button('Subscription').click()

  await chooseSeats(phone, '3 seats')
  await expect(phone.text('Deactivate 1 manager first')).toBeVisible()
  await expect(phone.button('Change')).toBeDisabled()
  await phone.screenshot('deactivate-first')
  await phone.button('Choose whom to deactivate').click()
  await phone.answer(/^정우진/)
  await phone.button('Deactivate').click()

  await phone.button('Change').click()
  await expect(phone.text('3 from the next billing date')).toBeVisible()
  await expect(phone.text('3 of 5 seats used')).toBeVisible()
  expect(await boss.call(getSubscription)).toMatchObject({ seatsPaid: 5, seatsPending: 3 })
  await phone.screenshot('decrease', { height: 1200 })

  await atStore(boss, { ask: 'happen', happening: 'renew' })
  await leaveAndReturn(phone)
  await expect(phone.text('3 of 3 seats used')).toBeVisible()
})

test('a failed, cancelled or pending purchase says so, and an approved one arrives by itself', async ({
  phone,
  server,
}) => {
  const boss = await newSupervisor(server)
  await phone.open(boss)
  await phone.button('Trial: 7 days left').click()
  await phone.button(/^Restore/).click()
  await expect(phone.text('Nothing to restore')).toBeVisible()
  await phone.answer('OK')
  await chooseSeats(phone, '50 seats')
  await expect(phone.text('₩524,000')).toBeVisible()

  for (const [mood, message] of [
    ['failed', 'The payment failed'],
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled'],
  ]) {
    await atStore(boss, { ask: 'mood', mood })
    await phone.button('Subscribe').click()
    await expect(phone.text(message)).toBeVisible()
    if (mood !== 'cancelled') await phone.answer('OK')
  }
  expect((await boss.call(getSubscription)).subStatus).toBe('trial')

  await atStore(boss, { ask: 'happen', happening: 'approve' })
  await leaveAndReturn(phone)
  await expect(phone.text('1 of 50 seats used')).toBeVisible()
  await phone.button(/^Restore/).click()
  await expect(phone.text('Already applied')).toBeVisible()
})

test("the expired trial's prompt leads to a purchase, which sends the work that waited", async ({
  phone,
  server,
}) => {
  const boss = await newSupervisor(server)
  await phone.open(boss, { airplane: true })
  await phone.button('More').click()
  await phone.answer('Type a meeting without recording')
  await phone.field('Work summary').fill('Formwork')
  await phone.button('Back').click()
  server.clock.advance(LIMITS.trialSeconds)
  await phone.set({ airplane: false })

  await expect(phone.text('Read-only')).toBeVisible()
  await phone.button('New meeting').click()
  await phone.answer('Subscribe')
  await expect(phone.text('₩19,000')).toBeVisible()
  await phone.screenshot('expired', { height: 1300 })
  await phone.button('Subscribe').click()
  await expect(phone.text('1 of 1 seat used')).toBeVisible()
  await expect
    .poll(async () => JSON.stringify(await boss.call(listDocuments)))
    .toContain('Formwork')
})

test('a purchase is finished only once the server has it, and is sent at the next launch', async ({
  phone,
  server,
}) => {
  const boss = await newSupervisor(server)
  await phone.open(boss)
  await phone.button('Subscription').click()
  await phone.button('One seat more').click()
  await phone.page.route('**/subscription/proofs', (route) => route.abort())
  await phone.button('Subscribe').click()
  await expect(phone.text('Paid, but not applied yet')).toBeVisible()
  expect(await atStore(boss, { ask: 'state' })).toMatchObject({ unfinished: 1 })

  await phone.page.unroute('**/subscription/proofs')
  await phone.kill()
  await expect.poll(() => atStore(boss, { ask: 'state' })).toMatchObject({ unfinished: 0 })
  expect((await boss.call(getSubscription)).seatsPaid).toBe(2)
})

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test('grace is announced on Home, and with no store the screen names the operator', async ({
    phone,
    server,
  }) => {
    await phone.page.route('**/service', async (route) => {
      const service = await (await route.fetch()).json()
      const operator = { email: 'help@musarok.example', phone: '02-000-0000' }
      await route.fulfill({ json: { ...service, operator } })
    })
    const boss = await newSupervisor(server)
    await phone.open(boss)
    await expect(phone.text('아직 기록이 없습니다')).toBeVisible()
    await phone.screenshot('home-trial')
    await phone.button('구독').click()
    await expect(phone.text('₩19,000')).toBeVisible()
    await phone.screenshot('trial')
    await phone.button('뒤로').click()

    await atStore(boss, { ask: 'happen', happening: 'grace' })
    await atStore(boss, { ask: 'mood', mood: 'unavailable' })
    await phone.kill()
    await expect(phone.text('정기 결제가 되지 않았습니다')).toBeVisible()
    await phone.button('구독 보기').click()
    await expect(phone.button(/help@musarok.example/)).toBeVisible()
    await expect(phone.button('구독하기')).toHaveCount(0)
    await phone.screenshot('no-store')
  })
})

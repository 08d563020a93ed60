import { sweepReports } from '@musarok/backend/features/reports/sweep'
import { hazardRow, newFinalDocument } from '../support/documents'
import { newManager, newSupervisor } from '../support/fixtures'
import { linkIn, newRecipient, waitingMail } from '../support/reports'
import { expect, test } from './support/test'
import { inspectPage } from './support/website'

const MONDAY = '2027-01-18T07:00:00+09:00'

test.beforeEach(({ server }) => server.clock.set('2027-01-11T18:00:00+09:00'))

async function addRecipient(phone, email: string) {
  await phone.button('Add recipient').click()
  await phone.field('E-mail address').fill(email)
  await phone.answer('Send confirmation mail')
}

test('check 10: a recipient who does not confirm is sent no report', async ({ phone, server }) => {
  const supervisor = await newSupervisor(server)
  await newFinalDocument(supervisor)
  const agreed = await newRecipient(supervisor)
  await phone.open(supervisor)
  await phone.button('Recipients').click()
  const request = server.mailbox.next('silent@example.com')
  await addRecipient(phone, ' Silent@Example.com ')
  await expect(phone.button(/^silent@example.com.*Pending/)).toBeVisible()
  await request

  server.clock.set(MONDAY)
  await sweepReports(server.services)
  await expect.poll(() => waitingMail(supervisor)).toEqual([])
  expect(agreed.reports()).toHaveLength(1)
  expect(server.mailbox.to('silent@example.com').map(({ subject }) => subject)).toEqual([
    '[Musarok] 한빛건설 asks to send you safety reports',
  ])
})

test('a refused mail is shown and resent, and its reader agrees and unsubscribes', async ({
  phone,
  server,
  newBrowser,
}) => {
  const email = 'reader@example.com'
  const row = (state: string) => phone.button(new RegExp(`^${email}.*${state}`))
  async function reopen() {
    await phone.button('Back').click()
    await phone.button('Recipients').click()
  }
  await phone.open(await newSupervisor(server))
  await phone.button('Recipients').click()
  await expect(phone.text('Nobody gets reports by mail yet')).toBeVisible()
  await addRecipient(phone, `${email}, other@example.com`)
  await expect(phone.text('Enter one e-mail address at a time.')).toBeVisible()
  await phone.screenshot('recipient-add')
  server.mailbox.refuseOnce(email, 550)
  await phone.field('E-mail address').fill(email)
  await phone.answer('Send confirmation mail')

  await row('Mail refused').click()
  await phone.page.getByRole('radio', { name: 'Monthly' }).click()
  await expect(phone.text('Pending · Monthly report')).toBeAttached()
  await phone.screenshot('recipient-sheet')
  const request = server.mailbox.next(email)
  await phone.answer('Resend confirmation mail')

  const browser = await newBrowser()
  await browser.goto(linkIn(await request, 'confirm').url)
  await inspectPage(browser, 'confirm')
  await browser.getByRole('button', { name: 'Yes, send me reports' }).click()
  await expect(browser.getByRole('heading', { name: 'You will get the reports' })).toBeVisible()
  await reopen()
  await expect(row('Confirmed · Monthly')).toBeVisible()

  await browser.goto(linkIn(await request, 'unsubscribe').url)
  await browser.getByRole('button', { name: 'Unsubscribe' }).click()
  await expect(browser.getByRole('heading', { name: 'You have unsubscribed' })).toBeVisible()
  await inspectPage(browser, 'unsubscribed')
  await reopen()
  await row('Revoked').click()
  await phone.answer('Remove')
  await expect(phone.text('Remove this recipient?')).toBeVisible()
  await phone.answer('Remove')
  await expect(phone.text('Nobody gets reports by mail yet')).toBeVisible()
})

test('a report is previewed, then listed, and its findings open their meetings', async ({
  phone,
  server,
}) => {
  const supervisor = await newSupervisor(server)
  await newManager(supervisor)
  server.clock.set('2027-01-16T09:00:00+09:00')
  for (const date of ['2027-01-12', '2027-01-13', '2027-01-14']) {
    const hazards = [hazardRow('Loose scaffold planks', 'Tie them down')]
    await newFinalDocument(supervisor, { date, hazards })
  }
  await phone.open(supervisor)
  await phone.button('Reports').click()
  await expect(phone.text('No weekly reports yet')).toBeVisible()
  await phone.screenshot('reports-empty')
  await phone.button('Preview this week').click()
  await expect(phone.text('No meeting recorded yet')).toBeVisible()
  await phone.screenshot('report-preview', { height: 2200 })

  server.clock.set(MONDAY)
  await sweepReports(server.services)
  await phone.kill()
  await phone.button('Reports').click()
  await phone.button(/^11 Jan.* – 17 Jan/).click()
  await expect(phone.text('Needs attention')).toBeVisible()
  await expect(phone.text(/not a statutory risk assessment/)).toBeVisible()
  await phone.button(/^View 3 records/).click()
  await phone.button(/^Loose scaffold planks.*13 Jan/).click()
  await expect(phone.text('Tie them down')).toBeVisible()
})

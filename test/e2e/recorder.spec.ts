import { listDocuments } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { newFinalDocument } from '../support/documents'
import { newManager, newSupervisor } from '../support/fixtures'
import { expect, test } from './support/test'

const heading = (phone, name: string) => phone.page.getByRole('heading', { name, exact: true })
const documentsOf = async (member) => (await member.call(listDocuments)).items

async function startMeeting(phone) {
  await phone.button('New meeting').click()
  await expect(phone.button('Pause')).toBeEnabled()
}

test.afterEach(({ server }) => server.services.speech.reset())

test('check 1: a recording goes on while the phone is locked for 3 minutes', async ({
  phone,
  server,
}) => {
  let letFinish
  const finished = new Promise((resolve) => (letFinish = resolve))
  server.services.speech.onWindow = ({ from }) => from > 0 && finished
  const manager = await newManager(await newSupervisor(server))
  await phone.open(manager)
  const startedAt = Date.now()
  await startMeeting(phone)
  await expect(phone.text('Tell the crew that you are recording')).toBeVisible()

  await phone.set({ locked: true })
  await phone.advance(180)
  expect((await phone.state()).indicator).toMatchObject({ title: 'Recording', stopLabel: 'Stop' })
  await phone.set({ locked: false })
  await phone.button('Stop').click()

  await expect(heading(phone, 'Processing')).toBeVisible()
  const realSeconds = (Date.now() - startedAt) / 1000
  await expect(phone.text(/Listening · \d+% · about .+ left/)).toBeVisible()
  await phone.screenshot('processing')

  // The editor waits until the crew has done signing.
  await phone.button('Show signing QR').click()
  letFinish()
  await expect.poll(() => documentsOf(manager)).toMatchObject([{ status: 'draft' }])
  await expect(heading(phone, 'Signing QR')).toBeVisible()
  await phone.button('Back').click()
  await expect(heading(phone, 'Meeting minutes')).toBeVisible()

  const [{ recordedSeconds }] = await documentsOf(manager)
  expect(recordedSeconds).toBeGreaterThan(179)
  expect(recordedSeconds).toBeLessThan(181 + realSeconds)
})

test('check 2: the remaining time counts down from 60:00, and the recording stops at 0', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  // The recorder waits for the screen, which holds the count at its start.
  await phone.open(member, { locked: true })
  await phone.button('New meeting').click()
  await expect(phone.text('60:00 left')).toBeVisible()
  await phone.set({ locked: false })
  await expect(phone.text(/59:\d\d left/)).toBeVisible()
  await phone.screenshot('recorder')

  await phone.advance(55 * 60)
  await expect(phone.text('Under 5 minutes left')).toBeVisible()
  await expect(phone.text('Nothing is being heard')).toBeVisible()
  await phone.screenshot('recorder-warnings')

  await phone.advance(5 * 60)
  await expect(phone.text('The recording reached its limit')).toBeVisible()
  await phone.answer('OK')
  await expect(heading(phone, 'Meeting minutes')).toBeVisible({ timeout: 90_000 })
  const [draft] = await documentsOf(member)
  expect(draft.problem).toBeNull()
  expect(Math.floor((draft.recordedSeconds + 1) / 60)).toBe(60)
})

test('check 12: after the trial, recording asks for a subscription and records still open', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await newFinalDocument(member, { fields: { workSummary: 'Scaffold dismantling' } })
  await phone.open(member)
  await expect(phone.button(/Scaffold dismantling/)).toBeVisible()
  server.clock.advance(LIMITS.trialSeconds)

  await phone.button('New meeting').click()
  await expect(phone.text('Subscribe to keep recording')).toBeVisible()
  await phone.screenshot('subscribe')
  await phone.answer('Cancel')
  expect((await phone.state()).indicator).toBeNull()

  await phone.button(/Scaffold dismantling/).click()
  await expect(phone.text('This document is final')).toBeVisible()
})

test('a denied microphone is explained, with a link to the settings', async ({ phone, server }) => {
  await phone.open(await newSupervisor(server), { microphone: 'blocked', batteryRestricted: true })
  await phone.button('New meeting').click()
  await phone.button('Open settings').click()
  expect((await phone.state()).openedSettings).toBe('app')
  await phone.screenshot('denied')

  await phone.set({ microphone: 'granted' })
  await phone.button('Retry').click()
  await expect(phone.text('Battery saving is on')).toBeVisible()
  await phone.screenshot('battery')
  await phone.button('Open settings').click()
  expect((await phone.state()).openedSettings).toBe('battery')

  await phone.button('Discard recording').click()
  await phone.answer('Discard')
  await expect(phone.text('No records yet')).toBeVisible()
})

test('other screens keep a bar that leads back, and can stop', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  await phone.open(member)
  await startMeeting(phone)
  await phone.page.getByRole('radio', { name: 'English' }).click()
  await phone.advance(20)
  await phone.button('Back').click()
  await phone.screenshot('bar')

  await phone.set({ inCall: true })
  await phone.button(/^Paused.*Back to the recording/).click()
  await expect(phone.text('Paused for a call')).toBeVisible()
  await phone.screenshot('call')
  await phone.set({ inCall: false })
  await expect(phone.button('Pause')).toBeVisible()

  await phone.button('Show signing QR').click()
  await expect.poll(phone.scanQr).toContain('/s/')
  await phone.screenshot('bar-qr')
  await phone.button('Stop').click()
  await expect(heading(phone, 'Meeting minutes')).toBeVisible()
  expect(server.services.speech.heard.at(-1).language).toBe('en')
  await phone.button('Back').click()
  await expect(phone.button('New meeting')).toBeVisible()
})

test('after a kill, the next launch announces the recording and sends it', async ({
  phone,
  server,
}) => {
  await phone.open(await newSupervisor(server))
  await startMeeting(phone)
  await phone.advance(60)
  await phone.kill()
  await expect(phone.text('Recording recovered')).toBeVisible()
  await phone.screenshot('recovered')
  await phone.answer('Open')
  await expect(heading(phone, 'Meeting minutes')).toBeVisible()
  await expect.poll(phone.files).toEqual([])
})

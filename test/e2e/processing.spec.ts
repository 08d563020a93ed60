import { SpeechError } from '@musarok/backend/speech/errors'
import { scriptedAudio } from '../fakes/speech'
import { newSupervisor } from '../support/fixtures'
import { expect, test } from './support/test'

async function importAudio(phone, buffer: Buffer) {
  await phone.button('More').click()
  const file = { name: 'meeting.m4a', mimeType: 'audio/mp4', buffer }
  await phone.pickFiles(() => phone.answer(/^Import/), file)
}

test.afterEach(({ server }) => server.services.speech.reset())

test('an import that only the server can measure is "Too short"', async ({ phone, server }) => {
  await phone.open(await newSupervisor(server))
  await importAudio(phone, scriptedAudio(6))
  await expect(phone.text('Too short')).toBeVisible()
  await phone.screenshot('too-short')
  await phone.answer('OK')
  await expect(phone.text('No records yet')).toBeVisible()
  expect(await phone.files()).toEqual([])
})

test('an import over an hour is refused, and the file stays', async ({ phone, server }) => {
  await phone.open(await newSupervisor(server))
  await importAudio(phone, silentWav(61 * 60))
  await expect(phone.text('at most 60 minutes long')).toBeVisible()
  await phone.screenshot('too-long')
  expect(await phone.files()).toHaveLength(1)
})

test('audio can be shared while its upload hangs', async ({ phone, server }) => {
  await phone.open(await newSupervisor(server))
  await phone.page.route('**/recordings', () => {})
  await importAudio(phone, scriptedAudio(20))
  await phone.button('Open the form now').click()
  const shared = await phone.sharedFile(() => phone.button('Share recording').click())
  expect(shared.bytes.length).toBe(scriptedAudio(20).length)
})

test('Processing names the download of the model, and its failure offers Retry', async ({
  phone,
  server,
}) => {
  const { speech } = server.services
  let fail
  const download = new Promise((_, reject) => (fail = reject))
  speech.onPrepare = () => download
  speech.modelState = { status: 'downloading', bytes: 40, total: 100 }
  await phone.open(await newSupervisor(server))
  await importAudio(phone, scriptedAudio(20))
  await expect(phone.text('The server is getting its speech model · 40%')).toBeVisible()
  await phone.screenshot('model')

  fail(new SpeechError('model_unavailable', 'The download stalled'))
  await expect(phone.text('Speech recognition is not available')).toBeVisible()
  speech.reset()
  await phone.button('Retry').click()
  await expect(phone.text('No speech found')).toBeVisible()
  await phone.screenshot('no-speech')

  await phone.button('Change language').click()
  await phone.page.getByRole('radio', { name: 'English' }).click()
  await phone.screenshot('retry')
  await phone.answer('Retry')
  await expect.poll(() => speech.heard.map(({ language }) => language)).toEqual(['ko', 'en'])
  await expect(phone.page.getByRole('dialog')).toHaveCount(0)
  await expect(phone.text('No speech found')).toBeVisible()
  await phone.button('Back').click()
  await expect(phone.button('New meeting')).toBeVisible()
})

/** Of 8-bit samples, and so few of them that an hour is small. */
function silentWav(seconds: number, rate = 200) {
  const numbers = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer)
  const samples = Buffer.alloc(seconds * rate, 128)
  return Buffer.concat([
    ...[Buffer.from('RIFF'), numbers(36 + samples.length)],
    ...[Buffer.from('WAVEfmt '), numbers(16, 0x1_0001, rate, rate, 0x8_0001)],
    ...[Buffer.from('data'), numbers(samples.length), samples],
  ])
}

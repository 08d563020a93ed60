import { AxeBuilder } from '@axe-core/playwright'
import { LIMITS } from '@musarok/domain/limits'
import { SIGN_LANGUAGES } from '@musarok/domain/signing/languages'
import { closeSignSession, listSessionSignatures } from '@musarok/domain/signing/routes'
import { newFilledDraft } from '../support/documents'
import { newDraft, newSupervisor } from '../support/fixtures'
import { showQr } from '../support/signing'
import { saveScreens } from './support/screens'
import { drawOn, signPageOf } from './support/signPage'
import { expect, test } from './support/test'

async function openSigning(server, site = {}) {
  const manager = await newSupervisor(server, site)
  const { id } = await newFilledDraft(manager, {
    type: 'training',
    fields: { topic: '추락 재해 예방' },
  })
  const qr = await showQr(manager, id)
  const signatures = async (params = qr) =>
    (await manager.call(listSessionSignatures, { params })).signatures
  return { manager, qr, signatures }
}

async function expectAccessible(page, name, options) {
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([])
  await saveScreens(page, `sign-page-${name}`, options)
}

test('the sign page is one compressed answer, with no names, and keeps text as text', async ({
  page,
  server,
}) => {
  const siteName = '</script><img src=x> A동'
  const { qr } = await openSigning(server, { siteName })
  await qr.submit({ name: '이서준' })
  const [requests, complaints] = [[], []]
  page.on('request', (request) => requests.push(request.url()))
  page.on('console', (message) => complaints.push(message.text()))

  const response = await page.goto(qr.url)

  await expect(page.getByText(siteName)).toBeVisible()
  await expect(page.getByText('Safety and health training · 추락 재해 예방')).toBeVisible()
  expect(await response.text()).not.toMatch(/이서준|한지원/)
  const headers = await response.allHeaders()
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(
      /^default-src 'none'; script-src 'sha256-[^ ]+';/
    ),
  })
  expect(headers).not.toHaveProperty('set-cookie')
  expect({ requests, complaints }).toEqual({ requests: [qr.url], complaints: [] })
})

test('the drawing survives the keyboard, a rotation, and a lost answer', async ({
  page,
  server,
}) => {
  const { qr, signatures } = await openSigning(server)
  const form = signPageOf(page)
  const pixels = () => form.pad.evaluate((canvas) => canvas.toDataURL())
  const line = [
    [60, 100],
    [540, 300],
  ]
  await page.goto(qr.url)
  await form.fill()
  await page.getByRole('button', { name: 'Clear' }).click()
  const blank = await pixels()
  await drawOn(form.pad, [line])
  const drawn = await pixels()
  expect(drawn).not.toBe(blank)

  await form.nameField.focus()
  await page.setViewportSize({ width: 390, height: 420 })
  await page.setViewportSize({ width: 844, height: 390 })
  expect(await pixels()).toBe(drawn)
  await drawOn(form.pad, [line])

  const loseAnswer = (route) => route.fetch().then(() => route.abort())
  await page.route(qr.url, loseAnswer, { times: 1 })
  await form.submit()
  await expect(page.getByText('Your signature is still here')).toBeInViewport()
  const [retry] = await Promise.all([page.waitForRequest(qr.url), form.submit()])

  await expect(form.ending('signed')).toBeVisible()
  expect(await signatures()).toHaveLength(1)
  const sameLine = line.map((point) => point.map((value) => expect.closeTo(value, -1)))
  expect(retry.postDataJSON().strokes).toEqual([sameLine, sameLine])
})

test('a blank name and a dot are refused with the reason, and a namesake is asked', async ({
  page,
  server,
}) => {
  const { qr, signatures } = await openSigning(server)
  await qr.submit()
  const form = signPageOf(page)
  await page.goto(qr.url)

  await form.nameField.fill('   ')
  await form.pad.click()
  await form.submit()
  await expect(page.getByRole('alert')).toHaveText([
    /^Enter a name/,
    /^Choose a job type/,
    /A dot is not enough/,
    '',
  ])
  await expectAccessible(page, 'problems', { height: 1400 })

  await form.fill({ name: '\u3164' })
  await form.submit()
  await expect(page.getByText('Enter a name. It cannot be only spaces.')).toBeInViewport()

  await form.nameField.fill('김민수'.normalize('NFD'))
  await page.getByText('Suggestion (optional)').click()
  await page.getByLabel(/looks unsafe/).fill('The stair light is out')
  await form.submit()
  await expect(page.getByRole('heading', { name: 'Same person?' })).toBeFocused()
  await expectAccessible(page, 'same-person')
  await page.getByRole('button', { name: 'No, I am someone else' }).click()

  await expect(form.ending('signed')).toBeVisible()
  await expectAccessible(page, 'signed')
  expect(await signatures()).toMatchObject([
    { name: '김민수' },
    { name: '김민수', suggestion: 'The stair light is out' },
  ])
})

test.describe('in a Vietnamese browser', () => {
  test.use({ locale: 'vi-VN' })

  test('the language can be switched, and is remembered tomorrow with the name', async ({
    page,
    server,
  }) => {
    const { manager, qr, signatures } = await openSigning(server)
    const name = 'Nguyễn Văn Đức'
    await page.goto(qr.url)
    await signPageOf(page, 'vi').fill({ name, jobType: 'office' })
    await expectAccessible(page, 'filled')

    for (const language of SIGN_LANGUAGES) {
      await page.getByRole('combobox').selectOption(language)
      await expect(signPageOf(page, language).nameField).toHaveValue(name)
      await expect(page.locator('html')).toHaveAttribute('lang', language)
      await saveScreens(page, `sign-page-${language}`, { height: 1400 })
    }
    const form = signPageOf(page, SIGN_LANGUAGES.at(-1))
    await form.submit()
    await expect(form.ending('signed')).toBeVisible()

    const tomorrow = await showQr(manager, (await newDraft(manager)).id)
    await page.goto(tomorrow.url)
    await drawOn(form.pad)
    await form.submit()
    await expect(form.ending('signed')).toBeVisible()
    const [{ workerId }] = await signatures()
    expect(await signatures(tomorrow)).toMatchObject([{ name, workerId, jobType: 'office' }])
  })
})

test('a closed, an expired and an unknown link each say so', async ({ page, server }) => {
  const { manager, qr } = await openSigning(server)
  const form = signPageOf(page)
  await page.goto(qr.url)
  await form.fill()
  server.clock.advance(LIMITS.signSessionSeconds)
  await form.submit()
  await expect(form.ending('expired')).toBeVisible()

  await manager.call(closeSignSession, { params: qr })
  expect((await page.reload()).status()).toBe(410)
  await expect(form.ending('closed')).toBeVisible()
  await expectAccessible(page, 'closed')

  expect((await page.goto('/s/mistyped')).status()).toBe(404)
  await expect(form.ending('unknown')).toBeVisible()
  await expectAccessible(page, 'unknown')
})

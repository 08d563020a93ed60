import { SIGN_TEXTS, type SignLanguage } from '@musarok/domain/signing/languages'
import { PAD, type Strokes } from '@musarok/domain/signing/strokes'
import { expect, type Locator, type Page } from '@playwright/test'
import type { Phone } from './phone'

// prettier-ignore
const FLOURISH: Strokes = [
  [[90, 110], [220, 100], [190, 190], [110, 260]],
  [[280, 80], [275, 300], [350, 170], [400, 260], [520, 190]],
]

/** Draws with a finger on a signature pad, on the sign page or in the app. */
export async function drawOn(pad: Locator, strokes = FLOURISH) {
  const page = pad.page()
  const screen = await page.context().newCDPSession(page)
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await pad.hover()
  const box = await pad.boundingBox()
  const scale = box.width / PAD.width
  for (const stroke of strokes) {
    for (const [index, [x, y]] of stroke.entries()) {
      await screen.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + x * scale, y: box.y + y * scale }],
      })
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }
  await screen.detach()
}

/** The address in the QR code on the phone's screen, once there is one. */
export async function readQr(phone: Phone): Promise<string> {
  let url
  await expect.poll(async () => (url = await phone.scanQr())).toBeTruthy()
  return url
}

/** The controls of a sign page that is shown in that language. */
export function signPageOf(page: Page, language: SignLanguage = 'en') {
  const texts = SIGN_TEXTS[language]
  const nameField = page.getByRole('textbox', { name: texts.name, exact: true })
  const pad = page.getByRole('img', { name: texts.signHere })
  return {
    nameField,
    pad,
    ending: (ending) => page.getByText(texts.endings[ending].title, { exact: true }),
    submit: () => page.getByRole('button', { name: texts.submit }).click(),
    async fill({ name = '김민수', jobType = 'nonOffice' } = {}) {
      await nameField.fill(name)
      await page.getByRole('radio', { name: texts.jobTypes[jobType], exact: true }).click()
      await drawOn(pad)
    },
  }
}

/** Scans the phone's QR code, and signs in `page`, which is someone else's browser. */
export async function signByQr(phone: Phone, page: Page, attendee = {}) {
  await page.goto(await readQr(phone))
  const form = signPageOf(page, await page.locator('html').getAttribute('lang'))
  await form.fill(attendee)
  await form.submit()
  await expect(form.ending('signed')).toBeVisible()
}

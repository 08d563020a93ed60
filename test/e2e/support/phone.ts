import { readFile } from 'node:fs/promises'
import { getAccount } from '@musarok/domain/accounts/routes'
import { LINK_SCHEME } from '@musarok/domain/brand'
import { expect, type FileChooser, type Page } from '@playwright/test'
import jsQR from 'jsqr'
import sharp from 'sharp'
import type { SimulatorState } from '../../../dev/preview/simulator'
import { createClient } from '../../support/client'
import type { TestServer } from '../../support/server'
import { saveScreens } from './screens'

export type Phone = ReturnType<typeof createPhone>

type Conditions = Partial<SimulatorState>

const CONTROL_ROLES = [
  'button',
  'link',
  'textbox',
  'searchbox',
  'checkbox',
  'radio',
  'switch',
  'progressbar',
] as const

/** The app in a browser page, with the controls of the phone around it. */
export function createPhone(page: Page, server: TestServer, previewUrl: string) {
  const uncaughtErrors: string[] = []
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message))

  // As a phone would, hand a redirect to the app's scheme over to the app.
  page.context().on('response', async (response) => {
    const { location } = response.headers()
    if (location?.startsWith(`${LINK_SCHEME}:`)) await openLink(location)
  })

  const openLink = (url: string) =>
    page.evaluate((url) => window.phone.sendSignal('link', url), url)

  async function launch(query = {}) {
    await page.goto(`${previewUrl}/phone.html?${new URLSearchParams(query)}`)
    await page.waitForFunction(() => window.phone)
  }

  // The screens lower in the stack stay in the page, hidden.
  const visible = { visible: true }

  return {
    page,
    uncaughtErrors,

    /** Launches the app, signed in as `user` if there is one, and from `link` if there is one. */
    async open(
      user?: { token: string },
      { link, ...conditions }: Conditions & { link?: string } = {}
    ) {
      const account = user && (await createClient(server.url, user.token).call(getAccount))
      const clockOffsetMs = server.clock.now().getTime() - Date.now()
      const given = JSON.stringify({
        signedIn: user && { token: user.token, account },
        conditions: { sound: 'tbm-scaffold-01', atOnce: false, clockOffsetMs, ...conditions },
      })
      await launch({ given, ...(link && { link }) })
    },

    /** Ends the app with no warning, and launches it again. */
    kill: () => launch(),
    set: (conditions: Conditions) =>
      page.evaluate((changes) => window.phone.simulate(changes), conditions),
    state: (): Promise<SimulatorState> => page.evaluate(() => window.phone.state()),
    /** Moves the phone's clock. A running recording gains that much sound. */
    advance: (seconds: number) =>
      page.evaluate((ms) => window.phone.advanceClock(ms), seconds * 1000),
    openLink,
    stopFromNotification: () => page.evaluate(() => window.phone.sendSignal('stop')),
    files: (): Promise<string[]> => page.evaluate(() => window.phone.device.files.list()),

    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    field: (name: string | RegExp) => page.getByRole('textbox', { name, exact: true }),
    text: (text: string | RegExp) => page.getByText(text).filter(visible),
    /** Presses a button of the topmost dialog or sheet. */
    answer: (name: string | RegExp) =>
      page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click(),

    async pickDate(date: string) {
      const input = page.locator('input[type=date]')
      await input.fill(date)
      await input.press('Enter')
    },

    /** Answers the photo or file picker that `press` opens. */
    async pickFiles(press: () => Promise<unknown>, files: Parameters<FileChooser['setFiles']>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press()])
      await chooser.setFiles(files)
    },

    /** The file that `press` offers to the share sheet. */
    async sharedFile(press: () => Promise<unknown>) {
      const [download] = await Promise.all([page.waitForEvent('download'), press()])
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
    },

    /** What a camera pointed at the screen reads, if there is a QR code on it. */
    async scanQr() {
      const { data, info } = await sharp(await page.screenshot())
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true })
      return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
    },

    /** Checks that every control in view has an accessible name, and saves the screen if asked to. */
    async screenshot(name: string, options?: { height?: number }) {
      const unnamed = CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^$/ }))
        .reduce((all, next) => all.or(next))
        .evaluateAll((controls) => controls.map((control) => control.outerHTML))
      expect(await unnamed, `controls with no name on ${name}`).toEqual([])
      await saveScreens(page, name, options)
    },
  }
}

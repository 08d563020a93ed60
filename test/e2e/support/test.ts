import type { Language } from '@musarok/domain/language'
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test'
import { fakeStoreVerifier } from '../../../dev/billing/verifier'
import { startKakaoStandIn, type KakaoStandIn } from '../../../dev/kakao/standIn'
import { serveBuiltPreview } from '../../../dev/server/preview'
import { startTestServer, type TestServer, type TestServerOptions } from '../../support/server'
import { createPhone, type Phone } from './phone'

export { expect }

interface TestFixtures {
  /** The language of phones and browsers. */
  language: Language
  /** The app, on `page`. */
  phone: Phone
  /** Someone else's phone with the app. */
  newPhone(): Promise<Phone>
  /** Someone else's browser. Paths are the website's. */
  newBrowser(): Promise<Page>
}

interface WorkerFixtures {
  /** A file that sets this gets a server of its own. */
  serverOptions: TestServerOptions
  /** Shared by the tests of a worker, so each test makes its own organisation. */
  server: TestServer
  previewUrl: string
  kakao: KakaoStandIn
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  kakao: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const kakao = await startKakaoStandIn()
      await use(kakao)
      await kakao.close()
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ serverOptions, kakao }, use) => {
      const server = await startTestServer({
        workers: true,
        ...serverOptions,
        env: { WEBSITE_DIR: process.env.BUILT_WEBSITE, ...kakao.env, ...serverOptions.env },
        services: { storeVerifiers: [fakeStoreVerifier], ...serverOptions.services },
      })
      await use(server)
      await server.close()
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, use) => {
      const preview = await serveBuiltPreview(
        server.services,
        server.url,
        process.env.BUILT_PREVIEW
      )
      await use(preview.url)
      await preview.close()
    },
    { scope: 'worker' },
  ],

  language: ['en', { option: true }],
  locale: ({ language }, use) => use({ ko: 'ko-KR', en: 'en-GB' }[language]),

  baseURL: async ({ server }, use) => {
    await use(server.url)
    server.clock.reset()
  },

  newBrowser: async ({ browser }, use) => {
    const contexts: BrowserContext[] = []
    await use(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  phone: async ({ page, server, previewUrl }, use) => {
    const phone = createPhone(page, server, previewUrl)
    await use(phone)
    expect(phone.uncaughtErrors).toEqual([])
  },

  newPhone: ({ newBrowser, server, previewUrl }, use) =>
    use(async () => createPhone(await newBrowser(), server, previewUrl)),
})

import { defineConfig } from '@playwright/test'
import { SCREEN_HEIGHTS } from './dev/preview/screenSizes'
import { chromiumOptions } from './test/e2e/support/chromium'

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: ['./test/support/trainMinutes.ts', './test/e2e/support/buildPages.ts'],
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: SCREEN_HEIGHTS[390] },
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})

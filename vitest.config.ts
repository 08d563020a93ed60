import { defineConfig } from 'vitest/config'

const SERVER_TESTS = ['src/{backend,domain}/**/*.test.ts', 'test/access/*.test.ts']

export default defineConfig({
  test: {
    globalSetup: ['test/support/trainMinutes.ts'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // Tests mostly wait for the database, and more at once would exceed its default connections.
    maxWorkers: 3,
    projects: [
      // Loading the server takes seconds. These files replace no module, so they can share it.
      { extends: true, test: { name: 'server', include: SERVER_TESTS, isolate: false } },
      {
        extends: true,
        test: {
          name: 'app',
          include: ['{src,dev,test}/**/*.test.{ts,tsx}'],
          exclude: [...SERVER_TESTS, '**/node_modules/**'],
        },
      },
    ],
  },
})

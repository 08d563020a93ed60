import { existsSync } from 'node:fs'
import { resolve } from 'node:path'
import { build, type BuildOptions, type Rolldown } from 'vite'

const ROOT = resolve(import.meta.dirname, '../../src/frontend')

export async function buildWebsite(folder: string, options?: BuildOptions): Promise<unknown> {
  if (!existsSync(resolve(ROOT, 'vite.config.ts'))) return { close: () => Promise.resolve() }
  return build({
    root: ROOT,
    logLevel: 'error',
    build: { outDir: resolve(folder), emptyOutDir: true, ...options },
  })
}

/** Builds the website and the sign page into `folder`, and again whenever their source changes. */
export async function watchWebsite(folder: string): Promise<{ close(): Promise<void> }> {
  return (await buildWebsite(folder, { watch: {} })) as Rolldown.RolldownWatcher
}

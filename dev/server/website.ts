import { resolve } from 'node:path'
import { build, type InlineConfig, type Rolldown } from 'vite'

const root = resolve(import.meta.dirname, '../../src/frontend')

function configFor(folder: string, watch: Rolldown.WatcherOptions | null): InlineConfig {
  return { root, logLevel: 'error', build: { outDir: resolve(folder), emptyOutDir: true, watch } }
}

export async function buildWebsite(folder: string): Promise<void> {
  await build(configFor(folder, null))
}

/** Builds the website and the sign page into `folder`, and again whenever their source changes. */
export async function watchWebsite(folder: string): Promise<{ close(): Promise<void> }> {
  const watcher = (await build(configFor(folder, {}))) as Rolldown.RolldownWatcher
  await new Promise<void>((built) => {
    watcher.on('event', ({ code }) => {
      if (code === 'END') built()
    })
  })
  return watcher
}

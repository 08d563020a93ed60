import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildPreview } from '../../../dev/server/preview'
import { buildWebsite } from '../../../dev/server/website'

/** Builds the preview and the website once for all workers, and returns the clean-up. */
export default async function buildPages() {
  const folder = await mkdtemp(join(tmpdir(), 'musarok-pages-'))
  process.env.BUILT_PREVIEW = join(folder, 'preview')
  process.env.BUILT_WEBSITE = join(folder, 'website')
  await Promise.all([
    buildPreview(process.env.BUILT_PREVIEW),
    buildWebsite(process.env.BUILT_WEBSITE),
  ])
  return () => rm(folder, { recursive: true })
}

import { randomBytes } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { scratchPath } from '../../platform/scratch'
import { writeZip } from './zip'

test('a source that breaks off fails the zip', async () => {
  const path = scratchPath()
  onTestFinished(() => rm(path, { force: true }))
  async function* audio() {
    yield randomBytes(100_000)
    throw new Error('The store is down')
  }
  const writing = writeZip(path, new Date(), (zip) => zip.addStream('audio', audio()))
  await expect(writing).rejects.toThrow('The store is down')
})

test('a disk that refuses the file stops an endless source', async () => {
  async function* audio() {
    for (;;) yield randomBytes(100_000)
  }
  const writing = writeZip(join(scratchPath(), 'zip'), new Date(), (zip) =>
    zip.addStream('audio', audio())
  )
  await expect(writing).rejects.toThrow('ENOENT')
})

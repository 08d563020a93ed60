import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { launch, newContainer, SYSTEMS } from './phone'

const readPart = async (part) => fs.readFileSync(new URL(part.uri))
const slice = { name: 'a.aac', mimeType: 'audio/aac' }
const request = { url: 'https://safety.example.com/photo', headers: {}, name: 'a.jpg' }

describe.each(SYSTEMS)('on %s', (os) => {
  test('files and the queue survive a moved folder and a wiped cache', async () => {
    const before = await launch(os)
    await before.device.files.writeBase64('a.aac', btoa('abc'))
    before.device.storage.set('queue', '["a.aac"]')
    const root = newContainer()
    fs.rmSync(before.cache, { recursive: true })
    fs.renameSync(before.root, root)

    const { files, storage } = (await launch(os, { root })).device
    expect(storage.keys().map(storage.get)).toEqual(['["a.aac"]'])
    expect(await files.list()).toEqual(['a.aac'])
    expect(await files.sha256('a.aac')).toMatch(/^ba7816bf8f01cfea/)
    expect(fs.readFileSync(fileURLToPath(await files.uri('a.aac')), 'utf8')).toBe('abc')
  })

  test('a missing file has no size, can be removed, and is never sent', async () => {
    const { files } = (await launch(os)).device
    await files.remove('a.aac')
    expect(await files.size('a.aac')).toBeUndefined()
    await expect(files.withFormPart(slice, vi.fn())).rejects.toThrow('no file a.aac')
  })

  test('a form part holds exactly its range, and leaves no copy', async () => {
    const { device, cache } = await launch(os)
    const bytes = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte))
    await device.files.writeBase64('a.aac', bytes.toString('base64'))
    expect(await device.files.withFormPart(slice, readPart)).toEqual(bytes)

    await fc.assert(
      fc.asyncProperty(fc.nat(128), fc.nat(128), async (start, length) => {
        const range = { start, end: start + length }
        const sent = await device.files.withFormPart({ ...slice, range }, readPart)
        expect(sent).toEqual(bytes.subarray(range.start, range.end))
      }),
      { numRuns: 20, examples: [[5, 0]] }
    )
    const offline = () => Promise.reject(new Error('offline'))
    const range = { start: 0, end: 9 }
    await expect(device.files.withFormPart({ ...slice, range }, offline)).rejects.toThrow('offline')
    expect(fs.readdirSync(`${cache}/scratch`)).toEqual([])
  })

  test('a download reports progress and replaces the file', async () => {
    const { device, disk } = await launch(os)
    const onProgress = vi.fn()
    await device.files.writeBase64('a.jpg', btoa('old'))
    disk.response.body = 'newest'
    await device.files.download({ ...request, onProgress })
    expect(atob(await device.files.readBase64('a.jpg'))).toBe('newest')
    expect(onProgress).toHaveBeenCalledWith(0.5)
  })

  test.each([{ status: 404 }, { status: 206 }, { isCut: true }])(
    'a download with %j leaves no file',
    async (response) => {
      const { device, disk } = await launch(os)
      Object.assign(disk.response, { body: 'photo' }, response)
      await expect(device.files.download(request)).rejects.toThrow()
      expect(await device.files.list()).toEqual([])
    }
  )

  test('files are shared in one sheet under their titles, and the copies last until the next launch', async () => {
    const { device, pickers, root } = await launch(os)
    await device.files.writeBase64('a.aac', btoa('sound'))
    await device.sharing.files([
      { ...slice, title: 'A동/B동 #2 100%.aac' },
      { ...slice, title: 'b.aac' },
    ])
    const [[copy, second]] = pickers.shared
    expect(path.basename(second)).toBe('b.aac')
    expect(path.basename(copy)).toBe('A동_B동 #2 100%.aac')
    expect(fs.readFileSync(copy, 'utf8')).toBe('sound')

    expect(await (await launch(os, { root })).device.files.list()).toEqual(['a.aac'])
    expect(fs.existsSync(copy)).toBe(false)
  })
})

test('all that iOS stores lies in a folder that is not backed up', async () => {
  const { device, disk, root } = await launch('ios')
  await device.files.writeBase64('a.aac', '')
  device.storage.set('queue', '[]')
  const stored = fs.readdirSync(`${root}/Documents`).map((name) => `${root}/Documents/${name}`)
  expect(stored).toEqual(disk.notBackedUp)
})

test('after a launch on a full disk, files work once there is room', async () => {
  const { device, disk } = await launch('android', { isDiskFull: true })
  await expect(device.files.list()).rejects.toThrow('ENOSPC')
  disk.isFull = false
  expect(await device.files.list()).toEqual([])
})

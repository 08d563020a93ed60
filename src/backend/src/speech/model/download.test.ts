import { createHash, randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import type { RequestListener } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { beforeEach, expect, test, vi } from 'vitest'
import { serveDuringTest } from '../../../../../test/support/httpServer'
import { download } from './download'

const content = randomBytes(50_000)
const digest = createHash('sha256').update(content).digest('hex')
const onProgress = vi.fn()
let file: string

beforeEach(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'download-'))
  file = join(folder, 'weights')
  return () => rm(folder, { recursive: true })
})

async function downloadFrom(hub: RequestListener, stallSeconds = 50) {
  const { signal } = new AbortController()
  return download({
    url: await serveDuringTest(hub),
    file,
    digest,
    stallSeconds,
    signal,
    onProgress,
  })
}

const whole: RequestListener = (_, response) => response.end(content)

test('goes on where an earlier attempt stopped, and reports the progress of the whole', async () => {
  await writeFile(`${file}.part`, content.subarray(0, 20_000))
  await downloadFrom((request, response) => {
    response.statusCode = request.headers.range === 'bytes=20000-' ? 206 : 400
    response.end(content.subarray(20_000))
  })
  expect(content.equals(await readFile(file))).toBe(true)
  expect(onProgress).toHaveBeenLastCalledWith(50_000, 50_000)
})

const faults: [string, RequestListener, RegExp, number?][] = [
  ['is refused', (_, response) => response.writeHead(403).end(), /answered 403/],
  ['is a log-in page', (_, response) => response.end('<html>Log in to Wi-Fi'), /checksum/],
  [
    'is cut off',
    (_, response) => response.write(content.subarray(0, 999), () => response.destroy()),
    /terminated/,
  ],
  ['stalls', (_, response) => response.write(content.subarray(0, 999)), /sent nothing/, 0.1],
]

test.each(faults)(
  'keeps no download that %s, and can try again',
  async (_, hub, reason, stallSeconds) => {
    await expect(downloadFrom(hub, stallSeconds)).rejects.toThrow(reason)
    expect(existsSync(file)).toBe(false)
    await downloadFrom(whole)
    expect(content.equals(await readFile(file))).toBe(true)
  }
)

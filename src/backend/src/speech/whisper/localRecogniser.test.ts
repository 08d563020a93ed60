import { createHash } from 'node:crypto'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { beforeEach, expect, onTestFinished, test } from 'vitest'
import { TINY_WHISPER } from '../../../../../test/fakes/tinyWhisper'
import { serveDuringTest } from '../../../../../test/support/httpServer'
import { babble } from '../../../../../test/support/sounds'
import { speechSettingsSchema } from '../settings'
import { createLocalRecogniser } from './localRecogniser'

const WEIGHTS = 'model.safetensors'
let folder: string

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'model-'))
  return () => rm(folder, { recursive: true })
})

function open(settings: Record<string, string>) {
  const recogniser = createLocalRecogniser(
    speechSettingsSchema.parse({
      SPEECH_CACHE_DIR: join(folder, 'cache'),
      SPEECH_THREADS: 1,
      ...settings,
    })
  )
  onTestFinished(() => recogniser.close())
  return recogniser
}

/** Sends the first 100 bytes of the weights, and the rest once `release` is called. */
async function startHub() {
  const hub = { url: '', down: false, downloads: 0, release: () => {} }
  const released = new Promise<void>((resolve) => (hub.release = resolve))
  hub.url = await serveDuringTest(({ url = '', method }, response) => {
    const name = basename(url)
    const content = TINY_WHISPER[name]
    const hash =
      name === WEIGHTS
        ? createHash('sha256')
        : createHash('sha1').update(`blob ${content.length}\0`)
    if (hub.down) return void response.writeHead(503).end()
    response.writeHead(200, {
      etag: `"${hash.update(content).digest('hex')}"`,
      'content-length': content.length,
    })
    if (method === 'HEAD' || name !== WEIGHTS) return void response.end(content)
    hub.downloads++
    response.write(content.subarray(0, 100))
    void released.then(() => response.end(content.subarray(100)))
  })
  return hub
}

test('says why the model is missing, and then two workers download it once, both showing progress', async () => {
  const hub = await startHub()
  const workers = [1, 2].map(() => open({ SPEECH_MODEL: 'someone/tiny', SPEECH_HUB_URL: hub.url }))
  const states = () => workers.map((worker) => worker.state())

  hub.down = true
  await expect(workers[0].prepare()).rejects.toMatchObject({ code: 'model_unavailable' })
  expect(states()).toEqual([
    { status: 'unavailable', reason: expect.stringContaining('503') },
    { status: 'idle' },
  ])

  hub.down = false
  const prepared = Promise.all(workers.map((worker) => worker.prepare()))
  const downloading = { status: 'downloading', bytes: 100, total: TINY_WHISPER[WEIGHTS].length }
  await expect.poll(states).toEqual([downloading, downloading])
  hub.release()
  await prepared
  expect(states()).toEqual([{ status: 'ready' }, { status: 'ready' }])
  expect(hub.downloads).toBe(1)
})

test('takes the default model only with its pinned checksums, whatever the hub says', async () => {
  const recogniser = open({ SPEECH_HUB_URL: (await startHub()).url })
  await expect(recogniser.prepare()).rejects.toThrow('does not match its checksum')
})

test('closing ends a download, which is no failure', async () => {
  const recogniser = open({ SPEECH_MODEL: 'someone/tiny', SPEECH_HUB_URL: (await startHub()).url })
  const prepared = recogniser.prepare()
  await expect.poll(() => recogniser.state().status).toBe('downloading')
  await recogniser.close()
  await expect(prepared).resolves.toBeUndefined()
})

test('runs a 16-bit checkpoint from a folder, but never one that is cut off', async () => {
  for (const [name, content] of Object.entries(TINY_WHISPER))
    await writeFile(join(folder, name), content)
  await writeFile(join(folder, WEIGHTS), TINY_WHISPER[WEIGHTS].subarray(0, -9))
  const recogniser = open({ SPEECH_MODEL: folder })
  await expect(recogniser.prepare()).rejects.toThrow('cut off')

  await writeFile(join(folder, WEIGHTS), TINY_WHISPER[WEIGHTS])
  expect(await recogniser.recognise({ samples: babble(5), language: 'en', terms: [] })).toEqual([])
  expect(recogniser.state()).toEqual({ status: 'ready' })
})

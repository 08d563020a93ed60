import { createHash } from 'node:crypto'
import { existsSync, statSync } from 'node:fs'
import { mkdir, rename, rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { createChild, processFile } from '../../platform/child'
import type { SpeechState } from '../recogniser'
import { DEFAULT_MODEL, type SpeechSettings } from '../settings'
import { DESCRIPTION_FILES, WEIGHTS_FILE, type CheckpointFile } from './checkpoint'
import { download } from './download'
import { takeTurn } from './turn'

/** Raise this with any change to the graphs, so that cached ones are converted again. */
const GRAPHS_VERSION = 2
const STALL_SECONDS = 60
const CONVERSION_LIMIT_SECONDS = 1800

const DEFAULT_REVISION = '973afd24965f72e36ca33b3055d56a652f456b4d'
const DEFAULT_DIGESTS: Record<CheckpointFile, string> = {
  'config.json': 'e6a2b489da1b5aed65a8eb8d1e7466fa867ad5643a8bc138ba708bd56b2875c4',
  'generation_config.json': '71565b8ef50d0bf7a1193ed4bbed195b94e70c18894d81bba2f1233dcec3ab53',
  'tokenizer.json': '27fc476bfe7f17299480be2273fc0608e4d5a99aba2ab5dec5374b4482d1a566',
  'tokenizer_config.json': '2a4c4281cf9f51ac6ccc406fdc711a087afe6530f671fa7b80953edc498275ce',
  'model.safetensors': '1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b',
}

const HUB_NAME = /^\w[\w.-]*\/[\w.-]+(@[\w.-]+)?$/

type Report = (state: SpeechState) => void

interface Source {
  /** This model's own folder in the cache. */
  home: string
  /** Gives the folder that holds the checkpoint's files. */
  obtain(report: Report, signal: AbortSignal): Promise<string>
}

function folderSource(folder: string, cache: string): Source {
  const { size, mtimeMs } = statSync(join(folder, WEIGHTS_FILE))
  const identity = createHash('sha256').update(`${folder} ${size} ${mtimeMs}`).digest('hex')
  return {
    home: join(cache, `folder-${identity.slice(0, 16)}`),
    obtain: () => Promise.resolve(folder),
  }
}

function hubSource(model: string, hub: string, cache: string): Source {
  const pinned = model === DEFAULT_MODEL
  const [name = model, revision = pinned ? DEFAULT_REVISION : 'main'] = model.split('@')
  const home = join(cache, `${name.replace('/', '--')}--${revision}`)
  return {
    home,
    async obtain(report, signal) {
      for (const file of [...DESCRIPTION_FILES, WEIGHTS_FILE] as const) {
        if (existsSync(join(home, file))) continue
        await download({
          url: `${hub.replace(/\/$/, '')}/${name}/resolve/${revision}/${file}`,
          file: join(home, file),
          digest: pinned ? DEFAULT_DIGESTS[file] : undefined,
          stallSeconds: STALL_SECONDS,
          signal,
          onProgress(bytes, total) {
            if (file === WEIGHTS_FILE) report({ status: 'downloading', bytes, total })
          },
        })
      }
      return home
    },
  }
}

export interface Conversion {
  checkpoint: string
  target: string
}

/** The target appears whole or not at all. */
async function convert({ checkpoint, target }: Conversion, signal: AbortSignal): Promise<void> {
  const unfinished = `${target}.part`
  await rm(unfinished, { recursive: true, force: true })
  await mkdir(unfinished)
  const child = createChild<Conversion, void>(processFile('convert', import.meta.url))
  const stop = (): void => void child.close()
  signal.addEventListener('abort', stop)
  try {
    await child.call(
      { checkpoint, target: unfinished },
      { limitSeconds: CONVERSION_LIMIT_SECONDS, signal }
    )
  } finally {
    signal.removeEventListener('abort', stop)
    await child.close()
  }
  await rename(unfinished, target)
}

/** Gives the folder of the converted model, after downloading and converting it if need be. */
export async function obtainModel(
  settings: SpeechSettings,
  report: Report,
  signal: AbortSignal
): Promise<string> {
  const model = settings.SPEECH_MODEL
  const cache = resolve(settings.SPEECH_CACHE_DIR)
  const source =
    HUB_NAME.test(model) && !existsSync(model)
      ? hubSource(model, settings.SPEECH_HUB_URL, cache)
      : folderSource(resolve(model), cache)
  const target = join(source.home, `graphs-${GRAPHS_VERSION}`)
  if (existsSync(target)) return target

  await mkdir(source.home, { recursive: true })
  await takeTurn(source.home, { report, signal }, async (turn) => {
    if (existsSync(target)) return
    const checkpoint = await source.obtain(turn.report, turn.signal)
    turn.report({ status: 'converting' })
    await convert({ checkpoint, target }, turn.signal)
  })
  return target
}

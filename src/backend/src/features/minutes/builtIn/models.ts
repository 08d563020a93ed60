import { createHash, randomUUID } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { deserialize, serialize } from 'node:v8'
import type { Language } from '@musarok/domain/language'
import envPaths from 'env-paths'
import { dataPaths, oncePerLanguage, readData } from '../dataFiles'
import { readCorpusFile } from './corpus'
import { type Models, train } from './training'

/**
 * Names the weights after all that they depend on. The code's part is shown by what it learns from
 * one meeting, so no version number has to be kept in step with it.
 */
async function fingerprint(language: Language, corpusPaths: string[]): Promise<string> {
  const hash = createHash('sha256')
  const ownFile = new RegExp(`\\b${language}\\b`)
  for (const path of dataPaths()) if (ownFile.test(path)) hash.update(readData(path))
  const sample = corpusPaths.slice(0, 1).flatMap(readCorpusFile).slice(0, 1)
  for (const { weights } of Object.values(await train(sample, language, 8))) hash.update(weights)
  return hash.digest('hex').slice(0, 16)
}

async function keep(folder: string, file: string, models: Models): Promise<void> {
  await mkdir(folder, { recursive: true })
  const partial = `${file}.${randomUUID()}`
  await writeFile(partial, serialize(models))
  await rename(partial, file)
  const outdated = (await readdir(folder))
    .map((name) => join(folder, name))
    .filter((other) => other.endsWith('.bin') && other !== file)
  await Promise.all(outdated.map((other) => rm(other, { force: true })))
}

/** A language's models: trained from the corpus once, and from then on read from the cache. */
export const modelsOf = oncePerLanguage(async (language): Promise<Models> => {
  const paths = dataPaths(`corpus/${language}/`)
  const folder = join(envPaths('musarok', { suffix: '' }).cache, 'minutes', language)
  const file = join(folder, `${await fingerprint(language, paths)}.bin`)
  try {
    return deserialize(await readFile(file)) as Models
  } catch {
    const models = await train(paths.flatMap(readCorpusFile), language)
    await keep(folder, file, models).catch((error: Error) =>
      process.emitWarning(`The minutes writer will train again at every start: ${error.message}`)
    )
    return models
  }
})

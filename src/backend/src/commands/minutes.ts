import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { extname, resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { DEFAULT_LANGUAGE, languageSchema } from '@musarok/domain/language'
import { DRAFTED_FIELDS } from '@musarok/domain/minutes/draft'
import { z } from 'zod'
import { createMinutesWriter } from '../features/minutes/createWriter'
import { sentencesOf } from '../features/minutes/sentences'
import { minutesSettingsSchema } from '../features/minutes/settings'
import type { HeardSentence } from '../features/minutes/writer'
import { reasonOf } from '../platform/reason'
import { parseSettings } from '../settings'
import { speechSettingsSchema } from '../speech/settings'
import { createSpeech } from '../speech/speech'

const USAGE =
  'Usage: npm run -s minutes -- [--type tbm|training] [--language ko|en] [--terms a,b] FILE…'

const commandSchema = z.object({
  type: z.enum(['tbm', 'training']).default('tbm'),
  language: languageSchema.default(DEFAULT_LANGUAGE),
  terms: z
    .string()
    .default('')
    .transform((list) =>
      list
        .split(',')
        .map((term) => term.trim())
        .filter(Boolean)
    ),
  files: z.array(z.string()).min(1, 'Name at least one audio or .txt file'),
})
const settingsSchema = speechSettingsSchema.extend(minutesSettingsSchema.shape)

type Command = z.infer<typeof commandSchema> & { settings: z.infer<typeof settingsSchema> }

function readCommand(): Command {
  try {
    const text = { type: 'string' } as const
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { type: text, language: text, terms: text },
    })
    if (existsSync('.env')) process.loadEnvFile()
    return {
      ...commandSchema.parse({ ...values, files: positionals }),
      settings: parseSettings(settingsSchema, process.env),
    }
  } catch (error) {
    console.error(
      `${error instanceof z.ZodError ? z.prettifyError(error) : reasonOf(error)}\n${USAGE}`
    )
    return process.exit(2)
  }
}

const { type, language, terms, files, settings } = readCommand()
const speech = createSpeech(settings)
const writer = createMinutesWriter(settings)

async function hear(file: string): Promise<HeardSentence[]> {
  if (extname(file).toLowerCase() === '.txt')
    return sentencesOf(await readFile(file, 'utf8'), language)
  // The models load while the file is decoded. If one cannot, using it says why.
  void Promise.allSettled([speech.prepare(), writer.prepare([language])])
  const sentences: HeardSentence[] = []
  for await (const stretch of speech.transcribe({
    file,
    language,
    terms,
    from: 0,
    complete: true,
  })) {
    sentences.push(...stretch.sentences)
  }
  return sentences
}

async function minutesOf(file: string): Promise<object> {
  // npm runs scripts in the project's root, and says in INIT_CWD where the user stood.
  const sentences = await hear(resolve(process.env.INIT_CWD ?? '', file))
  const draft = await writer.write({ type, language, sentences, terms })
  return {
    transcript: sentences.map(({ text }) => text).join(' '),
    fields: Object.fromEntries(
      DRAFTED_FIELDS.map((field) => [field, draft.lines[field].map(({ text }) => text).join('\n')])
    ),
    hazards: draft.hazards.map(({ hazard, countermeasure, kind }) => ({
      hazard,
      countermeasure,
      kind,
    })),
  }
}

// Each line says how its own file went, so the exit status stays 0 for callers that read them all.
for (const file of files) {
  const result = await minutesOf(file).catch((error: unknown) => ({ error: reasonOf(error) }))
  console.log(JSON.stringify({ file, ...result }))
}
await speech.close()

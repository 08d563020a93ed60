import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { hintOf } from '../hint'
import { readConfig } from '../model/checkpoint'
import { readTokenizer, VOCABULARIES_FILE, type Vocabularies } from '../model/vocabulary'
import type { Utterance, Word } from '../recogniser'
import { loadNetwork } from './network'
import { search } from './search'
import { wordsOf } from './words'

export type Whisper = (utterance: Utterance, signal: AbortSignal) => Promise<Word[]>

/** Loads a converted model from its folder. */
export async function loadWhisper(folder: string, threads: number): Promise<Whisper> {
  const config = readConfig(folder)
  const tokenizer = readTokenizer(folder)
  const vocabularies = JSON.parse(
    await readFile(join(folder, VOCABULARIES_FILE), 'utf8')
  ) as Vocabularies
  const network = await loadNetwork(folder, config, threads)

  function promptOf({ language, terms }: Utterance): number[] {
    const hint = tokenizer.encode(` ${hintOf(terms, language)}`, { add_special_tokens: false })
    return [
      config.prev_sot_token_id,
      // The rest of the decoder's room is for what is said.
      ...hint.ids.slice(0, config.max_target_positions * 0.4),
      config.decoder_start_token_id,
      config.lang_to_id[`<|${language}|>`],
      config.task_to_id.transcribe,
      config.no_timestamps_token_id,
    ]
  }

  return async (utterance, signal) => {
    const { samples, language } = utterance
    const prompt = promptOf(utterance)
    const chosen = await search({
      ...(await network(samples, prompt, language)),
      vocabulary: vocabularies[language],
      mostTokens: config.max_target_positions - prompt.length,
      signal,
    })
    return wordsOf(chosen, (tokens) => tokenizer.decode(tokens))
  }
}

import { Tokenizer } from '@huggingface/tokenizers'
import type { Language } from '@musarok/domain/language'
import { readDescription, type WhisperConfig } from './checkpoint'

export const VOCABULARIES_FILE = 'vocabularies.json'

/** The tokens that a transcript in each language may hold. The first is the end of the text. */
export type Vocabularies = Record<Language, number[]>

// U+FFFD stands for a part of a character. Korean speech has Latin letters in abbreviations and
// units (TBM, kg), and longer English words can still be spelt from the short tokens.
const WRITTEN_WITH: Record<Language, RegExp> = {
  ko: /^([ -@가-힣°\uFFFD]+| ?[A-Z]+| ?[A-Za-z]{1,2})$/,
  en: /^[ -~À-ÿ°]+$/,
}

export function readTokenizer(folder: string): Tokenizer {
  return new Tokenizer(
    readDescription(folder, 'tokenizer.json'),
    readDescription(folder, 'tokenizer_config.json')
  )
}

/** Korean needs an eighth of Whisper's tokens. Leaving out the rest is faster, and keeps other scripts out. */
export function chooseVocabularies(tokenizer: Tokenizer, config: WhisperConfig): Vocabularies {
  const suppressed = new Set(config.suppress_tokens)
  const texts = Array.from({ length: config.eos_token_id }, (_, token) => tokenizer.decode([token]))
  const choose = (language: Language): number[] => [
    config.eos_token_id,
    ...texts.flatMap((text, token) =>
      WRITTEN_WITH[language].test(text) && !suppressed.has(token) ? [token] : []
    ),
  ]
  return { ko: choose('ko'), en: choose('en') }
}

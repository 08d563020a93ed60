import type { Language } from '@musarok/domain/language'
import type { HeardSentence } from './writer'

/** Splits a plain transcript into the sentences that a writer takes. */
export function sentencesOf(text: string, language: Language): HeardSentence[] {
  const boundary =
    language === 'ko' ? /(?<=[.?!])\s+|\n/ : /(?<=[.?!])(?<!\b(?:Mrs?|Ms|Dr|St)\.)\s+|\n/
  return text
    .split(boundary)
    .map((sentence) => ({ text: sentence.trim(), doubtful: false }))
    .filter((sentence) => sentence.text)
}

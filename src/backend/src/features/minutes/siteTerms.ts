import type { Language } from '@musarok/domain/language'
import { readCorpusFile } from './builtIn/corpus'
import { TOKENISERS } from './cues'
import { dataPaths, oncePerLanguage } from './dataFiles'
import type { Token } from './token'

/** A longer hint gains nothing, and costs the transcript its punctuation. */
const HINT_COUNT = 20

const NOUNS: Record<Language, (token: Token) => string> = {
  ko: ({ tag, stems }) => (tag.startsWith('+') ? stems.join('') : ''),
  en: ({ tag, text }) =>
    tag === 'word' ? text.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase()) : '',
}
const TERM_SHAPES = { ko: /^[가-힣]{2,8}$/, en: /^(?:[a-z][a-z-]{4,19}|[A-Z]{3,5})$/ }

function nounsIn(text: string, language: Language): Set<string> {
  const things = TOKENISERS[language](text).filter(
    ({ content, category }) =>
      content && !/^(?:time|state|body|person|accident)$/.test(category ?? '')
  )
  return new Set(things.map(NOUNS[language]).filter((noun) => TERM_SHAPES[language].test(noun)))
}

const corpusMeetings = oncePerLanguage((language) =>
  dataPaths(`corpus/${language}/`)
    .flatMap(readCorpusFile)
    .flatMap(({ type, clauses }) =>
      type === 'clauses' ? [] : clauses.map(({ text }) => text).join(' ')
    )
)

/**
 * The terms worth hinting to the recogniser, from the texts of a site's final documents: those that
 * this site uses often, and other sites seldom.
 */
export function siteTerms(texts: string[], language: Language): string[] {
  const uses = new Map<string, number>()
  for (const noun of texts.flatMap((text) => [...nounsIn(text, language)]))
    uses.set(noun, (uses.get(noun) ?? 0) + 1)
  return [...uses]
    .sort((a, b) => b[1] - a[1])
    .slice(0, 10 * HINT_COUNT)
    .map(([term, count]) => {
      const meetings = corpusMeetings(language)
      const elsewhere = meetings.filter((meeting) => meeting.includes(term)).length
      // A word of every tenth meeting is one that the recogniser knows already.
      return { term, worth: Math.log(1 + count) * Math.log(meetings.length / 10 / (2 + elsewhere)) }
    })
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth)
    .slice(0, HINT_COUNT)
    .map(({ term }) => term)
}

import { stemmer } from 'stemmer'
import { once, readLists } from '../dataFiles'
import { glossaryOf } from '../glossary'
import { splitWords, type Token, wordSet } from '../token'

const FUNCTION_WORDS = {
  article: 'a an the some any each every another',
  pointer: "this that these those it it's that's there there's here here's it'll that'll there'll",
  your: 'your yourself yourselves yours',
  you: "you you're you'll you've you'd y'all yous",
  we: "we we're we'll we've we'd our us let's",
  i: "i i'm i'll i've i'd me my mine",
  he: "he she he's she's he'll she'll he'd she'd his her him",
  they: "they they're they'll they've their them",
  everyone: "everyone everybody anyone anybody whoever everyone's everybody's",
  someone: "someone somebody someone's somebody's something",
  not: "not no never don't doesn't didn't isn't aren't wasn't won't can't cannot mustn't shouldn't haven't hasn't ain't nobody nobody's nothing none nor neither without",
  be: 'is are be am been being',
  was: 'was were had did went came took',
  have: 'has have got does',
  may: 'can could might may would',
  will: 'will gonna',
  must: 'must should need needs gotta shall',
  and: 'and then plus also',
  or: 'or',
  so: 'so',
  but: 'but though',
  if: 'if when whenever while unless once because as',
  until: 'until till before after',
  wh: "what who why how where which what's who's how's where's",
  preposition:
    'in on at to of for from with by into onto over under through between behind near across along around round about than',
  particle: 'up down out off away',
  degree: 'all only just very too really still always now well right okay yeah yes oh',
}

const TAGS = new Map(
  Object.entries(FUNCTION_WORDS).flatMap(([tag, words]) =>
    [...wordSet(words)].map((word) => [word, tag] as const)
  )
)

/** Each verb's plain form and its list (actions or events), by its stem. */
export const englishVerbs = once(
  () =>
    new Map(
      [...readLists('verbs/en.txt')].flatMap(([sort, verbs]) =>
        verbs.map((plain) => [stemmer(plain), { plain, sort }] as const)
      )
    )
)

const categories = once(
  () =>
    new Map(
      [...glossaryOf('en')].map(([term, { category }]) => [
        stemmer(term.replace(/.* /, '')),
        category,
      ])
    )
)

function tagOf(text: string, stem: string, opening: boolean): string {
  const lower = text.toLowerCase()
  const verb = englishVerbs().get(stem)
  if (/\d/.test(text)) return 'number'
  if (verb?.plain === lower) return verb.sort
  if (lower.endsWith("'s")) return 'its'
  if (lower.endsWith("'ll")) return 'will'
  if (!opening && /^[A-Z][a-z]/.test(text)) return 'name'
  if (/..ing$/.test(lower)) return 'ing'
  if (/..ed$/.test(lower)) return 'ed'
  return verb ? `${verb.sort}-s` : 'word'
}

export function englishWords(text: string): Token[] {
  return splitWords(text).map((word, index, words) => {
    const lower = word.text.toLowerCase()
    const closed = TAGS.get(lower)
    if (closed)
      return { text: word.text, mark: word.mark, stems: [lower], tag: closed, content: false }
    const stem = stemmer(lower.replace(/'(?:s|ll)$/, ''))
    const opening = /[.?]/.test(words[index - 1]?.mark ?? '.')
    return {
      text: word.text,
      mark: word.mark,
      stems: [stem],
      tag: tagOf(word.text, stem, opening),
      content: true,
      category: categories().get(stem),
    }
  })
}

/** A pattern for any of these phrases, the longest first. */
export function anyOf(phrases: string[]): string {
  const escaped = phrases.map((phrase) => phrase.replace(/[^\w\s']/g, (sign) => `\\${sign}`))
  return `(?:${escaped.sort((a, b) => b.length - a.length).join('|')})`
}

import type { Language } from '@musarok/domain/language'
import { type Cue, cuesIn } from '../cues'
import { GRAMMARS } from '../grammar'
import { classify, type Features, hashed, type Labelled, type Linear } from '../learning/linear'
import { contentStems, type Token } from '../token'

export interface Clause {
  tokens: Token[]
  /** The names of the cue lists that its words are on. */
  cues: Set<string>
  /** The indexes of the words that name an accident. */
  harms: number[]
  stems: Set<string>
  /** It ends a sentence, whether or not the transcript has a full stop there. */
  closes: boolean
}

/** A harm that befalls prices or plans is a figure of speech, and so are any others in its clause. */
function literalCues(tokens: Token[], language: Language): Cue[] {
  const isHarm = ({ name }: Cue): boolean => name.startsWith('accident')
  const cues = cuesIn(tokens, language).filter(
    (cue, _, all) =>
      !isHarm(cue) ||
      !all.some(({ name, token }) => name === 'safeguard' && token === cue.token + 1)
  )
  const befalls = (subject: Cue, harm: Cue): boolean => {
    const between = tokens.slice(subject.token, harm.token)
    return (
      harm.token >= subject.token &&
      between.every(
        ({ content, mark, text }, index) => !mark && (index === 0 || !content || /\d/.test(text))
      )
    )
  }
  const figurative = cues.some(
    (cue) => cue.name === 'figurative' && cues.some((harm) => isHarm(harm) && befalls(cue, harm))
  )
  return figurative
    ? cues.map((cue) => (isHarm(cue) ? { ...cue, name: 'figure of speech' } : cue))
    : cues
}

function clauseOf(tokens: Token[], closes: boolean, language: Language): Clause {
  const cues = literalCues(tokens, language)
  const harms = cues.flatMap(({ name, token }) => (name.startsWith('accident') ? [token] : []))
  return {
    tokens,
    cues: new Set(cues.map(({ name }) => name)),
    harms,
    stems: contentStems(tokens),
    closes,
  }
}

/** What can follow a word: more of its clause, another clause, or another sentence. */
export const GAPS = ['none', 'clause', 'sentence'] as const

type Gap = (typeof GAPS)[number]

/** With more words than these for each mark, a text has lost its punctuation. */
const RUN_ON_WORDS = { ko: 16, en: 24 }
/** The chance that a cut needs without punctuation, at a comma or "and", and elsewhere. Korean endings show more. */
const CUT_FROM = { runOn: 0.3, likely: 0.45, ko: 0.7, en: 0.97 }
/** A clause is cut here at the latest, which keeps the work on any text linear. */
const MOST_WORDS = 40

function gapFeatures(tokens: Token[], index: number, start: number): Features {
  const [before, word, next, later] = [-1, 0, 1, 2].map((offset) => tokens[index + offset])
  const text = word?.text.toLowerCase() ?? ''
  const nextText = next?.text.toLowerCase()
  const mark = word?.mark
  const length = Math.min(index - start, 8)
  return hashed([
    `mark ${mark}`,
    `word ${text}`,
    `end ${text.slice(-1)}`,
    `end ${text.slice(-2)}`,
    `end ${text.slice(-3)}`,
    `tag ${word?.tag}`,
    `tag ${word?.tag} ${mark}`,
    `tags ${word?.tag} ${next?.tag}`,
    `tags before ${before?.tag} ${word?.tag}`,
    `words before ${before?.stems.at(-1)} ${text}`,
    `next ${nextText}`,
    `next ${nextText} ${mark}`,
    `next stem ${word?.tag} ${next?.stems[0]}`,
    `next tag ${next?.tag} ${mark}`,
    `next tags ${next?.tag} ${later?.tag} ${mark}`,
    `next words ${nextText} ${later?.text.toLowerCase()}`,
    `next mark ${next?.mark} ${later?.mark} ${later === undefined}`,
    `capital ${nextText !== next?.text} ${next?.tag}`,
    `kinds ${word?.category} ${word?.tag} ${next?.category}`,
    `length ${length} ${mark}`,
    `length ${length} ${word?.tag}`,
    `opened ${tokens[start]?.tag} ${mark}`,
  ])
}

/** What the corpus teaches about where clauses end. */
export function gapExamples(clauses: Clause[]): Labelled[] {
  const tokens = clauses.flatMap((clause) => clause.tokens)
  const examples: Labelled[] = []
  let start = 0
  for (const clause of clauses) {
    const last = start + clause.tokens.length - 1
    for (let index = start; index <= last && index + 1 < tokens.length; index++) {
      if (/[.?]/.test(tokens[index]?.mark ?? '')) continue
      const gap = index < last ? 'none' : clause.closes ? 'sentence' : 'clause'
      examples.push({ features: gapFeatures(tokens, index, start), answer: GAPS.indexOf(gap) })
    }
    start = last + 1
  }
  return examples
}

/** Cuts a sentence where its grammar says so, and where `gapAfter` does. */
export function cutClauses(
  tokens: Token[],
  language: Language,
  gapAfter: (index: number, start: number) => Gap
): Clause[] {
  const { endsClause, bindsToNext } = GRAMMARS[language]
  const clauses: Clause[] = []
  let start = 0
  tokens.forEach(({ mark }, index) => {
    const stops = /[.?]/.test(mark)
    const gap = stops ? 'sentence' : gapAfter(index, start)
    const cut =
      (gap !== 'none' || (index > start && endsClause(tokens, index))) &&
      !bindsToNext(tokens, index)
    if (!cut && !stops && index < tokens.length - 1 && index - start < MOST_WORDS) return
    clauses.push(clauseOf(tokens.slice(start, index + 1), gap === 'sentence', language))
    start = index + 1
  })
  return clauses
}

/** A sentence's clauses. The model is needed mostly where a recogniser left the punctuation out. */
export function clausesOf(model: Linear, tokens: Token[], language: Language): Clause[] {
  const runOn =
    tokens.length / Math.max(1, tokens.filter(({ mark }) => mark).length) > RUN_ON_WORDS[language]
  return cutClauses(tokens, language, (index, start) => {
    if (index === tokens.length - 1) return 'sentence'
    const [none = 0, clause = 0, sentence = 0] = classify(model, gapFeatures(tokens, index, start))
    const likely = tokens[index]?.mark || /^(?:and|so)$/.test(tokens[index + 1]?.tag ?? '')
    if (1 - none < CUT_FROM[runOn ? 'runOn' : likely ? 'likely' : language]) return 'none'
    return sentence > clause && !tokens[index]?.mark ? 'sentence' : 'clause'
  })
}

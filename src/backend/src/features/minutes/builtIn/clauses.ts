import type { Language } from '@musarok/domain/language'
import { cuesIn } from '../cues'
import { GRAMMARS } from '../grammar'
import { classify, type Features, hashed, type Labelled, type Linear } from '../learning/linear'
import { contentStems, type Token } from '../token'

export interface Clause {
  tokens: Token[]
  /** The names of the cue lists that its words are on. */
  cues: Set<string>
  stems: Set<string>
  /** It ends a sentence, whether or not the transcript has a full stop there. */
  closes: boolean
}

export function clauseOf(tokens: Token[], closes: boolean, language: Language): Clause {
  const cues = new Set(cuesIn(tokens, language).map(({ name }) => name))
  return { tokens, cues, stems: contentStems(tokens), closes }
}

/** What can follow a word: more of its clause, another clause, or another sentence. */
export const GAPS = ['none', 'clause', 'sentence'] as const

/** Cutting too often costs little, since neighbours with one role are joined again. */
const CUT_FROM = 0.4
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

export function cutClauses(model: Linear, tokens: Token[], language: Language): Clause[] {
  const clauses: Clause[] = []
  let start = 0
  tokens.forEach(({ mark }, index) => {
    let closes = /[.?]/.test(mark) || index === tokens.length - 1
    if (!closes) {
      const [, clause = 0, sentence = 0] = classify(model, gapFeatures(tokens, index, start))
      const cut = clause + sentence >= CUT_FROM && !GRAMMARS[language].bindsToNext(tokens, index)
      if (!cut && index - start < MOST_WORDS) return
      closes = sentence > clause
    }
    clauses.push(clauseOf(tokens.slice(start, index + 1), closes, language))
    start = index + 1
  })
  return clauses
}

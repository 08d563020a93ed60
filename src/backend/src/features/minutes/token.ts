/** A word of either language, as the learned models see it. */
export interface Token {
  text: string
  /** The punctuation after it: one of `,.?` or nothing. */
  mark: string
  /** Its dictionary forms. A Korean compound noun has one for each part. */
  stems: string[]
  /** Its part in the grammar: an ending, a particle or a class of function words. */
  tag: string
  /** It names a thing or an action, and does not merely join them. */
  content: boolean
  /** Its section of the glossary. */
  category?: string
}

export function splitWords(text: string): Pick<Token, 'text' | 'mark'>[] {
  const pattern =
    /([-−]?[\p{L}\p{N}](?:[\p{L}\p{N}%°℃]|['’/&~·-](?=[\p{L}\p{N}])|(?<=\d)[.,:](?=\d))*)([^\p{L}\p{N}−-]*)/gu
  return Array.from(text.matchAll(pattern), ([, word = '', after = '']) => ({
    text: word.replace('’', "'"),
    mark: markOf(after),
  }))
}

function markOf(punctuation: string): string {
  if (punctuation.includes('?')) return '?'
  if (/[.!…]/.test(punctuation)) return '.'
  return /[,;:—–]/.test(punctuation) ? ',' : ''
}

export function textOf(words: Pick<Token, 'text' | 'mark'>[]): string {
  return words.map(({ text, mark }) => text + mark).join(' ')
}

export function contentStems(tokens: Token[]): Set<string> {
  return new Set(tokens.flatMap(({ content, stems }) => (content ? stems : [])))
}

/** Space-separated words as a set: the grammar's closed classes are written this way. */
export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/))
}

import type { Language } from '@musarok/domain/language'
import { oncePerLanguage, readLists } from './dataFiles'
import { englishWords } from './english/words'
import { koreanWords } from './korean/words'
import { type Token, wordSet } from './token'

export const TOKENISERS: Record<Language, (text: string) => Token[]> = {
  ko: koreanWords,
  en: englishWords,
}

/** Words that may stand inside a cue without breaking it. */
const SKIPPED = wordSet(
  'a an the your their his her right straight 다 좀 또 확 막 잘 바로 그냥 많이 계속 엄청 전혀 따로 아예'
)

interface Stem {
  stem: string
  token: number
}

const stemsOf = (tokens: Token[]): Stem[] =>
  tokens
    .flatMap(({ stems }, token) => stems.map((stem) => ({ stem, token })))
    .filter(({ stem }) => !SKIPPED.has(stem))

const cuesByFirstStem = oncePerLanguage((language) => {
  const index = new Map<string, { name: string; stems: string[]; spelling: string }[]>()
  for (const [name, phrases] of readLists(`cues/${language}.txt`)) {
    for (const phrase of phrases) {
      const stems = stemsOf(TOKENISERS[language](`${phrase}.`)).map(({ stem }) => stem)
      const [first = ''] = stems
      // English stems are too coarse for illnesses: an inhaler is one person's, and anyone inhales.
      const exact =
        language === 'en' &&
        stems.length === 1 &&
        (name === 'condition' || (name === 'symptom' && /(?:ing|ed)$/.test(phrase)))
      const spelling = exact ? phrase.toLowerCase().replace(/(?:e?s|y)$/, '') : ''
      index.set(first, [...(index.get(first) ?? []), { name, stems, spelling }])
    }
  }
  return index
})

export interface Cue {
  /** The heading of its list in the cue file, such as `accident fall`. */
  name: string
  /** The index of its last word. */
  token: number
}

/** A Korean compound that is not in the glossary may still begin or end with a cue: 당뇨약, 급성중독. */
function spellings(stem: string): string[] {
  if (!/^[가-힣]{3,8}$/.test(stem) || stem.endsWith('다')) return [stem]
  return [...new Set([stem, stem.slice(0, 2), stem.slice(0, 3), stem.slice(-2), stem.slice(-3)])]
}

/** 5m 떨어져 있어요 is about distance, and nobody falls. */
function tellsDistance(tokens: Token[], index: number): boolean {
  const [before = '', word = '', next = ''] = [-1, 0, 1].map(
    (offset) => tokens[index + offset]?.text
  )
  return (
    /^떨어(?:져|지[고세시])/.test(word) &&
    (/(?:\dc?m|만큼|^배|걸음|서로|칸|뼘)[은는씩]?$/.test(before) ||
      (word === '떨어져' && /^(?:있|계|서[세라서]?)/.test(next)))
  )
}

export function cuesIn(tokens: Token[], language: Language): Cue[] {
  const index = cuesByFirstStem(language)
  const said = stemsOf(tokens)
  const cues: Cue[] = []
  said.forEach(({ stem, token }, start) => {
    for (const part of tokens[token]?.category ? [stem] : spellings(stem)) {
      for (const { name, stems, spelling } of index.get(part) ?? []) {
        const last = said[start + stems.length - 1]
        if (
          last &&
          tokens[token]!.text.toLowerCase().startsWith(spelling) &&
          stems.every((next, offset) => offset === 0 || said[start + offset]?.stem === next)
        ) {
          cues.push({ name, token: last.token })
        }
      }
    }
  })
  return cues.filter(({ token }) => !tellsDistance(tokens, token))
}

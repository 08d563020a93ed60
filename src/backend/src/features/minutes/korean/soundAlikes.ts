import { once } from '../dataFiles'
import { glossaryOf } from '../glossary'
import { blurred, soundsOf } from './sound'
import { indexBySound, type SoundIndex, wordsHeard } from './soundIndex'
import { withParticle } from './standard'
import { corpusWords } from './usage'
import { verbForms } from './verbs'
import { koreanWords } from './words'

export interface SoundAlike {
  /** One word, or two. */
  text: string
  /** How far it is from what was heard. */
  cost: number
}

const SUFFIXES =
  '은 는 이 가 을 를 에 에서 에는 로 으로 도 만 하고 부터 까지 입니다 합니다 하세요 하시고 하는 해서 됩니다'

const indexes = once(() => {
  const verbs = new Map<string, string[]>()
  for (const form of verbForms())
    verbs.set(blurred(form), [...(verbs.get(blurred(form)) ?? []), form])
  return {
    verbs,
    terms: indexBySound([...glossaryOf('ko').keys()].filter((term) => /^[가-힣]+$/.test(term))),
    suffixes: indexBySound(SUFFIXES.split(' ')),
    words: indexBySound([...corpusWords()].filter((word) => word.length > 1)),
  }
})

/** The verbs that differ from a word only by sounds that are easily confused: 갈릴 and 깔릴. */
export function verbsLike(text: string): SoundAlike[] {
  return Array.from(text, (_, index) => text.slice(0, index + 1)).flatMap((head) =>
    (indexes().verbs.get(blurred(head)) ?? []).flatMap((form) => {
      const [heard, said] = [head.normalize('NFD'), form.normalize('NFD')]
      const word = form + text.slice(head.length)
      return word.length > 1 && koreanWords(word)[0]?.known
        ? [
            {
              text: word,
              cost: 0.3 * [...said].filter((jamo, place) => jamo !== heard[place]).length,
            },
          ]
        : []
    })
  )
}

/** Longer words can lose more and still be told. */
const mostCost = (sounds: number): number => Math.min(1.5, 0.22 * (sounds - 1))

/** What may have been said: a known word, or a term followed by a particle, a verb or another term. */
export function soundAlikes(text: string, siteTerms: SoundIndex): SoundAlike[] {
  const { terms, suffixes, words } = indexes()
  const heard = soundsOf(text)
  const most = mostCost(heard.length)
  const rests = new Map(
    Array.from(text, (_, index) => [soundsOf(text.slice(0, index)).length, text.slice(index)])
  )
  const whole = (index: SoundIndex, from: number, budget: number): SoundAlike[] =>
    wordsHeard(index, heard.slice(from), budget).flatMap(({ word, length, cost }) =>
      from + length === heard.length ? [{ text: word, cost }] : []
    )

  const tails = new Map<number, { suffixes: SoundAlike[]; words: SoundAlike[] }>()
  const withTerm = [siteTerms, terms]
    .flatMap((index) => wordsHeard(index, heard, most))
    .flatMap(({ word, length, cost }): SoundAlike[] => {
      if (cost > (word.length > 1 ? mostCost(length) : 0)) return []
      if (length === heard.length) return [{ text: word, cost }]
      const rest = rests.get(length) ?? ''
      const tail = tails.get(length) ?? {
        suffixes: [...whole(suffixes, length, 0.6), ...(rest ? [{ text: rest, cost: 0 }] : [])],
        words:
          heard.length - length < 4
            ? []
            : [...whole(terms, length, 0.6), ...whole(words, length, 0.3), ...verbsLike(rest)],
      }
      tails.set(length, tail)
      return [
        ...tail.suffixes.map((suffix) => ({
          text: withParticle(word, suffix.text),
          cost: cost + suffix.cost,
        })),
        ...tail.words.map((next) => ({ text: `${word} ${next.text}`, cost: cost + next.cost })),
      ]
    })
  return [...withTerm, ...whole(words, 0, Math.min(most, 0.35)), ...verbsLike(text)].filter(
    ({ cost }) => cost <= most
  )
}

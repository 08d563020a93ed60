import { once } from '../dataFiles'
import { glossaryOf } from '../glossary'
import { blurred, blurredSounds, soundsOf, swapCost } from './sound'
import { indexBySound, type SoundIndex, wordsHeard } from './soundIndex'
import { withParticle } from './standard'
import { corpusWords, harmWords } from './usage'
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
  const twins = new Map<string, string[]>()
  for (const word of new Set([...corpusWords(), ...glossaryOf('ko').keys()])) {
    const sounds = blurredSounds(word)
    twins.set(sounds, [...(twins.get(sounds) ?? []), word])
  }
  return {
    verbs,
    twins,
    terms: indexBySound([...glossaryOf('ko').keys()].filter((term) => /^[가-힣]+$/.test(term))),
    harms: indexBySound(harmWords().filter((word) => word.length > 1)),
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

/** A real word can stand for another that sounds nearly the same: 호수에 for 호스에. */
export function wordsLike(text: string): SoundAlike[] {
  const heard = [...soundsOf(text)]
  return (indexes().twins.get(blurredSounds(text)) ?? []).map((word) => {
    const said = soundsOf(word)
    const cost = heard.reduce((sum, sound, place) => sum + swapCost(sound, said.charAt(place)), 0)
    return { text: word, cost }
  })
}

/** Longer words can lose more and still be told. */
const mostCost = (sounds: number): number => Math.min(1.5, 0.24 * (sounds - 1))

/** What may have been said: a known word, or a term followed by a particle, a verb or another term. */
export function soundAlikes(text: string, siteTerms: SoundIndex): SoundAlike[] {
  const { terms, harms, suffixes, words } = indexes()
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
  const respaced = Array.from(text.slice(3), (_, index) => ({
    text: `${text.slice(0, index + 2)} ${text.slice(index + 2)}`,
    cost: 0,
  }))
  return [
    ...respaced,
    ...withTerm,
    ...whole(harms, 0, most),
    ...whole(words, 0, Math.min(most, 0.45)),
    ...verbsLike(text),
  ].filter(({ cost }) => cost <= most)
}

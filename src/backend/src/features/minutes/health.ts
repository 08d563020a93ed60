import type { Language } from '@musarok/domain/language'
import { cuesIn } from './cues'
import { GRAMMARS } from './grammar'
import { isSiteTerm } from './people'
import { textOf, type Token } from './token'

/** Harms that last, so that a person can be said to have one. */
const AILMENT = /^(?:symptom|harm|accident (?:strain|burn|cut|chemical|weather|other))$/

/**
 * Do these words tell of someone's own health? No list has every illness, so a person's body counts
 * too, and so does whatever excuses a named person or describes them in words that no site uses.
 */
export function tellsOfHealth(tokens: Token[], language: Language): boolean {
  const { people } = GRAMMARS[language]
  const text = textOf(tokens)
  const cues = cuesIn(tokens, language).filter(({ token }) => !people.isTitle(tokens, token))
  const cued = (list: RegExp): boolean => cues.some(({ name }) => list.test(name))
  const bodyParts = tokens.flatMap(({ category }, index) =>
    category === 'body' || cues.some(({ name, token }) => name === 'body' && token === index)
      ? [index]
      : []
  )
  const named = people.nameIn(tokens) !== undefined
  const foreseen = people.foresees(tokens)

  if (people.isDescribed(tokens, cues)) return true
  if (!people.speaksOfOne(tokens)) {
    if (people.everyone.test(text)) return false
    if (cued(/^condition$/)) return !((foreseen || cued(/^source /)) && people.causes.test(text))
    return (bodyParts.length > 0 || cued(/^symptom$/)) && people.asksAfter.test(text)
  }
  if (
    cued(/^condition$/) ||
    tokens.some(
      (token) => (named ? token.category !== 'control' : !token.category) && people.isMedical(token)
    )
  )
    return true
  if (named && cued(/^symptom$/)) return true
  // 허리를 다친다 is a hazard, where 허리를 다쳤다 is someone's injury.
  if (foreseen && cued(/^(?:accident|source) /)) return false
  return (
    cued(named ? AILMENT : /^symptom$/) ||
    ((named || bodyParts.length > 0) && people.asksAfter.test(text) && !tokens.some(isSiteTerm)) ||
    bodyParts.some((index) => people.ownsBody(tokens, index))
  )
}

/** A clause or a sentence. */
interface Passage {
  tokens: Token[]
  /** Its sentence ends with it. */
  closes: boolean
}

/** What is arranged for someone follows within this many passages, and a sentence has no more. */
export const HEALTH_REACH = 4

function sentenceAround(passages: Passage[], index: number, language: Language): number[] {
  const { leadsOn } = GRAMMARS[language].people
  const runsOn = (place: number): boolean => {
    const [passage, next] = [passages[place], passages[place + 1]]
    if (!passage || !next || /[.?]/.test(passage.tokens.at(-1)?.mark ?? '')) return false
    return !passage.closes || leadsOn(passage.tokens, next.tokens)
  }
  let [first, last] = [index, index]
  while (index - first < HEALTH_REACH && runsOn(first - 1)) first--
  while (last - index < HEALTH_REACH && runsOn(last)) last++
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset)
}

/**
 * The last filter before the form, whichever writer fills it: the passages that tell of someone's
 * health, with the rest of their sentences and what is arranged for that person before or after.
 */
export function healthPassages(
  passages: Passage[],
  language: Language,
  isSuspect: (index: number) => boolean = () => false
): Set<number> {
  const { people } = GRAMMARS[language]
  const sentenceAt = (index: number): number[] =>
    passages[index] ? sentenceAround(passages, index, language) : []
  const wordsOf = (places: number[]): Token[] => places.flatMap((place) => passages[place]!.tokens)
  const withheld = new Set<number>()

  passages.forEach(({ tokens }, index) => {
    const sentence = sentenceAt(index)
    const words = wordsOf(sentence)
    const whole = sentence.length > 1 && index === sentence[0]
    const earlier = sentenceAt(sentence[0]! - 1)
    const before = wordsOf(earlier)
    const [own, earlierName] = [people.nameIn(words), people.nameIn(before)]
    // "Where's Sam?" makes the answer about Sam.
    const answers =
      earlierName &&
      !own &&
      index === sentence[0] &&
      before.length <= 6 &&
      ![...before, ...words].some(isSiteTerm) &&
      cuesIn(tokens, language).some((cue) => /^(?:symptom|body)$/.test(cue.name))
    const told = [tokens, whole && words, answers && [...before, ...tokens]].some(
      (said) => said && tellsOfHealth(said, language)
    )
    if (!told && !isSuspect(index)) return

    const name = own ?? (told ? earlierName : undefined)
    const concerns = (places: number[]): boolean => {
      const said = wordsOf(places)
      const other = people.nameIn(said)
      const cues = cuesIn(said, language).map((cue) => cue.name)
      if (other)
        return (
          other === name ||
          (told && !name && people.speaksOfOne(words) && !cues.includes('teacher'))
        )
      return !cues.some((cue) => cue.startsWith('accident')) && people.arranges(said)
    }
    const later = Array.from({ length: HEALTH_REACH }, (_, offset) =>
      sentenceAt(sentence.at(-1)! + 1 + offset)
    )
    const related = [...(earlierName ? [earlier] : []), ...later].filter(concerns)
    for (const place of [...sentence, ...related.flat()]) withheld.add(place)
  })
  return withheld
}

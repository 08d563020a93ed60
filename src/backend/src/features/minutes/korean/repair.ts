import { matchKey } from '@musarok/domain/text'
import { textOf } from '../token'
import { type SoundAlike, soundAlikes, verbsLike, wordsLike } from './soundAlikes'
import { indexBySound } from './soundIndex'
import { corpusWords, type Expectation, expectations, surprise } from './usage'
import { koreanWords, type Word } from './words'

/** Sounds that could be a "don't" or a number are never touched: 맙시다 is close to 합시다. */
const UNTOUCHABLE =
  /^[안못]$|^아(?:니|이[다래제지네])|않|없|금지|말[고구아어라랍자것]|맙시|마[세라십우]|지마(?!스)|^마$|^[일이삼사오육칠팔구십백천]+$|[^가-힣]|.{13}/

const MOST_GUESSES = 12

/** A way to read a sentence up to some word. */
interface Path {
  cost: number
  /** The last two stems that had content. */
  stems: string[]
  words: Pick<Word, 'text' | 'mark'>[]
  before?: Path
}

interface Guess {
  words: Word[]
  cost: number
}

/** The likeliest sentence, weighing how near each word sounds against how usual it is there. */
function likeliest(
  heard: Word[],
  guessesFor: (span: Word[]) => Guess[],
  terms: string[],
  expected: Expectation,
  caution: number
): string {
  const paths: Path[][] = [[{ cost: 0, stems: [], words: [] }]]
  heard.forEach((word, index) => {
    const reached: Path[] = []
    for (let start = Math.max(0, index - 1); start <= index; start++) {
      const kept = start === index ? [{ words: [word], cost: 0 }] : []
      for (const guess of [...kept, ...guessesFor(heard.slice(start, index + 1))]) {
        const words = guess.words.map(({ text }, place) => ({
          text,
          mark: place === guess.words.length - 1 ? word.mark : '',
        }))
        for (const before of paths[start]!) {
          const path = {
            cost: before.cost + guess.cost + (guess === kept[0] ? 0 : caution),
            stems: before.stems,
            words,
            before,
          }
          for (const next of guess.words) {
            path.cost += Math.min(
              surprise(next, path.stems, (stem) => expected(stem, index)),
              terms.includes(next.noun) ? 6 : Infinity
            )
            if (next.content) path.stems = [...path.stems, ...next.stems].slice(-2)
          }
          reached.push(path)
        }
      }
    }
    paths.push(reached.sort((a, b) => a.cost - b.cost).slice(0, 3))
  })
  const steps: Path['words'][] = []
  for (let path = paths.at(-1)?.[0]; path; path = path.before) steps.push(path.words)
  return textOf(steps.reverse().flat())
}

function mayRepair(span: Word[]): boolean {
  const [first, second] = span
  const joinable = !second || (!first?.mark && !(first?.known && first.text.length > 2))
  return joinable && !span.some(({ text }) => UNTOUCHABLE.test(text))
}

function guessOf({ text, cost }: SoundAlike, heardWords: number): Guess {
  const words = koreanWords(text)
  // One word is always likelier than two, which must not be reason enough to join them.
  const respacing = words.length < heardWords ? 4 : words.length > heardWords ? -2 : 0
  // In a short word, one sound more is one word of many.
  return { words, cost: (9 + 4 / text.length) * cost + respacing }
}

function guesser(terms: string[]): (span: Word[]) => Guess[] {
  const siteTerms = indexBySound(terms)
  const remembered = new Map<string, Guess[]>()
  const isWord = ({ text, noun, known }: Word): boolean =>
    known || corpusWords().has(text) || terms.includes(noun)
  const alikes = (span: Word[]): SoundAlike[] => {
    const text = span.map((word) => word.text).join('')
    const stray = span.length > 1 && span.some((word) => word.text.length === 1 && !word.known)
    if (stray || !span.every(isWord)) return soundAlikes(text, siteTerms)
    return [...wordsLike(text), ...(span.length > 1 ? [] : verbsLike(text))]
  }
  return (span) => {
    if (!mayRepair(span)) return []
    const key = span.map((word) => word.text).join(' ')
    const guesses =
      remembered.get(key) ??
      alikes(span)
        .sort((a, b) => a.cost - b.cost)
        .slice(0, 3 * MOST_GUESSES)
        .map((alike) => guessOf(alike, span.length))
        .filter(({ words }) => words.every((word) => isWord(word) && !UNTOUCHABLE.test(word.text)))
        .slice(0, MOST_GUESSES)
    remembered.set(key, guesses)
    return guesses
  }
}

/** How much likelier than the heard word another must be: to be a plain mishearing, and to replace it. */
const CAUTION = { plain: 4, replace: 1.5 }
/** From this share of plainly misheard words, a transcript is mended throughout. */
const BADLY_HEARD = 0.022

/**
 * Puts misheard words right by their sound: 낭간 is 난간. Where few words are plainly misheard,
 * an odd word is more likely a rare one than a wrong one, so only the site's own terms are mended.
 */
export function repairKorean(sentences: string[], terms: string[]): string[] {
  const guessesFor = guesser(terms)
  const parsed = sentences.map(koreanWords)
  const expected = expectations(parsed)
  const repaired = (caution: number): string[] =>
    parsed.map((words, index) => {
      const text = likeliest(words, guessesFor, terms, expected[index]!, caution)
      return text === textOf(words) ? sentences[index]! : text
    })
  const plain = repaired(CAUTION.plain)
  const misheard = plain.flatMap((text, index) => {
    if (text === sentences[index]) return []
    const heard = matchKey(sentences[index]!)
    const heardStems = new Set(parsed[index]!.flatMap(({ stems }) => stems))
    return koreanWords(text).filter(
      (word) =>
        word.content &&
        !heard.includes(word.text) &&
        word.stems.some((stem) => !heardStems.has(stem))
    )
  })
  if (misheard.length >= Math.max(2, BADLY_HEARD * parsed.flat().length))
    return repaired(CAUTION.replace)
  return sentences.map((heard, index) =>
    terms.some((term) => !heard.includes(term) && plain[index]!.includes(term))
      ? plain[index]!
      : heard
  )
}

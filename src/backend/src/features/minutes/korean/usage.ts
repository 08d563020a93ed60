import { dataPaths, once, readData, readLists } from '../dataFiles'
import { glossaryOf } from '../glossary'
import { koreanWords, type Word } from './words'

const hangulWords = (text: string): string[] => text.match(/[가-힣]+/g) ?? []
const syllablePairs = (word: string): string[] =>
  Array.from(word.slice(1), (_, index) => word.slice(index, index + 2))

const corpusLines = once(() =>
  dataPaths('corpus/ko/')
    .flatMap((path) => readData(path).split('\n'))
    .map(hangulWords)
)

/** Every word of the corpus, as it is spelled there. */
export const corpusWords = once(() => new Set(corpusLines().flat()))

const familiarPairs = once(
  () => new Set([...corpusWords(), ...glossaryOf('ko').keys()].flatMap(syllablePairs))
)

/** The share of a text's pairs of syllables that no known word has. Mishearing drives it up. */
function strangeness(text: string): number {
  const pairs = hangulWords(text).flatMap(syllablePairs)
  return pairs.filter((pair) => !familiarPairs().has(pair)).length / Math.max(1, pairs.length)
}

const INJURIES = ['끼다', '끼이다', '베다', '베이다', '데다', '찔리다', '잘리다', '말리다']

const counts = once(() => {
  const parsed = new Map([...corpusWords()].map((text) => [text, koreanWords(text)[0]!]))
  const tally = new Map<string, number>()
  const add = (key: string): unknown => tally.set(key, (tally.get(key) ?? 0) + 1)
  let total = 0
  for (const line of corpusLines()) {
    const earlier: string[] = []
    for (const { stems, content } of line.map((text) => parsed.get(text)!)) {
      total++
      for (const stem of stems) {
        add(stem)
        if (!content) continue
        for (const other of earlier.slice(-2)) add(`${other} ${stem}`)
        earlier.push(stem)
      }
    }
  }
  // The words of hazards and their controls are the ones that a form cannot do without.
  const lists = [...readLists('cues/ko.txt')].filter(([name]) =>
    /^(?:accident|source|control) /.test(name)
  )
  for (const [part, { category }] of glossaryOf('ko')) {
    for (const verb of category === 'body' ? INJURIES : [])
      tally.set(`${part} ${verb}`, ((tally.get(part) ?? 0) + 10) / 4)
  }
  const harms = new Set(
    lists.flatMap(([name, words]) => (name.startsWith('accident') ? words : []))
  )
  return {
    tally,
    total,
    harms,
    harmWords: [...parsed.values()]
      .filter(({ stems: [stem = ''] }) => harms.has(stem) || INJURIES.includes(stem))
      .map(({ text }) => text),
    cued: new Set(lists.flatMap(([, words]) => words).filter((word) => word.length > 1)),
  }
})

/** The words of the corpus that name a harm, as they are spelled there. */
export const harmWords = (): string[] => counts().harmWords

/** What the rest of a transcript leads one to expect in a sentence, as the chance of each stem. */
export type Expectation = (stem: string, place: number) => number

/** After a cause, and before 수 있다, 거 or the end of the sentence, comes a harm. */
function awaitsHarm(words: Word[], place: number): boolean {
  const caused = words
    .slice(Math.max(0, place - 7), place)
    .some(({ tag }) => /-(?:during|if|so)$/.test(tag))
  const next = words[place]?.mark ? '거' : (words[place + 1]?.text ?? '거')
  return (
    caused &&
    /^(?:[거것건게수]|[사싸]고|위험|경우|일[도이])/.test(next) &&
    words[place]?.ending !== 'order'
  )
}

const CHANCES = { repeated: 0.004, harm: 0.02, injury: 0.25 }

/** A meeting repeats its terms, and 손가락 넣다가 makes 끼는 likelier than 기는. */
export function expectations(sentences: Word[][]): Expectation[] {
  const termsOf = (words: Word[]): Set<string> =>
    new Set(words.flatMap(({ category, stems }) => (category ? stems : [])))
  const uses = new Map<string, number>()
  for (const words of sentences)
    for (const stem of termsOf(words)) uses.set(stem, (uses.get(stem) ?? 0) + 1)

  return sentences.map((words) => {
    const own = termsOf(words)
    return (stem, place) => {
      if (stem === '사고' && words[place - 1]?.text.endsWith('는') && awaitsHarm(words, place - 1))
        return CHANCES.injury
      const [harm, injury] = [counts().harms.has(stem), INJURIES.includes(stem)]
      if ((harm || injury) && awaitsHarm(words, place)) {
        const body = words
          .slice(Math.max(0, place - 3), place)
          .some(({ category }) => category === 'body')
        return injury && body ? CHANCES.injury : Number(harm) * CHANCES.harm
      }
      return stem.length > 1 && (uses.get(stem) ?? 0) > Number(own.has(stem)) ? CHANCES.repeated : 0
    }
  })
}

/** How unexpected a word is after these stems in a safety meeting, as a negative log probability. */
export function surprise(
  { text, stems, known }: Word,
  before: string[],
  expected: (stem: string) => number
): number {
  const { tally, total, cued } = counts()
  const count = (key: string): number => tally.get(key) ?? 0
  const after = (previous = '', stem: string): number =>
    count(`${previous} ${stem}`) / (count(previous) + 10)
  const costs = stems.map((stem, index) => {
    if (!known && count(stem) === 0) return 7 + stem.length * (3 + 1.2 * strangeness(stem))
    return -Math.log(
      (count(stem) + 0.7 + (cued.has(stem) ? 30 : 0)) / total +
        0.2 * after(stems[index - 1] ?? before.at(-1), stem) +
        0.1 * after(before.at(-2), stem) +
        expected(stem)
    )
  })
  return costs.reduce((sum, cost) => sum + cost, corpusWords().has(text) ? 0 : 1)
}

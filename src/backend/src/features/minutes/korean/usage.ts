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
  const injuries = ['끼다', '끼이다', '베다', '베이다', '데다', '찔리다', '잘리다', '말리다']
  for (const [part, { category }] of glossaryOf('ko')) {
    for (const verb of category === 'body' ? injuries : [])
      tally.set(`${part} ${verb}`, ((tally.get(part) ?? 0) + 10) / 4)
  }
  return {
    tally,
    total,
    cued: new Set(lists.flatMap(([, words]) => words).filter((word) => word.length > 1)),
  }
})

/** How unexpected a word is after this stem in a safety meeting, as a negative log probability. */
export function surprise({ text, stems, known }: Word, before: string): number {
  const { tally, total, cued } = counts()
  const count = (key: string): number => tally.get(key) ?? 0
  const costs = stems.map((stem, index) => {
    const previous = stems[index - 1] ?? before
    if (!known && count(stem) === 0) return 7 + stem.length * (3 + 1.2 * strangeness(stem))
    return -Math.log(
      (count(stem) + 0.7 + (cued.has(stem) ? 30 : 0)) / total +
        (0.1 * count(`${previous} ${stem}`)) / (count(previous) + 10)
    )
  })
  return costs.reduce((sum, cost) => sum + cost, corpusWords().has(text) ? 0 : 1)
}

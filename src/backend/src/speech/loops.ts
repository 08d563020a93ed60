import type { Word } from './recogniser'

/** A crew shouts its slogan three times, and counts an exercise off four times. */
const MOST_TRUE_REPEATS = 4
const LONGEST_PHRASE = 30

/** A phrase said over and over: the words from `start` up to `end`, `period` at a time. */
interface Loop {
  start: number
  period: number
  end: number
}

function findLoop(words: Word[]): Loop | undefined {
  const texts = words.map(({ text }) => text.toLowerCase().replace(/\p{P}/gu, ''))
  for (let start = 0; start < texts.length; start++) {
    for (let period = 1; period <= LONGEST_PHRASE; period++) {
      let end = start + period
      while (end < texts.length && texts[end] === texts[end - period]) end++
      if (end - start >= period * (MOST_TRUE_REPEATS + 1)) return { start, period, end }
    }
  }
  return undefined
}

/** Leaves one round of each loop, also of one inside a word. */
export function collapseLoops(words: Word[]): Word[] {
  for (let loop = findLoop(words); loop; loop = findLoop(words)) {
    const { start, period, end } = loop
    // A part of a round is the loop's last gasp, unless other words follow that begin the same way.
    const partial = end < words.length ? (end - start) % period : 0
    words = [...words.slice(0, start + period), ...words.slice(end - partial)]
  }
  return words.map((word) => ({ ...word, text: word.text.replace(/(\p{L}{1,10}?)\1{5,}/gu, '$1') }))
}

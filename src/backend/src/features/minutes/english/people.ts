import { englishWords } from './words'

const NAME = /(?<![\p{L}'])\p{Lu}[\p{L}'-]+(?: (?:van |de |der |al-)*\p{Lu}[\p{L}'-]+){0,3}/gu
const INTRODUCED =
  /(?:\bI'm|\bI am|name(?:'s| is)|\b(?:trainer|instructor|presenter|speaker|tutor)(?: \w+)? is|\bme,|this is|it's|brought in|over to|\bput|\bby) $/i
const PLACE = /\b(?:from|with|at|of|the|for) $/i

/** The name in a clause that introduces the instructor. */
export function instructorLine(text: string): string {
  const candidates = [...text.matchAll(NAME)].map((match) => {
    const name = englishWords(match[0])
      .filter(({ content }) => content)
      .map((word) => word.text.replace(/'s$/, ''))
      .join(' ')
    const before = text.slice(0, text.indexOf(name, match.index))
    const weight =
      2 * Number(INTRODUCED.test(before)) +
      2 * Number(name.includes(' ')) -
      2 * Number(PLACE.test(before)) +
      Number(before !== '')
    return { name, weight: name ? weight : 0 }
  })
  const [chosen] = candidates.sort((a, b) => b.weight - a.weight)
  return chosen && chosen.weight > 0 ? chosen.name : ''
}

import { once } from '../dataFiles'
import { glossaryOf } from '../glossary'
import { anyOf } from './words'

const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' '
  )
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')

const DIGIT = anyOf(SMALL.slice(1, 10))
const UNDER_100 = `(?:${anyOf(TENS)}(?:[ -]${DIGIT})?|${anyOf(SMALL)})\\b`
const UNDER_1000 = `(?:(?:${UNDER_100} |a )?hundred(?: (?:and )?${UNDER_100})?|${UNDER_100})`
const NUMBER = `(?:(?:${UNDER_1000}|a) thousand(?: (?:and )?${UNDER_1000})?|${UNDER_1000})`
const SPOKEN = new RegExp(
  `\\b(${NUMBER})(?: point (${DIGIT})| (?=${anyOf([...TENS, 'fifteen'])})(${UNDER_100}))?\\b(?!')`,
  'gi'
)

/** "One" is a number only beside a unit or a label. Elsewhere it is a pronoun. */
const UNIT_AFTER =
  /^[ -](?:o'clock|met(?:er|re)|foot|inch|hour|minute|ton|percent|degree|kilo|pound|[ap]\.?m\b)/i
const LABEL_BEFORE =
  /\b(?:level|floor|bay|line|gate|zone|aisle|channel|dock|door|unit|block|lane|number|tank|room|at|until|till|noon to) $/i
const TIME_BEFORE = /\b(?:at|by|until|till|from|before|after|around) $/i

function valueOf(spoken: string): number {
  let [total, group] = [0, 0]
  for (const word of spoken.toLowerCase().split(/[ -]/)) {
    if (word === 'thousand') [total, group] = [(group || 1) * 1000, 0]
    else if (word === 'hundred') group = (group || 1) * 100
    else if (TENS.includes(word)) group += 10 * (TENS.indexOf(word) + 2)
    else group += Math.max(0, SMALL.indexOf(word))
  }
  return total + group
}

function englishDigits(text: string): string {
  return text
    .replace(
      SPOKEN,
      (
        whole,
        first: string,
        decimal: string | undefined,
        second: string | undefined,
        at: number
      ) => {
        const before = text.slice(Math.max(0, at - 12), at)
        const after = text.slice(at + whole.length, at + whole.length + 12)
        if (decimal) return `${valueOf(first)}.${valueOf(decimal)}`
        // "Four eighty" may be a voltage, a room or a time: only the last is told by the word before it.
        if (second) {
          const time =
            TIME_BEFORE.test(before) && valueOf(second) < 60 && !/^ (?:volt|degree|psi)/.test(after)
          return time ? `${valueOf(first)}:${valueOf(second)}` : whole
        }
        const pronoun =
          /^one$/i.test(whole) &&
          !UNIT_AFTER.test(after) &&
          !(LABEL_BEFORE.test(before) && !/^ (?:end|time|side|of)\b/.test(after))
        return pronoun ? whole : String(valueOf(first))
      }
    )
    .replace(/(?<=\d) per ?cent\b/g, '%')
}

const slang = once(() => {
  const words = [...glossaryOf('en')].filter(([word, { standard }]) => word !== standard)
  return new RegExp(`\\b(an? )?(${anyOf(words.map(([word]) => word))})(?=s?\\b)`, 'gi')
})

/** Speech with its numbers as digits and its slang as standard terms. */
export function standardEnglish(text: string): string {
  return englishDigits(
    text
      .replace(/\b([ap])\.m\.(?= [a-z]|,)/g, '$1m')
      .replace(/\b([ap])\.m\b/g, '$1m')
      .replace(/\b(Mrs?|Ms|Dr)\./g, '$1')
  ).replace(slang(), (_, article: string | undefined, word: string) => {
    const standard = glossaryOf('en').get(word.toLowerCase())?.standard ?? word
    if (!article) return standard
    return `${article.charAt(0)}${/^[aeiou]/.test(standard) ? 'n' : ''} ${standard}`
  })
}

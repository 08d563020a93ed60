import type { Language } from '@musarok/domain/language'
import { TOKENISERS } from '../cues'
import { GRAMMARS } from '../grammar'
import { textOf, type Token } from '../token'

/** A correction takes back no more words than these. */
const REACH = 6

/** A Korean number without a unit stays spelled out. */
const isNumber = ({ text }: Token): boolean =>
  /^\d|^(?=.*[십백천])[일이삼사오육칠팔구십백천]+$/.test(text)

/** Where the slip begins: at the word that the correction repeats or replaces. */
function slipStart(said: Token[], correction: Token[]): number | undefined {
  const [first] = correction
  if (!first) return undefined
  const near = (test: (token: Token) => boolean): number | undefined => {
    const index = said.slice(-REACH).findLastIndex(test)
    return index < 0 ? undefined : Math.max(0, said.length - REACH) + index
  }
  return (
    near(({ stems }) => stems[0] === first.stems[0]) ??
    (isNumber(first) ? near(isNumber) : undefined) ??
    (first.category ? near(({ category }) => category === first.category) : undefined)
  )
}

const unitOf = (token: Token): string => token.stems[0]?.replace(/^[\d.,]+/, '') ?? ''

/** The two words can stand in each other's place: 4개 and 8개, 서측 and 동측. */
const isCounterpart = (slip: Token, word: Token): boolean =>
  isNumber(slip)
    ? isNumber(word) && unitOf(slip) === unitOf(word)
    : slip.content &&
      (slip.stems[0] === word.stems[0] ||
        (slip.category !== undefined &&
          slip.category === word.category &&
          slip.stems[0]?.at(-1) === word.stems[0]?.at(-1)))

/** A reason may come before the right word: "gate 2, sorry, they moved it, gate 5". */
function withoutAside(said: Token[], correction: Token[], language: Language): Token[] {
  const start = correction.slice(0, REACH + 1).findIndex((word, index) => {
    const before = correction[index - 1]
    const opens = !before || before.mark === ',' || /-(?:because|so)$/.test(before.tag)
    return opens && said.slice(-2).some((slip) => isCounterpart(slip, word))
  })
  const aside = textOf(correction.slice(0, Math.max(0, start)))
  return start < 0 || GRAMMARS[language].negation.test(aside) ? correction : correction.slice(start)
}

/** Speakers often say the right word to themselves, and then begin again with it. */
function withoutRestart(tokens: Token[]): Token[] {
  const again = tokens.slice(0, 3).findIndex(({ mark }) => mark) + 1
  return tokens[again]?.stems[0] === tokens[0]?.stems[0] ? tokens.slice(again) : tokens
}

/** A sentence's words without those that the speaker took back: "bay 2, no, sorry, bay 5". */
export function correctedTokens(text: string, language: Language): Token[] {
  const [first = '', ...corrections] = text.split(GRAMMARS[language].correction)
  const tokens = TOKENISERS[language](first)
  for (const part of corrections) {
    const correction = withoutRestart(withoutAside(tokens, TOKENISERS[language](part), language))
    const start =
      slipStart(tokens, correction) ?? tokens.length - Number(correction[0]?.content ?? false)
    // What only sounded like a correction must not cost a "don't".
    if (!GRAMMARS[language].negation.test(textOf(tokens.slice(start))))
      tokens.length = Math.max(0, start)
    for (const token of correction) tokens.push(token)
  }
  return tokens
}

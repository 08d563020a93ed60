import type { DraftLine } from '@musarok/domain/minutes/draft'
import { storable } from '@musarok/domain/text'
import { cuesIn, TOKENISERS } from '../cues'
import { GRAMMARS } from '../grammar'
import { HEALTH_REACH, healthPassages, tellsOfHealth } from '../health'
import { textOf, type Token } from '../token'
import type { MinutesRequest } from '../writer'

/** The shares of a line's words that must have been said for it to be kept, and to be unmarked. */
const KEPT_FROM = 0.5
const SURE_FROM = 0.8

const numbersIn = (text: string): string[] => text.match(/\d+(?:\.\d+)?/g) ?? []

/**
 * Holds a model's line against the sentences that it names. Nothing comes back for a line that they
 * do not bear out, that drops their "don't", or that tells of someone's health.
 */
export function supportedLine(
  written: string,
  cited: number[],
  { language, sentences }: MinutesRequest,
  isOrder: boolean
): DraftLine | undefined {
  const grammar = GRAMMARS[language]
  const read = (text: string): Token[] => TOKENISERS[language](grammar.standard(text))
  const isPrivate = (index: number): boolean => {
    const first = Math.max(0, index - HEALTH_REACH - 1)
    const around = sentences
      .slice(first, index + 2)
      .map((sentence) => ({ tokens: read(sentence.text), closes: true }))
    return healthPassages(around, language).has(index - first)
  }
  const sources = [...new Set(cited)]
    .sort((a, b) => a - b)
    .flatMap((index) => (sentences[index] ? [{ index, tokens: read(sentences[index].text) }] : []))
    .filter(({ index }) => !isPrivate(index))
  const text = storable(written).replace(/\s+/g, ' ').trim()
  const tokens = read(text)
  if (sources.length === 0 || tellsOfHealth(tokens, language)) return undefined

  // A form's word for what was said counts as said: 착용 for 쓰세요, 추락 for 떨어져요.
  const spoken = sources.map((source) => textOf(source.tokens))
  const said = spoken.flatMap((sentence) => [sentence, grammar.countermeasure(sentence)]).join(' ')
  const saidStems = read(said)
    .flatMap(({ stems }) => stems)
    .join(' ')
  const saidCues = sources
    .flatMap((source) => cuesIn(source.tokens, language))
    .map(({ name }) => name)
  const reworded = cuesIn(tokens, language).filter(
    ({ name }) => name === 'danger' || (name.startsWith('accident') && saidCues.includes(name))
  )
  const words = tokens.filter(
    (token, index) =>
      token.content &&
      !grammar.negation.test(token.text) &&
      !reworded.some((cue) => cue.name === 'danger' && cue.token === index)
  )
  const unsaid = words.filter(
    (token) =>
      !token.stems.every((stem) => saidStems.includes(stem)) &&
      !reworded.some((cue) => tokens[cue.token] === token)
  )
  const share = 1 - unsaid.length / words.length
  const invented =
    unsaid.some(({ category }) => /^(?:gear|control|equipment|material)$/.test(category ?? '')) ||
    numbersIn(textOf(tokens)).some((number) => !numbersIn(said).includes(number))
  if (!(share >= KEPT_FROM) || invented) return undefined

  const [forbade, forbids] = [grammar.negation.test(spoken.join(' ')), grammar.negation.test(text)]
  const forbidden = new Set(sources.flatMap((source) => grammar.forbidden(source.tokens)))
  if (isOrder && !forbids && words.some(({ stems }) => stems.some((stem) => forbidden.has(stem))))
    return undefined
  return {
    text,
    sentences: sources.map(({ index }) => index),
    doubtful:
      share < SURE_FROM ||
      (isOrder && forbade !== forbids) ||
      sources.some(({ index }) => sentences[index]?.doubtful),
  }
}

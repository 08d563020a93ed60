import { link } from './links'
import type { Phrase } from './phrases'
import { closesPolitely, finish, isDenial, isModifier, nounFor, type Style } from './predicates'
import { verbStem, type Word } from './words'
import { joined, writeNouns } from './written'

export const keyOf = (phrase: Phrase): string => phrase.noun || verbStem(phrase)

/** Takes the words that only frame a statement off its end. */
export function withoutFrame(phrases: Phrase[], frame: RegExp): Phrase[] {
  const last = phrases.findLastIndex(
    (phrase) => phrase.sense === 'prohibited' || !frame.test(keyOf(phrase))
  )
  return isDenial(phrases[last]) ? phrases : phrases.slice(0, last + 1)
}

/**
 * In 난간 밟고 올라서지 마세요 the "don't" covers 밟고 too. So does the "if" of 장갑 끼고 잡으면, and
 * the "who" of 덮개 빼고 쓰는 사람. Such a verb is no order of its own.
 */
export function leansOnNext(
  words: Pick<Phrase, 'text' | 'mark' | 'tag'>[],
  index: number
): boolean {
  const word = words[index]
  if (
    !word ||
    !/^[^i].*-(?:and|or|so|while|during)$/.test(word.tag) ||
    closesPolitely(word.text) ||
    /^말[고구]/.test(word.text) ||
    /[.?]/.test(word.mark)
  )
    return false
  for (const [offset, next] of words.slice(index + 1, index + 13).entries()) {
    if (
      /-(?:not|if|during)$/.test(next.tag) ||
      /^(?:금지|엄금|금물)/.test(next.text) ||
      isDenial(next)
    )
      return true
    if (
      /-doing$/.test(next.tag) &&
      !word.mark &&
      /^(?:사람|양반|분|거|것|건|게|경우|사고|일)/.test(words[index + offset + 2]?.text ?? '')
    )
      return true
    if (
      /[.?]/.test(next.mark) ||
      /-(?:order|statement)$/.test(next.tag) ||
      (next.tag.endsWith('-and') && closesPolitely(next.text))
    )
      return false
  }
  return false
}

/** An action that has a noun of its own, and that no later "don't" or "if" covers. */
function standsAlone(phrases: Phrase[], index: number, before: Word[], style: Style): boolean {
  const closer = phrases
    .slice(index + 1)
    .find((later) => later.sense === 'prohibited' || /[.?]/.test(later.mark))
  return (
    closer?.sense !== 'prohibited' &&
    !leansOnNext(phrases, index) &&
    nounFor(phrases[index]!, before, style) !== undefined
  )
}

/** 들고 다니다 is one action, but 천공하고 항타하다 names two jobs. */
function runsIntoVerb(phrases: Phrase[], index: number, style: Style): boolean {
  const next = phrases[index + 1]
  if (phrases[index]?.mark || !next?.readings.length || isModifier(next)) return false
  return style !== 'task' || !next.noun
}

/** These complete a -기 even across a pause: 열기, 전에 is no order to open. */
const COMPLETES_GERUND = /^(?:직?전(?:[에엔의]|까지|부터|$)|때문|위[해하한]|쉽|쉬[우워]|어[렵려])/

function endsClause(phrases: Phrase[], index: number, before: Word[], style: Style): boolean {
  const phrase = phrases[index]!
  const { ending, sense, mark, text } = phrase
  const next = phrases[index + 1]
  if (sense) return sense === 'prohibited'
  if (!next || /[.?]/.test(mark)) return true
  if (ending === 'order' || ending === 'statement') return text.length > 2 || mark !== ''
  if (ending === 'bare' || (ending === 'during' && text.endsWith('다'))) return mark !== ''
  if (ending === 'noun')
    return (
      mark !== '' && text.endsWith('기') && style !== 'cause' && !COMPLETES_GERUND.test(next.text)
    )
  if (ending === 'but') return style !== 'cause' && !text.endsWith('지만')
  if (ending !== 'and' || style === 'cause') return false
  return (
    closesPolitely(text) ||
    (!runsIntoVerb(phrases, index, style) && standsAlone(phrases, index, before, style))
  )
}

/** 안전대 걸고 작업하세요 is two steps: 안전대 체결 후 작업. */
function stepOf(phrases: Phrase[], index: number, before: Word[], style: Style): Phrase {
  const phrase = phrases[index]!
  const first =
    phrase.ending === 'and' &&
    !phrase.sense &&
    (style === 'order' || style === 'notice') &&
    !phrases.some(({ sense, ending }) => sense === 'after' || ending === 'during') &&
    standsAlone(phrases, index, before, style)
  return first ? { ...phrase, sense: 'after' } : phrase
}

/** A plain statement after an order gives its reason, and -면 …는 거예요 may tell what would happen. */
function explains(phrases: Phrase[], index: number): boolean {
  const { ending, text } = phrases[index]!
  const follows = (earlier: Phrase['ending']): boolean =>
    phrases.slice(0, index).some((phrase) => phrase.ending === earlier)
  return ending === 'statement' && (follows('order') || (/는 [거겁것]/.test(text) && follows('if')))
}

function writeCopula({ noun, ending }: Phrase, before: Word[], last: boolean): string {
  const links: Record<string, string> = { because: '이므로', if: '이면' }
  return joined(
    writeNouns(before, false),
    noun.replace(/^거$/, '것') + ((!last && links[ending ?? '']) || ',')
  )
}

/** Writes phrases in a form's style. `close` words the last one in place of the usual ending. */
export function compose(
  phrases: Phrase[],
  style: Style,
  close?: (before: Word[]) => string
): string {
  const parts: string[] = []
  let before: Word[] = []
  for (const [index, phrase] of phrases.entries()) {
    const last = index === phrases.length - 1
    if (last && close) parts.push(close(before))
    else if (!phrase.ending) {
      before.push(phrase)
      continue
    } else if (phrase.readings.length === 0) parts.push(writeCopula(phrase, before, last))
    else if (/^말[고구]/.test(phrase.text) && before.length > 0) {
      const instead = phrase.text.endsWith('는') ? '외에는' : '대신'
      const forbids = last || phrase.mark !== ''
      parts.push(writeNouns(before, forbids), forbids ? '금지,' : instead)
    } else if (endsClause(phrases, index, before, style)) {
      parts.push(`${finish(phrase, before, explains(phrases, index) ? 'cause' : style)},`)
    } else
      parts.push(
        link(stepOf(phrases, index, before, style), before, phrases.slice(index + 1), style)
      )
    before = []
  }
  const line = joined(...parts, writeNouns(before, false)).replace(/,+$/, '')
  return line
    .split(', ')
    .filter((part, index, all) => part !== all[index - 1])
    .join(', ')
}

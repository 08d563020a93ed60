import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import { cuesIn } from '../cues'
import { compose, keyOf, withoutFrame } from './compose'
import { type VerbalNoun, verbalNoun } from './nouns'
import { type Phrase, phrasesOf } from './phrases'
import { isDenial, isModifier } from './predicates'
import { verbStem, type Word } from './words'
import { joined, lookUp, writeNouns } from './written'

const DANGER_FRAME =
  /^(?:수|있|거|것|게|건|일|경우|사고|위험|우려|가능성|걱정|문제|조심|주의|십상|제일|가장|더|많|크|높|쉽|좋|무섭|겁나|흔하|잦|하나|때문|자주|많이|해마다|순간|순식간|끝|끝장|큰일|예상|놈)$/
/** 화상을 입다 and 불이 나다 say no more than the noun does. */
const BEFALLS = /^(?:입|나|오|생기|걸리|당하|되|발생|보|아니)$/

/** Where the harm is named, if what follows it only stresses the point. */
function outcomeIndex(phrases: Phrase[], kind: AccidentKind): number | undefined {
  const cues = cuesIn(phrases, 'ko')
  const places = (test: (name: string) => boolean): number[] =>
    cues
      .filter(({ name }) => test(name))
      .map(({ token }) => token)
      .sort((a, b) => b - a)
  const ofKind = places((name) => name === `accident ${kind}`)
  const candidates = [
    ...ofKind,
    ...places((name) => name.startsWith('accident') || name === 'harm'),
  ]
  return candidates.find((index) => {
    const { mark, ending } = phrases[index]!
    if (isDenial(phrases[index - 1]) || ending === 'not') return false
    const tail = phrases.slice(index + 1)
    // In 물이 닿으면 전기 와요 the harm comes after the "if", in words that are on no list.
    const lastCondition =
      ending === 'if' &&
      index === Math.max(...candidates) &&
      (ofKind.includes(index) || !tail.some(({ category }) => category))
    if (index >= 2 && (mark || ending === 'noun' || lastCondition)) return true
    if (index >= 1 && ending === 'statement') return true
    if (ending === 'doing' && /^(?:거|것|게|일|사고|경우)$/.test(tail[0]?.noun ?? '') && index >= 2)
      return true
    return tail.every(
      (phrase) =>
        !phrase.content ||
        DANGER_FRAME.test(keyOf(phrase)) ||
        BEFALLS.test(keyOf(phrase)) ||
        phrase.category === 'person'
    )
  })
}

/** A subject that keeps its particle needs a verb: 공구가 머리 위로 낙하할 위험. */
function writeNamedOutcome({ noun, before }: VerbalNoun, phrases: Phrase[]): string {
  const cause = writeNouns(before, true)
  const start = phrases.slice(0, -1).findLastIndex((phrase) => phrase.ending && !isModifier(phrase))
  const subject = phrases
    .slice(start + 1, -1)
    .some(
      (word) =>
        /^[이가]$/.test(word.particle) && (!before.includes(word) || cause.includes(word.text))
    )
  return `${cause} ${(subject && lookUp('outcomes', noun)) || noun}`
}

function writeOutcome(
  phrases: Phrase[],
  before: Word[],
  kind: AccidentKind,
  isHarm: boolean
): string {
  const outcome = phrases.at(-1)!
  const [reading] = outcome.readings
  // 밑이 15m예요 gives the reason for a danger, and does not name it.
  if (
    !isHarm &&
    outcome.ending &&
    !reading &&
    (outcome.category === 'place' || /^\d/.test(outcome.noun))
  )
    return joined(writeNouns(before, false), `${outcome.noun}이므로 위험`)
  const named =
    outcome.noun && (outcome.known || !reading)
      ? { noun: outcome.noun.replace(/^삐끗$/, '부상').replace(/위험$/, ''), before }
      : verbalNoun(outcome, before, [kind, 'accidents'])
  // 덮치는 사고 위험 names an accident, where 물이 찰 위험 only says what may happen.
  const verb = isHarm ? `${reading?.verb.bases.present[0]}는 사고` : reading?.verb.bases.future[0]
  const written = named
    ? writeNamedOutcome(named, phrases)
    : `${writeNouns(before, false)} ${outcome.noun}${verb}`
  return `${written.trim()} 위험`
}

/** "And then what?" and "you're in trouble" name no harm. */
const RHETORIC =
  / 어떻게 (?:돼요|되죠|됩니까|되겠어요|될까요|돼)[,?]?|(?<=[면믄]) (?:진짜 |정말 )?큰일 ?[나납난]\S*$/

export function hazardLine(text: string, kind: AccidentKind): string {
  const said = phrasesOf(text.replace(RHETORIC, ''))
  const outcome = outcomeIndex(said, kind)
  const phrases =
    outcome === undefined ? withoutFrame(said, DANGER_FRAME) : said.slice(0, outcome + 1)
  const last = phrases.at(-1)
  const [reading] = last?.readings ?? []
  const state =
    reading &&
    (reading.past ||
      reading.verb.sort === 'qualities' ||
      /^(?:않|못하|모르)$/.test(reading.verb.stem) ||
      last?.sense === 'prohibited' ||
      isDenial(phrases.at(-2)))
  // 열려 있다 and 소음이 크다 describe the site, and nothing in them is yet to happen.
  const described =
    outcome === undefined && /^(?:있|많|크|높)$/.test(verbStem(said[phrases.length]))
  if (state || described)
    return compose(described ? said.slice(0, phrases.length + 1) : phrases, 'cause')
  return compose(phrases, 'cause', (before) =>
    writeOutcome(phrases, before, kind, outcome !== undefined)
  )
}

import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import { cuesIn } from '../cues'
import { compose, type Style, writeNouns } from './compose'
import { verbalNoun } from './nouns'
import { type Phrase, phrasesOf } from './phrases'
import { verbStem, type Word } from './words'

const keyOf = (phrase: Phrase): string => phrase.noun || verbStem(phrase)

/** Takes the words that only frame a statement off its end. */
function withoutFrame(phrases: Phrase[], frame: RegExp): Phrase[] {
  const last = phrases.findLastIndex(
    (phrase) => phrase.sense === 'prohibited' || !frame.test(keyOf(phrase))
  )
  return /^[안못]$/.test(phrases[last]?.text ?? '') ? phrases : phrases.slice(0, last + 1)
}

const DANGER_FRAME =
  /^(?:수|있|거|것|게|건|일|경우|사고|위험|우려|가능성|걱정|문제|조심|주의|십상|제일|가장|더|많|크|높|쉽|좋|무섭|겁나|흔하|잦|하나|때문|자주|많이|해마다|순간|순식간)$/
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
  const candidates = [
    ...places((name) => name === `accident ${kind}`),
    ...places((name) => name.startsWith('accident') || name === 'harm'),
  ]
  return candidates.find((index) => {
    const { mark, ending } = phrases[index]!
    if (/^[안못]$/.test(phrases[index - 1]?.text ?? '') || ending === 'not') return false
    if (
      index >= 2 &&
      (mark || ending === 'noun' || (ending === 'if' && index === Math.max(...candidates)))
    )
      return true
    if (index >= 1 && ending === 'statement') return true
    const tail = phrases.slice(index + 1)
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

function writeOutcome(
  outcome: Phrase,
  before: Word[],
  kind: AccidentKind,
  isHarm: boolean
): string {
  const [reading] = outcome.readings
  const named =
    outcome.noun && (outcome.known || !reading)
      ? { noun: outcome.noun.replace(/^삐끗$/, '부상').replace(/위험$/, ''), before }
      : verbalNoun(outcome, before, [kind, 'accidents'])
  // 덮치는 사고 위험 names an accident, where 물이 찰 위험 only says what may happen.
  const verb = isHarm ? `${reading?.verb.bases.present[0]}는 사고` : reading?.verb.bases.future[0]
  const written = named
    ? `${writeNouns(named.before, true)} ${named.noun}`
    : `${writeNouns(before, false)} ${outcome.noun}${verb}`
  return `${written.trim()} 위험`
}

export function hazardLine(text: string, kind: AccidentKind): string {
  const said = phrasesOf(text.replace(/ 어떻게 (?:돼요|되죠|됩니까|되겠어요|될까요|돼)[,?]?/, ''))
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
      /^[안못]$/.test(phrases.at(-2)?.text ?? ''))
  // 열려 있다 and 소음이 크다 describe the site, and nothing in them is yet to happen.
  const described =
    outcome === undefined && /^(?:있|많|크|높)$/.test(verbStem(said[phrases.length]))
  if (state || described)
    return compose(described ? said.slice(0, phrases.length + 1) : phrases, 'cause')
  return compose(phrases, 'cause', (phrase, before) =>
    writeOutcome(phrase, before, kind, outcome !== undefined)
  )
}

/** "As for getting cut, …" only says which hazard is being answered. */
function withoutRecall(phrases: Phrase[]): Phrase[] {
  const topic = phrases
    .slice(0, 4)
    .findIndex(({ particle, text }) => /^[은는]$/.test(particle) || text === '건')
  const recalls = cuesIn(phrases.slice(0, topic + 1), 'ko').some(
    ({ name, token }) =>
      name.startsWith('accident') &&
      (token === topic || /^(?:거|것|건|위험|쪽|대책)$/.test(phrases[topic]?.noun ?? ''))
  )
  return recalls && topic < phrases.length - 1 ? phrases.slice(topic + 1) : phrases
}

/** In 장갑 끼고 하세요 the order is the first verb. */
function withoutCarryOn(phrases: Phrase[]): Phrase[] {
  const [before, last] = [phrases.at(-2), phrases.at(-1)]
  const empty =
    last &&
    !last.sense &&
    ((before?.ending === 'and' && verbStem(last) === '하') || last.noun === '부탁')
  return empty ? phrases.slice(0, -1) : phrases
}

const orderLine = (phrases: Phrase[], style: Style): string =>
  compose(withoutCarryOn(phrases), style)

export const countermeasureLine = (text: string): string =>
  orderLine(withoutRecall(phrasesOf(text)), 'order')

export const instructionLine = (text: string): string => orderLine(phrasesOf(text), 'notice')

const WORK_FRAME =
  /^(?:날|거|것|일|차례|예정|\d건|\d가지|대하|관하|말씀|얘기|이야기|설명|알아보|배우|살펴보|다루)$/
const LESSON_FRAME = /^(?:하|보|드리|시간|시작|진행|준비|실시|주제|내용|목적|정하|잡|되|오늘)$/

export function workLine(text: string): string {
  const phrases = withoutFrame(
    phrasesOf(
      text.replace(
        /(?<=법|요령|순서|종류|기준|절차|수칙)(?:부터|을|를)? (?:볼게요|봅시다|보겠습니다)/,
        ''
      )
    ),
    WORK_FRAME
  )
  return compose(phrases, 'task').replace(/(?<=[가-힣]{2})(?:[에을를]|부터|까지)$/, '')
}

export function topicLine(text: string): string {
  const subject = text.replace(
    /^.*(?:주제는|제목은|과목은|교육은|내용은|것은|거는|오늘은|시간은|시간에는|이번엔|달은|니까|니께|길래|[어해아워]서) (?=\S+ \S)/,
    ''
  )
  const frame = new RegExp(`${WORK_FRAME.source}|${LESSON_FRAME.source}`)
  return compose(withoutFrame(phrasesOf(subject), frame), 'task').replace(
    /(?<=[가-힣])(?:[에을를]|으로)$/,
    ''
  )
}

import { cuesIn } from '../cues'
import { compose, keyOf, withoutFrame } from './compose'
import { type Phrase, phrasesOf } from './phrases'
import { isDenial, type Style, subjectOf } from './predicates'
import { verbStem } from './words'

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
    ((before?.ending === 'and' && verbStem(last) === '하') ||
      /^(?:부탁|당부|바라)$/.test(keyOf(last)))
  return empty ? phrases.slice(0, -1) : phrases
}

/** What happened once, or how bad it would be, is no part of the order before it. */
function withoutAfterthought(phrases: Phrase[]): Phrase[] {
  const end = phrases.findLastIndex(({ ending, mark }) => ending === 'order' && mark) + 1
  const tail = phrases.slice(end)
  const [reading] = tail.at(-1)?.readings ?? []
  const remark =
    reading &&
    (reading.past || (reading.verb.sort === 'qualities' && reading.verb.stem !== '있')) &&
    !tail.some(
      (phrase) =>
        phrase.sense ||
        phrase.required ||
        isDenial(phrase) ||
        phrase.ending === 'and' ||
        /\d|않|없|아[니닙]|금지/.test(phrase.text)
    )
  return end > 0 && remark ? phrases.slice(0, end) : phrases
}

const orderLine = (phrases: Phrase[], style: Style): string =>
  compose(withoutCarryOn(withoutAfterthought(phrases)), style)

/** As an answer to a hazard, 정면에 서지 않습니다 and 정면에 안 섭니다 lay down a rule. */
function withRule(phrases: Phrase[]): Phrase[] {
  const [first, last] = [phrases.at(-2), phrases.at(-1)]
  const denied =
    first?.ending === 'not' && verbStem(last) === '않' ? first : isDenial(first) && last
  const subject = subjectOf(phrases.slice(-4))
  const rule =
    denied &&
    denied.readings[0]?.verb.sort === 'actions' &&
    !denied.sense &&
    !last?.readings[0]?.past &&
    /^\S*(?:니[다더]|기|게요)$/.test(last?.text ?? '') &&
    (!subject || subject.category === 'person')
  return rule ? [...phrases.slice(0, -2), { ...denied, sense: 'prohibited' }] : phrases
}

export const countermeasureLine = (text: string): string =>
  orderLine(withRule(withoutRecall(phrasesOf(text))), 'order')

/** In a notice "today" is a date, where elsewhere it goes without saying. */
export const instructionLine = (text: string): string =>
  orderLine(phrasesOf(text.replace(/(?<=^| )오늘(?=은? (?!안|중))/g, '금일')), 'notice')

const TODAY = /(?<=^| )금일은? /

const WORK_FRAME =
  /^(?:날|거|것|일|차례|예정|\d?건|\d가지|대하|관하|말씀|얘기|이야기|설명|알아보|배우|살펴보|다루)$/
const LESSON_FRAME =
  /^(?:하|보|드리|시간|시작|진행|준비|실시|주제|제목|과목|내용|목적|정하|잡|되|오늘)$/

/** Why the work is done is no part of its name. */
function withoutReason(phrases: Phrase[]): Phrase[] {
  const start = phrases.findIndex(({ ending }) => ending === 'because') + 1
  const [reason, work] = [phrases.slice(0, start), phrases.slice(start)]
  const names = (some: Phrase[]): boolean => some.some(({ category }) => category === 'activity')
  const onlyReason = !names(reason) && !reason.some(({ ending }) => ending === 'and')
  return onlyReason && names(work) ? work : phrases
}

/** Closing words that only say that the work, or the lesson, will be done. */
const WORK_CLOSINGS = [
  /(?<=법|요령|순서|종류|기준|절차|수칙|부터|[을를]) (?:볼게[요유]|봅시다|보겠습니다)/,
  / (?:순으로|순서로) (?:진행|[가갈갑하할합보볼봅봐])\S*$/,
  /(?<=는 [거것])까지(?:예요|입니다|고요| [하할합]\S*)?\.?$/,
  /(?<=까지) (?:갑니[다더]|간다|갈게요|갈 겁니다)\.?$/,
  / 이렇게 (?:둘|셋|넷|\d(?:개|가지|건))(?:입니|이에|예요|이다|다|요)\S*$/,
]

/** A name ends in its noun: 감전 예방, from 감전 예방에 대해서. */
function writeName(phrases: Phrase[]): string {
  const last = phrases.at(-1)
  const dangling =
    last &&
    /^(?:[에을를이가의]|으로)$/.test(last.particle) &&
    (last.known || !/[이가의]/.test(last.particle))
  return compose(
    dangling ? [...phrases.slice(0, -1), { ...last, text: last.noun, particle: '' }] : phrases,
    'task'
  ).replace(/(?<=[가-힣]{2})(?:부터|까지)$/, '')
}

const withoutClosing = (text: string): string =>
  [TODAY, ...WORK_CLOSINGS].reduce((rest, words) => rest.replace(words, ''), text)

export function workLine(text: string): string {
  return writeName(withoutReason(withoutFrame(phrasesOf(withoutClosing(text)), WORK_FRAME)))
}

export function topicLine(text: string): string {
  const subject = withoutClosing(text).replace(
    /^.*(?:주제는|제목은|과목은|교육은|내용은|것은|거는|오늘은|시간은|시간에는|이번엔|달은|니까|니께|길래| 대로|[어해아워]서) (?=\S+ \S)/,
    ''
  )
  const frame = new RegExp(`${WORK_FRAME.source}|${LESSON_FRAME.source}`)
  return writeName(withoutFrame(phrasesOf(subject), frame))
}

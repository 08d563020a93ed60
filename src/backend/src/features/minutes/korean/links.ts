import type { Phrase } from './phrases'
import {
  isDuty,
  isLight,
  nounFor,
  type Style,
  subjectOf,
  writeTersely,
  writtenVerb,
} from './predicates'
import { verbStem, type Word } from './words'
import { writeNouns } from './written'

const AFTER_NOUN: Record<string, string> = {
  when: '시',
  if: '시',
  before: '전',
  after: '후',
  during: '중',
}

/** In 갖다 놓다, 들다 보면 and 굽혔다 폈다, 다 only joins the two verbs. */
function onlyJoins({ text, readings: [reading] }: Phrase, next: Phrase | undefined): boolean {
  const paired = reading?.past === true && next?.readings[0]?.past === true
  return (
    text.endsWith('다') &&
    (paired || text === '갖다' || /^(?:보|하|놓|두|주)$/.test(verbStem(next)))
  )
}

/** In a hazard, 후진하는데 tells when it happens. 늦던데 only tells what was seen. */
function setsScene(phrase: Phrase, before: Word[], later: Phrase[]): boolean {
  const { verb, past } = phrase.readings[0]!
  const setLater = later.some(({ ending, sense }) => ending === 'if' || sense === 'when')
  if (past || phrase.text.includes('던') || (setLater && subjectOf(before))) return false
  return verb.sort !== 'qualities' || (verb.stem === '있' && before.length === 0)
}

/** The verb with the standard, plain form of its ending, where the spoken one may differ. */
function standardForm(
  phrase: Phrase,
  before: Word[],
  later: Phrase[],
  style: Style
): string | false {
  const { text } = phrase
  const [next] = later
  const { past } = phrase.readings[0]!
  const { bases } = writtenVerb(phrase)
  const [stem] = past ? bases.past : bases.stem
  const open = past ? `${stem}으` : bases.open[0]
  const [infinitive] = bases.infinitive
  // A document writes 하여 and 되어 for 해서 and 돼서.
  const so = `${infinitive}서`.replace(/해서$/, '하여').replace(/돼서$/, '되어')
  const when = `${past ? `${stem}을` : bases.future[0]} 때`

  switch (phrase.sense ?? phrase.ending) {
    case 'and':
      return `${stem}고`
    case 'so':
      // 배가 is far more often a noun than a dialect's 배어서.
      return !/(?:다가?|[는만])$|^[배자차새내]가$/.test(text) && so
    case 'if':
      return !text.endsWith('수록') && `${open}면`
    case 'because':
      if (isDuty(phrase)) return `${infinitive}야 하므로`
      return style === 'cause' ? so : `${open}므로`
    case 'during':
      if (!past) return `${stem}던 중`
      return style === 'cause' ? when : `${bases.done[0]} 후`
    case 'while':
      return `${open}면서`
    case 'but':
      if (text.endsWith('지만')) return `${open}나`
      return style === 'cause' && setsScene(phrase, before, later) ? when : `${stem}고`
    case 'when':
      return when
    case 'after':
      return `${bases.done[0]} 후`
    case 'before':
      return `${stem}기 전에`
    case 'done':
      // 받으신 is a polite 받은, but 대신 is no verb.
      return /(?:..|[하오쓰])신$/.test(text) && bases.done[0]
    case 'future':
      return /(?:..|[하오쓰])실$/.test(text) && bases.future[0]
    case 'doing':
      return !past && !text.includes(' ') && `${bases.present[0]}는`
    case 'purpose':
      return /^\S+(?:게|구로)$/.test(text) && `${stem}게`
    case 'quotedOrder':
      return /라[고꼬구]$/.test(text) && `${open}라고`
    case 'quote':
      return /다니[까께]$/.test(text) && `${open}므로`
    case 'not':
      return text.endsWith('지도') && next?.sense === 'prohibited' && `${stem}거나`
    case 'must':
      return !past && `${infinitive}야`
    case 'question':
      return (
        /(?:나|는가)$/.test(text) &&
        /(?:보|확인|살피)$/.test(next?.noun || verbStem(next)) &&
        `${past ? stem : bases.present[0]}는지`
      )
    default:
      return false
  }
}

const withoutDialect = (text: string): string =>
  text
    .replace(/다가$/, '다')
    .replace(/(?<=[다라])[꼬구]$/, '고')
    .replace(/구로$/, '게')
    .replace(/(?<= .+)으?시는$/, '는')

/** Words a verb that leads on to another. */
export function link(phrase: Phrase, before: Word[], later: Phrase[], style: Style): string {
  const joins = onlyJoins(phrase, later[0])
  const relation = joins ? '' : (phrase.sense ?? phrase.ending ?? '')
  const named =
    (phrase.category === 'activity' || !phrase.noun || relation !== 'if') &&
    nounFor(phrase, before, style === 'task' ? style : 'order')
  if (named && AFTER_NOUN[relation]) return `${writeTersely(named)} ${AFTER_NOUN[relation]}`

  const form = !joins && standardForm(phrase, before, later, style)
  const verb = form ? phrase.noun + form : withoutDialect(phrase.text)
  // 훈련 하므로 is one word.
  const fused =
    verbStem(phrase) === '하' && !before.at(-1)?.particle && isLight(phrase, before, 'order')
  return [writeNouns(before, false), verb].join(fused ? '' : ' ').trim()
}

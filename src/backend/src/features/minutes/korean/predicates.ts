import { type VerbalNoun, verbalNoun } from './nouns'
import type { Phrase } from './phrases'
import { conjugate, type Verb } from './verbs'
import { verbStem, type Word } from './words'
import { joined, writeNouns } from './written'

/** How a line ends when its verb has no noun: 밟을 것, 쌓기, or 있음. A cause runs on to its harm. */
export type Style = 'order' | 'task' | 'notice' | 'cause'

export const isDenial = (word: Pick<Word, 'text'> | undefined): boolean =>
  /^[안못]$/.test(word?.text ?? '')

/** A verb that only describes the noun after it: 남은 자재. */
export const isModifier = ({ ending, sense }: Phrase): boolean =>
  !sense && /^(?:doing|done|future)$/.test(ending ?? '')

export const subjectOf = (words: Word[]): Word | undefined =>
  words.findLast(({ particle }) => /^[이가]$/.test(particle))

const isThing = (word: Word | undefined): boolean =>
  /^(?:body|material|state)$/.test(word?.category ?? '')

/** 쌓아 두다 is to leave stacked, which 쌓다 alone does not say. */
export function writtenVerb({ noun, text, readings }: Phrase): Verb {
  const { verb } = readings[0]!
  const left = verb.bases.infinitive.some(
    (form) => text.startsWith(form) && /^ ?[놓놔놨두둬둔둘뒀둡]/.test(text.slice(form.length))
  )
  return left && !noun ? conjugate(`${verb.bases.infinitive[0]} 두`, 'actions') : verb
}

/** 하다 adds nothing after 청소, and nor does 들어가다 after 생산. */
export function isLight(phrase: Phrase, before: Word[], style: Style): boolean {
  const noun = before.findLast(({ content }) => content)
  if (!noun || !/^(?:[을를은는이가도만]|부터|까지)?$/.test(noun.particle) || /^\d/.test(noun.noun))
    return false
  const verb = phrase.noun || verbStem(phrase)
  if (style !== 'task')
    return (
      verb === '하' &&
      (noun.category === 'activity' || (noun.category === 'equipment' && !noun.particle)) &&
      noun === before.at(-1)
    )
  if (verb === '하')
    return noun.category !== 'person' && noun.category !== 'time' && !/[이가]/.test(noun.particle)
  return noun.category === 'activity' && /^(?:들어가|있|되|진행|실시|가|나가)$/.test(verb)
}

export function nounFor(phrase: Phrase, before: Word[], style: Style): VerbalNoun | undefined {
  if (isDenial(before.at(-1)) || phrase.readings[0]?.past) return undefined
  const sections = ['actions', phrase.sense ?? '', style === 'task' ? 'work' : '']
  return isLight(phrase, before, style)
    ? { noun: '', before }
    : verbalNoun(phrase, before, sections)
}

export const writeTersely = ({ noun, before }: VerbalNoun): string =>
  joined(writeNouns(before, true), noun)

/** 잡으시고 and 잡고요 close an order of their own, where 잡고 may lean on what follows. */
export const closesPolitely = (text: string): boolean =>
  /(?:(?<![마모적쑤])시[고구]|[요예유잉])$/.test(text)

export const isDuty = ({ required, text }: Phrase): boolean =>
  required === true && text.includes('야')

/** Rain comes and wind blows, but a crew can be told to come, or to blow a whistle. */
const ALSO_ACTIONS = /^(?:(?:나|들어|올라)?오|불|남)$/

/** Endings that explain or report, and never ask. */
const TELLING = /(?:거든|잖아|잖소|더라고?|[당니]께|.대|.네)[요유예]?$/

/** Whether the speaker asks for the action, or only tells of it. */
function isAsked(phrase: Phrase, before: Word[], style: Style): boolean {
  const { ending, mark, text, required } = phrase
  const { stem, sort } = writtenVerb(phrase)
  if (style === 'cause' || (sort === 'qualities' && stem !== '있')) return false
  if (ending === 'order' || /시[고구]요?$/.test(text)) return true
  const subject = subjectOf(before)
  const doable = sort === 'actions' || (style === 'order' && ALSO_ACTIONS.test(stem) && !subject)
  if (!doable || isDenial(before.at(-1)) || isThing(subject)) return false
  if (required) return true
  if (ending === 'statement' && TELLING.test(text)) return false
  // With no full stop after it, 올라 may only lead on to the next verb.
  if (/^(?:because|but|if|although|during)$/.test(ending ?? '') || (ending === 'bare' && !mark))
    return false
  return style === 'order' || !/[다더]$/.test(text)
}

/** Words the verb that ends a clause. */
export function finish(phrase: Phrase, before: Word[], style: Style): string {
  const verb = writtenVerb(phrase)
  const named = nounFor(phrase, before, style)
  const whole = (form: string): string => joined(writeNouns(before, false), phrase.noun + form)
  if (phrase.sense === 'prohibited') {
    if (isThing(subjectOf(before))) return whole(`${verb.stem}지 않도록 할 것`)
    if (named) return `${writeTersely(named)} 금지`
    return whole(
      `${verb.stem}지 ${verb.sort !== 'actions' && phrase.text.includes(' 안 ') ? '않도록 할' : '말'} 것`
    )
  }
  // 맨손으로 작업하는데 tells of a habit, which as a bare noun would read as an order.
  if (named && (phrase.ending !== 'but' || phrase.required || style !== 'order'))
    return writeTersely(named)
  if (phrase.readings[0]?.past) return whole(`${verb.bases.past[0]}음`)
  if (verb.stem === '않' && phrase.ending === 'order') return whole('않도록 할 것')
  if (verb.sort !== 'actions' && isDuty(phrase)) return whole(`${verb.bases.infinitive[0]}야 함`)
  if (verb.sort !== 'actions' && phrase.ending === 'purpose' && style === 'order')
    return whole(`${verb.stem}게 할 것`)
  if (verb.stem === '되' && phrase.noun) return whole('됨')
  if (style === 'task' && verb.sort === 'actions' && !isDenial(before.at(-1)))
    return joined(writeNouns(before, true), `${phrase.noun}${verb.stem}기`)
  if (isAsked(phrase, before, style)) return whole(`${verb.bases.future[0]} 것`)
  return whole(verb.bases.noun[0])
}

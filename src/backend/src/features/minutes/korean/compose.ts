import { type VerbalNoun, verbalNoun } from './nouns'
import type { Phrase } from './phrases'
import { withParticle } from './standard'
import { verbStem, type Word } from './words'

/** How a line ends when its verb has no noun: 밟을 것, 쌓기, or 있음. A cause runs on to its harm. */
export type Style = 'order' | 'task' | 'notice' | 'cause'

const joined = (...parts: string[]): string => parts.filter(Boolean).join(' ')
export const isDenial = (word: Pick<Word, 'text'> | undefined): boolean =>
  /^[안못]$/.test(word?.text ?? '')

const WRITTEN_NOUNS: [RegExp, string][] = [
  [/^[저나내]한테/, '진행자에게'],
  [/^[제내]$/, '진행자'],
  [/^(?:양반|분들?)(?=[은이도]?$)/, '사람'],
  [/^거$/, '것'],
  [/^(?:거는|건)$/, '것은'],
  [/^걸로/, '것으로'],
  [/한테(?=[는도만]?$)/, '에게'],
  [/에다가?$/, '에'],
  [/까정/, '까지'],
  [/(?<=.[은는도만])요$/, ''],
]

/** Nouns as a form writes them. Before a verbal noun they lose their subject and object particles. */
export function writeNouns(words: Word[], terse: boolean): string {
  const written = words.map(({ text, noun, particle, known }, index) => {
    if (terse && index === words.length - 1 && /^(?:다|많이)$/.test(text))
      return text === '다' ? '' : '다량'
    if (/^(?:[하허]고|이?랑)$/.test(particle) && known) return withParticle(noun, '와')
    // A topic that stands far from the verb keeps its particle, or the line would lose its subject.
    const spare =
      /^[을를]$/.test(particle) ||
      (known && /^[은는이가]$/.test(particle) && index >= words.length - 2)
    const bare = terse && spare && !/^[거것]$/.test(noun) ? noun : text
    return WRITTEN_NOUNS.reduce((result, [spoken, formal]) => result.replace(spoken, formal), bare)
  })
  return joined(
    ...written.map(
      (text, index) =>
        text + (words[index]?.mark && !/^[은는]$/.test(words[index].particle) && text ? ',' : '')
    )
  )
}

/** 하다 adds nothing after 청소, and nor does 들어가다 after 생산. */
function isLight(phrase: Phrase, before: Word[], style: Style): boolean {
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

function nounFor(phrase: Phrase, before: Word[], style: Style): VerbalNoun | undefined {
  if (isDenial(before.at(-1)) || phrase.readings[0]?.past) return undefined
  const sections = phrase.sense === 'prohibited' ? ['actions', 'prohibited'] : ['actions']
  return isLight(phrase, before, style)
    ? { noun: '', before }
    : verbalNoun(phrase, before, sections)
}

const writeTersely = ({ noun, before }: VerbalNoun): string =>
  joined(writeNouns(before, true), noun)

/** 잡으시고 and 잡고요 close an order of their own, where 잡고 may lean on what follows. */
const closesPolitely = (text: string): boolean =>
  /(?:(?<![마모적쑤])시[고구]|[요예유잉])$/.test(text)

function finish(phrase: Phrase, before: Word[], style: Style): string {
  const { verb, past } = phrase.readings[0]!
  const named = nounFor(phrase, before, style)
  const whole = (form: string): string => joined(writeNouns(before, false), phrase.noun + form)
  if (phrase.sense === 'prohibited') {
    if (named) return `${writeTersely(named)} 금지`
    return whole(
      `${verb.stem}지 ${verb.sort !== 'actions' && phrase.text.includes(' 안 ') ? '않도록 할' : '말'} 것`
    )
  }
  if (named) return writeTersely(named)
  if (past) return whole(`${verb.bases.past[0]}음`)
  if (verb.stem === '않' && phrase.ending === 'order') return whole('않도록 할 것')
  if (verb.stem === '되' && phrase.noun) return whole('됨')
  const doable = verb.sort === 'actions' && !isDenial(before.at(-1))
  if (doable && style === 'task')
    return joined(writeNouns(before, true), `${phrase.noun}${verb.stem}기`)
  // With no full stop after it, 올라 may only lead on to the next verb.
  const unfinished = phrase.ending === 'bare' && !phrase.mark
  const ordered =
    phrase.ending === 'order' ||
    /시[고구]요?$/.test(phrase.text) ||
    (doable &&
      !unfinished &&
      (style === 'order' || (style === 'notice' && !/[다더]$/.test(phrase.text))))
  return whole(ordered && style !== 'cause' ? `${verb.bases.future[0]} 것` : verb.bases.noun[0])
}

const AFTER_NOUN: Record<string, string> = {
  when: '시',
  if: '시',
  before: '전',
  after: '후',
  during: '중',
}

function link(phrase: Phrase, before: Word[], next: Phrase | undefined, style: Style): string {
  const { verb, past } = phrase.readings[0]!
  // In 갖다 놓다 and 들다 보면, 다 only joins the two verbs.
  const joins =
    phrase.text.endsWith('다') &&
    (/^(?:보|하|놓|두|주)$/.test(verbStem(next)) || verb.stem === '갖')
  const relation = joins ? '' : (phrase.sense ?? phrase.ending ?? '')
  const named =
    (phrase.category === 'activity' || !phrase.noun || relation !== 'if') &&
    nounFor(phrase, before, 'order')
  if (named && AFTER_NOUN[relation]) return `${writeTersely(named)} ${AFTER_NOUN[relation]}`

  const { bases } = verb
  const stem = past ? bases.past[0] : verb.stem
  const open = past ? `${stem}으` : bases.open[0]
  const setting =
    style === 'cause' &&
    !past &&
    (verb.sort !== 'qualities' || (verb.stem === '있' && before.length === 0))
  const standard: Record<string, string | false> = {
    and: `${stem}고`,
    so: !/(?:다가?|[는만])$/.test(phrase.text) && `${bases.infinitive[0]}서`,
    if: !phrase.text.endsWith('수록') && `${open}면`,
    because: style === 'cause' ? `${bases.infinitive[0]}서` : `${open}므로`,
    during: !past ? `${stem}던 중` : style === 'cause' ? `${stem}을 때` : `${bases.done[0]} 후`,
    while: `${open}면서`,
    but: phrase.text.endsWith('지만')
      ? `${open}나`
      : setting
        ? `${bases.future[0]} 때`
        : `${stem}고`,
    when: `${past ? `${stem}을` : bases.future[0]} 때`,
    after: `${bases.done[0]} 후`,
  }
  const form = standard[relation]
  const spoken = phrase.text
    .replace(/다가$/, '다')
    .replace(/다꼬$/, '다고')
    .replace(/구로$/, '게')
    .replace(/시는$/, '는')
    .replace(/으는$/, '는')
  return joined(
    writeNouns(before, false),
    form ? phrase.noun + form : /[마모]시는$/.test(phrase.text) ? phrase.text : spoken
  )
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

function endsClause(phrases: Phrase[], index: number, before: Word[], style: Style): boolean {
  const phrase = phrases[index]!
  const { ending, sense, mark, text } = phrase
  const next = phrases[index + 1]
  if (!next || sense === 'prohibited' || /[.?]/.test(mark)) return true
  if (sense) return false
  if (ending === 'order' || ending === 'statement') return text.length > 2 || mark !== ''
  if (ending === 'bare' || (ending === 'during' && text.endsWith('다'))) return mark !== ''
  if (ending === 'but') return style !== 'cause' && !text.endsWith('지만')
  if (ending !== 'and' || style === 'cause') return false
  if (closesPolitely(text)) return true
  const closer = phrases
    .slice(index + 1)
    .find((later) => later.sense === 'prohibited' || /[.?]/.test(later.mark))
  // 들고 다니다 is one action.
  const manner = !mark && verbStem(next) !== ''
  return (
    !manner &&
    closer?.sense !== 'prohibited' &&
    !leansOnNext(phrases, index) &&
    ((style === 'task' && phrase.readings[0]?.verb.sort === 'actions') ||
      nounFor(phrase, before, style) !== undefined)
  )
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
  close?: (last: Phrase, before: Word[]) => string
): string {
  const parts: string[] = []
  let before: Word[] = []
  for (const [index, phrase] of phrases.entries()) {
    const last = index === phrases.length - 1
    if (last && close) parts.push(close(phrase, before))
    else if (!phrase.ending) {
      before.push(phrase)
      continue
    } else if (phrase.readings.length === 0) parts.push(writeCopula(phrase, before, last))
    else if (/^말[고구]/.test(phrase.text) && before.length > 0) {
      const instead = phrase.text.endsWith('는') ? '외에는' : '대신'
      parts.push(writeNouns(before, true), last || phrase.mark ? '금지,' : instead)
    } else if (endsClause(phrases, index, before, style)) {
      // A plain statement after an order gives its reason, and is no second order.
      const reason =
        phrase.ending === 'statement' &&
        phrases.slice(0, index).some(({ ending }) => ending === 'order')
      parts.push(`${finish(phrase, before, reason ? 'cause' : style)},`)
    } else parts.push(link(phrase, before, phrases[index + 1], style))
    before = []
  }
  return joined(...parts, writeNouns(before, false)).replace(/,+$/, '')
}

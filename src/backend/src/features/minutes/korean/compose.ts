import { verbalNoun } from './nouns'
import type { Phrase } from './phrases'
import { withParticle } from './standard'
import { verbStem, type Word } from './words'

/** How a line ends when its verb has no noun: 밟을 것, 쌓기, or 있음. */
export type Style = 'order' | 'task' | 'notice' | 'cause'

const joined = (...parts: string[]): string => parts.filter(Boolean).join(' ')

/** Nouns as a form writes them. Before a verbal noun they lose their subject and object particles. */
export function writeNouns(words: Word[], terse: boolean): string {
  return joined(
    ...words.map(({ text, noun, particle, known, mark }) => {
      const comma = mark && ','
      if (/^(?:[하허]고|이?랑)$/.test(particle) && known) return withParticle(noun, '와')
      const dropped = terse ? /^[을를은는이가]$/ : /^$/
      if (dropped.test(particle) && (known || /[을를]/.test(particle))) return (particle ? noun : text) + comma
      return text.replace(/한테(?=[는도만]?$)/, '에게').replace(/에다가?$/, '에').replace(/까정/, '까지') + comma
    })
  )
}

/** 하다 adds nothing after 청소, and nor does 들어가다 after 생산. */
function isLight(phrase: Phrase, before: Word[], style: Style): boolean {
  const noun = before.findLast(({ content }) => content)
  if (!noun || !/^(?:[을를은는이가도]|부터|까지)?$/.test(noun.particle) || /^\d/.test(noun.noun)) return false
  const verb = phrase.noun || verbStem(phrase)
  if (verb === '하') return noun.category !== 'person' && noun.category !== 'time' && !/[이가]/.test(noun.particle)
  return style === 'task' && noun.category === 'activity' && /^(?:들어가|있|되|진행|실시|가|나가)$/.test(verb)
}

function finish(phrase: Phrase, before: Word[], style: Style): string {
  const { verb, past } = phrase.readings[0]!
  const whole = (form: string): string => joined(writeNouns(before, false), phrase.noun + form)
  const stated = past ? `${verb.bases.past[0]}음` : verb.bases.noun[0]
  const denial = before.at(-1)?.text
  if (phrase.sense !== 'prohibited' && (denial === '안' || denial === '못')) return whole(stated)

  const sections = phrase.sense === 'prohibited' ? ['actions', 'prohibited'] : ['actions']
  const named = verbalNoun(phrase, before, sections) ?? (isLight(phrase, before, style) ? { noun: '', before } : undefined)
  const terse = named && joined(writeNouns(named.before, true), named.noun)
  if (phrase.sense === 'prohibited') {
    if (verb.sort !== 'actions' && verb.stem !== '있') return whole(`${verb.stem}지 않도록 할 것`)
    return terse ? `${terse} 금지` : whole(`${verb.stem}지 말 것`)
  }
  if (past) return whole(stated)
  if (terse) return terse
  if (verb.stem === '않' && phrase.ending === 'order') return whole('않도록 할 것')
  if (verb.sort === 'actions' && style === 'task') return joined(writeNouns(before, true), `${phrase.noun}${verb.stem}기`)
  const ordered = phrase.ending === 'order' || /시[고구]요?$/.test(phrase.text) || (verb.sort === 'actions' && (style === 'order' || (style === 'notice' && !/[다더]$/.test(phrase.text))))
  return whole(ordered ? `${verb.bases.future[0]} 것` : stated)
}

const AFTER_NOUN: Record<string, string> = { when: '시', if: '시', before: '전', after: '후', during: '중' }

function link(phrase: Phrase, before: Word[], style: Style): string {
  const { verb, past } = phrase.readings[0]!
  const relation = phrase.sense ?? phrase.ending ?? ''
  const denied = /^[안못]$/.test(before.at(-1)?.text ?? '')
  const named = !denied && !past && AFTER_NOUN[relation] && (phrase.known || phrase.sense) && (verbalNoun(phrase, before, ['actions']) ?? (isLight(phrase, before, 'order') && { noun: '', before }))
  if (named) return joined(writeNouns(named.before, true), named.noun, AFTER_NOUN[relation] ?? '')

  const { bases } = verb
  const stem = past ? bases.past[0] : verb.stem
  const open = past ? `${stem}으` : bases.open[0]
  const standard: Record<string, string | false> = {
    and: `${stem}고`,
    so: !/(?:다가?|[는만])$/.test(phrase.text) ? `${bases.infinitive[0]}서` : phrase.text.slice(phrase.noun.length).replace(/다가$/, '다'),
    if: !phrase.text.endsWith('수록') && `${open}면`,
    because: style === 'cause' ? `${bases.infinitive[0]}서` : `${open}므로`,
    during: `${stem}다`,
    while: `${open}면서`,
    but: phrase.text.endsWith('지만') ? `${open}나` : style === 'cause' && !past && verb.sort !== 'qualities' ? `${bases.future[0]} 때` : `${open}며`,
  }
  const form = standard[relation]
  const written = form ? phrase.noun + form : phrase.text.replace(/ (?:때는|때에는?|땐)$/, ' 때').replace(/ 다음에?$/, ' 후').replace(/다꼬$/, '다고').replace(/구로$/, '게')
  return joined(writeNouns(before, false), written)
}

/**
 * In 난간 밟고 올라서지 마세요 the "don't" covers 밟고 too, and in 장갑 끼고 잡으면 so does the "if".
 * Such a verb is no order of its own.
 */
export function leansOnNext(words: Pick<Phrase, 'text' | 'mark' | 'tag'>[], index: number): boolean {
  const word = words[index]
  if (!word || !/-(?:and|or|so|while|during)$/.test(word.tag) || /(?:시[고구]|말[고구]|[요예유])$/.test(word.text) || /[.?]/.test(word.mark)) return false
  for (const [offset, next] of words.slice(index + 1, index + 9).entries()) {
    if (/-(?:not|if|during)$/.test(next.tag) || /^(?:금지|엄금|금물|안$|못$)/.test(next.text)) return true
    if (/-(?:and|or|so|while)$/.test(next.tag)) return leansOnNext(words.slice(0, index + 16), index + 1 + offset)
    if (next.mark || /-(?:order|statement)$/.test(next.tag)) return false
  }
  return false
}

function endsClause(phrases: Phrase[], index: number, style: Style): boolean {
  const { ending, sense, mark, text } = phrases[index]!
  const next = phrases[index + 1]
  if (!next || sense === 'prohibited' || /[.?]/.test(mark)) return true
  if (sense) return false
  if (ending === 'order' || ending === 'statement') return text.length > 2 || mark !== ''
  if (ending === 'bare') return mark !== ''
  if (ending === 'but') return style !== 'cause' && !text.endsWith('지만')
  if (ending !== 'and') return false
  if (/(?:[요예유잉]|시[고구])$/.test(text)) return true
  // 들고 다니다 and 잡고 있다 are one action.
  const manner = !mark && verbStem(next) !== '' && !/^(?:done|doing|future|noun)$/.test(next.ending ?? '')
  const forbidden = phrases.slice(index + 1).find((later) => later.sense === 'prohibited' || /[.?]/.test(later.mark))?.sense === 'prohibited'
  return style !== 'cause' && !manner && !forbidden && !leansOnNext(phrases, index)
}

function writeCopula({ noun, ending }: Phrase, before: Word[], last: boolean): string {
  const links: Record<string, string> = { because: '이므로', if: '이면' }
  const suffix = last ? undefined : links[ending ?? '']
  return joined(writeNouns(before, false), noun + (suffix ?? ','))
}

/** Writes phrases in a form's style. `close` words the last one in place of the usual ending. */
export function compose(phrases: Phrase[], style: Style, close?: (last: Phrase, before: Word[]) => string): string {
  const parts: string[] = []
  let before: Word[] = []
  phrases.forEach((phrase, index) => {
    const last = index === phrases.length - 1
    if (last && close) parts.push(close(phrase, before))
    else if (!phrase.ending) return void before.push(phrase)
    else if (phrase.readings.length === 0) parts.push(writeCopula(phrase, before, last))
    else if (/^말[고구]/.test(phrase.text) && before.length > 0) {
      parts.push(writeNouns(before, true), last || phrase.mark ? '금지,' : phrase.text.endsWith('는') ? '외에는' : '대신')
    } else if (endsClause(phrases, index, style)) parts.push(`${finish(phrase, before, style)},`)
    else parts.push(link(phrase, before, style))
    before = []
  })
  return joined(...parts, writeNouns(before, false)).replace(/,+$/, '')
}

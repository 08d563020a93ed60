import { once, readLists } from '../dataFiles'
import { splitWords, textOf } from '../token'
import type { Ending } from './endings'
import { koreanWords, verbStem, type Word } from './words'

/** A word, or a verb together with the words that only inflect it: 잡아 주셔야 돼요. */
export interface Phrase extends Word {
  sense?: 'prohibited' | 'when' | 'before' | 'after'
}

export const ORDINAL =
  /^(?:(하나|둘|셋|넷|다섯|여섯)(?=,)|(첫|둘|셋|넷|다섯|여섯) ?째|(첫|\d) ?번째|(\d)번(?=[은이,]| 대책| 위험))(?:[는은가이로도]|로는)?(?: (?:위험|대책)(?: ?요인)?[은이]?)?(?:,? |,?$)/

const fillers = once(() => {
  const lists = readLists('fillers/ko.txt')
  const anyOf = (list: string): string =>
    (lists.get(list) ?? []).sort((a, b) => b.length - a.length).join('|')
  return {
    // 그 is a filler, except where it points: 그 위에서, 그 전에.
    anywhere: new RegExp(
      `(?<=^| )(?!그거 없|그 (?:위|밑|아래|안|옆|앞|뒤|전|사이|이상|외))(?:${anyOf('anywhere')})(?:,? |,?$|(?=[.?]))`,
      'g'
    ),
    opening: new RegExp(`^(?!다음 [주달날])(?:${anyOf('opening')})[,.]?(?: |$)`),
  }
})

function withoutFillers(text: string): string {
  const { anywhere, opening } = fillers()
  const shorter = text
    .replace(/^.{0,20}?(?:빼먹었|깜빡했|말했|말씀드렸|말하|말씀드리)(?:는데|지만),? /, '')
    .replace(/^(?:작업|\d(?:개|가지)(?:요|예요|입니다)?), /, '')
    .replace(opening, '')
    .replace(ORDINAL, '')
  if (shorter !== text) return withoutFillers(shorter)
  const plain = text.replace(anywhere, '')
  return plain === text ? textOf(splitWords(text)) : withoutFillers(plain)
}

interface Construction {
  after: Ending[]
  /** Matched against the dictionary forms of the next words, a noun with `+` and its particle. */
  words: RegExp
  sense?: Phrase['sense']
  /** It gives an order, even when it ends as a statement. */
  orders?: boolean
  only?: RegExp
}

const THING = '(?:거|것|건|게)\\+\\S*'

const CONSTRUCTIONS: Construction[] = [
  { after: ['not'], words: /^말다 /, sense: 'prohibited' },
  { after: ['if', 'so'], words: /^안\+ 되다 /, sense: 'prohibited', only: /(?:[면믄모]은?|서는)$/ },
  { after: ['doing'], words: new RegExp(`^${THING} (?:금지\\+|안\\+ 되다) `), sense: 'prohibited' },
  { after: ['doing'], words: new RegExp(`^${THING} (?:잊다|빼먹다) 말다 `), orders: true },
  { after: ['bare'], words: /^(?:주|놓|두|버리|드리|불|부르|가지)다 / },
  { after: ['bare'], words: /^보다 /, only: /.해$/ },
  { after: ['doing'], words: /^(?:걸\+로|것\+으로) (?:하다 |$)/, orders: true },
  { after: ['doing'], words: /^[거것]\+이다 / },
  { after: ['must'], words: /^[되하쓰]다 /, orders: true },
  { after: ['if'], words: /^[되좋]다 /, orders: true },
  { after: ['purpose', 'noun'], words: /^하다 /, orders: true, only: /(?:도록|기로)$/ },
  { after: ['noun'], words: /^바라다 /, orders: true },
  { after: ['quotedOrder'], words: /^(?:하|그러)다 /, orders: true },
  { after: ['quote'], words: /^(?:하|그러)다 / },
  { after: ['future'], words: /^것\+ $/, orders: true },
  { after: ['future'], words: /^(?:거|것|예정)\+이다 / },
  { after: ['future'], words: /^(?:때|경우|적)\+(?:에?는?|엔) /, sense: 'when' },
  { after: ['noun'], words: /^전\+에? /, sense: 'before' },
  { after: ['done'], words: /^(?:다음|후|뒤)\+에? /, sense: 'after' },
  { after: ['and'], words: /^나다 (?:(?:다음|후|뒤)\+에? )?/, sense: 'after' },
]

const keyOf = (word: Word): string =>
  verbStem(word)
    ? `${verbStem(word)}다`
    : `${word.noun}+${word.ending && word.noun !== '금지' ? '이다' : word.particle}`

function absorbed(phrase: Phrase, next: Word[], denied: boolean): [Phrase, number] | undefined {
  const { ending } = phrase
  if (
    !ending ||
    phrase.readings.length === 0 ||
    phrase.mark ||
    (phrase.sense && !/^(?:quotedOrder|must|purpose|bare|future|noun)$/.test(ending)) ||
    !next[0]
  )
    return undefined
  const [compound] =
    ending === 'bare' && !phrase.sense && verbStem(next[0])
      ? koreanWords(phrase.text + next[0].text + next[0].mark)
      : []
  if (compound?.known && verbStem(compound).length > phrase.text.length) return [compound, 1]

  const keys = next.map((word) => `${keyOf(word)} `).join('')
  for (const { after, words, sense, orders, only } of CONSTRUCTIONS) {
    const match = after.includes(ending) && only?.test(phrase.text) !== false && words.exec(keys)
    if (!match) continue
    // 안 쓰면 안 돼요 is a double negative, and stays as it was said.
    if (sense === 'prohibited' && (denied || /^(?:않|없|못하|아니)$/.test(verbStem(phrase))))
      continue
    const taken = next.slice(0, match[0].split(' ').length - 1)
    const last = taken.at(-1) ?? phrase
    const readings = phrase.readings.map((reading) => ({
      ...reading,
      past: !orders && (reading.past || (last.readings[0]?.past ?? false)),
    }))
    const ordered = orders && /^(?:statement|bare|)$/.test(last.ending ?? '')
    const text = [phrase, ...taken].map((word) => word.text).join(' ')
    return [
      {
        ...phrase,
        text,
        readings,
        sense: sense ?? phrase.sense,
        mark: last.mark,
        ending: ordered ? 'order' : (last.ending ?? ending),
      },
      taken.length,
    ]
  }
  return undefined
}

/** A short remark before the first comma or after the last, such as 들었죠 or 하나 빼먹었다. */
function isAside(words: Word[]): boolean {
  const last = words.at(-1)
  const remark =
    last?.readings[0]?.past || last?.ending === 'question' || !words.some(({ content }) => content)
  if (words.length <= 2 && /님들?$/.test(last?.text ?? '')) return true
  return (
    remark &&
    words.length <= 3 &&
    !words.some(({ category, text }) => category || /^[안못]$|않|없|^[마말맙]|\d/.test(text))
  )
}

function withoutAsides(words: Word[]): Word[] {
  const first = words.findIndex(({ mark }) => mark) + 1
  const last = words.slice(0, -1).findLastIndex(({ mark }) => mark) + 1
  if (last === 0) return words
  if (isAside(words.slice(0, first))) return withoutAsides(words.slice(first))
  return isAside(words.slice(last)) ? words.slice(0, last) : words
}

/** Speech as phrases, without its fillers and stammered words. */
export function phrasesOf(text: string): Phrase[] {
  const words = koreanWords(
    withoutFillers(textOf(withoutAsides(koreanWords(withoutFillers(text)))))
  ).filter((word, index, all) => word.text !== all[index + 1]?.text)
  const phrases: Phrase[] = []
  for (let index = 0; index < words.length; index++) {
    let phrase: Phrase = words[index]!
    const denied = /^[안못]$/.test(phrases.at(-1)?.text ?? '')
    for (
      let step;
      (step = absorbed(phrase, words.slice(index + 1, index + 4), denied));
      index += step[1]
    )
      phrase = step[0]
    phrases.push(phrase)
  }
  return phrases
}

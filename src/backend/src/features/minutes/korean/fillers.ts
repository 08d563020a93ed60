import { cuesIn } from '../cues'
import { once, readLists } from '../dataFiles'
import { splitWords, textOf } from '../token'
import { koreanWords, type Word } from './words'

export const ORDINAL =
  /^(?:(하나|둘|셋|넷|다섯|여섯)(?=,)|(첫|둘|셋|넷|다섯|여섯) ?째|(첫|\d) ?번째|(\d)번(?=[은이,]| 대책| 위험))(?:[는은가이로도]|로는)?(?: (?:위험|대책)(?: ?요인)?[은이]?)?(?:,? |,?$)/

const COUNT = '(?:하나|\\d(?:개|가지|건))만?'
const IS = '(?:입니[다더]|이에요|예요|이?요|이?고요|인데요?| 있\\S+?| 드\\S+?| 할게요| 하겠습니다)'

/** Words that look like fillers and are none: 그 위에서, 오늘 안에, 한 번 더. */
const MEANT =
  '그거 없|그 (?:위|밑|아래|안|옆|앞|뒤|전|사이|이상|외|자리|다음|새)|오늘 (?:안|중)|한번 더|그대로 (?:[두둬둘둡놔있]|유지|보존)|지 (?:얼마|\\d)'

const patterns = once(() => {
  const lists = readLists('fillers/ko.txt')
  const anyOf = (list: string): string =>
    `(?:${(lists.get(list) ?? []).sort((a, b) => b.length - a.length).join('|')})`
  return {
    openings: [
      /^.{0,20}?(?:빼먹었|깜빡했|말했|말씀드렸|말하|말씀드리)(?:는데|지만),? /,
      /^.{0,12}?(?:뭐|왜|뭘|무슨|어떻게).{0,8}?냐 ?(?:하)?[면믄모]요?,? /,
      /^(?:제일|가장|젤|더) (?:큰|위험한|무서운|중요한|걱정되는|걱정인|조심할|많은|흔한) (?:건|게|것은|것이|거는|위험은|사고[가는]),? /,
      new RegExp(
        `^${anyOf('headings')}(?:[은는]요?,?|으?로,|(?:부터| 먼저)? (?:드리|말씀드리|하)자?면,?|(?:부터| ${COUNT})?${IS}?[,.]) `
      ),
      new RegExp(`^(?:크게 )?\\d(?:개|가지)${IS}?, `),
      new RegExp(`^(?!다음 [주달날]|네 (?:면|귀퉁이|모서리|방향))${anyOf('opening')}[,.]?(?: |$)`),
      ORDINAL,
    ],
    anywhere: new RegExp(
      `(?<=^| )(?:${anyOf('sounds')}(?: 하고)? (?![하해했할한합]|소리)|(?!${MEANT})${anyOf('anywhere')}(?:,? |,?$|(?=[.?])))`,
      'g'
    ),
  }
})

/** "See that tank?" only points at the thing that the next words are about. */
const POINTING =
  /(?<!(?:^| )(?:[안못수데]|수[도가])|[고어아여려져혀워]) (?:보이|있|알|아)시?(?:죠|지요?|제요?|쥬|지예|잖아요?|잖소|잖여)[,?](?= )/g

function withoutFillers(text: string): string {
  const { openings, anywhere } = patterns()
  const shorter = openings.reduce((rest, opening) => rest.replace(opening, ''), text)
  if (shorter !== text) return withoutFillers(shorter)
  const plain = text.replace(anywhere, '').replace(POINTING, ',')
  return plain === text ? textOf(splitWords(text)) : withoutFillers(plain)
}

/** A short remark before the first comma or after the last, such as 들었죠 or 하나 빼먹었다. */
function isAside(words: Word[]): boolean {
  const last = words.at(-1)
  const [reading] = last?.readings ?? []
  if (words.length <= 2 && /(?:님들?|^씨)$/.test(last?.text ?? '')) return true
  const judges =
    last?.ending === 'statement' &&
    reading?.verb.sort === 'qualities' &&
    reading.verb.stem !== '있' &&
    !cuesIn(words, 'ko').some(({ name }) => /^(?:accident|source)/.test(name))
  const remark =
    reading?.past || last?.ending === 'question' || !words.some(({ content }) => content)
  return (
    words.length <= (judges ? 4 : remark ? 3 : 0) &&
    !words.some(
      ({ category, text }) => category || /^[안못]$|않|없|^아[니닙]|^[마말맙]|\d/.test(text)
    )
  )
}

function withoutAsides(words: Word[]): Word[] {
  const first = words.findIndex(({ mark }) => mark) + 1
  const last = words.slice(0, -1).findLastIndex(({ mark }) => mark) + 1
  if (last === 0) return words
  if (isAside(words.slice(0, first))) return withoutAsides(words.slice(first))
  return isAside(words.slice(last)) ? words.slice(0, last) : words
}

/** The words of a speech, without its fillers, asides and stammers. */
export function meantWords(text: string): Word[] {
  const meant = withoutFillers(textOf(withoutAsides(koreanWords(withoutFillers(text)))))
  return koreanWords(meant).filter((word, index, all) => word.text !== all[index + 1]?.text)
}

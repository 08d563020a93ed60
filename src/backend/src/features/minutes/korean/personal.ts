import { isSiteTerm, type People } from '../people'
import { textOf, type Token } from '../token'
import { SURNAME, TITLE } from './people'
import { koreanWords } from './words'

const PARTICLE = '(?:[은는이가도의]|께서[는도]?|한테[는도]?|에게|이?랑|하고)?'
const KIN =
  '(?:형님|행님|성님|누님|언니|오빠|이모님?|삼촌|아재|아저씨|아주머니|아줌마|아줌니|아지매|아짐|할매|여사님?|아버님|어머님|사모님|어르신|막내)'
/** These follow a name, and the rest are a name by themselves. */
const HONORIFIC = new RegExp(`^(?:(?:씨|님|형|쌤|${KIN})${PARTICLE}|[성군][은이도])$`)
const TITLED = new RegExp(`^(?:${TITLE}|사원|사장)님?${PARTICLE}$`)
const WHOLE_NAME = new RegExp(
  `^(?!.*(?:[날솜글불피비엔]|에이치)씨)([가-힣]{1,3}(?=씨)|${SURNAME}(?=${TITLE})|${KIN})(?:씨|${TITLE}님?)?${PARTICLE}$`
)
const FULL_NAME = new RegExp(`^${SURNAME}(?:[가-힣]{2})?$`)

const GIVEN =
  '[경광구국규근기길남대덕도동두란만명미민배범병복봉상석선섭성수숙순승식연열영옥완용우욱원윤은익인일자재정제종주준중지진찬창철춘칠태택판필학한해혁현형혜호홍환훈희]{2}'
/** 재석이가, where 덕수는 could as well be a thing. */
const FAMILIAR = new RegExp(`^(${GIVEN})이(?:[는가도]|한테|랑)$`)
const MAY_BE_GIVEN = new RegExp(`^${GIVEN}[은는도아야]$`)

/** The name that ends with this word. 씨 is also the letter C. */
function nameAt(tokens: Token[], index: number): string | undefined {
  const [before, word, next] = [tokens[index - 1], tokens[index]!, tokens[index + 1]]
  const given = before && !before.mark && before.text.length <= 5 ? before : undefined
  if (/^[씨형]$/.test(word.text) && /^(?:구역|동|라인|형강|클램프|사다리)/.test(next?.text ?? ''))
    return undefined
  if (given && HONORIFIC.test(word.text)) return given.text
  const surname =
    given && FULL_NAME.test(given.text) && (given.text.length === 1 || !given.category)
  if (surname && (given.text.length === 1 || given.tag.startsWith('+')) && TITLED.test(word.text))
    return given.text
  return word.category ? undefined : (WHOLE_NAME.exec(word.text) ?? FAMILIAR.exec(word.text))?.[1]
}

const nameIn = (tokens: Token[]): string | undefined =>
  tokens.map((_, index) => nameAt(tokens, index)).find(Boolean)

/** 동수는 and 덕팔이가: a clause that opens with a short word that is no known noun, as its subject. */
function opensWithName(tokens: Token[]): boolean {
  const [first] = koreanWords(textOf(tokens.slice(0, 3))).filter(
    ({ content, category }) => content && category !== 'time'
  )
  return (
    first !== undefined &&
    !/체질|[다라]며|다면서/.test(textOf(tokens)) &&
    !first.known &&
    /^[가-힣]{2}(?:이?[는가도]|[은이아야])$/.test(first.text) &&
    !/^[그이저여거우]|째/.test(first.text)
  )
}

const SOMEONE = new RegExp(
  `^(?:[저나너니][는도]?|[제내니네]가|내[는도]|자네[는가도]?|(?:${TITLE}|사장)님?[은는도]|(?:${TITLE}|사장)님이?|신입[은이도])$`
)

const speaksOfOne = (tokens: Token[]): boolean =>
  nameIn(tokens) !== undefined ||
  tokens.some(
    ({ text, category }) => SOMEONE.test(text) || (!category && MAY_BE_GIVEN.test(text))
  ) ||
  /(?:^| )(?:(?:한|새로 오신|새로 온) (?:분|친구)[은는이가]|1명[은이]) /.test(textOf(tokens)) ||
  opensWithName(tokens)

/** The word gives a reason, or reports how things are. */
const tellsState = ({ tag, text }: Token): boolean =>
  /^past-|-(?:because|but)$|^(?:events|qualities)-so$|^qualities-(?:statement|bare|and)$/.test(
    tag
  ) || /^(?:때문|땜|탓)|.(?:대요|답니다|다며|다니[까께]|다면서요?|라서|이라|라며)$/.test(text)

const isStrange = ({ tag, content, category, text }: Token): boolean =>
  (content || tag === '+에') &&
  /^(?:\+|is-)/.test(tag) &&
  !/\d/.test(text) &&
  /^(?:body|accident|)$/.test(category ?? '')

const EXCUSED =
  /금지|제외|배제|열외|빼[겠고서줘드 ]|뺍|빠[지져집]|쉬[어고게세라]|[쉽쉰][니다대]|(?:^| )못 |지 [마말]|면 안 [되돼됩된]/

function isDescribed(tokens: Token[]): boolean {
  return tokens.some(({ text, mark }, index) => {
    const named = nameAt(tokens, index) !== undefined
    if (!named && !/^(?:[저나][는도]|1명[은이])$/.test(text)) return false
    if (mark || /(?:한테.?|에게|랑|하고)$/.test(text)) return false
    const rest = tokens.slice(index + 1, index + 14)
    if (named && /[은는]$/.test(text) && EXCUSED.test(textOf(rest))) return true

    const open = ({ tag }: Token): boolean => /-(?:order|if|during)$/.test(tag)
    const end = rest.findIndex(
      (word, place) =>
        tellsState(word) ||
        open(word) ||
        (place < 3 && isStrange(word) && /..[로라]$/.test(word.text))
    )
    const said = rest.slice(0, Math.min(8, end + 1))
    const odd = (word: Token): boolean =>
      named ? word.content && word.category !== 'time' : isStrange(word)
    return said.some(odd) && !said.some(isSiteTerm) && !open(said.at(-1)!)
  })
}

function ownsBody(tokens: Token[], index: number): boolean {
  const { tag } = tokens[index]!
  const verb = tokens
    .slice(index + 1, index + 6)
    .find((word) => tellsState(word) || word.tag.includes('-'))
  if (nameIn(tokens))
    return (
      !tag.endsWith('로') &&
      !(verb?.tag.startsWith('actions') && tokens.at(-1)?.tag.endsWith('-order'))
    )
  return /^\+[이가은는도에]?$/.test(tag) && verb !== undefined && tellsState(verb)
}

function foresees(tokens: Token[]): boolean {
  const first = tokens.find(
    (token) => tellsState(token) || /-(?:if|during|future)$|^events-doing/.test(token.tag)
  )
  return (
    first !== undefined &&
    !tellsState(first) &&
    !tokens.some(({ tag }) => /^past-|^events-done$/.test(tag)) &&
    !/(?:입은|먹은|받은|한) 데/.test(textOf(tokens)) &&
    !(nameIn(tokens) && tokens.some(({ tag }) => /^(?:events|qualities)-so$/.test(tag)))
  )
}

function arranges(tokens: Token[]): boolean {
  const text = textOf(tokens)
  return (
    /^(?:[네예아어],? )?(?:그럼|그러면|그라[모믄면]|그래도|그러시면|그러니까|그래서|당분간|대신)[ ,]/.test(
      text
    ) &&
    !/다들|모두|전원|여러분|우리|작업은/.test(text) &&
    tokens.some(({ tag }) => /-(?:order|not)$|^\+.*만$/.test(tag))
  )
}

export const koreanPeople: People = {
  nameIn,
  speaksOfOne,
  isDescribed,
  ownsBody,
  isMedical: ({ tag, stems, text }) =>
    /^(?:정신|[안치]|\S*[내외]|피부|비뇨기)과|^(?:[간장속열]이|[배피]가)$/.test(text) ||
    (/^(?:\+|is-)/.test(tag) &&
      /..[염병암]$|(?<!면허|신분|허가|확인|방문|주차|[검인보])증$|(?:증후군|장애|시술|경색|결절|마비|출혈|궤양)$/.test(
        stems.join('')
      )),
  isTitle: (tokens, index) => TITLED.test(tokens[index]?.text ?? ''),
  foresees,
  leadsOn: (tokens) =>
    /(?:다니[까께]|때문에|땜에|라서|이라)$/.test(tokens.at(-1)?.text ?? '') ||
    /-(?:because|so|but)$/.test(tokens.at(-1)?.tag ?? ''),
  arranges,
  everyone:
    /(?:[는은신한픈운인될던찬] |환)(?:분|사람|자|인원|근로자|작업자)들?[은는] |누구[나든]|혈압 측정|접종|예방|교육|증상|는 법/,
  causes:
    /걸[릴려립린]|걸리[니는]|생[길겨깁긴]|생기[니는]|옮[을아습는]|이어[질집져]|오는 [거것]|옵니|온다|와요|올 수|위험|유발/,
  asksAfter:
    /어때|어떠|어떻[소노습]|어뗘|나았|[왜와] (?:그[래러리]|저[래노])|그렇[나소](?![가-힣])|괜찮(?:으세요|습니[까꺼]|은가|나|아요\?)/,
}

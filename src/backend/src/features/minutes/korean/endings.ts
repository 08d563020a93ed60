/** The forms of a verb that endings attach to, shown here for 잡다 and 걸다. */
export type Base =
  | 'stem' // 잡, 걸
  | 'open' // 잡으, 걸
  | 'short' // 잡으, 거
  | 'present' // 잡, 거
  | 'infinitive' // 잡아, 걸어
  | 'past' // 잡았, 걸었
  | 'done' // 잡은, 건
  | 'future' // 잡을, 걸
  | 'noun' // 잡음, 걺
  | 'formal' // 잡습, 겁
  | 'plain' // 잡는, 건

/** What an ending does, whatever the dialect or the level of politeness. */
export type Ending =
  | 'order'
  | 'statement'
  | 'question'
  | 'bare' // 잡아: an order, a statement, or a link to the next verb
  | 'and'
  | 'or'
  | 'so'
  | 'because'
  | 'if'
  | 'although'
  | 'but'
  | 'during'
  | 'while'
  | 'not'
  | 'must'
  | 'purpose'
  | 'quote'
  | 'quotedOrder'
  | 'doing'
  | 'done'
  | 'future'
  | 'noun'

/** `-` stands for no ending at all. */
const ENDINGS: Record<Base, Partial<Record<Ending, string>>> = {
  stem: {
    order: '자 자고 자구 소 우',
    statement:
      '요 여 죠 쥬 제 지요 지유 지예 지라 잖아 잖여 잖어 거든 더라 더라고 대 대요 답니다 단다 심더 다요 데이 데예 잖소 니더 당께 드만 더만',
    question: '냐 니 나요 던가',
    and: '고 구 고는 고서 며',
    or: '거나 든지 든가 든',
    but: '지만 던데 던디 더니',
    although: '더라도',
    during: '다가 다 다가는 다간',
    not: '지 지는 지도 진 지를',
    purpose: '게 도록 구로 게끔',
    quote: '다고 다꼬 다는 다니까 다니께',
    done: '던',
    noun: '기 기가 기는 기도 기로 기만 기를 기에 기부터 기까지 기요 기입니다',
    if: '다면',
  },
  open: {
    if: '면 믄 면은',
    while: '면서 며 믄서',
    purpose: '려고 러 려면 려다 려다가',
    because: '므로',
    quotedOrder: '라고 라꼬 라 라는 라니까',
    order: '랍니다 래요 란다 랍니더 래 래이',
  },
  short: {
    order: '세요 세유 셔유 십시오 십쇼 이소 소 쇼 시오 시죠 셔요 씨요 시우 우 입시더 입시다',
    because: '니까 니께 니깐 니까네 니',
    if: '모',
  },
  present: {
    doing: '는',
    but: '는데 는디',
    statement: '네 는구나 는겨',
    question: '느냐 나 노 는지 는가 는교',
  },
  infinitive: {
    bare: '-',
    statement: '요 유 예 잉',
    order: '라 라이 래이',
    so: '서 가 가지고 갖고 서는 다 다가 서만',
    although: '도 서도',
    must: '야 야지 야죠 야제 야쥬 야만',
  },
  past: {},
  done: { done: '-', but: '데 디', because: '께', question: '지 가요' },
  future: {
    future: '-',
    order: '게요 게 께요 게유 게예 라요 랍니다',
    question: '까 까요 지 지도 래요',
    purpose: '라고 라믄 라면',
    if: '수록',
  },
  noun: { noun: '-', while: '서', statement: '다' },
  formal: { statement: '니다 니더 니데이 디다', order: '시다 시더 시데이', question: '니까 니꺼' },
  plain: {
    statement: '다 대요 답니다 단다 데이 대유 답니더 다네 당께 다이 다카이 다요',
    quote: '다고 다꼬 다는 다니까 다니께',
    if: '다면',
  },
}

const TABLE = new Map(
  Object.entries(ENDINGS).flatMap(([base, endings]) =>
    Object.entries(endings).flatMap(([ending, forms]) =>
      forms.split(' ').map((form) => [base + form.replace('-', ''), ending as Ending] as const)
    )
  )
)

export function endingOf(base: Base, rest: string): Ending | undefined {
  return TABLE.get(base + rest) ?? TABLE.get(base + rest.replace(/(?<=.)(?:요잉|요|예|유|잉)$/, ''))
}

const COPULA_ENDINGS: Partial<Record<Ending, string>> = {
  statement:
    '입니다 입니더 입니데이 이에요 예요 에요 이다 다 이야 야 이여 여 이유 유 이요 요 이죠 죠 이지 이제 이쥬 이거든 거든 이거든요 거든요 이잖아 잖아 이잖아요 잖아요 이랍니다 랍니다 이래요 래요 이란다 란다 이네요 네요 이네 이라예 라예 예 이데이 이어라 여라',
  and: '이며 이고 이고요 고요 고 이구요 구요',
  because: '이니까 니까 이니께 니께 이라 라 이라서 라서 이니까요 니까요 인께 잉께 이므로 이어서',
  but: '인데 인데요 인디 이지만',
  if: '이면 이라면 라면',
}

/** The endings of 이다, which follow a noun. */
export const COPULAS = new Map(
  Object.entries(COPULA_ENDINGS).flatMap(([ending, forms]) =>
    forms.split(' ').map((form) => [form, ending as Ending] as const)
  )
)

const CASES =
  '- 에 에서 에게 한테 께 로 으로 까지 부터 에서부터 마다 하고 허고 까정 와 과 랑 이랑 보다 처럼 대로 씩 에다 에다가 끼리 쯤'
const FOCUS = '- 은 는 도 만 나 이나 라도 이라도'

/** Every run of particles that can follow a noun, the empty one too. */
export const PARTICLES = new Set([
  ...'이 가 을 를 의 엔 에선 들 들은 들이 들도 들한테'.split(' '),
  ...CASES.split(' ').flatMap((first) =>
    FOCUS.split(' ').map((second) => (first + second).replaceAll('-', ''))
  ),
])

import type { MinutesDraft } from '@musarok/domain/minutes/draft'
import fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import { sentencesOf } from '../sentences'
import { builtInWriter } from './builtInWriter'

beforeAll(() => builtInWriter.prepare(), 300_000)

const write = (text: string, language: 'ko' | 'en' = 'ko', type: 'tbm' | 'training' = 'tbm') =>
  builtInWriter.write({ type, language, sentences: sentencesOf(text, language) })
const texts = (lines: { text: string }[]) => lines.map(({ text }) => text)
const cellsOf = ({ lines, hazards }: MinutesDraft) =>
  [
    ...texts(Object.values(lines).flat()),
    ...hazards.flatMap((row) => [row.hazard, row.countermeasure]),
  ].join('\n')

const KOREAN = [
  '자 다 모이셨죠.',
  '박 씨는 당뇨약 드셨어요?',
  '오늘은 오 층 외부 아시바 설치합니다.',
  '발판 깔다가 떨어질 수 있으니까 안전대 꼭 거세요.',
  '오늘 용접은 없으니까 화재 걱정은 없고요.',
  '파이프 나르다가 허리 다칠 수 있습니다.',
  '이수증은 금요일까지 사무실에 내세요.',
  '어제 야구 보셨어요?',
]

test('a Korean meeting becomes a form whose lines name their sentences', async () => {
  expect(await write(KOREAN.join(' '))).toMatchObject({
    lines: {
      workSummary: [{ text: '5층 외부 비계 설치', sentences: [2], doubtful: false }],
      instructions: [{ text: '이수증은 금요일까지 사무실에 제출', sentences: [6] }],
      topic: [],
      instructor: [],
    },
    hazards: [
      {
        hazard: '발판 설치 중 추락 위험',
        countermeasure: '안전대 체결',
        kind: 'fall',
        sentences: [3],
      },
      {
        hazard: '파이프 운반 중 허리 부상 위험',
        countermeasure: '',
        kind: 'strain',
        sentences: [5],
      },
    ],
  })
})

test('without punctuation, the hazards are found and health still stays out', async () => {
  const draft = await write(KOREAN.join(' ').replace(/[.?]/g, ''))
  expect(draft.hazards.map(({ kind }) => kind)).toEqual(['fall', 'strain'])
  expect(cellsOf(draft)).not.toMatch(/당뇨|화재|야구/)
})

test('hazards that are listed first get their countermeasures later, in any order', async () => {
  const { lines, hazards } = await write(
    `Morning all. My name is Ada Byron and I'm your trainer. Today's topic is loading bay safety.
    There are two hazards. First, getting hit by a reversing forklift. Second, cutting your hand on the strapping.
    For the strapping, wear your gloves. Forklifts, stay on walkway two, no, sorry, walkway three. Thanks, everyone.`,
    'en',
    'training'
  )
  expect(texts([...lines.topic, ...lines.instructor])).toEqual(['Loading bay safety', 'Ada Byron'])
  expect(hazards).toMatchObject([
    { kind: 'collision', countermeasure: 'Forklifts, stay on walkway 3', doubtful: true },
    { kind: 'cut', countermeasure: 'Wear gloves' },
  ])
})

test('a line that rests on a badly heard sentence is marked', async () => {
  const sentences = KOREAN.map((text, index) => ({ text, doubtful: index === 2 }))
  const { lines } = await builtInWriter.write({ type: 'tbm', language: 'ko', sentences })
  expect(lines.workSummary).toMatchObject([{ doubtful: true }])
})

test.each(['', '주식이 또 떨어졌네. 마누라가 폭발했어. 점심 뭐 먹을까?'])(
  'no meeting gives an empty form: "%s"',
  async (text) => {
    expect(cellsOf(await write(text))).toBe('')
  }
)

const ENGLISH = [
  'Morning, all.',
  "Today we're stripping the scaffold on the east side.",
  'You could fall off the top lift, so clip on.',
  'A dropped fitting could hit someone below.',
  'Tape off the ground first.',
  'Hand your timesheets in by Friday.',
]

/** Who, what is the matter, and what is arranged. No list has some of these illnesses. */
const REMARKS = {
  ko: {
    meeting: KOREAN,
    people: ['탁 반장님은', '순자 씨는', '용칠이 형님은', '응우옌 씨가', '저는'],
    matters: [
      '고혈압이 있으니까',
      '허리 디스크 때문에 힘드니까',
      '난청이 있으니까',
      '모야모야가 있다니까',
      '쇼그렌 때문에',
      '늑막염이라',
      '무릎이 시원찮으니까',
      '새벽까지 소주를 마셨으니까',
      '발목을 접질려서',
    ],
    arrangements: ['사다리 타지 마세요.', '그라인더 작업은 빠집니다.', '창고 정리만 합니다.'],
    secrets:
      /탁 반장|순자|용칠|응우옌|혈압|디스크|난청|모야|쇼그렌|늑막|무릎|소주|발목|사다리|그라인더|창고/,
  },
  en: {
    meeting: ENGLISH,
    people: ['Tobias', 'Mark', 'Young Nkechi', 'He'],
    matters: [
      'has diabetes,',
      'has myasthenia,',
      'is on tacrolimus,',
      'had a colonoscopy yesterday,',
      'has done something to his knee,',
      'burned his hand at home,',
      'was on the whisky until two,',
    ],
    arrangements: [
      'so keep him off the ladder.',
      "so he mustn't use the grinder.",
      "poor man. He's sweeping the warehouse today.",
    ],
    secrets:
      /Tobias|Mark|Nkechi|diabet|myasth|tacro|colono|knee|burn|whisky|ladder|grinder|warehouse/,
  },
}

test.each(['ko', 'en'] as const)(
  "in %s, neither someone's health nor what is arranged for it reaches the form",
  async (language) => {
    const { meeting, people, matters, arrangements, secrets } = REMARKS[language]
    const remark = fc.tuple(
      ...[people, matters, arrangements].map((all) => fc.constantFrom(...all))
    )
    await fc.assert(
      fc.asyncProperty(
        remark,
        fc.nat(meeting.length),
        fc.boolean(),
        async (words, place, punctuated) => {
          const text = meeting.toSpliced(place, 0, words.join(' ')).join(' ')
          const draft = await write(punctuated ? text : text.replace(/[,.?]/g, ''), language)
          expect(cellsOf(draft)).not.toMatch(secrets)
          if (punctuated) expect(draft.hazards).toHaveLength(2)
        }
      ),
      { numRuns: 200 }
    )
  }
)

test('an idea that was turned down, and a slip with its reason, stay off the form', async () => {
  const draft = await write(
    '오늘은 남측, 아 아니지 거긴 끝났으니까 북측 외벽 도장합니다. 사다리에서 떨어질 수 있어요. 벽돌로 받치면 안 돼요? 벽돌은 소용없어요, 안전대 거세요.'
  )
  expect(cellsOf(draft)).toMatch(/북측[^]*안전대/)
  expect(cellsOf(draft)).not.toMatch(/남측|벽돌/)
})

test('a "don\'t" is not cut off from what it forbids', async () => {
  const korean = await write(
    '오늘은 천공 작업 합니다. 드릴에 손이 말려 들어갈 수 있어요. 면장갑 끼고 회전부 근처에서 드릴 잡지 마세요.'
  )
  expect(korean.hazards[0]?.countermeasure).toBe('면장갑 끼고 회전부 근처에서 드릴 잡지 말 것')
  const english = await write(
    "Today we're fixing lights. You could fall out of the basket. Don't stand on the rail and reach for the pipe.",
    'en'
  )
  expect(english.hazards[0]?.countermeasure).toBe('Do not stand on the rail and reach for the pipe')
})

test('an hour of talk keeps the hazards of its first, middle and last minutes', async () => {
  const talk = '어제 야구 보셨어요? 또 졌더라고요. 점심은 국수래요. 커피 한 잔 하실래요? '.repeat(
    150
  )
  const { hazards } = await write(
    [
      '오늘은 배관 교체합니다. 사다리에서 떨어질 수 있으니까 안전대 거세요.',
      '피복 벗겨진 전선 만지면 감전됩니다. 차단기 먼저 내리세요.',
      '용접 불티가 튀면 불이 날 수 있어요. 소화기 옆에 두세요.',
    ].join(` ${talk}`)
  )
  expect(hazards.map(({ kind, countermeasure }) => [kind, countermeasure.slice(0, 3)])).toEqual([
    ['fall', '안전대'],
    ['electric', '차단기'],
    ['fire', '소화기'],
  ])
})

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

test("nobody's illness reaches the form, wherever and however it is said", async () => {
  const remark = fc.tuple(
    fc.constantFrom('최 반장님은', '순자 씨는', '동수는', '저는'),
    fc.constantFrom('고혈압', '허리 디스크', '천식', '공황장애', '부정맥'),
    fc.constantFrom(
      '있으니까 사다리 타지 마세요.',
      '때문에 어지러워서 떨어질 위험이 있어요.',
      '진단서 금요일까지 제출하세요.',
      '검사 받으면 사무실에 보고하세요.'
    )
  )
  await fc.assert(
    fc.asyncProperty(
      remark,
      fc.nat(KOREAN.length),
      fc.boolean(),
      async (words, place, punctuated) => {
        const text = KOREAN.toSpliced(place, 0, words.join(' ')).join(' ')
        expect(cellsOf(await write(punctuated ? text : text.replace(/[.?]/g, '')))).not.toContain(
          words[1]
        )
      }
    )
  )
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

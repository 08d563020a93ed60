import { describe, expect, test } from 'vitest'
import { TOKENISERS } from './cues'
import { GRAMMARS } from './grammar'
import { healthPassages, tellsOfHealth } from './health'

const languageOf = (text: string) => (/[가-힣]/.test(text) ? 'ko' : 'en')
const read = (text: string) =>
  TOKENISERS[languageOf(text)](GRAMMARS[languageOf(text)].standard(text))

const PERSONAL = [
  '김 반장은 혈압이 높으니까 사다리 타지 마세요.',
  '영수는 당뇨약 챙기고.',
  '미숙 씨 허리 아프니까 들지 마세요.',
  '반장님은 어깨가 안 좋으니까 신호만 보세요.',
  '박 씨는 난청이 있어서 소음 들으면 위험해요.',
  '정호 씨 화상 입은 데 물 닿지 않게 하세요.',
  '오 주임은 길랭바레 때문에 현장에 못 나와요.',
  '이 과장님은 하시모토라 금방 지친대요.',
  '막내가 어제 손가락을 베었어요.',
  '신입은 무릎이 안 좋아서 계단 작업 뺍니다.',
  '동철이는 고관절이 시원찮으니까 운반은 빼 주세요.',
  '저는 렉사프로 때문에 좀 졸려요.',
  '나도 게실염이 있어.',
  '니 어제 소주 몇 병 마셨노?',
  '한 분은 체온이 높아서 귀가했습니다.',
  '허리는 좀 어때요?',
  '배 주임이 속이 뒤집혀서 늦는대요.',
  '영태는 간이 안 좋아서 도장 작업 빼세요.',
  '우리 상철이가 어깨를 삐끗해서 운반은 못 합니다.',
  '혜란 님은 이번 주 고소 작업에서 제외합니다.',
  '천식 있으니까 분진 마시면 안 돼요.',
  "Dave's got a bad back, so he stays on the ground.",
  'tom is on new medication.',
  'Ingeborg has sarcoid, so no dusty work.',
  "Raj's dermatitis is back.",
  "She's on methotrexate.",
  'He cut his thumb yesterday.',
  "Keep Olu off the ladder, it's his hip.",
  'My shoulder is no good today.',
  "I've got diverticulitis.",
  'The new lad is feeling queasy.',
  'Pavel, I can smell the vodka from here.',
  "How's that elbow?",
  'Rob gets spells, so he never works alone.',
  'Our apprentice broke his wrist.',
]

const FOR_EVERYONE = [
  '어지러운 분은 바로 말씀하세요.',
  '내일 전원 혈압 측정 있습니다.',
  '혼자 들면 허리 다칩니다.',
  '석면 가루 마시면 암 걸립니다.',
  '롤러에 소매가 감기는 사고가 많아요.',
  '제가 걱정되는 건 손가락 끼이는 거예요.',
  '신호는 만수 씨가 봅니다.',
  '김 씨는 자격증 있으니까 지게차 운전하세요.',
  '자재는 씨 구역에 적재합니다.',
  'If anyone feels dizzy, stop work.',
  'If anyone feels dizzy, tell my deputy.',
  'Breathing that dust can give you asthma.',
  'The roller can catch my sleeve and pull my arm in.',
  'The driver keeps his hands off the controls.',
  "Lamont's spotting for the trucks.",
  'Your trainer is Doctor Abara.',
]

describe.each([
  ['with', (text: string) => text],
  ['without', (text: string) => text.replace(/[,.?]/g, '')],
])('%s punctuation', (_, heard) => {
  const isWithheld = (text: string) => tellsOfHealth(read(heard(text)), languageOf(text))

  test("a person's illness, injury, treatment or drinking is withheld, known word or not", () => {
    expect(PERSONAL.filter((text) => !isWithheld(text))).toEqual([])
  })

  test('hazards, duties and rules for everyone are not', () => {
    expect(FOR_EVERYONE.filter(isWithheld)).toEqual([])
  })
})

test.each([
  [
    ['저 감기약 먹었어요.', '그럼 지게차는 타지 마세요.', '그럼 다들 안전모 쓰세요.'],
    [0, 1],
  ],
  [
    ['상호 씨는 지붕에 올라가지 마세요.', '혈압이 높게 나왔어요.', '신호는 만수 씨가 봅니다.'],
    [0, 1],
  ],
  [
    ['병수 씨 통풍은 어때요?', '그냥 그래요.', '병수 씨는 오늘 자재 정리만 하세요.'],
    [0, 2],
  ],
  [
    ['Anouk is pregnant.', 'She stays out of the spray booth.', 'Then we lay the tiles.'],
    [0, 1],
  ],
  [
    ["I'm a bit dizzy.", 'Then stay off the tower.', 'You could fall off the edge.'],
    [0, 1],
  ],
])('what is arranged for someone is withheld with its reason: %j', (sentences, withheld) => {
  const passages = sentences.map((text) => ({ tokens: read(text), closes: true }))
  expect([...healthPassages(passages, languageOf(sentences[0]!))].sort()).toEqual(withheld)
})

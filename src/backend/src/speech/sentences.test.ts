import { expect, test } from 'vitest'
import { sentencesFrom } from './sentences'

/** A word a second; each `_` is a second of pause. */
const words = (text: string, logProbability = -0.1) =>
  text
    .split(' ')
    .flatMap((word, start) =>
      word === '_' ? [] : [{ text: word, start, end: start + 1, logProbability }]
    )

test.each([
  ['ko', '높이는 2.5m입니다. 됐나요? 네!', ['높이는 2.5m입니다.', '됐나요?', '네!']],
  [
    'ko',
    '떨어집니다 안전대 거세요 알겠죠 _ 다음',
    ['떨어집니다.', '안전대 거세요.', '알겠죠.', '다음'],
  ],
  [
    'ko',
    '확인이 필요 _ 없으니까 _ 그냥요 가지 마세요',
    ['확인이 필요 없으니까 그냥요 가지 마세요.'],
  ],
  ['ko', '하나 둘 _ _ _ _ 오늘 작업은', ['하나 둘', '오늘 작업은']],
  ['ko', '수고하세요. 시청해주셔서 감사합니다. MBC 뉴스 김지경입니다. ...', ['수고하세요.']],
  ['en', 'Ask Mr. Lee. Thanks for watching!', ['Ask Mr. Lee.']],
  ['en', 'Thanks for watching the gate.', ['Thanks for watching the gate.']],
] as const)('in %s, splits "%s"', (language, text, expected) => {
  expect(sentencesFrom(words(text), language).map((sentence) => sentence.text)).toEqual(expected)
})

test('marks an unsure sentence, and drops a wild guess', () => {
  const heard = [-0.1, -0.8, -3].map((sureness) =>
    sentencesFrom(words('덮개 닫으세요.', sureness), 'ko')
  )
  expect(heard).toMatchObject([[{ doubtful: false, start: 0, end: 2 }], [{ doubtful: true }], []])
})

test('one unsure word marks its sentence, unless it is a filler', () => {
  const said = words('어 그쪽 덮개는 안 열어도 됩니다.')
  const unsureOf = (text: string) =>
    said.map((word) => (word.text === text ? { ...word, logProbability: -0.9 } : word))
  const marks = ['어', '덮개는', '안'].map(
    (text) => sentencesFrom(unsureOf(text), 'ko')[0].doubtful
  )
  expect(marks).toEqual([false, true, true])
})

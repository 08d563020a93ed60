import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { readLists } from './dataFiles'
import { GRAMMARS } from './grammar'

const { ko, en } = GRAMMARS

const KOREAN_DONTS = [
  '지 마세요',
  '지 마',
  '지 마라',
  '지 마요',
  '지 마십시오',
  '지 맙시다',
  '지 말자',
  '지 마이소',
  '지 마소',
  '지 마쇼',
  '지 말어유',
  '지 마시고',
  '지 마시고요',
  '지 말고',
  '지 말구',
  '지 말아 주세요',
  '지 말아야 돼요',
  '지 말랍니다',
  '지 말라 캅니더',
  '지 말 것',
  '지 마시기 바랍니다',
  '지 않습니다',
  '지 않도록 하세요',
  '지 않기',
  '지 못합니다',
  '지는 마세요',
  '지도 마',
  '지마세요',
  '지말고',
  '지않습니다',
  '기 금지',
  '기 없기',
]
const FORBIDS = /(?:금지|말 것|않음|않도록 할 것|않기|못함|없기|없음|안 됨)$/

describe('a Korean prohibition stays one', () => {
  const stems = readLists('verbs/ko.txt')
    .get('actions')!
    .map((entry) => entry.replace(/다(\(.*)?$/, ''))

  test.each(KOREAN_DONTS)('for every verb, with -%s', (ending) => {
    const lines = [...stems, '용접하', '깨작거리'].flatMap((stem) => {
      const said = `덮개는 절대 ${stem}${ending}.`
      return [ko.countermeasure, ko.instruction].map(
        (write) => `${said} → ${write(ko.standard(said))}`
      )
    })
    expect(lines.filter((line) => !FORBIDS.test(line))).toEqual([])
  })

  test.each([
    ['안전대 풀면 안 돼요.', '안전대 풀지 말 것'],
    ['안전대 풀면안됩니다', '안전대 풀지 말 것'],
    ['혼자 들어가서는 안 됩니다.', '혼자 출입 금지'],
    ['면장갑 끼는 거 금지입니다.', '면장갑 착용 금지'],
    ['면장갑은 안 낍니다.', '면장갑 착용 금지'],
    ['면장갑 말고 가죽장갑 끼세요.', '면장갑 대신 가죽장갑 착용'],
    ['손 대신 집게로 잡으세요.', '손 대신 집게로 잡을 것'],
    ['안전모 안 쓰면 안 돼요.', '안전모 안 쓰면 안 됨'],
    ['장갑 끼고 드릴 잡지 마세요.', '장갑 끼고 드릴 잡지 말 것'],
    ['덮개 제거하고 작업하면 안 돼요.', '덮개 제거하고 작업 금지'],
    ['덮개 제거하고 쓰는 사람은 퇴출입니다.', '덮개 제거하고 쓰는 사람은 퇴출'],
    ['밀지도 당기지도 마세요.', '밀거나 당기지 말 것'],
    ['기름이 배수로에 들어가면 안 됩니다.', '기름이 배수로에 들어가지 않도록 할 것'],
    ['문은 열지 말아 달래요.', '문은 열지 말 것'],
    ['장갑 끼고 하지 마세요.', '장갑 끼고 하지 말 것'],
  ])('%s', (said, line) => {
    expect(ko.countermeasure(ko.standard(said))).toBe(line)
  })

  test('when misheard words around it are mended', () => {
    const heard = [
      '낭간은 밟지 맙시다.',
      '벨브 열지 마세요.',
      '뱃수구에 버리면 안 돼요.',
      '검정기로 확인하고 만지지 마.',
    ]
    const mended = ko.repair(heard, ['난간'])
    expect(mended.slice(0, 3)).toEqual([
      '난간은 밟지 맙시다.',
      '밸브 열지 마세요.',
      '배수구에 버리면 안 돼요.',
    ])
    expect(mended[3]).toMatch(/만지지 마\.$/)
  })
})

test('a verb that may be unfinished is not turned into an order', () => {
  expect(ko.countermeasure('난간에 기대')).toBe('난간에 기댐')
  expect(ko.countermeasure('벽에 기대.')).toBe('벽에 기댈 것')
})

test('an English prohibition stays one, whatever is said around it', () => {
  const said = fc.tuple(
    fc.constantFrom(
      '',
      'And ',
      'So, lads, ',
      'Right, remember, ',
      'Whatever you do, ',
      'Number two, ',
      'For the ladder, ',
      'Please ',
      'No, '
    ),
    fc.constantFrom(
      "don't",
      'do not',
      'never',
      "don't ever",
      'you must not',
      "you shouldn't",
      "you can't",
      "we don't",
      "we're not going to",
      "we won't",
      "let's not",
      'I want you to not',
      "I don't want you to",
      "make sure you don't",
      'be sure not to',
      'nobody is to',
      'no one should',
      "you're not allowed to",
      'it is forbidden to',
      'just do not',
      'you really must never'
    ),
    fc.constantFrom('climb', 'touch', 'remove', 'stand on', 'walk under'),
    fc.constantFrom('.', ', okay?', ", it's dangerous.", ', ever.', ' today, please.')
  )
  fc.assert(
    fc.property(said, ([opening, dont, verb, closing]) => {
      const text = en.standard(`${opening}${dont} ${verb} the frame${closing}`)
      for (const write of [en.countermeasure, en.instruction, en.work]) {
        expect(write(text)).toMatch(
          new RegExp(`(?:not|never|no ?one|nobody|forbidden)\\b.*${verb} the frame`, 'i')
        )
      }
    }),
    { numRuns: 1500 }
  )
})

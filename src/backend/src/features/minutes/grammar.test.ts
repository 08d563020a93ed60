import { numberToHangul } from 'es-hangul'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { GRAMMARS } from './grammar'

const { ko, en } = GRAMMARS

describe('numbers and slang', () => {
  test('any spoken Korean number before a unit becomes its digits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999 }), (value) => {
        expect(ko.standard(`높이 ${numberToHangul(value)} 미터에서`)).toBe(`높이 ${value}m에서`)
      })
    )
  })

  test.each([
    ['삼 층 아시바를 바라시합니다', '3층 비계를 해체합니다'],
    ['데스리는 일 점 이 미터', '난간은 1.2m'],
    ['열한 시 반까지 두 명', '11시 반까지 2명'],
    ['일단 이 구역으로 이동', '일단 이 구역으로 이동'],
    ['이삼십 미터', '이삼십 미터'],
    ['이 볼트는 풀지 마', '이 볼트는 풀지 마'],
    ['영하 -18도, 1,200kg, 2~3회', '영하 -18도, 1,200kg, 2~3회'],
  ])('%s', (said, written) => {
    expect(ko.standard(said)).toBe(written)
  })

  test.each([
    ['a hundred and sixty pounds', '160 pounds'],
    ['by ten thirty on bay twenty-one', 'by 10:30 on bay 21'],
    ['no one takes that one', 'no one takes that one'],
    ['a digger and two cherry pickers', 'an excavator and 2 boom lifts'],
  ])('%s', (said, written) => {
    expect(en.standard(said)).toBe(written)
  })
})

describe('wording', () => {
  test('Korean speech becomes the noun style of forms', () => {
    expect(ko.countermeasure('그리고 전원 꼭 내리시고 보안경 쓰셔야 돼요.')).toBe(
      '전원 차단, 보안경 착용'
    )
    expect(ko.countermeasure('덮개 젖혀 놓지 말고 밀대 쓰시고')).toBe(
      '덮개 젖혀 두지 말 것, 밀대 사용'
    )
    expect(ko.countermeasure('한가운데만 밟으이소.')).toBe('한가운데만 밟을 것')
    expect(ko.work('자 오늘은 철근 배근하고 거푸집 조립 들어갑니다.')).toBe(
      '철근 배근, 거푸집 조립'
    )
    expect(ko.topic('오늘은 감전 예방에 대해서 말씀드릴게요.')).toBe('감전 예방')
    expect(ko.instructor('저는 안전관리자 홍길동입니다.')).toBe('홍길동 안전관리자')
    expect(ko.instructor('제 소개는 생략하겠습니다.')).toBe('')
  })

  test('the outcome of a hazard is the one that was said, whatever its kind', () => {
    expect(ko.hazard('발판 빼다가 떨어질 수 있으니까', 'fall')).toBe('발판 빼던 중 추락 위험')
    expect(ko.hazard('클램프가 떨어질 수 있어요.', 'struck')).toBe('클램프 낙하 위험')
    expect(ko.hazard('발판에서 미끄러질 수 있어요.', 'fall')).toBe('발판에서 미끄러짐 위험')
  })

  test('English speech loses its fillers and its "you"', () => {
    expect(en.countermeasure('So, um, I need you to clip on before you step out, okay?')).toBe(
      'Clip on before stepping out'
    )
    expect(en.hazard('The ramp is wet, so you could slip and fall.', 'trip')).toBe(
      'Ramp is wet: risk of slipping and falling'
    )
    expect(en.work('Right, the job today is pouring the slab.')).toBe('Pouring the slab')
    expect(en.instructor("For those who don't know me, I'm Ada Byron, from Northgate.")).toBe(
      'Ada Byron'
    )
  })

  test('no text breaks it', () => {
    const words = fc.constantFrom(
      '안',
      '말고',
      '지',
      '하지',
      '거',
      '수',
      '있',
      '요',
      '3',
      '-',
      '.',
      ',',
      '?',
      'so',
      "don't",
      'you',
      '오늘은',
      '떨어져',
      '(',
      '$&'
    )
    const text = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.array(words).map((some) => some.join(' '))
    )
    fc.assert(
      fc.property(text, fc.constantFrom(ko, en), (said, grammar) => {
        const standard = grammar.standard(said)
        const lines = [
          grammar.work,
          grammar.topic,
          grammar.instructor,
          grammar.instruction,
          grammar.countermeasure,
        ].map((write) => write(standard))
        expect([...lines, grammar.hazard(standard, 'fall')].join()).not.toMatch(/undefined|\n/)
      }),
      { numRuns: 500 }
    )
  })
})

test('a pause inside "before doing" makes no order to do it', () => {
  expect(ko.countermeasure('밸브 열기, 전에 압력 확인하세요.')).toBe('밸브 열기, 전에 압력 확인')
  expect(ko.countermeasure('덮개 닫기, 전원 끄기.')).toBe('덮개 닫을 것, 전원 차단')
})

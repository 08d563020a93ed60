import { expect, test } from 'vitest'
import { hazardLine } from './hazard'
import { countermeasureLine, instructionLine, topicLine, workLine } from './lines'
import { standardKorean } from './standard'

test.each([
  ['안전대 걸고 작업하세요.', '안전대 체결 후 작업'],
  ['자재는 벽 쪽에 쌓아 두세요.', '자재는 벽 쪽에 쌓아 둘 것'],
  ['핀 꽂혔나 보고 올리세요.', '핀 꽂혔는지 보고 올릴 것'],
  ['로프는 짧게.', '로프는 짧게 할 것'],
  ['맨 윗단은 밟지 않습니다.', '맨 윗단은 밟지 말 것'],
  ['보안경 쓰세요, 지난번에 큰일 났어요.', '보안경 착용'],
  ['속도는 십 키로 이하로 지키세요.', '속도는 10km 이하로 지킬 것'],
])('a countermeasure: %s', (said, line) => {
  expect(countermeasureLine(standardKorean(said))).toBe(line)
})

test.each([
  '다들 맨손으로 잡는데',
  '덮개를 떼니까',
  '다들 덮개를 떼거든요.',
  '그러면 손이 들어갑니다.',
  '바쁘면 난간을 넘는 거예요.',
])('what is only told of is not written as an order: %s', (said) => {
  expect(countermeasureLine(said)).not.toMatch(/ 것$/)
})

test.each([
  ['공지 사항 하나 있습니다, 열쇠는 오늘 안에 돌려주세요.', '열쇠는 오늘 안에 반납'],
  ['교육 신청은 오늘 마감이에요.', '교육 신청은 금일 마감'],
  ['누가 비키라고 하면 사무실로 연락 주세요.', '누가 비키라고 하면 사무실로 연락'],
  ['파손된 자재는 반장에게 보고 바랍니다.', '파손된 자재는 반장에게 보고'],
  ['일지는 책상에 두시고', '일지는 책상에 둘 것'],
])('an instruction: %s', (said, line) => {
  expect(instructionLine(standardKorean(said))).toBe(line)
})

test.each([
  ['제일 걱정되는 건 벽돌이 통로로 툭 떨어지는 거예요.', 'struck', '벽돌이 통로로 낙하할 위험'],
  ['포대가 사십 키로라 들다가 허리 다쳐요.', 'strain', '포대가 40kg이므로 들던 중 허리 부상 위험'],
  ['약품이 피부에 닿으면 큰일 나요.', 'chemical', '약품이 피부에 닿을 위험'],
  ['범퍼하고 기둥 사이에 끼여요.', 'caught', '범퍼와 기둥 사이에 끼임 위험'],
] as const)('a hazard: %s', (said, kind, line) => {
  expect(hazardLine(standardKorean(said), kind)).toBe(line)
})

test('work and topics are written as names', () => {
  expect(workLine('오늘은 피브이씨 배관 설치까지 합니다.')).toBe('PVC 배관 설치')
  expect(workLine('점검 방법, 대피 요령 순서로 갈게요.')).toBe('점검 방법, 대피 요령')
  expect(workLine('비디오 시청입니다.')).toBe('비디오 시청')
  expect(topicLine('화재 예방이 오늘 제목입니다.')).toBe('화재 예방')
})

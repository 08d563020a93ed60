export interface Course {
  topic: string
  content: string[]
  minutes: number
}

const course = (minutes: number, topic: string, ...content: string[]): Course => ({
  topic,
  content,
  minutes,
})

/** Each half-year opens with these two days. The first completes office staff, both a foreman. */
export const OPENING_COURSES = [
  course(
    360,
    '반기 집체교육 1일차',
    '산업안전보건법과 산재보험 제도',
    '위험성평가 절차',
    '직무 스트레스와 직장 내 괴롭힘 예방'
  ),
  course(360, '반기 집체교육 2일차', '공종별 사망 사고 사례', 'TBM 진행 실습', '비상 대응 훈련'),
]

export const REGULAR_COURSES = [
  course(60, '추락 재해 예방', '안전난간과 작업발판 기준', '안전대 착용 실습'),
  course(60, '개인 보호구 착용과 관리', '작업별 보호구', '점검 요령과 교체 시기'),
  course(90, '건설기계 작업 안전', '장비별 사각지대', '유도자와 수신호'),
  course(60, '감전 재해 예방', '누전차단기와 접지', '이동식 전선 관리'),
  course(60, '양중과 줄걸이 작업', '슬링벨트 폐기 기준', '신호 방법'),
  course(90, '응급처치와 심폐소생술', '사고 보고 절차', '자동심장충격기 실습'),
  course(60, '근골격계 질환 예방', '중량물을 드는 자세', '작업 전 스트레칭'),
  course(60, '화재 예방과 대피', '화기 작업 허가 절차', '소화기 사용 실습'),
  course(60, '물질안전보건자료', '경고 표지 읽는 법', '누출 시 조치'),
]

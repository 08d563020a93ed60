import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'

export type Hazard = [kind: AccidentKind, hazard: string, countermeasure: string]

export interface Phase {
  name: string
  /** They follow each other, a few days each. `#` is the floor or zone that work has reached. */
  jobs: { summary: string; hazards: Hazard[] }[]
}

const job = (summary: string, ...hazards: Hazard[]): Phase['jobs'][number] => ({ summary, hazards })

export const EARTHWORK: Phase = {
  name: '토공사',
  jobs: [
    job(
      '#구역 터파기 및 토사 반출',
      ['collapse', '굴착면 토사 붕괴', '기울기 준수, 굴착면 상부 적치 금지'],
      ['collision', '굴착기 선회 반경 안에서 부딪힘', '작업 반경 출입 통제, 유도자 배치'],
      ['traffic', '덤프트럭 출입 중 보행자와 충돌', '출입구 신호수 배치, 현장 내 서행']
    ),
    job(
      '#구역 흙막이 버팀대 설치',
      ['fall', '띠장 위 이동 중 추락', '안전대 부착 설비 먼저 설치'],
      ['caught', 'H빔을 맞추다 손가락 끼임', '유도 로프와 지렛대 사용'],
      ['crush', '연약 지반에서 크레인 전도', '아웃트리거 최대 확장, 받침판 설치']
    ),
    job(
      '#구역 바닥 고르기 및 배수로 정비',
      ['electric', '양수기 누전으로 감전', '접지와 누전차단기 작동 확인'],
      ['trip', '젖은 경사로에서 미끄러짐', '가설 계단으로만 통행'],
      ['strain', '다짐기 운반 중 허리 부상', '2인 1조 운반']
    ),
  ],
}

export const FOUNDATION: Phase = {
  name: '기초 공사',
  jobs: [
    job(
      '#구역 기초 철근 배근',
      ['cut', '돌출된 철근 끝에 찔림', '철근 보호캡 설치'],
      ['trip', '배근 위를 걷다 발이 빠져 넘어짐', '통행용 발판 깔기'],
      ['caught', '절곡기에 장갑이 말려 끼임', '밀착 장갑 착용, 풋스위치 덮개 확인']
    ),
    job(
      '#구역 기초 콘크리트 타설',
      ['crush', '펌프카 지반 침하로 전도', '지반 확인 후 받침목 설치'],
      ['collision', '레미콘 차량 후진 중 부딪힘', '유도자 배치, 후방 경보기 확인'],
      ['electric', '진동기 전선 피복 손상으로 감전', '사용 전 전선 점검, 거치대에 걸기']
    ),
    job(
      '#구역 집수정 방수',
      ['oxygen', '집수정 내부 산소 결핍', '들어가기 전 농도 측정, 송풍기 가동'],
      ['chemical', '프라이머 증기 흡입', '방독 마스크 착용'],
      ['fall', '수직 사다리를 내려가다 추락', '사다리 상단 고정, 3점 지지']
    ),
  ],
}

export const FRAME: Phase = {
  name: '골조 공사',
  jobs: [
    job(
      '지상 #층 벽체 철근 조립',
      ['struck', '타워크레인 양중 중 철근 다발 낙하', '2줄 걸이, 인양물 아래 출입 금지'],
      ['fall', '말비계 끝에서 발을 헛디뎌 추락', '끝단 작업 금지, 수평 확인'],
      ['cut', '결속선에 손 찔림', '코팅 장갑과 보안경 착용']
    ),
    job(
      '지상 #층 슬래브 거푸집 조립',
      ['fall', '슬래브 단부에서 추락', '안전난간 먼저 설치, 안전대 체결'],
      ['cut', '둥근톱에 손 베임', '톱날 덮개 확인, 밀대 사용'],
      ['strain', '유로폼 운반 중 허리 부상', '한 번에 한 장씩 운반']
    ),
    job(
      '지상 #층 콘크리트 타설',
      ['collapse', '타설 중 동바리 붕괴', '수평 연결재 점검, 분산 타설'],
      ['collision', '요동치는 펌프카 호스에 부딪힘', '호스는 2인이 잡고 신호 통일'],
      ['trip', '압송 배관에 걸려 넘어짐', '배관 위에 건널 발판 설치']
    ),
  ],
}

export const STEEL: Phase = {
  name: '철골 공사',
  jobs: [
    job(
      '#구역 철골 기둥과 보 설치',
      ['fall', '철골 보 위 이동 중 추락', '구명줄 설치, 안전대 2중 고리 사용'],
      ['struck', '볼트와 공구 낙하', '달주머니 사용, 하부 출입 통제'],
      ['caught', '부재 접합부에 손 끼임', '드리프트 핀으로 구멍 맞춤']
    ),
    job(
      '#구역 데크플레이트 깔기',
      ['cut', '데크 절단면에 손 베임', '베임 방지 장갑 착용'],
      ['struck', '강풍에 날린 자재에 맞음', '깐 즉시 고정, 남은 자재 결속'],
      ['collapse', '자재 집중 적치로 데크 붕괴', '보 위에 나누어 적치']
    ),
    job(
      '#구역 고장력 볼트 본조임',
      ['caught', '고소작업대 상승 중 보 사이에 끼임', '과상승 방지봉 확인'],
      ['collision', '지게차 하역 중 부딪힘', '하역 구역 구획, 유도자 배치'],
      ['electric', '임팩 렌치 전선 손상으로 감전', '작업 전 피복 점검']
    ),
  ],
}

export const FINISHING: Phase = {
  name: '마감·설비 공사',
  jobs: [
    job(
      '#층 외벽 패널과 창호 설치',
      ['fall', '외부 비계 작업발판에서 추락', '발판 고정 확인, 안전대 체결'],
      ['struck', '인양 중 패널 낙하', '클램프 체결 확인, 하부 통제'],
      ['cut', '유리 모서리에 베임', '흡착기와 보호 토시 사용']
    ),
    job(
      '#층 천장 덕트와 배관 설치',
      ['crush', '고소작업대 주행 중 전도', '작업대를 내리고 이동'],
      ['electric', '임시 분전반 충전부에 감전', '분전반 잠금, 담당자만 조작'],
      ['trip', '어두운 통로의 자재에 걸려 넘어짐', '가설 조명 추가, 통로 정리']
    ),
    job(
      '#층 경량 칸막이와 내부 도장',
      ['chemical', '도료 유기용제 흡입', '환기 팬 가동, 방독 마스크 착용'],
      ['fall', 'A형 사다리에서 추락', '2인 1조, 맨 위 발판 사용 금지'],
      ['strain', '석고보드 운반 중 허리 부상', '운반 대차 사용']
    ),
  ],
}

/** What every site warns of in these months. */
export const SEASONAL: { months: number[]; hazard: Hazard }[] = [
  {
    months: [6, 7, 8],
    hazard: ['weather', '폭염으로 인한 온열질환', '그늘 휴게소와 식수 비치, 매시간 휴식'],
  },
  {
    months: [12, 1, 2],
    hazard: ['weather', '한파로 인한 동상과 저체온증', '방한 장구 착용, 난방 휴게실 이용'],
  },
]

export const INSTRUCTIONS = [
  '안전모 턱끈과 안전화 착용 상태를 서로 확인',
  '작업이 바뀌면 먼저 반장에게 알리고 시작',
  '위험하다고 판단되면 즉시 작업 중지',
  '작업 종료 30분 전 정리정돈',
  '오후 2시 자재 반입, 정문 통로 비워 두기',
  '흡연은 지정된 장소에서만',
  '이동 중 휴대전화 사용 금지',
]

export const SUGGESTIONS = [
  '계단실 조명이 어둡습니다.',
  '코팅 장갑을 더 지급해 주세요.',
  '휴게실 정수기가 고장 났습니다.',
  '자재 반입 시간을 전날 알려 주시면 좋겠습니다.',
]

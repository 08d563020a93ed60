interface Day {
  year: number
  /** 1 is January. */
  month: number
  day: number
  /** 0 is Sunday. */
  weekday: number
}

export const ko = {
  date: ({ year, month, day, weekday }: Day): string =>
    `${year}년 ${month}월 ${day}일 (${'일월화수목금토'[weekday]})`,
  month: (year: number, month: number): string => `${year}년 ${month}월`,
  minutes: (count: number): string => `${count}분`,
  people: (count: number): string => `${count}명`,
  yes: '예',
  no: '아니오',

  approval: '결\n재',
  approvers: ['담당', '검토', '승인'],
  number: (number: number): string => `제${number}호`,
  documentNumber: '문서번호',
  revision: (edition: number): string => `${edition}차 확정`,
  draft: '초안',
  draftAlert: '초안 — 확정되지 않은 문서입니다',
  changedAfterFinal: '최초 확정 후 변경됨',
  aiMark: 'AI 작성 포함',
  aiNote: '녹음을 바탕으로 AI가 작성한 내용이 포함되어 있습니다.',

  site: '현장명',
  meetingTime: 'TBM 일시',
  meetingPlace: 'TBM 장소',
  hazard: '잠재위험요인',
  countermeasure: '대책',
  keyHazard: '중점위험요인',
  chosen: '선정',
  keyCountermeasure: '대책',
  leader: 'TBM 리더 확인',
  team: '소속',
  position: '직책',
  fullName: '성명',
  signHere: '(서명)',
  checks: '작업 전 안전조치 확인',
  actionTaken: '조치여부',
  actionNote: "'아니오'인 경우 조치 내용",

  writtenOn: '작성일자',
  author: '작성자',
  trainingTime: '교육일시',
  trainingPlace: '교육실시장소',
  headcount: '교육인원',
  due: '대상자',
  attended: '실시자',
  absent: '미실시자',
  jobTitle: '직명',

  attendees: '참석자 확인',
  serial: 'NO',
  name: '이름',
  jobType: '직종',
  signature: '서명',
  endOfList: '이하 여백',
  methods: { qr: 'QR', managerPhone: '대면' },
  methodsNote:
    '※ 전자서명 방법  QR: QR 코드로 접속해 본인이 서명 / 대면: 관리자의 휴대폰에 본인이 서명',

  photos: '사진대지',
  photo: '사진',
  takenAt: '촬영일시',

  hours: '근로자별 교육 이수 현황',
  hoursNote: '※ 확정된 기록의 시간을 합산한 것이며, 법정 교육의 이수 여부를 판정한 것이 아닙니다.',
  meetingsCounted: 'TBM 시간은 인정 시간에 포함되어 있습니다.',
  meetingsNotCounted: 'TBM 시간은 인정 시간에 포함되지 않았습니다.',
  employer: '소속',
  period: '기간',
  halfYear: (year: number, month: number): string => `${year}년 ${month < 7 ? '상' : '하'}반기`,
  required: '필요 시간',
  counted: '인정 시간',
  shortfall: '부족 시간',
  hasLeft: '퇴사',
  meetingHours: 'TBM 시간',
  hoursUnit: '단위: 시간:분',
  credits: '교육 이수 내역',
  asOf: (date: string): string => `${date} 기준`,
  day: '일자',
  kind: '구분',
  kinds: { tbm: 'TBM', training: '교육' },
  subject: '내용',
  length: '시간',

  pack: '점검자료',
  contents: '문서 목록',
  signers: '서명 인원',
  revisionHead: '확정 차수',
  everything: '전체자료',
}

export type Texts = typeof ko

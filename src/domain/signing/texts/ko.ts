import { commonErrors } from '../../api/commonErrors'

export const ko = {
  languageName: '한국어',
  language: '언어',
  title: '참석 서명',
  types: { tbm: '작업 전 안전점검회의(TBM)', training: '안전보건교육' },
  name: '이름',
  jobType: '직종',
  jobTypes: { nonOffice: '비사무직(현장)', office: '사무직' },
  signature: '서명',
  signHere: '여기에 손가락으로 서명하세요',
  clear: '다시 쓰기',
  suggestion: '건의 사항 (선택)',
  suggestionHint:
    '위험해 보이는 곳이나 바라는 점을 적어 주세요. 이름과 함께 관리자에게 전달됩니다.',
  submit: '동의하고 서명 제출',
  sending: '보내는 중…',
  privacy: {
    title: '개인정보 수집·이용 안내',
    terms: [
      { label: '목적', text: '안전회의·교육 참석 확인과 교육시간 집계' },
      {
        label: '항목',
        text: '이름, 직종, 서명, 서명 시각, 건의 사항, 브라우저를 구분하는 임의 번호',
      },
      { label: '보유 기간', text: '회사가 이 기록을 삭제할 때까지(안전보건 기록은 보통 5년 보관)' },
      {
        label: '거부할 권리',
        text: '동의하지 않아도 됩니다. 그러면 여기에는 참석이 기록되지 않으니 현장 관리자에게 알려 주세요.',
      },
    ],
  },
  samePerson: {
    title: '같은 사람인가요?',
    message: '같은 이름으로 이미 서명되어 있습니다.',
    yes: '네, 제가 이미 서명했습니다',
    no: '아니요, 다른 사람입니다',
    back: '이름 고치기',
  },
  endings: {
    signed: { title: '서명을 마쳤습니다', message: '오늘도 안전하게 일하세요.' },
    merged: { title: '이미 서명하셨습니다', message: '먼저 하신 서명이 그대로 남아 있습니다.' },
    expired: {
      title: '서명 시간이 지났습니다',
      message: '현장 관리자에게 새 QR 코드를 보여 달라고 해 주세요.',
    },
    closed: {
      title: '서명이 마감되었습니다',
      message: '아직 서명하지 못했다면 현장 관리자에게 알려 주세요.',
    },
    unknown: {
      title: '쓸 수 없는 주소입니다',
      message: '현장 관리자의 QR 코드를 다시 찍어 주세요.',
    },
  },
  problems: {
    name_blank: commonErrors.name_blank.ko,
    job_type_missing: '직종을 골라 주세요.',
    signature_blank: '서명을 해 주세요. 점만 찍어서는 안 됩니다.',
    signature_too_long: '서명이 너무 깁니다. 지우고 다시 써 주세요.',
    too_long: commonErrors.too_long.ko,
    too_many_signatures: '이 문서에는 서명을 더 받을 수 없습니다.',
    too_many_tries: '서명이 한꺼번에 몰렸습니다. 몇 분 뒤에 다시 보내 주세요.',
    unreachable: '보내지 못했습니다. 서명은 그대로 있으니 인터넷 연결을 확인하고 다시 보내 주세요.',
  },
}

export type SignTexts = typeof ko

import type { Translated } from '@musarok/domain/language'

/** Lies at the top of the export of everything, for whoever opens it years later. */
export const GUIDE: Translated = {
  ko: `무사록 전체 자료

압축 파일이 여러 개라면 모두 한 폴더에 풀어 주세요.
이름, 서명, 음성 등 개인정보가 들어 있으니 안전한 곳에 보관해 주세요.

documents/현장/날짜_문서번호/
  *.xlsx           확정 차수별 양식과 작성 중인 초안
  revision-N.json  N차 확정 당시의 기록. 이 파일의 SHA-256이 양식 아래에 인쇄된 값입니다.
  transcript.txt   녹음을 받아쓴 글
  audio/           녹음 원본
  photos/          사진
  signatures/      서명

hours/             반기마다의 근로자별 교육 이수 현황
reports/           주간·월간 보고서 (브라우저로 여는 HTML)
records/           회사, 현장, 사용자, 근로자, 문서, 보고서, 수신자, 변경 이력 등 모든 기록 (JSON, 시각은 UTC)
`,
  en: `All records from Musarok

If there are several zip files, unpack them all into one folder.
They hold personal data, such as names, signatures and voices. Keep them safe.

documents/SITE/DATE_NUMBER/
  *.xlsx           The form of each finalized revision, and of the draft if there is one
  revision-N.json  The record as it was finalized. Its SHA-256 is printed at the foot of the form.
  transcript.txt   What was said
  audio/           The recordings
  photos/          The photos
  signatures/      The drawn signatures

hours/             Each worker's recorded hours, by half-year
reports/           The weekly and monthly reports, to open in a browser
records/           The organisation, sites, users, workers, documents, reports, recipients and
                   audit log (JSON, times in UTC)
`,
}

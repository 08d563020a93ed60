import type { Translated } from '../language'
import type { ContentKey, DocumentType } from './content'

export const FIELD_NAMES: Record<ContentKey, Translated> = {
  siteId: { ko: '현장', en: 'Site' },
  date: { ko: '날짜', en: 'Date' },
  hazards: { ko: '위험요인과 대책', en: 'Hazards and countermeasures' },
  enteredMinutes: { ko: '교육시간', en: 'Duration' },
  workSummary: { ko: '작업내용', en: 'Work summary' },
  instructions: { ko: '전달사항', en: 'Instructions' },
  timeOfDay: { ko: '시작·종료 시각', en: 'Start and end time' },
  place: { ko: '장소', en: 'Place' },
  workerOpinions: { ko: '근로자 의견', en: "Workers' suggestions" },
  workName: { ko: '작업명', en: 'Name of the work' },
  riskAssessed: { ko: '위험성평가 실시여부', en: 'Risk assessment done' },
  leaderTeam: { ko: 'TBM 리더 소속', en: "Leader's team" },
  leaderPosition: { ko: 'TBM 리더 직책', en: "Leader's position" },
  leaderName: { ko: 'TBM 리더 성명', en: "Leader's name" },
  dailyInspection: { ko: '작업 전 일일 안전점검 시행 결과', en: 'Result of the daily inspection' },
  closingMeeting: { ko: '작업 후 종료 미팅', en: 'Closing meeting after work' },
  topic: { ko: '교육과목', en: 'Topic' },
  instructor: { ko: '강사', en: 'Instructor' },
  instructorPosition: { ko: '강사 직명', en: "Instructor's position" },
  course: { ko: '교육의 구분', en: 'Course' },
  expectedHeadcount: { ko: '교육 대상자 수', en: 'Number due to attend' },
  remarks: { ko: '특기사항', en: 'Remarks' },
}

const OWN_NAMES: Record<DocumentType, Partial<Record<ContentKey, Translated>>> = {
  tbm: { enteredMinutes: { ko: 'TBM 시간', en: 'Duration' } },
  training: { workSummary: { ko: '교육내용', en: 'Training content' } },
}

/** What that form calls the field. */
export function fieldName(type: DocumentType, key: ContentKey): Translated {
  return OWN_NAMES[type][key] ?? FIELD_NAMES[key]
}

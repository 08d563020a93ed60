import type { ErrorTable } from '../api/errorTable'
import { LIMITS } from '../limits'

export const recordingErrors = {
  too_many_recordings: {
    status: 409,
    ko: `녹음은 문서 하나에 ${LIMITS.recordingsPerDocument}개까지 넣을 수 있습니다.`,
    en: `A document holds at most ${LIMITS.recordingsPerDocument} recordings.`,
  },
  recording_fragmented: {
    status: 413,
    ko: '녹음이 너무 여러 번 끊겨 있어 받을 수 없습니다.',
    en: 'This recording is split into too many parts.',
  },
  recording_sealed: {
    status: 409,
    ko: '이미 저장이 끝난 녹음은 바꿀 수 없습니다.',
    en: 'This recording is already stored, and cannot be changed.',
  },
  recording_discarded: {
    status: 410,
    ko: '삭제된 녹음입니다.',
    en: 'This recording was discarded.',
  },
  recording_too_short: { status: 410, ko: '녹음이 너무 짧습니다', en: 'Too short' },
  recording_too_long: {
    status: 422,
    ko: `녹음은 ${LIMITS.recordingMaxSeconds / 60}분까지 정리할 수 있습니다. 파일을 나누어 넣어 주세요.`,
    en: `A recording can be at most ${LIMITS.recordingMaxSeconds / 60} minutes long. Add it in parts.`,
  },
  recording_unreadable: {
    status: 422,
    ko: '서버가 이 파일에서 소리를 읽지 못했습니다.',
    en: 'The server could not read this file as audio.',
  },
  file_missing: {
    status: 422,
    ko: '이 휴대폰에서 파일을 찾을 수 없습니다.',
    en: 'The file is no longer on this phone.',
  },
} satisfies ErrorTable

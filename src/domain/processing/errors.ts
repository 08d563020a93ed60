import type { ErrorTable } from '../api/errorTable'

export const processingErrors = {
  nothing_to_process: {
    status: 409,
    ko: '이 문서에는 정리할 녹음이 없습니다.',
    en: 'This document has no recording to process.',
  },
  audio_empty: {
    status: 422,
    ko: '내용이 없는 파일입니다. 다른 녹음 파일을 골라 주세요.',
    en: 'This file is empty. Choose another audio file.',
  },
} satisfies ErrorTable

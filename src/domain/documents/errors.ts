import type { ErrorTable } from '../api/errorTable'
import { LIMITS } from '../limits'

export const documentErrors = {
  edit_conflict: {
    status: 409,
    ko: '같은 항목을 다른 곳에서 먼저 고쳤습니다. 남길 내용을 골라 주세요.',
    en: 'The same field was changed elsewhere. Choose which text to keep.',
  },
  document_final: {
    status: 409,
    ko: '확정된 문서입니다. 고치려면 먼저 확정을 해제해 주세요.',
    en: 'This document is final. Reopen it to make changes.',
  },
  document_deleted: { status: 410, ko: '삭제된 문서입니다.', en: 'This document was deleted.' },
  document_processing: {
    status: 409,
    ko: '아직 녹음을 정리하고 있습니다. 끝난 뒤에 다시 시도해 주세요.',
    en: 'The recording is still being processed. Try again when it is done.',
  },
  signature_required: {
    status: 409,
    ko: '확정하려면 1명 이상의 서명이 필요합니다.',
    en: 'At least 1 signature is needed to finalize.',
  },
  too_many_photos: {
    status: 409,
    ko: `사진은 ${LIMITS.photosPerDocument}장까지 넣을 수 있습니다.`,
    en: `A document holds at most ${LIMITS.photosPerDocument} photos.`,
  },
  not_an_image: {
    status: 400,
    ko: '사진으로 읽을 수 없는 파일입니다. JPEG, PNG, WebP 사진을 골라 주세요.',
    en: 'This file cannot be read as a photo. Choose a JPEG, PNG or WebP image.',
  },
  too_many_pixels: {
    status: 413,
    ko: `사진이 너무 큽니다. ${LIMITS.photoMegapixels}메가픽셀까지 넣을 수 있습니다.`,
    en: `This photo is too large. The limit is ${LIMITS.photoMegapixels} megapixels.`,
  },
} satisfies ErrorTable

import type { ErrorTable } from '../api/errorTable'

/** `{sheet}` is empty, or a sheet's name in brackets with a space after it. */
export const workerErrors = {
  worker_needs_site: {
    status: 400,
    ko: '현장을 하나 이상 골라 주세요.',
    en: 'Choose at least one site.',
  },
  roster_not_utf8: {
    status: 422,
    ko: 'UTF-8로 저장된 파일이 아니어서 이름이 깨질 수 있습니다. 엑셀의 [다른 이름으로 저장]에서 ‘Excel 통합 문서(.xlsx)’나 ‘CSV UTF-8’을 골라 주세요.',
    en: 'This file is not UTF-8 text, so its names could be garbled. In Excel, choose Save As, then “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
  },
  roster_old_format: {
    status: 422,
    ko: '예전 형식(.xls)이거나 암호가 걸린 파일입니다. 엑셀에서 암호 없이 ‘Excel 통합 문서(.xlsx)’로 다시 저장해 주세요.',
    en: 'This is an old .xls file, or it has a password. In Excel, save it as “Excel Workbook (.xlsx)” with no password.',
  },
  roster_damaged: {
    status: 422,
    ko: '손상되었거나 엑셀 파일이 아닙니다. 엑셀에서 열어 ‘Excel 통합 문서(.xlsx)’로 다시 저장해 주세요.',
    en: 'This file is damaged, or is not an Excel workbook. Open it in Excel and save it as “Excel Workbook (.xlsx)”.',
  },
  roster_too_heavy: {
    status: 413,
    ko: '파일에 든 내용이 너무 많습니다. 명단만 새 엑셀 파일에 복사해서 가져와 주세요.',
    en: 'This file holds too much data. Copy just the roster into a new workbook, and import that.',
  },
  roster_too_long: {
    status: 413,
    ko: '{sheet}{line}행: 명단이 너무 깁니다. 한 번에 {workers}명까지 가져올 수 있으니 파일을 나누어 주세요.',
    en: '{sheet}Line {line}: the roster is too long. Split it into files of up to {workers} workers.',
  },
  roster_no_header: {
    status: 422,
    ko: '이름이 적힌 열을 찾지 못했습니다. 이름 바로 위 칸에 ‘성명’ 또는 ‘이름’이라고 적어 주세요.',
    en: 'No column of names was found. Write “Name”, “성명” or “이름” in the cell above the names.',
  },
  roster_empty: {
    status: 422,
    ko: '머리글 아래에 이름이 없습니다. 한 줄에 한 명씩 적어 주세요.',
    en: 'There are no names below the header. List one worker on each line.',
  },
  roster_names_unclear: {
    status: 422,
    ko: '{sheet}{line}행: 이름 열이 여러 개입니다. 근로자의 전체 이름을 ‘성명’ 열 하나에만 적어 주세요.',
    en: '{sheet}Line {line}: several columns hold names. Put each worker’s full name in one column headed “Name”.',
  },
  roster_line_broken: {
    status: 422,
    ko: '{line}행: 따옴표나 칸 수가 맞지 않습니다. 그 줄을 고치거나 ‘Excel 통합 문서(.xlsx)’로 저장해 주세요.',
    en: 'Line {line}: a quotation mark is out of place, or there are too many cells. Fix that line, or save the file as .xlsx.',
  },
  roster_cell_garbled: {
    status: 422,
    ko: '{sheet}{line}행: ‘{value}’ 칸은 글자가 깨졌거나 계산되지 않은 수식입니다. 그 칸을 직접 입력하고 .xlsx로 저장해 주세요.',
    en: '{sheet}Line {line}: “{value}” is garbled, or is a formula with no result. Type that cell again, and save the file as .xlsx.',
  },
  roster_cell_too_long: {
    status: 422,
    ko: '{sheet}{line}행: ‘{value}’ 칸이 너무 깁니다. {length}자 이내로 줄여 주세요.',
    en: '{sheet}Line {line}: “{value}” is too long. Shorten it to {length} characters.',
  },
  roster_job_type_unknown: {
    status: 422,
    ko: '{sheet}{line}행: 직종 ‘{value}’만으로는 사무직인지 알 수 없습니다. ‘사무직’이나 ‘비사무직’으로 고치거나, 직종 열을 지우고 가져올 때 골라 주세요.',
    en: '{sheet}Line {line}: the job type “{value}” is unknown. Write “Office” or “Non-office”, or delete that column and choose while importing.',
  },
} satisfies ErrorTable

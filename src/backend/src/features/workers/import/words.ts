import { matchKey } from '@musarok/domain/text'
import type { JobType } from '@musarok/domain/workers/jobType'

const LONGEST_WORD = 80

/** A cell as the lists below spell it: letters and digits alone. */
export function wordOf(text: string): string {
  return matchKey(text.slice(0, LONGEST_WORD)).replace(/[^\p{L}\p{N}]/gu, '')
}

/** A heading without its remark, as in "성명(필수)". A name in another script is another column. */
export function headingOf(text: string): string {
  const plain = text.slice(0, LONGEST_WORD).normalize('NFKC')
  return wordOf(/영문|한자/.test(plain) ? plain : plain.replace(/(?<=.)[([].*/, ''))
}

const words = (list: string): string[] => list.split(' ')

/** Where a file has several of a kind, the earlier one here is taken. */
export const HEADINGS = {
  name: words(
    '근로자명 근로자성명 근로자이름 작업자명 사원명 직원명 성명 성함 이름 fullname workername employeename name'
  ),
  employer: words(
    '소속업체 소속업체명 소속회사 업체명 협력업체 협력업체명 협력사 회사명 업체 회사 소속 employer company contractor subcontractor'
  ),
  jobType: words('직종구분 사무직구분 사무직비사무직 직종 직군 jobtype'),
  isOffice: words('사무직여부'),
  day: words('일자 날짜 교육일 교육일자 작업일자 근무일자 출역일자 date'),
  /** Beside it, "이름" is only the given name. */
  familyName: words('성 surname lastname familyname'),
}

const JOB_TYPES: Record<JobType, string[]> = {
  office: words('사무직 사무 사무직근로자 사무직종사근로자 office officeworker officestaff'),
  nonOffice: words(
    '비사무직 비사무 비사무직근로자 사무직외 현장직 생산직 nonoffice nonofficeworker nonofficestaff'
  ),
}

const IS_OFFICE: Record<JobType, string[]> = {
  office: words('예 네 여 해당 y yes o ○ true 1'),
  nonOffice: words('아니오 아니요 부 비해당 n no x × false 0'),
}

function lookUp(spellings: Record<JobType, string[]>, word: string): JobType | undefined {
  if (spellings.office.includes(word)) return 'office'
  return spellings.nonOffice.includes(word) ? 'nonOffice' : undefined
}

export const jobTypeOf = (text: string): JobType | undefined => lookUp(JOB_TYPES, wordOf(text))

/** For a column that asks "office work?". */
export const jobTypeOfAnswer = (text: string): JobType | undefined =>
  jobTypeOf(text) ?? lookUp(IS_OFFICE, matchKey(text))

const TOTAL =
  /^((총|전체)?(합계|소계|누계|계|인원|인원수|원)|총(?=\d)|(sub|grand)?totals?)?(\d+(명|인)?)?$/
const FILLER = /^(이하(여백|빈칸)|끝|없음|해당없음)$|(합계|소계)(\d+명?)?$/

/** A total, a count or a mark that stands where names do. */
export function isNoName(text: string): boolean {
  const word = wordOf(text)
  return TOTAL.test(word) || FILLER.test(word)
}

/** A footnote, a subheading, a date, or a label with its value. */
export const looksLikeNote = (text: string): boolean =>
  /^[※■▶◆*]|^# |^\[.*\]$|^<[^<]*>$|^\d{4} ?년|[:：]/.test(text)

/** "As above". */
export const isDitto = (text: string): boolean => /^(〃|"|”|″|상동)$/.test(text)

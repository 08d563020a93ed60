import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { calendarDateSchema } from '../calendar'
import type { Translated } from '../language'
import { LIMITS } from '../limits'
import { accidentKindSchema } from '../minutes/accidentKinds'
import { textSchema } from '../text'

export const documentTypeSchema = z.enum(['tbm', 'training'])
export type DocumentType = z.infer<typeof documentTypeSchema>

export const DOCUMENT_TYPE_NAMES: Record<DocumentType, Translated> = {
  tbm: { ko: 'TBM 회의록', en: 'Toolbox meeting minutes' },
  training: { ko: '안전보건 교육일지', en: 'Safety and health training log' },
}

export const courseSchema = z.enum(['regular', 'hiring', 'jobChange', 'special', 'other'])
export type Course = z.infer<typeof courseSchema>
export const DEFAULT_COURSE: Course = 'regular'

export const COURSE_NAMES: Record<Course, Translated> = {
  regular: { ko: '정기교육', en: 'Regular' },
  hiring: { ko: '채용 시 교육', en: 'On hiring' },
  jobChange: { ko: '작업내용 변경 시 교육', en: 'On change of work' },
  special: { ko: '특별교육', en: 'Special' },
  other: { ko: '기타', en: 'Other' },
}

/** A box that only a person ticks. Empty until then. */
const tickSchema = z.enum(['', 'yes', 'no'])
export type Tick = z.infer<typeof tickSchema>

const text = textSchema(LIMITS.fieldLength)

/** The form's flat fields. One that is missing is empty. */
const fieldsSchema = z
  .strictObject({
    /** 작업내용, or in a training 교육내용. */
    workSummary: text,
    /** 전달사항 */
    instructions: text,
    /** The time of day in TBM 일시 or 교육일시. While it is empty, the recorded times stand. */
    timeOfDay: text,
    /** TBM 장소, 교육실시장소 */
    place: text,
    /** 근로자 의견 */
    workerOpinions: text,

    /** 작업명 */
    workName: text,
    /** 위험성평가 실시여부 */
    riskAssessed: tickSchema,
    /** TBM 리더: 소속, 직책, 성명 */
    leaderTeam: text,
    leaderPosition: text,
    leaderName: text,
    /** 작업 전 일일 안전점검 시행 결과 */
    dailyInspection: text,
    /** 작업 후 종료 미팅 */
    closingMeeting: text,

    /** 교육과목 */
    topic: text,
    /** 강사: 성명, 직명 */
    instructor: text,
    instructorPosition: text,
    /** 교육의 구분 */
    course: courseSchema,
    /** 교육 대상자 수 */
    expectedHeadcount: z.string().regex(/^\d{0,5}$/),
    /** 특기사항 */
    remarks: text,
  })
  .partial()
export type Fields = z.infer<typeof fieldsSchema>
export type FieldName = keyof Fields

/** Where something was said, in seconds from the start of a recording. */
export const sourceSchema = z.object({ recordingId: idSchema, start: z.number(), end: z.number() })
export type Source = z.infer<typeof sourceSchema>

const hazardText = textSchema(LIMITS.hazardTextLength)

export const hazardRowSchema = z.object({
  id: idSchema,
  hazard: hazardText,
  countermeasure: hazardText,
  kind: accidentKindSchema,
  /** 중점위험요인 */
  isKey: z.boolean(),
  /** 조치여부, and what was done if no. */
  actionTaken: tickSchema,
  actionNote: hazardText,
  /** Empty for a typed row. */
  sources: z.array(sourceSchema),
  doubtful: z.boolean(),
})
export type HazardRow = z.infer<typeof hazardRowSchema>

export function blankHazardRow(id: string): HazardRow {
  return {
    id,
    hazard: '',
    countermeasure: '',
    kind: 'other',
    isKey: false,
    actionTaken: '',
    actionNote: '',
    sources: [],
    doubtful: false,
  }
}

export function hasText({ hazard, countermeasure, actionNote }: HazardRow): boolean {
  return `${hazard}${countermeasure}${actionNote}`.trim() !== ''
}

/** What a person can edit. */
export const contentSchema = z.object({
  siteId: idSchema,
  date: calendarDateSchema,
  fields: fieldsSchema,
  hazards: z.array(hazardRowSchema).max(LIMITS.hazardsPerDocument),
  /** The typed length. While it is `null`, the recorded length counts. */
  enteredMinutes: z.int().min(0).max(LIMITS.trainingMinutes).nullable(),
})
export type Content = z.infer<typeof contentSchema>

/** Only what changed. Each flat field merges by itself, and the hazard rows as one field. */
export const changesSchema = contentSchema.partial()
export type Changes = z.infer<typeof changesSchema>

export function withChanges<T extends Changes>(content: T, changes: Changes): T {
  return { ...content, ...changes, fields: { ...content.fields, ...changes.fields } }
}

/** A field that merges by itself. */
export const contentKeySchema = z.enum([
  ...contentSchema.keyof().exclude(['fields']).options,
  ...fieldsSchema.keyof().options,
])
export type ContentKey = z.infer<typeof contentKeySchema>

export function keysOf({ fields, ...rest }: Changes): ContentKey[] {
  return Object.keys({ ...rest, ...fields }) as ContentKey[]
}

/** Those fields of `content`. A flat field that it lacks comes back empty. */
export function pickContent(content: Changes, keys: ContentKey[]): Changes {
  const picked: Changes = {}
  for (const key of keys) {
    if (isFieldName(key)) picked.fields = { ...picked.fields, [key]: valueOf(content, key) }
    else Object.assign(picked, { [key]: content[key] })
  }
  return picked
}

/** The fields to which `changes` gives another value than `content` has. */
export function differingKeys(content: Changes, changes: Changes): ContentKey[] {
  // A list of properties fixes their order, which PostgreSQL does not keep.
  const textOf = (value: unknown): string => JSON.stringify(value, ROW_PROPERTIES)
  return keysOf(changes).filter(
    (key) => textOf(valueOf(content, key)) !== textOf(valueOf(changes, key))
  )
}

const ROW_PROPERTIES = [...hazardRowSchema.keyof().options, ...sourceSchema.keyof().options]

export function isFieldName(key: ContentKey): key is FieldName {
  return key in fieldsSchema.shape
}

function valueOf(content: Changes, key: ContentKey): unknown {
  if (!isFieldName(key)) return content[key]
  return content.fields?.[key] ?? (key === 'course' ? DEFAULT_COURSE : '')
}

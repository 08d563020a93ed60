import { z } from 'zod'
import type { Translated } from '../language'

/** The standard accident kinds (재해 발생형태), with the names that forms use. */
export const ACCIDENT_KIND_NAMES = {
  fall: { ko: '떨어짐', en: 'Fall from height' },
  trip: { ko: '넘어짐', en: 'Slip or trip' },
  crush: { ko: '깔림·뒤집힘', en: 'Crush or overturn' },
  collision: { ko: '부딪힘', en: 'Collision' },
  struck: { ko: '물체에 맞음', en: 'Struck by object' },
  collapse: { ko: '무너짐', en: 'Collapse' },
  caught: { ko: '끼임', en: 'Caught in or between' },
  cut: { ko: '절단·베임·찔림', en: 'Cut or puncture' },
  electric: { ko: '감전', en: 'Electric shock' },
  explosion: { ko: '폭발·파열', en: 'Explosion or burst' },
  fire: { ko: '화재', en: 'Fire' },
  strain: { ko: '무리한 동작', en: 'Overexertion' },
  burn: { ko: '이상온도 접촉', en: 'Burn' },
  chemical: { ko: '화학물질 누출·접촉', en: 'Chemical exposure' },
  oxygen: { ko: '산소결핍', en: 'Lack of oxygen' },
  drowning: { ko: '빠짐·익사', en: 'Drowning' },
  traffic: { ko: '교통사고', en: 'Traffic accident' },
  weather: { ko: '온열·한랭질환', en: 'Heat or cold illness' },
  other: { ko: '기타', en: 'Other' },
} as const satisfies Record<string, Translated>

export type AccidentKind = keyof typeof ACCIDENT_KIND_NAMES
export const ACCIDENT_KINDS = Object.keys(ACCIDENT_KIND_NAMES) as AccidentKind[]
export const accidentKindSchema = z.enum(ACCIDENT_KINDS)

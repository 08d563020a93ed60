import { z } from 'zod'
import type { Translated } from '../language'

/** The zones that the app offers, from east to west. The API takes any zone of the IANA database. */
export const OFFERED_TIME_ZONES: Record<string, Translated> = {
  'Asia/Seoul': { ko: '서울', en: 'Seoul' },
  'Asia/Tokyo': { ko: '도쿄', en: 'Tokyo' },
  'Asia/Shanghai': { ko: '베이징', en: 'Beijing' },
  'Asia/Singapore': { ko: '싱가포르, 마닐라', en: 'Singapore, Manila' },
  'Asia/Bangkok': { ko: '하노이, 방콕, 자카르타', en: 'Hanoi, Bangkok, Jakarta' },
  'Asia/Dhaka': { ko: '다카', en: 'Dhaka' },
  'Asia/Kolkata': { ko: '뉴델리', en: 'New Delhi' },
  'Asia/Tashkent': { ko: '타슈켄트', en: 'Tashkent' },
  'Asia/Dubai': { ko: '두바이', en: 'Dubai' },
  'Asia/Riyadh': { ko: '리야드, 도하, 바그다드', en: 'Riyadh, Doha, Baghdad' },
  'Africa/Cairo': { ko: '카이로', en: 'Cairo' },
  'Europe/Berlin': { ko: '베를린, 바르샤바, 부다페스트', en: 'Berlin, Warsaw, Budapest' },
  'Africa/Lagos': { ko: '라고스', en: 'Lagos' },
  'Europe/London': { ko: '런던', en: 'London' },
  'America/Sao_Paulo': { ko: '상파울루', en: 'São Paulo' },
  'America/New_York': { ko: '뉴욕, 애틀랜타', en: 'New York, Atlanta' },
  'America/Chicago': { ko: '시카고, 오스틴', en: 'Chicago, Austin' },
  'America/Mexico_City': { ko: '멕시코시티', en: 'Mexico City' },
  'America/Denver': { ko: '덴버', en: 'Denver' },
  'America/Phoenix': { ko: '피닉스', en: 'Phoenix' },
  'America/Los_Angeles': { ko: '로스앤젤레스', en: 'Los Angeles' },
  'Pacific/Auckland': { ko: '오클랜드', en: 'Auckland' },
  'Australia/Sydney': { ko: '시드니', en: 'Sydney' },
}

function isKnownZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat('en', { timeZone })
  } catch {
    return false
  }
}

export const timeZoneSchema = z
  .string()
  // Only `Area/City`: PostgreSQL reads an offset such as +09:00 with the opposite sign.
  .regex(/^[A-Z][a-z]+(\/[A-Z][A-Za-z_-]+)+$/, { error: 'time_zone_unknown', abort: true })
  .refine(isKnownZone, 'time_zone_unknown')

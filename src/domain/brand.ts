import type { Translated } from './language'

export const PRODUCT_NAME: Translated = { ko: '무사록', en: 'Musarok' }
export const APP_ID = 'kr.musarok.app'
export const LINK_SCHEME = 'musarok'

/** Colours by role, for the app, the website, mail and the forms. */
export const COLORS = {
  accent: '#0B6B4B',
  accentPressed: '#08523A',
  accentTint: '#DCF2E7',
  accentTintPressed: '#C3E6D4',
  danger: '#C21F2B',
  dangerStrong: '#A81622',
  dangerTint: '#FFE0DD',
  warning: '#8A4500',
  warningTint: '#FFF0DE',
  text: '#141A24',
  muted: '#525B6E',
  ground: '#FFFFFF',
  strip: '#F1F4F6',
  hairline: '#DEE2E8',
  fieldBorder: '#858E9F',
} as const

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

/** Kakao's guidelines fix the look of its sign-in button. */
export const KAKAO_COLORS = { ink: '#191600', fill: '#FEE500', pressedFill: '#E8D100' } as const
/** Its speech bubble, as a path in a box of 24. */
export const KAKAO_SYMBOL =
  'M12 3C6.5 3 2 6.5 2 10.8c0 2.7 1.8 5.1 4.5 6.5l-1 3.8c-.1.4.3.6.6.4l4.4-3q.7.1 1.5.1c5.5 0 10-3.5 10-7.8S17.5 3 12 3'

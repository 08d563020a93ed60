import { COLORS } from '@musarok/domain/brand'
import type { CSSProperties } from 'react'

const TONES = {
  neutral: { color: COLORS.muted, background: COLORS.strip },
  accent: { color: COLORS.accent, background: COLORS.accentTint },
  warning: { color: COLORS.warning, background: COLORS.warningTint },
  danger: { color: COLORS.dangerStrong, background: COLORS.dangerTint },
}

export type Tone = keyof typeof TONES

export const toneStyle = (tone: Tone): CSSProperties => TONES[tone]

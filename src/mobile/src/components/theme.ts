import { COLORS } from '@musarok/domain/brand'

export const colors = { ...COLORS, scrim: 'rgba(20, 26, 36, 0.48)' } as const

export const fonts = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const

/** `gutter` is the margin at both sides of a screen. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const

export const radius = { control: 10, card: 12, sheet: 20, round: 999 } as const

/** Targets are sized for a gloved thumb. */
export const sizes = { touch: 48, mainAction: 56, icon: 22, smallIcon: 18 } as const

export const floatingShadow = '0 4px 20px rgba(20, 26, 36, 0.10)'

export const DISABLED_OPACITY = 0.45

export const tones = {
  neutral: { ink: colors.muted, tint: colors.strip },
  accent: { ink: colors.accent, tint: colors.accentTint },
  warning: { ink: colors.warning, tint: colors.warningTint },
  danger: { ink: colors.dangerStrong, tint: colors.dangerTint },
} as const

export type Tone = keyof typeof tones

/** How far text follows the system's text size. What is large already grows less. */
export function maxTextScale(fontSize: number): number {
  if (fontSize <= 17) return 2
  return fontSize <= 32 ? 1.7 : 1
}

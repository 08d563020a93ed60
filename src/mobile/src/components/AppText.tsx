import { Children, type ReactNode } from 'react'
import { Platform, StyleSheet, Text, type TextProps } from 'react-native'
import { colors, fonts, maxTextScale } from './theme'

interface Props extends TextProps {
  variant?: keyof typeof typography
  color?: string
  align?: 'left' | 'center' | 'right'
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean
}

export function AppText({
  variant = 'body',
  color,
  align,
  tabular,
  style,
  children,
  ...props
}: Props): ReactNode {
  const needsJoiners = Platform.OS === 'android' && !props.selectable
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxTextScale(typography[variant].fontSize)}
      {...props}
      style={[
        styles.base,
        typography[variant],
        tabular && styles.tabular,
        color !== undefined && { color },
        align && { textAlign: align },
        style,
      ]}
    >
      {needsJoiners ? Children.map(children, keepWordsWhole) : children}
    </Text>
  )
}

/** Android breaks Korean after any syllable, unless a word joiner stands there. */
function keepWordsWhole(child: ReactNode): ReactNode {
  return typeof child === 'string' ? child.replace(/[\w가-힣](?=[가-힣])/g, '$&\u2060') : child
}

const typography = StyleSheet.create({
  timer: {
    fontFamily: fonts.semiBold,
    fontSize: 76,
    lineHeight: 88,
    fontVariant: ['tabular-nums'],
  },
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  muted: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, color: colors.muted },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, color: colors.muted },
})

const styles = StyleSheet.create({
  base: { color: colors.text, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
})

import { PRODUCT_NAME } from '@musarok/domain/brand'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Path, Rect, Svg } from 'react-native-svg'
import { useLanguage } from '../i18n/i18n'
import { AppText } from './AppText'
import { colors } from './theme'

/** A voice's level bars that form the safety cross. */
export function Mark({ size = 32 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={colors.accent} />
        <Path
          d="M21.75 42v12M32.25 42v12M42.75 21.75v52.5M53.25 21.75v52.5M63.75 42v12M74.25 42v12"
          stroke={colors.ground}
          strokeWidth={8.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}

/** The mark with the name. As a logo, it keeps its size when text is enlarged. */
export function Wordmark({ size = 32 }: { size?: number }): ReactNode {
  const language = useLanguage()
  return (
    <View style={[styles.wordmark, { gap: size * 0.28 }]}>
      <Mark size={size} />
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * 0.7, lineHeight: size }}
      >
        {PRODUCT_NAME[language]}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center' },
})

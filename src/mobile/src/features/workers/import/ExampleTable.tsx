import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { colors, radius, space } from '../../../components/theme'

const LINES = ['header', 'first', 'second'] as const

/** A roster as it looks in Excel. */
export function ExampleTable(): ReactNode {
  const { t } = useTranslation('workers', { keyPrefix: 'import.example' })
  return (
    <View accessible role="img" aria-label={t('label')} style={styles.table}>
      {LINES.map((line) => (
        <View key={line} style={[styles.line, line === 'header' && styles.header]}>
          {t(line)
            .split('|')
            .map((cell) => (
              <AppText
                key={cell}
                variant={line === 'header' ? 'label' : 'caption'}
                maxFontSizeMultiplier={1.2}
                style={styles.cell}
              >
                {cell}
              </AppText>
            ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  table: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  line: {
    flexDirection: 'row',
    paddingLeft: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  header: { borderTopWidth: 0, backgroundColor: colors.strip },
  cell: { flex: 1, paddingVertical: space.sm },
})

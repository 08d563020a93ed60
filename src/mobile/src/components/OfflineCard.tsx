import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { inform } from './feedback'
import { Icon } from './Icon'
import { colors, radius, sizes, space } from './theme'

/** A title that is taller than this has been enlarged by about a half or more. */
const ENLARGED_TITLE = 30

/** It never leaves the screen, so with enlarged text it shows its title, and the rest on a tap. */
export function OfflineCard({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation()
  const [isEnlarged, setEnlarged] = useState(false)
  const title = t('offline.title')
  const content = (
    <>
      <Icon icon={WifiOff} color={colors.warning} />
      <View style={styles.text}>
        <AppText
          variant="label"
          color={colors.warning}
          onLayout={({ nativeEvent }) => setEnlarged(nativeEvent.layout.height > ENLARGED_TITLE)}
        >
          {title}
        </AppText>
        {!!message && !isEnlarged && (
          <AppText variant="caption" color={colors.warning}>
            {message}
          </AppText>
        )}
      </View>
    </>
  )

  return message && isEnlarged ? (
    <Pressable
      role="button"
      aria-live="polite"
      aria-label={`${title}. ${message}`}
      onPress={() => inform({ title, message })}
      style={({ pressed }) => [styles.card, styles.titleOnly, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View aria-live="polite" style={styles.card}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  titleOnly: { paddingVertical: 0 },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
})

import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { colors, radius, space } from './theme'

export function OfflineCard({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <View aria-live="polite" style={styles.card}>
      <Icon icon={WifiOff} color={colors.warning} />
      <ScrollView alwaysBounceVertical={false} style={styles.text}>
        <AppText variant="label" color={colors.warning}>
          {t('offline.title')}
        </AppText>
        {!!message && (
          <AppText variant="caption" color={colors.warning}>
            {message}
          </AppText>
        )}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  // The card never leaves the screen, so enlarged text scrolls inside it and the content keeps room.
  text: { flex: 1, maxHeight: 84 },
})

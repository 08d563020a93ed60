import {
  useFocusEffect,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { sizes, space } from './theme'

export interface TopBarProps {
  title?: string
  /** Stands in the title's place, as the wordmark does. */
  leading?: ReactNode
  trailing?: ReactNode
  /** Replaces going back one screen. */
  onBack?(): void
}

export function TopBar({ title, leading, trailing, onBack }: TopBarProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { key } = useRoute()
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key)
  const goBack = onBack ?? (isFirst ? undefined : navigation.goBack)
  // Android's own back button does what the arrow does.
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack()
        return true
      })
      return () => listener.remove()
    }, [onBack])
  )

  if (!goBack && !title && !leading && !trailing) return null

  return (
    <View style={styles.bar}>
      {goBack && <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />}
      <View style={styles.title}>
        {title ? (
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          leading
        )}
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flex: 1, paddingLeft: space.xs },
})

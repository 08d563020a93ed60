import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './AppText'
import { confirmDiscard } from './feedback'
import { FeedbackHost } from './FeedbackHost'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { colors, radius, space } from './theme'

export interface SheetProps {
  visible: boolean
  title: string
  onClose(): void
}

interface Props extends SheetProps {
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode
  /** It holds typed text, so the user is asked before it closes. */
  unsaved?: boolean
  /** It has left the screen, so a picker, the share sheet or another sheet can open. */
  onGone?(): void
  children: ReactNode
}

export function Sheet({
  visible,
  title,
  onClose,
  actions,
  unsaved,
  onGone,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  function close(): void {
    if (unsaved) void confirmDiscard().then((agreed) => agreed && onClose())
    else onClose()
  }

  return (
    <Overlay visible={visible} label={title} position="flex-end" onClose={close} onGone={onGone}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + space.sm }]}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('close')} onPress={close} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      <FeedbackHost sheet={visible ? 'open' : 'closing'} />
    </Overlay>
  )
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.lg,
    paddingLeft: space.gutter,
    paddingRight: space.lg,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  actions: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
})

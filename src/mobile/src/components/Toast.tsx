import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './AppText'
import type { ToastMessage } from './feedback'
import { Icon } from './Icon'
import { colors, floatingShadow, radius, space } from './theme'

const SUCCESS_MS = 3_500
const FAILURE_MS = 7_000

interface Props {
  message: ToastMessage
  lift: number
  onDone(): void
}

export function Toast({ message, lift, onDone }: Props): ReactNode {
  const insets = useSafeAreaInsets()

  useEffect(() => {
    // A failure must not pass unseen behind the keyboard.
    if (message.isFailure) Keyboard.dismiss()
    AccessibilityInfo.announceForAccessibility(message.text)
    const timer = setTimeout(onDone, message.isFailure ? FAILURE_MS : SUCCESS_MS)
    return () => clearTimeout(timer)
  }, [message, onDone])

  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + lift + space.lg }]}>
      <Icon
        icon={message.isFailure ? CircleAlert : CircleCheck}
        color={message.isFailure ? colors.dangerTint : colors.accentTintPressed}
      />
      <AppText variant="muted" color={colors.ground} style={styles.text}>
        {message.text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
})

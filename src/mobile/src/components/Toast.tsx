import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './AppText'
import type { ToastMessage } from './feedback'
import { Icon } from './Icon'
import { colors, floatingShadow, radius, space } from './theme'

const SUCCESS_MS = 3_500
const FAILURE_MS = 7_000

interface Props {
  message: ToastMessage
  /** How far above the bottom edge it stays. */
  lift: number | 'top'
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

  const place =
    lift === 'top' ? { top: insets.top + space.sm } : { bottom: insets.bottom + lift + space.lg }
  return (
    <Pressable
      role="status"
      onPress={onDone}
      style={[styles.toast, place, !message.isFailure && styles.passing]}
    >
      <Icon
        icon={message.isFailure ? CircleAlert : CircleCheck}
        color={message.isFailure ? colors.dangerTint : colors.accentTintPressed}
      />
      <AppText variant="muted" color={colors.ground} style={styles.text}>
        {message.text}
      </AppText>
    </Pressable>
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
  },
  // Good news never stands in the way of the next tap.
  passing: { pointerEvents: 'none' },
  text: { flex: 1 },
})

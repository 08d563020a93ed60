import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, space } from './theme'

const PRESENT_AGAIN_MS = 1_500

interface Props {
  visible: boolean
  label: string
  position: 'center' | 'flex-end'
  onClose(): void
  /** It has left the screen. Until then iOS refuses to present a picker or another overlay. */
  onGone?(): void
  children: ReactNode
}

/** What sheets and dialogs share: the scrim, the entrance and the ways out. */
export function Overlay({ visible, label, position, onClose, onGone, children }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const [entrance] = useState(() => new Animated.Value(0))
  const wasVisible = useRef(false)
  const reportGone = useEffectEvent(() => onGone?.())

  useEffect(() => {
    if (visible)
      Animated.timing(entrance, { toValue: 1, duration: 160, useNativeDriver: true }).start()
    else entrance.setValue(0)
    // Android's modal has no `onDismiss`.
    if (wasVisible.current && !visible && Platform.OS === 'android') reportGone()
    wasVisible.current = visible
  }, [visible, entrance])

  const { attempt, onShow } = usePresentation(visible)
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [space.xxl, 0] })
  return (
    <Modal
      key={attempt}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      onShow={onShow}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: entrance }]}
      >
        <Pressable accessible={false} tabIndex={-1} style={styles.fill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.passThrough,
            {
              justifyContent: position,
              paddingTop: insets.top + space.md,
              transform: [{ translateY }],
            },
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

/**
 * While the camera, the share sheet or another overlay is up, iOS drops a modal without a word. A
 * question that never shows would hold back all later ones, so it is presented until it has shown.
 */
function usePresentation(visible: boolean): { attempt: number; onShow(): void } {
  const [attempt, setAttempt] = useState(0)
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)

  // Before the modal can report that it shows.
  useLayoutEffect(() => {
    if (!visible || Platform.OS !== 'ios') return undefined
    timer.current = setTimeout(() => setAttempt(attempt + 1), PRESENT_AGAIN_MS)
    return () => clearTimeout(timer.current)
  }, [visible, attempt])

  return { attempt, onShow: () => clearTimeout(timer.current) }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
})

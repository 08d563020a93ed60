import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { Button } from '../../../components/Button'
import { colors, space } from '../../../components/theme'

const SLOP = 12
/** A flick counts for as far as it would carry the row in this time. */
const FLICK_SECONDS = 0.05

interface Props {
  onDelete(): void
  /** While the row is aside it must ignore presses, as letting go of a swipe can count as one. */
  children(isAside: boolean): ReactNode
}

/** Swiping left uncovers a Delete button. Key it by its item, because a list recycles rows. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { t } = useTranslation()
  const [offset] = useState(() => new Animated.Value(0))
  const [reach, setReach] = useState(112)
  const [isOpen, setOpen] = useState(false)
  const [isAside, setAside] = useState(false)
  const rest = isOpen ? -reach : 0

  function settle(open: boolean): void {
    setOpen(open)
    Animated.timing(offset, {
      toValue: open ? -reach : 0,
      duration: 160,
      useNativeDriver: true,
    }).start(({ finished }) => finished && setAside(open))
  }

  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => setAside(true),
    onUpdate: ({ translationX }) => offset.setValue(Math.min(0, rest + translationX)),
    onDeactivate: ({ translationX, velocityX }) =>
      settle(rest + translationX + velocityX * FLICK_SECONDS < -reach / 2),
  })

  function remove(): void {
    settle(false)
    onDelete()
  }

  return (
    <View>
      {isAside && (
        <View
          style={styles.behind}
          onLayout={({ nativeEvent }) => setReach(nativeEvent.layout.width)}
        >
          <Button variant="danger" icon={Trash} label={t('delete')} onPress={remove} />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.row, { transform: [{ translateX: offset }] }]}>
          {children(isAside)}
          {/* While the row is aside, a tap puts it back instead of opening it. */}
          {isAside && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={() => settle(false)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: space.md,
  },
  row: { backgroundColor: colors.ground },
})

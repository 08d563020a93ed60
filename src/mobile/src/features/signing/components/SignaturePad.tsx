import { PAD, padPoint, type Point, type Strokes } from '@musarok/domain/signing/strokes'
import { useRef, useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Svg, { Path } from 'react-native-svg'
import { AppText } from '../../../components/AppText'
import { colors, radius, space } from '../../../components/theme'

/** A resting finger reports points that add nothing. In the pad's units. */
const LEAST_STEP = 3

interface Props {
  hint: string
  strokes: Strokes
  onStroke(stroke: Point[]): void
}

// The line of no length gives a lone point its round cap.
const pathOf = (stroke: Point[]): string => (stroke.length > 0 ? `M${stroke.join(' ')}l0 0` : '')

export function SignaturePad({ hint, strokes, onStroke }: Props): ReactNode {
  const [width, setWidth] = useState<number>(PAD.width)
  const [livePath, setLivePath] = useState('')
  const live = useRef<Point[]>([])

  function extend(touch: { x: number; y: number }): void {
    const [x, y] = padPoint(touch.x, touch.y, width)
    const last = live.current.at(-1)
    if (last && Math.hypot(x - last[0], y - last[1]) < LEAST_STEP) return
    live.current.push([x, y])
    setLivePath(pathOf(live.current))
  }

  function finish(): void {
    if (live.current.length > 0) onStroke(live.current)
    live.current = []
    setLivePath('')
    // Only now, because the pad moves when the keyboard closes.
    Keyboard.dismiss()
  }

  // With no least distance it wins the touch before the screen can scroll.
  const pen = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: extend,
    onUpdate: extend,
    onFinalize: finish,
  })
  const path = strokes.map(pathOf).join('') + livePath

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="img"
        aria-label={hint}
        style={styles.pad}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.ink}>
          {path ? (
            <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
              <Path
                d={path}
                fill="none"
                stroke={colors.text}
                strokeWidth={6}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          ) : (
            <AppText variant="muted" align="center" style={styles.hint}>
              {hint}
            </AppText>
          )}
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: PAD.width,
    aspectRatio: PAD.width / PAD.height,
    borderRadius: radius.card,
    backgroundColor: colors.strip,
    boxShadow: `inset 0 0 0 1px ${colors.fieldBorder}`,
  },
  ink: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  hint: { paddingHorizontal: space.lg },
})

import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { colors, radius, space } from './theme'

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none'
}

const gapOf = (gap: NonNullable<Props['gap']>) => ({ gap: gap === 'none' ? 0 : space[gap] })

/** `centered` takes the free height, and centres the children both ways. */
export function Column({
  gap = 'md',
  centered,
  style,
  ...props
}: Props & { centered?: boolean }): ReactNode {
  return <View {...props} style={[gapOf(gap), centered && styles.centered, style]} />
}

/** Wraps when large text leaves no room. `spread` pushes the children to both ends. */
export function Row({
  gap = 'sm',
  spread,
  style,
  ...props
}: Props & { spread?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, gapOf(gap), spread && styles.spread, style]} />
}

export function Card({ gap = 'md', style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.card, gapOf(gap), style]} />
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
  },
})

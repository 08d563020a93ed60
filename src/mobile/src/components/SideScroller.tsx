import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { space } from './theme'

/** One line that scrolls sideways, out to the edges of the screen. */
export function SideScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  content: { gap: space.sm, paddingHorizontal: space.gutter },
})

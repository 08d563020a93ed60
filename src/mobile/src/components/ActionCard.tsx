import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { liftToasts } from './feedback'
import { colors, floatingShadow, radius, space } from './theme'

/** Looks afloat but takes its own room, so that it hides no content at any text size. */
export function ActionCard({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0)
  const isFocused = useIsFocused()
  useEffect(() => (isFocused ? liftToasts(height) : undefined), [isFocused, height])

  return (
    <View style={styles.card} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.actions}
      >
        {children}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    maxHeight: '45%',
    marginHorizontal: space.md,
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
    boxShadow: floatingShadow,
  },
  actions: { gap: space.sm, padding: space.sm },
})

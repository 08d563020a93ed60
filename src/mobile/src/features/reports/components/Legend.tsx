import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Row } from '../../../components/layout'

/** Screen readers skip it, since each row of a chart says its figures in words. */
export function Legend({ keys }: { keys: [label: string, mark: ViewStyle][] }): ReactNode {
  return (
    <Row aria-hidden gap="lg">
      {keys.map(([label, mark]) => (
        <Row key={label} gap="xs">
          <View style={[mark, styles.mark]} />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  mark: { width: 14 },
})

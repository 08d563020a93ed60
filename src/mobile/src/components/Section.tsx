import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Button, type Action } from './Button'
import { Column, Row } from './layout'
import { space } from './theme'

interface Props {
  title: string
  /** A count or a short state, after the title. */
  detail?: string
  action?: Action
  /** Between the children. Rows need none. */
  gap?: keyof typeof space
  children?: ReactNode
}

export function Section({ title, detail, action, gap, children }: Props): ReactNode {
  return (
    <Column gap={gap ?? 'xs'} style={styles.section}>
      <Row spread>
        <Row style={styles.shrink}>
          <AppText variant="heading" role="heading" style={styles.shrink}>
            {title}
          </AppText>
          {!!detail && <AppText variant="muted">{detail}</AppText>}
        </Row>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="plain" compact />
          </View>
        )}
      </Row>
      {children && <Column gap={gap ?? 'none'}>{children}</Column>}
    </Column>
  )
}

const styles = StyleSheet.create({
  section: { paddingTop: space.sm },
  shrink: { flexShrink: 1 },
  // The button keeps its full target, while its label lines up with the heading and the margin.
  action: { marginHorizontal: -space.md, marginVertical: -space.sm },
})

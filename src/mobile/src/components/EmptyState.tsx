import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Button, type Action } from './Button'
import { IconDisc } from './Icon'
import { Column } from './layout'
import { space, type Tone } from './theme'

interface Props {
  icon: LucideIcon
  tone?: Tone
  title: string
  /** What to do next. */
  message?: string
  action?: Action
}

export function EmptyState({ icon, tone, title, message, action }: Props): ReactNode {
  return (
    <Column centered gap="lg" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="strong" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText variant="muted" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="secondary" compact />
        </View>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.md, paddingVertical: space.xl },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 140, maxWidth: '100%' },
})

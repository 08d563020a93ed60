import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { errorText } from '../i18n/errorText'
import { AppText } from './AppText'
import { Button, type Action } from './Button'
import { Icon } from './Icon'
import { Row } from './layout'
import { radius, space, tones, type Tone } from './theme'

const ICONS = { neutral: Info, accent: CircleCheck, warning: TriangleAlert, danger: CircleAlert }

interface Props {
  tone?: Tone
  icon?: LucideIcon
  title?: string
  message?: string
  action?: Action
  secondAction?: Action
  children?: ReactNode
}

export function Notice({
  tone = 'neutral',
  icon = ICONS[tone],
  title,
  message,
  action,
  secondAction,
  children,
}: Props): ReactNode {
  const { ink, tint } = tones[tone]
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon icon={icon} color={ink} />
      <View style={styles.text}>
        {!!title && (
          <AppText variant="strong" color={ink}>
            {title}
          </AppText>
        )}
        {!!message && (
          <AppText variant="muted" color={ink}>
            {message}
          </AppText>
        )}
        {children}
        {action && (
          <Row style={styles.actions}>
            <Button {...action} variant="white" compact />
            {secondAction && <Button {...secondAction} variant="white" compact />}
          </Row>
        )}
      </View>
    </View>
  )
}

/** Says why something failed. Shows nothing without an error. */
export function ErrorNotice({ error, action }: { error: unknown; action?: Action }): ReactNode {
  return error ? <Notice tone="danger" message={errorText(error)} action={action} /> : null
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2 },
  actions: { paddingTop: space.sm, paddingBottom: space.xs },
})

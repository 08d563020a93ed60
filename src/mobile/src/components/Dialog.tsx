import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './AppText'
import { Button, ButtonRow } from './Button'
import type { Question } from './feedback'
import { Overlay } from './Overlay'
import { colors, radius, space } from './theme'

interface Props {
  question: Question
  onAnswer(agreed: boolean): void
}

export function Dialog({ question, onAnswer }: Props): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [answer, setAnswer] = useState<boolean>()
  const { title, message, confirmLabel, cancelLabel = t('cancel'), destructive } = question

  return (
    <Overlay
      visible={answer === undefined}
      label={title}
      position="center"
      onClose={() => setAnswer(false)}
      onGone={() => onAnswer(answer === true)}
    >
      <View style={[styles.dialog, { marginBottom: insets.bottom + space.md }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {!!message && <AppText color={colors.muted}>{message}</AppText>}
        </ScrollView>
        <ButtonRow>
          {cancelLabel !== null && (
            <Button variant="neutral" label={cancelLabel} onPress={() => setAnswer(false)} />
          )}
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => setAnswer(true)}
          />
        </ButtonRow>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    gap: space.xl,
    padding: space.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  text: { gap: space.sm, paddingTop: space.xs },
})

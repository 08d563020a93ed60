import type { DraftedField } from '@musarok/domain/minutes/draft'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Icon } from '../../../components/Icon'
import { Card, Column, Row } from '../../../components/layout'
import { colors, sizes, space } from '../../../components/theme'
import { EditorText } from '../editor/EditorText'
import type { Editor } from '../editor/useEditor'
import { DoubtBadge } from './DoubtBadge'
import { linesOf, type Line } from './lines'
import { LineSheet } from './LineSheet'

interface Props {
  editor: Editor
  name: DraftedField
}

/** A field that the AI may fill. Its lines can be checked one by one, or edited as one text. */
export function DraftedText({ editor, name }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  // Set on focus too, so that lines which arrive from the AI never take the keyboard away.
  const [isTyping, setTyping] = useState(false)
  const [opened, setOpened] = useState<Line>()
  const { document, form, isEditable } = editor
  const label = editor.label(name)
  const lines = linesOf(document, name).filter(({ text }) => text.trim())
  const isCheckable = lines.some((line) => line.evidence) && !form.formState.errors.fields?.[name]
  const showsLines = isCheckable && !(isTyping && isEditable)
  if (!isEditable && !isCheckable) return <EditorText editor={editor} name={name} />

  return (
    <View style={styles.field}>
      <Row spread>
        <AppText variant="label" color={colors.muted}>
          {label}
        </AppText>
        {isEditable && isCheckable && (
          <View style={styles.toggle}>
            <Button
              compact
              variant="plain"
              label={t(isTyping ? 'common:done' : 'common:edit')}
              accessibilityLabel={isTyping ? undefined : t('editor.editField', { field: label })}
              onPress={() => setTyping(!isTyping)}
            />
          </View>
        )}
      </Row>
      {showsLines ? (
        <Card gap="none" style={styles.lines}>
          {lines.map((line, place) => (
            <Pressable
              key={line.index}
              role="button"
              onPress={() => setOpened(line)}
              style={({ pressed }) => [
                styles.line,
                place > 0 && styles.divided,
                pressed && styles.pressed,
              ]}
            >
              <Column gap="xs" style={styles.words}>
                <AppText>{line.text}</AppText>
                {isEditable && line.evidence?.doubtful && <DoubtBadge />}
              </Column>
              {line.evidence && (
                <Icon icon={AudioLines} size={sizes.smallIcon} color={colors.accent} />
              )}
            </Pressable>
          ))}
        </Card>
      ) : (
        <EditorText
          multiline
          hideLabel
          editor={editor}
          name={name}
          autoFocus={isTyping}
          onFocus={() => setTyping(true)}
        />
      )}
      {opened && (
        <LineSheet editor={editor} name={name} line={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // The button keeps its full target without making the label's line taller.
  toggle: { marginTop: -21, marginBottom: -6, marginRight: -space.md, top: 6 },
  lines: { padding: 0, overflow: 'hidden' },
  line: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  pressed: { backgroundColor: colors.strip },
  words: { flex: 1 },
})

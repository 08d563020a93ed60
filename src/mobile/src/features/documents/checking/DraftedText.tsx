import type { DraftedField } from '@musarok/domain/minutes/draft'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Field } from '../../../components/Field'
import { Icon } from '../../../components/Icon'
import { Card, Column } from '../../../components/layout'
import { Section } from '../../../components/Section'
import { colors, sizes, space } from '../../../components/theme'
import { EditorText } from '../editor/EditorText'
import type { Editor } from '../editor/useEditor'
import { DoubtBadge } from './DoubtBadge'
import { linesOf, type Line } from './lines'
import { LineSheet } from './LineSheet'
import { useConfirmedLines } from './useConfirmedLines'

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
  const { checked } = useConfirmedLines(document)
  const lines = linesOf(checked, name).filter(({ text }) => text.trim())
  const isCheckable = lines.some((line) => line.evidence) && !form.formState.errors.fields?.[name]
  const isOneLine = name === 'topic' || name === 'instructor'

  const content = (
    <>
      {isCheckable && !(isTyping && isEditable) ? (
        <Lines lines={lines} marksDoubt={isEditable} onPress={setOpened} />
      ) : (
        <EditorText
          multiline
          hideLabel
          editor={editor}
          name={name}
          placeholder={
            isOneLine
              ? undefined
              : t(`editor.prompt.${name === 'instructions' ? name : document.type}`)
          }
          autoFocus={isTyping}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(isCheckable)}
        />
      )}
      {opened && (
        <LineSheet editor={editor} name={name} line={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  )
  if (isOneLine) return <Field label={label}>{content}</Field>

  const toggle = {
    label: t(isTyping ? 'common:done' : 'common:edit'),
    onPress: () => setTyping(!isTyping),
  }
  return (
    <Section title={label} gap="md" action={isEditable && isCheckable ? toggle : undefined}>
      {content}
    </Section>
  )
}

interface LinesProps {
  lines: Line[]
  marksDoubt: boolean
  onPress(line: Line): void
}

function Lines({ lines, marksDoubt, onPress }: LinesProps): ReactNode {
  return (
    <Card gap="none" style={styles.lines}>
      {lines.map((line, place) => (
        <Pressable
          key={line.index}
          role="button"
          onPress={() => onPress(line)}
          style={({ pressed }) => [
            styles.line,
            place > 0 && styles.divided,
            pressed && styles.pressed,
          ]}
        >
          <Column gap="xs" style={styles.words}>
            <AppText>{line.text}</AppText>
            {marksDoubt && line.evidence?.doubtful && <DoubtBadge />}
          </Column>
          {line.evidence && <Icon icon={AudioLines} size={sizes.smallIcon} color={colors.accent} />}
        </Pressable>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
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

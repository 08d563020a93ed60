import type { DraftedField } from '@musarok/domain/minutes/draft'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '../../../components/Button'
import { ReadField } from '../../../components/ReadField'
import { Sheet } from '../../../components/Sheet'
import { TextField } from '../../../components/TextField'
import { errorText } from '../../../i18n/errorText'
import type { Editor } from '../editor/useEditor'
import { DoubtNotice } from './DoubtNotice'
import { replaceLine, type Line } from './lines'
import { useConfirmedLines } from './useConfirmedLines'
import { WhereSaid } from './WhereSaid'

interface Props {
  editor: Editor
  name: DraftedField
  /** As it was when the sheet opened. */
  line: Line
  onClose(): void
}

/** One line of a field beside where it was said, to be mended on the spot. */
export function LineSheet({ editor, name, line, onClose }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const [text, setText] = useState(line.text)
  const { document, form, isEditable } = editor
  const { confirmLine } = useConfirmedLines(document)

  function write(next: string | null): void {
    const whole = replaceLine(form.getValues(`fields.${name}`) ?? '', { ...line, text }, next)
    editor.change({ fields: { [name]: whole } })
    if (next === null) onClose()
    else setText(next)
  }
  const close = () => (text.trim() === '' ? write(null) : onClose())

  function accept(): void {
    if (line.evidence) confirmLine(line.evidence)
    close()
  }

  const actions = (
    <ButtonRow>
      <Button variant="plainDanger" label={t('common:delete')} onPress={() => write(null)} />
      <Button label={t('common:done')} onPress={close} />
    </ButtonRow>
  )
  return (
    <Sheet visible title={editor.label(name)} actions={isEditable && actions} onClose={close}>
      {isEditable && line.evidence?.doubtful && <DoubtNotice onConfirm={accept} />}
      {isEditable ? (
        <TextField
          multiline
          label={t('checking.line')}
          value={text}
          error={form.formState.errors.fields?.[name] && errorText('too_long')}
          onChangeText={write}
        />
      ) : (
        <ReadField label={t('checking.line')} text={text} />
      )}
      {line.evidence && <WhereSaid document={document} sources={line.evidence.sources} />}
    </Sheet>
  )
}

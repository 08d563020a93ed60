import type { FieldName } from '@musarok/domain/documents/content'
import type { ReactNode } from 'react'
import { FormTextField } from '../../../components/FormTextField'
import { ReadField } from '../../../components/ReadField'
import type { TextFieldProps } from '../../../components/TextField'
import type { Editor } from './useEditor'

interface Props extends Omit<TextFieldProps, 'label' | 'value' | 'ref'> {
  editor: Editor
  name: FieldName
}

export function EditorText({ editor, name, ...props }: Props): ReactNode {
  const label = editor.label(name)
  if (!editor.isEditable)
    return (
      <ReadField label={label} hideLabel={props.hideLabel} text={editor.document.fields[name]} />
    )
  return (
    <FormTextField
      {...props}
      control={editor.form.control}
      name={`fields.${name}`}
      label={label}
      onChangeText={(text) => editor.change({ fields: { [name]: text } })}
    />
  )
}

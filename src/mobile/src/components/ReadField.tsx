import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from './AppText'
import { Field, type FieldProps } from './Field'

/** A field of a record that cannot be changed. It reads as a page, not as a disabled form. */
export function ReadField({
  text,
  ...field
}: FieldProps & { text: string | undefined }): ReactNode {
  const { t } = useTranslation()
  return (
    <Field {...field}>
      <AppText selectable variant={text ? 'body' : 'muted'}>
        {text || t('none')}
      </AppText>
    </Field>
  )
}

import { isErrorCode } from '@musarok/domain/api/errors'
import type { ReactNode } from 'react'
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form'
import { errorText } from '../i18n/errorText'
import { TextField, type TextFieldProps } from './TextField'

interface Props<Values extends FieldValues, Parsed> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Parsed>
  name: FieldPath<Values>
}

/** A `TextField` bound to react-hook-form. The domain's schemas give error codes as messages. */
export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...props
}: Props<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error ? messageOf(fieldState.error) : error}
      onChangeText={(text) => {
        onChange(text)
        onChangeText?.(text)
      }}
      onBlur={(event) => {
        markTouched()
        onBlur?.(event)
      }}
    />
  )
}

function messageOf({ message }: FieldError): string {
  return errorText(isErrorCode(message) ? message : 'invalid_request')
}

import { FIELD_NAMES } from '@musarok/domain/documents/fieldNames'
import { LIMITS } from '@musarok/domain/limits'
import { useState, type ReactNode } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '../../../components/TextField'
import { useLanguage } from '../../../i18n/i18n'

interface Props<Values extends FieldValues> {
  control: Control<Values>
  name: FieldPath<Values>
  /** What counts while nothing is typed. */
  recordedMinutes?: number
  onChange?(minutes: number | null): void
}

/** "1.5" or "1h" becomes a value that the schema refuses, and never 15 or 1. */
function minutesOf(text: string): number | null {
  return text.trim() === '' ? null : Number(text.normalize('NFKC'))
}

export function MinutesField<Values extends FieldValues>({
  control,
  name,
  recordedMinutes,
  onChange,
}: Props<Values>): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'editor' })
  const language = useLanguage()
  const {
    field: { ref, value, onChange: setValue },
    fieldState,
  } = useController({ control, name })
  const [typed, setTyped] = useState<string>()
  const showsTyped = typed !== undefined && Object.is(minutesOf(typed), value)

  return (
    <TextField
      ref={ref}
      kind="number"
      label={FIELD_NAMES.enteredMinutes[language]}
      suffix={t('minutes')}
      value={showsTyped ? typed : String(value ?? (recordedMinutes || ''))}
      hint={t('recordedMinutes')}
      error={fieldState.error && t('tooManyMinutes', { limit: LIMITS.trainingMinutes })}
      onBlur={() => value === null && setTyped(undefined)}
      onChangeText={(text) => {
        setTyped(text)
        setValue(minutesOf(text))
        onChange?.(minutesOf(text))
      }}
    />
  )
}

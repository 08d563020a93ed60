import { Eye, EyeOff } from 'lucide-react'
import { useId, useState, type ComponentProps, type ReactNode } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../i18n/i18n'
import { Button } from './Button'
import styles from './Fields.module.css'

/** The keypad and the autofill for each kind of value. */
const KINDS = {
  text: { type: 'text', autoComplete: 'off' },
  name: { type: 'text', autoComplete: 'name' },
  email: { type: 'email', autoComplete: 'email' },
  password: { type: 'password', autoComplete: 'current-password' },
  newPassword: { type: 'password', autoComplete: 'new-password' },
  code: { type: 'text', inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, ComponentProps<'input'>>

interface TextFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>
  name: FieldPath<Values>
  label: string
  hint?: string
  kind?: keyof typeof KINDS
}

/** Bound to react-hook-form. The domain's schemas give error codes as messages. */
export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  kind = 'text',
}: TextFieldProps<Values, Parsed>): ReactNode {
  const { t } = useTranslation()
  const id = useId()
  const { field, fieldState } = useController({ control, name })
  const [isRevealed, setRevealed] = useState(false)

  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <div className={styles.box}>
        <input
          id={id}
          {...field}
          {...KINDS[kind]}
          {...(isRevealed && { type: 'text', autoCapitalize: 'none' })}
          spellCheck={false}
          aria-invalid={fieldState.invalid}
          aria-describedby={`${id}-note`}
        />
        {KINDS[kind].type === 'password' && (
          <Button
            compact
            variant="plain"
            aria-label={t('reveal')}
            aria-pressed={isRevealed}
            onClick={() => setRevealed(!isRevealed)}
          >
            {isRevealed ? <EyeOff size={22} /> : <Eye size={22} />}
          </Button>
        )}
      </div>
      <div id={`${id}-note`} className={styles.note}>
        <FieldError code={fieldState.error?.message} />
        {hint}
      </div>
    </div>
  )
}

export function FieldError({ code }: { code: string | undefined }): ReactNode {
  const errorText = useErrorText()
  if (!code) return null
  return (
    <p role="alert" className={styles.error}>
      {errorText(code)}
    </p>
  )
}

/** A checkbox or a radio button, with its children as the label. */
export function Choice({
  children,
  ...input
}: ComponentProps<'input'> & { type: 'checkbox' | 'radio' }): ReactNode {
  return (
    <label className={styles.choice}>
      <input {...input} />
      <span>{children}</span>
    </label>
  )
}

import type { Tick } from '@musarok/domain/documents/content'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '../../../components/Field'
import { ReadField } from '../../../components/ReadField'
import { Segmented } from '../../../components/Segmented'

interface Props {
  label: string
  value: Tick | undefined
  readOnly: boolean
  onChange(tick: Tick): void
}

/** Yes or no. Tapping the chosen one again takes the tick back. */
export function TickField({ label, value, readOnly, onChange }: Props): ReactNode {
  const { t } = useTranslation('documents')
  if (readOnly) return <ReadField label={label} text={value && t(value)} />
  return (
    <Field label={label}>
      <Segmented<Tick>
        label={label}
        options={[
          { value: 'yes', label: t('yes') },
          { value: 'no', label: t('no') },
        ]}
        value={value}
        onChange={(tick) => onChange(tick === value ? '' : tick)}
      />
    </Field>
  )
}

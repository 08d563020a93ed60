import { LANGUAGE_NAMES, LANGUAGES } from '@musarok/domain/language'
import type { Preferences } from '@musarok/domain/recipients/recipient'
import { CADENCES, REPORT_TIME } from '@musarok/domain/reports/periods'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '../../../components/Field'
import { Segmented } from '../../../components/Segmented'

interface Props {
  value: Preferences
  onChange(value: Preferences): void
  disabled?: boolean
}

export function PreferenceFields({ value, onChange, disabled }: Props): ReactNode {
  const { t } = useTranslation(['recipients', 'reports'])
  const { cadence, language } = value
  return (
    <>
      <Field label={t('cadence')} hint={t(`when.${cadence}`, { time: REPORT_TIME })}>
        <Segmented
          label={t('cadence')}
          options={CADENCES.map((value) => ({ value, label: t(`reports:cadence.${value}`) }))}
          value={cadence}
          onChange={(cadence) => onChange({ cadence, language })}
          disabled={disabled}
        />
      </Field>
      <Field label={t('language')}>
        <Segmented
          label={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(language) => onChange({ cadence, language })}
          disabled={disabled}
        />
      </Field>
    </>
  )
}

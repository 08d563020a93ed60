import { LANGUAGES, type Language } from '@musarok/domain/language'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '../../../components/Field'
import { Segmented } from '../../../components/Segmented'

interface Props {
  value: Language | undefined
  onChange(language: Language): void
}

export function SpokenLanguage({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('recorder', { keyPrefix: 'language' })
  const options = LANGUAGES.map((language) => ({ value: language, label: t(language) }))
  return (
    <Field label={t('label')}>
      <Segmented label={t('label')} options={options} value={value} onChange={onChange} />
    </Field>
  )
}

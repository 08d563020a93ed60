import { monthsUpTo } from '@musarok/domain/calendar'
import { periodOf, spanSchema, type Span } from '@musarok/domain/exports/archive'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceField } from '../../../components/ChoiceField'
import { Segmented } from '../../../components/Segmented'
import { useSiteOptions } from '../../documents/useSiteOptions'
import { useFormat } from '../../session/hooks'

export interface PackChoice {
  siteId: string
  span: Span
  month: string
}

interface Props {
  choice: PackChoice
  onChange(choice: PackChoice): void
}

export function PackFields({ choice, onChange }: Props): ReactNode {
  const { t } = useTranslation('exporting', { keyPrefix: 'pack' })
  const format = useFormat()
  const sites = useSiteOptions()
  const firstMonthOf = (month: string) => periodOf(choice.span, month).start.slice(0, 7)
  const periods = [...new Set(monthsUpTo(format.today()).map(firstMonthOf))]

  return (
    <>
      {sites.length > 1 && (
        <ChoiceField
          title={t('site')}
          options={sites}
          value={choice.siteId}
          onChange={(siteId) => onChange({ ...choice, siteId })}
        />
      )}
      <Segmented
        label={t('span')}
        options={spanSchema.options.map((value) => ({ value, label: t(value) }))}
        value={choice.span}
        onChange={(span) => onChange({ ...choice, span })}
      />
      <ChoiceField
        title={t('period')}
        options={periods.map((value) => ({ value, label: format[choice.span](value) }))}
        value={firstMonthOf(choice.month)}
        onChange={(month) => onChange({ ...choice, month })}
      />
    </>
  )
}

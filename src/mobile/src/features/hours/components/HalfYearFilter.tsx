import { halfYearOf, monthsUpTo, type CalendarDate } from '@musarok/domain/calendar'
import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterChip } from '../../../components/Chip'
import { useFormat } from '../../session/hooks'

interface Props {
  /** The half-year's first day. */
  value: CalendarDate
  onChange(halfYear: CalendarDate): void
}

export function HalfYearFilter(props: Props): ReactNode {
  const { t } = useTranslation('hours')
  const format = useFormat()
  const options = useMemo(() => {
    const starts = new Set(monthsUpTo(format.today()).map((month) => halfYearOf(month).start))
    return [...starts].map((value) => ({ value, label: format.halfYear(value) }))
  }, [format])
  return <FilterChip {...props} title={t('halfYear')} options={options} />
}

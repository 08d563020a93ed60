import { monthsUpTo } from '@musarok/domain/calendar'
import { documentTypeSchema } from '@musarok/domain/documents/content'
import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterChip } from '../../../components/Chip'
import { SideScroller } from '../../../components/SideScroller'
import type { DocumentFilter } from '../../outbox/documents/summaries'
import { useFormat } from '../../session/hooks'
import { SiteFilter } from '../SiteFilter'

interface Props {
  filter: DocumentFilter
  onChange(filter: DocumentFilter): void
}

export function DocumentFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation('documents')
  const format = useFormat()
  const months = useMemo(
    () => monthsUpTo(format.today()).map((value) => ({ value, label: format.month(value) })),
    [format]
  )
  const types = documentTypeSchema.options.map((value) => ({ value, label: t(`kind.${value}`) }))

  return (
    <SideScroller>
      <FilterChip
        title={t('list.type')}
        options={[{ value: undefined, label: t('list.allTypes') }, ...types]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <SiteFilter value={filter.siteId} onChange={(siteId) => onChange({ ...filter, siteId })} />
      <FilterChip
        title={t('list.month')}
        options={[{ value: undefined, label: t('list.allMonths') }, ...months]}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
    </SideScroller>
  )
}

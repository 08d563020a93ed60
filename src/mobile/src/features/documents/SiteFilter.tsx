import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterChip } from '../../components/Chip'
import { useSiteOptions } from './useSiteOptions'

interface Props {
  value: string | undefined
  onChange(siteId: string | undefined): void
}

/** Shows nothing to a user with one site. */
export function SiteFilter(props: Props): ReactNode {
  const { t } = useTranslation('documents')
  const sites = useSiteOptions()
  if (sites.length < 2) return null
  const options = [{ value: undefined, label: t('list.allSites') }, ...sites]
  return <FilterChip {...props} title={t('home.site')} options={options} />
}

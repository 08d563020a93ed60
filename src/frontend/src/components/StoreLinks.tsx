import { Download } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServiceInfo } from '../api/serviceInfo'
import { LinkButton } from './Button'

/** A button for each store that the operator has named. */
export function StoreLinks(): ReactNode {
  const { t } = useTranslation()
  const stores = useServiceInfo().data?.stores
  return (['googlePlay', 'appStore'] as const).map(
    (store) =>
      stores?.[store] && (
        <LinkButton key={store} variant="secondary" href={stores[store]}>
          <Download size={20} />
          {t(store)}
        </LinkButton>
      )
  )
}

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../device/useOnline'
import { errorText } from '../i18n/errorText'
import { EmptyState } from './EmptyState'
import { SkeletonRows } from './SkeletonRows'

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown }
  /** Stands in the place of the skeleton rows. */
  loading?: ReactNode
  children(data: Data): ReactNode
}

/** Draws what the phone holds, however old, and otherwise says why there is nothing. */
export function QueryState<Data>({
  query,
  loading = <SkeletonRows />,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation()
  const isOnline = useOnline()
  if (query.data !== undefined) return children(query.data)

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('offline.nothingSaved')}
        message={t('offline.loadsLater')}
      />
    )
  }
  if (!query.error) return loading
  return (
    <EmptyState
      icon={CircleAlert}
      tone="warning"
      title={t('failure.load')}
      message={errorText(query.error)}
      action={{ label: t('retry'), onPress: () => query.refetch() }}
    />
  )
}

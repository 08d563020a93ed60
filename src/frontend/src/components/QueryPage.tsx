import { Refusal } from '@musarok/domain/api/errors'
import type { UseQueryResult } from '@tanstack/react-query'
import { CircleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorText } from '../i18n/i18n'
import { Button, Spinner } from './Button'
import { CardPage } from './CardPage'
import styles from './QueryPage.module.css'

export function LoadingPage(): ReactNode {
  const { t } = useTranslation()
  return (
    <div role="status" aria-label={t('loading')} className={styles.loading}>
      <Spinner />
    </div>
  )
}

interface Props<Data> {
  query: UseQueryResult<Data>
  children(data: Data): ReactNode
}

/** A page that needs an answer first. A refusal is shown with its reason. */
export function QueryPage<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation()
  const errorText = useErrorText()
  if (query.isSuccess) return children(query.data)
  if (query.isPending) return <LoadingPage />
  const isFinal = query.error instanceof Refusal && query.error.status < 500
  return (
    <CardPage
      icon={CircleAlert}
      tone="warning"
      title={t('cannotOpen')}
      lead={errorText(query.error)}
    >
      {!isFinal && <Button onClick={() => void query.refetch()}>{t('retry')}</Button>}
    </CardPage>
  )
}

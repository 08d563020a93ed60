import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Badge } from '../components/Badge'
import { EmptyState } from '../components/EmptyState'
import { Column } from '../components/layout'
import { ListRow } from '../components/ListRow'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useFormat } from '../features/session/hooks'
import { ReadOnlyNotice } from '../features/session/ReadOnlyNotice'
import { useFlaggedSignatures, useOpenSignature } from '../features/workers/api'
import { FlaggedSheet } from '../features/workers/components/FlaggedSheet'
import { factLine } from '../i18n/format'
import type { ScreenProps } from '../navigation/routes'

export function FlaggedSignaturesScreen({ route }: ScreenProps<'FlaggedSignatures'>): ReactNode {
  const { t } = useTranslation(['workers', 'signing', 'documents'])
  const format = useFormat()
  const flagged = useFlaggedSignatures(route.params.siteId)
  const opening = useOpenSignature()

  return (
    <Screen title={t('flagged.title')} offline={t('offline')} onRefresh={flagged.refetch}>
      <ReadOnlyNotice />
      <QueryState query={flagged}>
        {({ items, total }) =>
          total === 0 ? (
            <EmptyState icon={CircleCheck} tone="accent" title={t('flagged.none')} />
          ) : (
            <>
              <Column gap="none">
                {items.map((item) => (
                  <ListRow
                    key={item.id}
                    title={item.name}
                    value={<Badge tone="warning" label={t(`signing:review.${item.review}.flag`)} />}
                    subtitle={factLine(
                      format.day(item.date),
                      t(`documents:kind.${item.type}`),
                      item.siteName
                    )}
                    disabled={opening.isPending}
                    onPress={() => opening.mutate(item)}
                  />
                ))}
              </Column>
              {total > items.length && (
                <AppText variant="muted">
                  {t('flagged.more', { amount: total - items.length })}
                </AppText>
              )}
            </>
          )
        }
      </QueryState>
      {opening.data && <FlaggedSheet opened={opening.data} onGone={opening.reset} />}
    </Screen>
  )
}

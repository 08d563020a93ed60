import Mails from 'lucide-react-native/icons/mails'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { EmptyState } from '../components/EmptyState'
import { Column } from '../components/layout'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { useRecipients } from '../features/recipients/api'
import { AddRecipient } from '../features/recipients/components/AddRecipient'
import { RecipientRow } from '../features/recipients/components/RecipientRow'
import { useReadOnly } from '../features/session/hooks'
import { ReadOnlyNotice } from '../features/session/ReadOnlyNotice'

export function RecipientsScreen(): ReactNode {
  const { t } = useTranslation('recipients')
  const query = useRecipients()
  const isReadOnly = useReadOnly()
  return (
    <Screen
      title={t('title')}
      offline={t('offline')}
      onRefresh={query.refetch}
      actions={!isReadOnly && <AddRecipient />}
    >
      <ReadOnlyNotice />
      <QueryState query={query}>
        {(recipients) =>
          recipients.length === 0 ? (
            <EmptyState icon={Mails} title={t('empty')} message={t('emptyHint')} />
          ) : (
            <>
              <AppText variant="muted">{t('lead')}</AppText>
              <Column gap="none">
                {recipients.map((recipient) => (
                  <RecipientRow key={recipient.id} recipient={recipient} />
                ))}
              </Column>
            </>
          )
        }
      </QueryState>
    </Screen>
  )
}

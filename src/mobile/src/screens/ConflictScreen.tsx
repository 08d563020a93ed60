import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button, ButtonRow } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { Column } from '../components/layout'
import { Notice } from '../components/Notice'
import { Screen } from '../components/Screen'
import { SkeletonRows } from '../components/SkeletonRows'
import { ConflictCard } from '../features/outbox/components/ConflictCard'
import { UnsentCard } from '../features/outbox/components/UnsentCard'
import { confirmDiscarding } from '../features/outbox/confirmDiscarding'
import { useOutbox, useQueuedItems, useUploadStatus } from '../features/outbox/hooks'
import { refusalText } from '../features/outbox/refusalText'
import { reviewOf } from '../features/outbox/review'
import { useDocument } from '../features/outbox/useDocument'
import type { ScreenProps } from '../navigation/routes'

export function ConflictScreen({ route, navigation }: ScreenProps<'Conflict'>): ReactNode {
  const { documentId } = route.params
  const { t } = useTranslation(['outbox', 'common'])
  const outbox = useOutbox()
  const { isGone } = useDocument(documentId)
  const { phase, hasAudio } = useUploadStatus(documentId)
  const { conflicts, refused } = reviewOf(useQueuedItems(documentId))
  const stuck = refused.flatMap(({ items }) => items)

  if (conflicts.length === 0 && stuck.length === 0) {
    const leave = () => (isGone ? navigation.popToTop() : navigation.goBack())
    return (
      <Screen
        title={t('review.title')}
        actions={<Button label={t('common:done')} onPress={leave} />}
      >
        {phase === 'sending' && !hasAudio ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon={CircleCheck}
            tone="accent"
            title={t('review.settled')}
            message={phase === 'sent' ? undefined : t('review.goesLater')}
          />
        )}
      </Screen>
    )
  }

  const canRetry = refused.some(({ refusal }) => refusal.code !== 'document_deleted')
  // A single piece of work has its own button. A refused document has no card.
  const offersDiscardAll = stuck.length > 1 || stuck[0]?.kind === 'create'
  const actions = (canRetry || offersDiscardAll) && (
    <ButtonRow>
      {offersDiscardAll && (
        <Button
          variant="neutral"
          label={t('discard.all')}
          onPress={() => confirmDiscarding(outbox, stuck)}
        />
      )}
      {canRetry && <Button label={t('common:retry')} onPress={() => outbox.retry(documentId)} />}
    </ButtonRow>
  )

  return (
    <Screen title={t('review.title')} offline={t('review.goesLater')} actions={actions}>
      {conflicts.length > 0 && <AppText variant="muted">{t('conflict.intro')}</AppText>}
      {conflicts.map(({ edit, theirs }) => (
        <ConflictCard key={edit.id} edit={edit} theirs={theirs} />
      ))}
      {refused.map(({ refusal, items }) => (
        <Column key={refusal.code}>
          <Notice tone="warning" title={refusalText(refusal)} message={t('refused.stillHere')} />
          {items.map((item) => item.kind !== 'create' && <UnsentCard key={item.id} item={item} />)}
        </Column>
      ))}
    </Screen>
  )
}

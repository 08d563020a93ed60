import { mergeWorkers } from '@musarok/domain/workers/routes'
import type { Worker } from '@musarok/domain/workers/worker'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { confirm, toast } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import { QueryState } from '../../../components/QueryState'
import { Sheet } from '../../../components/Sheet'
import { useRoster, useWorkerChange } from '../api'
import { WorkerRow } from './WorkerRow'
import { WorkerSearch } from './WorkerSearch'

/** `worker` stays, and takes over the one who is chosen. Namesakes are offered first. */
export function MergeSheet({ worker, onGone }: { worker: Worker; onGone(): void }): ReactNode {
  const { t } = useTranslation('workers', { keyPrefix: 'merge' })
  const [visible, setVisible] = useState(true)
  const [search, setSearch] = useState('')
  const namesakes = useRoster({ search: worker.name }).data?.items ?? []
  const roster = useRoster({ search })
  const merge = useWorkerChange((api, duplicateId: string) =>
    api.call(mergeWorkers, { params: { id: worker.id }, body: { duplicateId } })
  )

  async function choose(duplicate: Worker): Promise<void> {
    const message = t('message', { kept: worker.name, duplicate: duplicate.name })
    if (!(await confirm({ title: t('question'), message, confirmLabel: t('action') }))) return
    merge.mutate(duplicate.id, {
      onSuccess() {
        setVisible(false)
        toast(t('done'))
      },
    })
  }

  const found = [...(search ? [] : namesakes), ...(roster.data?.items ?? [])]
  const others = new Map(found.map((other) => [other.id, other]))
  others.delete(worker.id)

  return (
    <Sheet visible={visible} title={t('title')} onClose={() => setVisible(false)} onGone={onGone}>
      <AppText variant="muted">{t('hint', { name: worker.name })}</AppText>
      <WorkerSearch onSearch={setSearch} />
      <QueryState query={roster}>
        {({ nextOffset }) => (
          <>
            <Column gap="none">
              {[...others.values()].map((other) => (
                <WorkerRow
                  key={other.id}
                  worker={other}
                  disabled={merge.isPending}
                  onPress={() => void choose(other)}
                />
              ))}
            </Column>
            {others.size === 0 && <AppText variant="muted">{t('nobody')}</AppText>}
            {nextOffset !== null && <AppText variant="muted">{t('searchForMore')}</AppText>}
          </>
        )}
      </QueryState>
    </Sheet>
  )
}

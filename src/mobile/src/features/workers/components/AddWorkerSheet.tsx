import { zodResolver } from '@hookform/resolvers/zod'
import { enrolWorker, listNamesakes } from '@musarok/domain/workers/routes'
import { workerDetailsSchema, type WorkerDetails } from '@musarok/domain/workers/worker'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { toast, toastError } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import { Sheet } from '../../../components/Sheet'
import { useDevice } from '../../../device/context'
import { useApi } from '../../session/hooks'
import { useWorkerChange } from '../api'
import { WorkerFields } from './WorkerFields'
import { WorkerRow } from './WorkerRow'

/** Asks before it makes a second worker of one name, which would split one person's hours. */
export function AddWorkerSheet({ siteId, onGone }: { siteId: string; onGone(): void }): ReactNode {
  const { t } = useTranslation(['workers', 'common'])
  const api = useApi()
  const device = useDevice()
  const [newId] = useState(() => device.randomId())
  const [visible, setVisible] = useState(true)
  const { control, handleSubmit, getValues, formState } = useForm<WorkerDetails>({
    resolver: zodResolver(workerDetailsSchema),
    defaultValues: { name: '', jobType: 'nonOffice', employer: '', siteIds: [siteId] },
  })
  const enrolment = useWorkerChange((api, id: string) =>
    api.call(enrolWorker, { body: { ...getValues(), id } })
  )

  function enrolAs(id: string): void {
    enrolment.mutate(id, {
      onSuccess({ name }) {
        setVisible(false)
        toast(t('add.done', { name }))
      },
    })
  }

  const namesakes = useMutation({
    async mutationFn({ name }: WorkerDetails) {
      const found = await api.call(listNamesakes, { query: { name } })
      // An earlier try may have been stored, and only its answer lost.
      return found.filter(({ id }) => id !== newId)
    },
    onSuccess: (found) => found.length === 0 && enrolAs(newId),
    onError: toastError,
  })
  const busy = namesakes.isPending || enrolment.isPending

  if (namesakes.data?.length) {
    return (
      <Sheet
        visible={visible}
        onGone={onGone}
        title={t('add.samePerson')}
        onClose={namesakes.reset}
        actions={
          <Button
            variant="secondary"
            label={t('add.another')}
            busy={busy}
            onPress={() => enrolAs(newId)}
          />
        }
      >
        <AppText variant="muted">{t('add.samePersonHint')}</AppText>
        <Column gap="none">
          {namesakes.data.map((worker) => (
            <WorkerRow
              key={worker.id}
              worker={worker}
              disabled={busy}
              onPress={() => enrolAs(worker.id)}
            />
          ))}
        </Column>
      </Sheet>
    )
  }

  const save = handleSubmit((details) => namesakes.mutate(details))
  return (
    <Sheet
      visible={visible}
      onGone={onGone}
      title={t('add.title')}
      unsaved={formState.isDirty}
      onClose={() => setVisible(false)}
      actions={<Button label={t('common:add')} busy={busy} onPress={save} />}
    >
      <WorkerFields control={control} />
    </Sheet>
  )
}

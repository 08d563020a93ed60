import { zodResolver } from '@hookform/resolvers/zod'
import { editWorker } from '@musarok/domain/workers/routes'
import {
  workerDetailsSchema,
  type Worker,
  type WorkerDetails,
} from '@musarok/domain/workers/worker'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../components/Button'
import { Sheet } from '../../../components/Sheet'
import { useMembership } from '../../session/hooks'
import { useWorkerChange } from '../api'
import { WorkerFields } from './WorkerFields'

export function EditWorkerSheet({ worker, onGone }: { worker: Worker; onGone(): void }): ReactNode {
  const { t } = useTranslation(['workers', 'common'])
  const { id, name, jobType, employer } = worker
  const ownSiteIds = useMembership().sites.map((site) => site.id)
  const siteIds = worker.sites.map((site) => site.id).filter((each) => ownSiteIds.includes(each))
  const [visible, setVisible] = useState(true)
  const close = (): void => setVisible(false)
  const { control, handleSubmit, formState } = useForm<WorkerDetails>({
    resolver: zodResolver(workerDetailsSchema),
    defaultValues: { name, jobType, employer, siteIds },
  })
  const { isDirty, dirtyFields } = formState

  // Only what was changed, so that a colleague's correction of another field stands.
  const change = useWorkerChange((api, details: WorkerDetails) => {
    const changed = Object.entries(details).filter(([field]) => field in dirtyFields)
    return api.call(editWorker, { params: { id }, body: Object.fromEntries(changed) })
  })
  const save = handleSubmit((details) => change.mutate(details, { onSuccess: close }))

  return (
    <Sheet
      visible={visible}
      title={t('edit')}
      unsaved={isDirty}
      onClose={close}
      onGone={onGone}
      actions={<Button label={t('common:save')} busy={change.isPending} onPress={save} />}
    >
      <WorkerFields control={control} />
    </Sheet>
  )
}

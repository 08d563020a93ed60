import { editWorker } from '@musarok/domain/workers/routes'
import type { Worker } from '@musarok/domain/workers/worker'
import { useTranslation } from 'react-i18next'
import type { Action } from '../../components/Button'
import { toast } from '../../components/feedback'
import { useWorkerChange } from './api'

/** Marks a worker as left, or undoes that if they are. */
export function useLeftMark({ id, name, leftOn }: Worker): Action {
  const { t } = useTranslation('workers', { keyPrefix: 'left' })
  const step = leftOn ? 'undo' : 'mark'
  const { mutate, isPending } = useWorkerChange((api, hasLeft: boolean) =>
    api.call(editWorker, { params: { id }, body: { hasLeft } })
  )
  return {
    label: t(`${step}.action`),
    busy: isPending,
    onPress: () => mutate(!leftOn, { onSuccess: () => toast(t(`${step}.done`, { name })) }),
  }
}

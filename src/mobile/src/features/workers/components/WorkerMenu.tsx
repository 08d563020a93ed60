import type { Worker } from '@musarok/domain/workers/worker'
import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MenuButton } from '../../../components/MenuSheet'
import { useLeftMark } from '../useLeftMark'
import { EditWorkerSheet } from './EditWorkerSheet'
import { MergeSheet } from './MergeSheet'

export function WorkerMenu({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers')
  const { label, onPress } = useLeftMark(worker)
  const [opened, setOpened] = useState<'edit' | 'merge'>()
  const sheet = { worker, onGone: () => setOpened(undefined) }
  return (
    <>
      <MenuButton
        items={[
          {
            icon: Pencil,
            label: t('edit'),
            description: t('editHint'),
            onPress: () => setOpened('edit'),
          },
          {
            icon: Merge,
            label: t('merge.title'),
            description: t('merge.when'),
            onPress: () => setOpened('merge'),
          },
          !worker.leftOn && { icon: UserRoundMinus, label, description: t('left.effect'), onPress },
        ]}
      />
      {opened === 'edit' && <EditWorkerSheet {...sheet} />}
      {opened === 'merge' && <MergeSheet {...sheet} />}
    </>
  )
}

import { handOverRole, listSuccessors } from '@musarok/domain/organizations/routes'
import { useQuery } from '@tanstack/react-query'
import UserRound from 'lucide-react-native/icons/user-round'
import UserRoundCog from 'lucide-react-native/icons/user-round-cog'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../../components/EmptyState'
import { confirm, toast, toastError } from '../../../components/feedback'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { QueryState } from '../../../components/QueryState'
import { Sheet } from '../../../components/Sheet'
import { useAfterClose } from '../../../components/useAfterClose'
import { factLine } from '../../../i18n/format'
import { useApi } from '../../session/hooks'
import { useAccountChange } from '../api'

interface Successor {
  id: string
  name: string
}

/** Lets the supervisor pick the manager who takes over. */
export function HandOverRow({ subtitle }: { subtitle?: string }): ReactNode {
  const { t } = useTranslation('accounts')
  const api = useApi()
  const [isOpen, setOpen] = useState(false)
  const close = () => setOpen(false)
  const { closeThen, onGone } = useAfterClose(close)
  const successors = useQuery({
    queryKey: ['successors'],
    queryFn: () => api.call(listSuccessors),
    enabled: isOpen,
    meta: { persist: false },
  })
  const handOver = useAccountChange((api, userId: string) =>
    api.call(handOverRole, { body: { userId } })
  )

  async function choose({ id, name }: Successor): Promise<void> {
    const agreed = await confirm({
      title: t('handOver.question', { name }),
      message: t('handOver.consequence'),
      confirmLabel: t('handOver.confirm'),
    })
    if (agreed)
      await handOver.mutateAsync(id).then(() => toast(t('handOver.done', { name })), toastError)
  }

  return (
    <>
      <ListRow
        icon={UserRoundCog}
        title={t('handOver.title')}
        subtitle={subtitle}
        disabled={handOver.isPending}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('handOver.choose')} onClose={close} onGone={onGone}>
        <QueryState query={successors}>
          {(managers) => (
            <Column gap="none">
              {managers.length === 0 && (
                <EmptyState
                  icon={UserRound}
                  title={t('handOver.nobody')}
                  message={t('handOver.inviteFirst')}
                />
              )}
              {managers.map((manager) => (
                <ListRow
                  key={manager.id}
                  icon={UserRound}
                  title={manager.name}
                  subtitle={factLine(...manager.siteNames)}
                  last={manager === managers.at(-1)}
                  onPress={() => closeThen(() => void choose(manager))}
                />
              ))}
            </Column>
          )}
        </QueryState>
      </Sheet>
    </>
  )
}

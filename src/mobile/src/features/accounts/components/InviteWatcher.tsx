import { inviteTokenIn } from '@musarok/domain/accounts/links'
import { previewInvite } from '@musarok/domain/team/routes'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { confirm, toast, toastError } from '../../../components/feedback'
import { factLine } from '../../../i18n/format'
import { useSession } from '../../session/hooks'
import { useOpenedLinks } from '../useOpenedLinks'
import { useJoin, usePendingInvite } from '../usePendingInvite'

/** Offers an invite to someone who is a member already, such as a manager given a second site. */
export function InviteWatcher(): null {
  const { t } = useTranslation('accounts')
  const { api, queryClient } = useSession()
  const invite = usePendingInvite()
  const join = useJoin(invite)
  useOpenedLinks((link) => inviteTokenIn(link) && invite.set(link))

  const offer = useEffectEvent(async (token: string) => {
    const preview = await api.call(previewInvite, { params: { token } }).catch(toastError)
    const agreed =
      preview &&
      (await confirm({
        title: t('invite.question'),
        message: `${factLine(preview.organizationName, preview.siteName)}\n${t('invite.asMember')}`,
        confirmLabel: t('invite.accept'),
      }))
    invite.set('')
    if (!agreed) return
    join.mutate(token, {
      onError: toastError,
      onSuccess() {
        toast(t('invite.accepted'))
        void queryClient.invalidateQueries()
      },
    })
  })

  useEffect(() => {
    if (invite.token) void offer(invite.token)
  }, [invite.token])
  return null
}

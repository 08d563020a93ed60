import { assignSite } from '@musarok/domain/team/routes'
import { activeManagers, managerOf, sitesOf } from '@musarok/domain/team/team'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { confirm } from '../../../components/feedback'
import { OptionSheet } from '../../../components/OptionSheet'
import { useTeamChange } from '../api'
import type { SiteSheetProps } from '../useSiteSheets'
import { paragraphs, siteNames, unsealedWarning } from '../warnings'

/** Gives a site to someone who has a seat already. */
export function AssignSheet({ team, site, sheets }: SiteSheetProps): ReactNode {
  const { t } = useTranslation('team')
  const assign = useTeamChange((api, userId: string | null) =>
    api.call(assignSite, { params: { id: site.id }, body: { userId } })
  )

  async function choose(userId: string | null): Promise<void> {
    if (userId === site.managerId) return
    const former = managerOf(team, site)
    const title = t('change.question', { site: site.name })
    const message = paragraphs(
      former?.role === 'manager' &&
        paragraphs(t('assign.losesSite', { name: former.name }), unsealedWarning([site])),
      !!userId && !!site.invite && t('assign.endsInvite')
    )
    if (!message || (await confirm({ title, message, confirmLabel: t('assign.confirm') })))
      assign.mutate(userId)
  }

  const managers = activeManagers(team).map((manager) => ({
    value: manager.id,
    label: manager.name,
    description: siteNames(sitesOf(team, manager)) || t('member.noSite'),
  }))
  return (
    <OptionSheet
      visible={sheets.current === 'assign'}
      title={t('assign.title')}
      options={[...managers, { value: null, label: t('site.noManager') }]}
      value={site.managerId}
      onChange={choose}
      onClose={sheets.close}
    />
  )
}

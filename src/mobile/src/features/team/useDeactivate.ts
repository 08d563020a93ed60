import { deactivateMember } from '@musarok/domain/team/routes'
import { sitesOf, type Team, type TeamMember } from '@musarok/domain/team/team'
import { useTranslation } from 'react-i18next'
import { confirm } from '../../components/feedback'
import { useTeamChange } from './api'
import { paragraphs, siteNames, unsealedWarning } from './warnings'

/** Asks first, and says what the member leaves behind. */
export function useDeactivate(team: Team): (member: TeamMember) => Promise<void> {
  const { t } = useTranslation('team', { keyPrefix: 'member' })
  const change = useTeamChange((api, id: string) => api.call(deactivateMember, { params: { id } }))

  return async (member) => {
    const sites = sitesOf(team, member)
    const agreed = await confirm({
      title: t('question', { name: member.name }),
      message: paragraphs(
        t('consequence'),
        sites.length > 0 && t('leavesSites', { sites: siteNames(sites) }),
        unsealedWarning(sites)
      ),
      confirmLabel: t('deactivate'),
      destructive: true,
    })
    if (agreed) change.mutate(member.id)
  }
}

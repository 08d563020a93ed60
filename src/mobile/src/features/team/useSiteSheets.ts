import { createInvite } from '@musarok/domain/team/routes'
import type { Team, TeamSite } from '@musarok/domain/team/team'
import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { confirm } from '../../components/feedback'
import { useDevice } from '../../device/context'
import { useOnline } from '../../device/useOnline'
import { useReadOnly } from '../session/hooks'
import { useTeamChange } from './api'
import { replacementWarning } from './warnings'

type SheetName = 'menu' | 'name' | 'nameThenInvite' | 'assign' | 'invite' | 'vacant' | 'managed'

/** The Team screen's sheets, of which one is open at a time. */
export interface SiteSheets {
  current: SheetName | undefined
  /** The site that the sheet is about. It stays while the sheet closes. */
  site: TeamSite | undefined
  open(sheet: SheetName, siteId?: string): void
  close(): void
  /** Shows the site's invite, making one first if there is none. */
  invite(siteId: string): Promise<void>
  isInviting: boolean
  canChange: boolean
}

export interface SiteSheetProps {
  team: Team
  site: TeamSite
  sheets: SiteSheets
}

export function useSiteSheets(query: UseQueryResult<Team>): SiteSheets {
  const { t } = useTranslation('team')
  const { randomId } = useDevice()
  const isOnline = useOnline()
  const isReadOnly = useReadOnly()
  const [current, setCurrent] = useState<SheetName>()
  const [siteId, setSiteId] = useState<string>()
  const create = useTeamChange((api, site: TeamSite) =>
    api.call(createInvite, {
      body: { id: randomId(), siteId: site.id, replaceUserId: site.managerId },
    })
  )

  function open(sheet: SheetName, id?: string): void {
    setSiteId(id)
    setCurrent(sheet)
  }

  async function invite(id: string): Promise<void> {
    // The warnings must be about now, and the screen may have been open for hours.
    const { data: team } = await query.refetch()
    const site = team?.sites.find((site) => site.id === id)
    if (!team || !site) return
    if (site.invite) return open('invite', id)

    const message = replacementWarning(team, site)
    const title = t('change.question', { site: site.name })
    if (message && !(await confirm({ title, message, confirmLabel: t('invite.create') }))) return
    create.mutate(site, { onSuccess: () => open('invite', id) })
  }

  return {
    current,
    site: query.data?.sites.find(({ id }) => id === siteId),
    open,
    close: () => setCurrent(undefined),
    invite,
    isInviting: create.isPending,
    canChange: isOnline && !isReadOnly && query.data !== undefined,
  }
}

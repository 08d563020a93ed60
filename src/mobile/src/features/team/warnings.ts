import {
  leavesWhenReplaced,
  managerOf,
  sitesOf,
  type Team,
  type TeamSite,
} from '@musarok/domain/team/team'
import { i18n } from '../../i18n/i18n'

const NAMES_SHOWN = 3

export function siteNames(sites: TeamSite[]): string {
  const names = sites
    .slice(0, NAMES_SHOWN)
    .map(({ name }) => name)
    .join(', ')
  const amount = sites.length - NAMES_SHOWN
  return amount > 0 ? i18n.t('team:andMore', { names, amount }) : names
}

/** Whoever loses these sites can no longer send the rest of their recordings. */
export function unsealedWarning(sites: TeamSite[]): string | false {
  const count = sites.reduce((sum, site) => sum + site.unsealedRecordings, 0)
  return count > 0 && i18n.t('team:unsealed', { count })
}

export function paragraphs(...texts: (string | false | undefined)[]): string {
  return texts.filter(Boolean).join('\n\n')
}

/** What accepting the site's invite will do to its manager. Empty when it has none. */
export function replacementWarning(team: Team, site: TeamSite): string {
  const manager = managerOf(team, site)
  if (!manager) return ''
  if (!leavesWhenReplaced(manager)) return i18n.t('team:change.supervisorStays')

  const { name } = manager
  const sites = sitesOf(team, manager)
  const others = sites.filter(({ id }) => id !== site.id)
  return paragraphs(
    i18n.t('team:change.losesAccess', { name }),
    others.length > 0 && i18n.t('team:change.otherSites', { name, sites: siteNames(others) }),
    unsealedWarning(sites)
  )
}

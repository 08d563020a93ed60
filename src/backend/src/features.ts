import type { Feature } from './feature'
import { accounts } from './features/accounts/routes'
import { documents } from './features/documents/routes'
import { exporting } from './features/exports/routes'
import { hours } from './features/hours/routes'
import { organizations } from './features/organizations/routes'
import { processing } from './features/processing/routes'
import { recipients } from './features/recipients/routes'
import { recordings } from './features/recordings/routes'
import { reports } from './features/reports/routes'
import { signing } from './features/signing/routes'
import { subscription } from './features/subscription/routes'
import { team } from './features/team/routes'
import { website } from './features/website/routes'
import { workers } from './features/workers/routes'

// prettier-ignore
export const FEATURES: Feature[] = [
  accounts,
  documents,
  exporting,
  hours,
  organizations,
  processing,
  recipients,
  recordings,
  reports,
  signing,
  subscription,
  team,
  website,
  workers,
]

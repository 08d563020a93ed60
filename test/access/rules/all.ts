import { accountRules } from './accounts'
import { documentRules } from './documents'
import { exportRules } from './exports'
import { recordingRules } from './recordings'
import { reportRules } from './reports'
import { signingRules } from './signing'
import { teamRules } from './team'
import { workerRules } from './workers'

/** At least one for each route. The `routes` benchmark times the same requests. */
export const RULES = [
  ...accountRules,
  ...documentRules,
  ...exportRules,
  ...recordingRules,
  ...reportRules,
  ...signingRules,
  ...teamRules,
  ...workerRules,
]

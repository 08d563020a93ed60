import { accountRules } from './rules/accounts'
import { documentRules } from './rules/documents'
import { exportRules } from './rules/exports'
import { recordingRules } from './rules/recordings'
import { reportRules } from './rules/reports'
import { signingRules } from './rules/signing'
import { teamRules } from './rules/team'
import { workerRules } from './rules/workers'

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

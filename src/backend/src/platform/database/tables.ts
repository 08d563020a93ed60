import type { AccountTables } from './tables/accounts'
import type { DocumentTables } from './tables/documents'
import type { ExportTables } from './tables/exports'
import type { HoursTables } from './tables/hours'
import type { PlatformTables } from './tables/platform'
import type { ProcessingTables } from './tables/processing'
import type { RecordingTables } from './tables/recordings'
import type { ReportTables } from './tables/reports'
import type { SigningTables } from './tables/signing'
import type { SubscriptionTables } from './tables/subscription'
import type { TeamTables } from './tables/team'
import type { WorkerTables } from './tables/workers'

export type Tables = AccountTables &
  DocumentTables &
  ExportTables &
  HoursTables &
  PlatformTables &
  ProcessingTables &
  RecordingTables &
  ReportTables &
  SigningTables &
  SubscriptionTables &
  TeamTables &
  WorkerTables

import type { Finding } from '@musarok/domain/reports/finding'
import type { Cadence } from '@musarok/domain/reports/periods'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

/** Every screen, with its parameters. */
export type Routes = {
  // Accounts
  SignIn: { email: string } | undefined
  SignUp: { email: string }
  ResetPassword: { email: string }
  CreateOrganization: undefined
  Info: undefined
  DeleteAccount: undefined

  // Documents
  Home: undefined
  Documents: undefined
  Document: { documentId: string }
  Transcript: { documentId: string }
  NewTraining: undefined

  // Outbox
  Conflict: { documentId: string }

  // Recording
  Recorder: undefined
  Processing: { documentId: string }

  // Signing
  SigningQr: { documentId: string }
  SignHere: { documentId: string }

  // Hours
  Hours: { siteId?: string; halfYear?: string } | undefined
  Worker: { workerId: string; halfYear?: string }
  Roster: { siteId?: string } | undefined
  RosterImport: { siteId: string }
  FlaggedSignatures: { siteId?: string }

  // Export
  History: { documentId: string }
  InspectionPack: { siteId?: string; month?: string } | undefined
  FullExport: undefined

  // Reports
  Reports: undefined
  Report: { reportId: string }
  ReportPreview: { cadence: Cadence }
  Finding: { finding: Finding; cadence: Cadence }
  Recipients: undefined

  // Team
  Team: undefined

  // Subscription
  Subscription: undefined
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>

/** For `useNavigation<Navigation>()`, where `replace` or `popTo` is needed. */
export type Navigation = NativeStackNavigationProp<Routes>

/** Whether an entry of the stack is that screen of that document. */
export function isScreenOf(
  route: { name: string; params?: object } | undefined,
  name: keyof Routes,
  documentId: string
): boolean {
  const params = route?.params ?? {}
  return route?.name === name && 'documentId' in params && params.documentId === documentId
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends Routes {}
  }
}

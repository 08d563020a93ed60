import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, ReactNode } from 'react'
import { ScreenBannersContext } from './components/screenBanners'
import { InviteWatcher } from './features/accounts/components/InviteWatcher'
import { StorageWarning } from './features/outbox/components/StorageWarning'
import { StrandedAudio } from './features/outbox/components/StrandedAudio'
import { RecorderWatcher } from './features/recorder/components/RecorderWatcher'
import { RecordingBar } from './features/recorder/components/RecordingBar'
import { useStage, type Stage } from './features/session/hooks'
import { PurchaseWatcher } from './features/subscription/components/PurchaseWatcher'
import type { Routes, ScreenProps } from './navigation/routes'
import { ConflictScreen } from './screens/ConflictScreen'
import { CreateOrganizationScreen } from './screens/CreateOrganizationScreen'
import { DeleteAccountScreen } from './screens/DeleteAccountScreen'
import { DocumentScreen } from './screens/DocumentScreen'
import { DocumentsScreen } from './screens/DocumentsScreen'
import { FindingScreen } from './screens/FindingScreen'
import { FlaggedSignaturesScreen } from './screens/FlaggedSignaturesScreen'
import { FullExportScreen } from './screens/FullExportScreen'
import { HistoryScreen } from './screens/HistoryScreen'
import { HomeScreen } from './screens/HomeScreen'
import { HoursScreen } from './screens/HoursScreen'
import { InfoScreen } from './screens/InfoScreen'
import { InspectionPackScreen } from './screens/InspectionPackScreen'
import { NewTrainingScreen } from './screens/NewTrainingScreen'
import { ProcessingScreen } from './screens/ProcessingScreen'
import { RecipientsScreen } from './screens/RecipientsScreen'
import { RecorderScreen } from './screens/RecorderScreen'
import { ReportPreviewScreen } from './screens/ReportPreviewScreen'
import { ReportScreen } from './screens/ReportScreen'
import { ReportsScreen } from './screens/ReportsScreen'
import { ResetPasswordScreen } from './screens/ResetPasswordScreen'
import { RosterImportScreen } from './screens/RosterImportScreen'
import { RosterScreen } from './screens/RosterScreen'
import { SignHereScreen } from './screens/SignHereScreen'
import { SigningQrScreen } from './screens/SigningQrScreen'
import { SignInScreen } from './screens/SignInScreen'
import { SignUpScreen } from './screens/SignUpScreen'
import { SubscriptionScreen } from './screens/SubscriptionScreen'
import { TeamScreen } from './screens/TeamScreen'
import { TranscriptScreen } from './screens/TranscriptScreen'
import { WorkerScreen } from './screens/WorkerScreen'

interface StageContent {
  /** The first one opens first. */
  screens: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> }
  /** Drawn under the top bar of every screen. */
  banners: ComponentType[]
  /** Mounted once beside the stack, to follow links or announce something at launch. */
  watchers: ComponentType[]
}

const ACCOUNT_SCREENS = { Info: InfoScreen, DeleteAccount: DeleteAccountScreen }

const STAGES: Record<Stage, StageContent> = {
  signedOut: {
    screens: { SignIn: SignInScreen, SignUp: SignUpScreen, ResetPassword: ResetPasswordScreen },
    banners: [StrandedAudio],
    watchers: [],
  },

  noOrganization: {
    screens: { CreateOrganization: CreateOrganizationScreen, ...ACCOUNT_SCREENS },
    banners: [],
    watchers: [],
  },

  member: {
    screens: {
      // Documents
      Home: HomeScreen,
      Documents: DocumentsScreen,
      Document: DocumentScreen,
      Transcript: TranscriptScreen,
      NewTraining: NewTrainingScreen,
      // Outbox
      Conflict: ConflictScreen,
      // Recording
      Recorder: RecorderScreen,
      Processing: ProcessingScreen,
      // Signing
      SigningQr: SigningQrScreen,
      SignHere: SignHereScreen,
      // Hours
      Hours: HoursScreen,
      Worker: WorkerScreen,
      Roster: RosterScreen,
      RosterImport: RosterImportScreen,
      FlaggedSignatures: FlaggedSignaturesScreen,
      // Export
      History: HistoryScreen,
      InspectionPack: InspectionPackScreen,
      FullExport: FullExportScreen,
      // Reports
      Reports: ReportsScreen,
      Report: ReportScreen,
      ReportPreview: ReportPreviewScreen,
      Finding: FindingScreen,
      Recipients: RecipientsScreen,
      // Team
      Team: TeamScreen,
      // Subscription
      Subscription: SubscriptionScreen,
      // Accounts
      ...ACCOUNT_SCREENS,
    },

    banners: [RecordingBar, StorageWarning],

    watchers: [InviteWatcher, PurchaseWatcher, RecorderWatcher],
  },
}

const Stack = createNativeStackNavigator()

export function Navigator(): ReactNode {
  const stage = useStage()
  const { screens, banners, watchers } = STAGES[stage]

  return (
    <ScreenBannersContext value={banners}>
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, and a signature's stroke is such a swipe.
        screenOptions={({ route }) => ({
          headerShown: false,
          gestureEnabled: route.name !== 'SignHere',
        })}
      >
        <Stack.Group navigationKey={stage}>
          {Object.entries(screens).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {watchers.map((Watcher, index) => (
        <Watcher key={index} />
      ))}
    </ScreenBannersContext>
  )
}

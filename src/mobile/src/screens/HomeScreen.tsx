import { useQueryClient } from '@tanstack/react-query'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import MapPin from 'lucide-react-native/icons/map-pin'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Wordmark } from '../components/Brand'
import { Button, ButtonRow } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { HomeLinks } from '../features/documents/home/HomeLinks'
import { HomeMenu } from '../features/documents/home/HomeMenu'
import { SiteOverview } from '../features/documents/home/SiteOverview'
import { SitePicker } from '../features/documents/home/SitePicker'
import { useDocumentList } from '../features/outbox/useDocumentList'
import { useStartRecording } from '../features/recorder/useStartRecording'
import { useSessionActions, useSite } from '../features/session/hooks'
import { ReadOnlyNotice } from '../features/session/ReadOnlyNotice'
import { SubscriptionNotice } from '../features/subscription/components/SubscriptionNotice'
import type { ScreenProps } from '../navigation/routes'

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'home' })
  const queryClient = useQueryClient()
  const { refreshAccount } = useSessionActions()
  const site = useSite()
  const list = useDocumentList({ siteId: site?.id })
  const startRecording = useStartRecording()

  const actions = site && (
    <ButtonRow>
      <Button icon={Mic} label={t('newMeeting')} onPress={() => startRecording({ type: 'tbm' })} />
      <Button
        variant="secondary"
        icon={GraduationCap}
        label={t('newTraining')}
        onPress={() => navigation.navigate('NewTraining')}
      />
    </ButtonRow>
  )
  return (
    <Screen
      leading={<Wordmark />}
      trailing={<HomeMenu />}
      offline={t('offline')}
      actions={actions}
      onRefresh={() => Promise.all([refreshAccount(), queryClient.invalidateQueries()])}
    >
      {site && <SitePicker site={site} />}
      <ReadOnlyNotice />
      <SubscriptionNotice />
      {site ? (
        <QueryState query={list}>
          {(documents) => <SiteOverview documents={documents} />}
        </QueryState>
      ) : (
        <EmptyState icon={MapPin} title={t('noSite')} message={t('noSiteHint')} />
      )}
      <HomeLinks />
    </Screen>
  )
}

import type { Changes, DocumentType } from '@musarok/domain/documents/content'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { confirm, inform, toastError } from '../../components/feedback'
import { waitBriefly } from '../../device/waitBriefly'
import { useOutbox } from '../outbox/hooks'
import { useSession, useSessionActions, useSite } from '../session/hooks'
import type { RecordingPlan } from './state'

/** A new document on the chosen site, or one that exists. */
export type AudioTarget = { type: DocumentType; changes?: Changes } | { documentId: string }

/** Works out where new audio goes. It gives nothing once it has told the user why not. */
export function usePlan(): (target: AudioTarget) => Promise<RecordingPlan | undefined> {
  const { t } = useTranslation(['recorder', 'common'])
  const navigation = useNavigation()
  const session = useSession()
  const outbox = useOutbox()
  const chosenSite = useSite()
  const { refreshAccount } = useSessionActions()

  async function offerSubscription(canSubscribe: boolean): Promise<void> {
    const title = t('expired.title')
    const message = t('expired.message')
    if (!canSubscribe) {
      inform({ title, message: `${message} ${t('common:readOnly.askSupervisor')}` })
    } else if (await confirm({ title, message, confirmLabel: t('common:readOnly.subscribe') })) {
      navigation.navigate('Subscription')
    }
  }

  return async (target) => {
    const { clock, network } = session.device
    // The subscription may have ended, or been bought, since the app came to the front.
    if (network.isOnline()) await waitBriefly(clock, refreshAccount())
    const { membership } = session.account()
    if (membership?.organization.subStatus === 'expired')
      return void (await offerSubscription(membership.role === 'supervisor'))

    const document =
      'documentId' in target
        ? outbox.view(target.documentId)
        : { ...target, siteId: chosenSite?.id }
    const site = membership?.sites.find(({ id }) => id === document?.siteId)
    if (!document || !site) return void toastError('not_found')
    return { ...target, type: document.type, siteId: site.id, language: site.spokenLanguage }
  }
}

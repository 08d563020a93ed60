import { zodResolver } from '@hookform/resolvers/zod'
import { changesSchema, type Changes } from '@musarok/domain/documents/content'
import { FIELD_NAMES } from '@musarok/domain/documents/fieldNames'
import { CommonActions } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button } from '../components/Button'
import { FormTextField } from '../components/FormTextField'
import { Screen } from '../components/Screen'
import { MinutesField } from '../features/documents/editor/MinutesField'
import { useOutbox } from '../features/outbox/hooks'
import { useStartRecording } from '../features/recorder/useStartRecording'
import { useReadOnly, useSite } from '../features/session/hooks'
import { ReadOnlyNotice } from '../features/session/ReadOnlyNotice'
import { useLanguage } from '../i18n/i18n'
import type { ScreenProps } from '../navigation/routes'
import { useLeaveGuard } from '../navigation/useLeaveGuard'

export function NewTrainingScreen({ navigation, route }: ScreenProps<'NewTraining'>): ReactNode {
  const { t } = useTranslation('documents')
  const language = useLanguage()
  const outbox = useOutbox()
  const site = useSite()
  const isReadOnly = useReadOnly()
  const startRecording = useStartRecording()
  const { control, handleSubmit, formState } = useForm<Changes>({
    defaultValues: { fields: { topic: '', instructor: '' }, enteredMinutes: null },
    resolver: zodResolver(changesSchema),
    mode: 'onChange',
  })
  useLeaveGuard(formState.isDirty)

  async function record(changes: Changes): Promise<void> {
    if (!(await startRecording({ type: 'training', changes }))) return
    // Going back from the recorder leads Home, not to this form again.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key)
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
    })
  }

  function typeInstead(changes: Changes): void {
    if (!site) return
    const documentId = outbox.createDocument({ type: 'training', siteId: site.id })
    outbox.edit(documentId, changes)
    navigation.replace('Document', { documentId })
  }

  const actions = (
    <>
      <Button icon={Mic} label={t('newTraining.record')} onPress={handleSubmit(record)} />
      <Button
        compact
        variant="plain"
        label={t('newTraining.type')}
        disabled={isReadOnly}
        onPress={handleSubmit(typeInstead)}
      />
    </>
  )
  return (
    <Screen title={t('home.newTraining')} offline={t('home.offline')} actions={actions}>
      <ReadOnlyNotice />
      <AppText variant="muted">{t('newTraining.intro')}</AppText>
      <FormTextField control={control} name="fields.topic" label={FIELD_NAMES.topic[language]} />
      <FormTextField
        control={control}
        name="fields.instructor"
        label={FIELD_NAMES.instructor[language]}
      />
      <MinutesField control={control} name="enteredMinutes" />
    </Screen>
  )
}

import { zodResolver } from '@hookform/resolvers/zod'
import type { Preferences } from '@musarok/domain/recipients/recipient'
import { addRecipient } from '@musarok/domain/recipients/routes'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../components/Button'
import { FormTextField } from '../../../components/FormTextField'
import { Sheet } from '../../../components/Sheet'
import { useLanguage } from '../../../i18n/i18n'
import { refusalAt } from '../../accounts/refusalAt'
import { useRecipientChange } from '../api'
import { PreferenceFields } from './PreferenceFields'

const resolver = zodResolver(addRecipient.body.pick({ email: true }))

/** The button, with the sheet that it opens. */
export function AddRecipient(): ReactNode {
  const { t } = useTranslation('recipients')
  const language = useLanguage()
  const [isOpen, setOpen] = useState(false)
  const [preferences, setPreferences] = useState<Preferences>({ cadence: 'weekly', language })
  const form = useForm({ resolver, defaultValues: { email: '' } })
  const add = useRecipientChange((api, email: string) =>
    api.call(addRecipient, { body: { email, ...preferences } })
  )
  const close = () => setOpen(false)
  const submit = form.handleSubmit(({ email }) =>
    add.mutate(email, {
      onSuccess: close,
      ...refusalAt(form.setError, 'email', 'recipient_exists'),
    })
  )

  function open(): void {
    form.reset()
    setOpen(true)
  }

  return (
    <>
      <Button icon={Plus} label={t('add')} onPress={open} />
      <Sheet
        visible={isOpen}
        title={t('add')}
        unsaved={form.formState.isDirty}
        onClose={close}
        actions={<Button label={t('sendConfirmation')} busy={add.isPending} onPress={submit} />}
      >
        <FormTextField
          control={form.control}
          name="email"
          kind="email"
          label={t('email')}
          hint={t('emailHint')}
          autoFocus
        />
        <PreferenceFields value={preferences} onChange={setPreferences} />
      </Sheet>
    </>
  )
}

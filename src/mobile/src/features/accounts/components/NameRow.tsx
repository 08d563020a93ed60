import { zodResolver } from '@hookform/resolvers/zod'
import type { Account } from '@musarok/domain/accounts/account'
import { nameSchema } from '@musarok/domain/text'
import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import type { Api } from '../../../api/client'
import { Button } from '../../../components/Button'
import { toastError } from '../../../components/feedback'
import { FormTextField } from '../../../components/FormTextField'
import { ListRow } from '../../../components/ListRow'
import { Sheet } from '../../../components/Sheet'
import { useAccountChange } from '../api'

const resolver = zodResolver(z.object({ name: nameSchema }))

interface Props {
  icon: LucideIcon
  label: string
  hint: string
  name: string
  readOnly?: boolean
  rename(api: Api, body: { name: string }): Promise<Account>
}

/** A name, with the sheet that changes it. */
export function NameRow({ icon, label, hint, name, readOnly, rename }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const { control, handleSubmit, reset, formState } = useForm({ resolver, defaultValues: { name } })
  const change = useAccountChange(rename)
  const close = () => setOpen(false)
  const save = handleSubmit((body) =>
    change.mutate(body, { onSuccess: close, onError: toastError })
  )

  function open(): void {
    reset({ name })
    setOpen(true)
  }

  return (
    <>
      <ListRow icon={icon} title={label} value={name} onPress={readOnly ? undefined : open} />
      <Sheet
        visible={isOpen}
        title={label}
        unsaved={formState.isDirty}
        onClose={close}
        actions={<Button label={t('save')} busy={change.isPending} onPress={save} />}
      >
        <FormTextField
          control={control}
          name="name"
          label={label}
          hideLabel
          hint={hint}
          autoFocus
          onSubmitEditing={save}
        />
      </Sheet>
    </>
  )
}

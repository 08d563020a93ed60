import { zodResolver } from '@hookform/resolvers/zod'
import { changePassword } from '@musarok/domain/accounts/routes'
import { LIMITS } from '@musarok/domain/limits'
import { useMutation } from '@tanstack/react-query'
import KeyRound from 'lucide-react-native/icons/key-round'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { toast } from '../../../components/feedback'
import { FormTextField } from '../../../components/FormTextField'
import { ListRow } from '../../../components/ListRow'
import { Sheet } from '../../../components/Sheet'
import { useApi } from '../../session/hooks'
import { refusalAt } from '../refusalAt'

const EMPTY = { currentPassword: '', password: '' }

export function PasswordRow(): ReactNode {
  const { t } = useTranslation(['accounts', 'common'])
  const api = useApi()
  const [isOpen, setOpen] = useState(false)
  const { control, handleSubmit, reset, setError, setFocus, formState } = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: EMPTY,
  })
  const change = useMutation({
    mutationFn: (body: typeof EMPTY) => api.call(changePassword, { body }),
    onSuccess() {
      setOpen(false)
      toast(t('password.changed'))
    },
  })
  const save = handleSubmit((body) =>
    change.mutate(body, refusalAt(setError, 'currentPassword', 'wrong_password'))
  )

  function open(): void {
    reset()
    setOpen(true)
  }

  return (
    <>
      <ListRow icon={KeyRound} title={t('password.change')} onPress={open} />
      <Sheet
        visible={isOpen}
        title={t('password.change')}
        unsaved={formState.isDirty}
        onClose={() => setOpen(false)}
        actions={<Button label={t('common:save')} busy={change.isPending} onPress={save} />}
      >
        <AppText variant="muted">{t('password.endsOthers')}</AppText>
        <FormTextField
          control={control}
          name="currentPassword"
          kind="password"
          label={t('password.current')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          kind="newPassword"
          label={t('password.new')}
          hint={t('password.hint', { length: LIMITS.passwordMinLength })}
          onSubmitEditing={save}
        />
      </Sheet>
    </>
  )
}

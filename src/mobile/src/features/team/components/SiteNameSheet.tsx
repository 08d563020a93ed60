import { zodResolver } from '@hookform/resolvers/zod'
import { addSite, renameSite } from '@musarok/domain/team/routes'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../../components/Button'
import { FormTextField } from '../../../components/FormTextField'
import { Sheet } from '../../../components/Sheet'
import { useAfterClose } from '../../../components/useAfterClose'
import { useDevice } from '../../../device/context'
import { refusalAt } from '../../accounts/refusalAt'
import { useTeamChange } from '../api'
import type { SiteSheets } from '../useSiteSheets'

const resolver = zodResolver(renameSite.body)

/** Renames the chosen site or, with none chosen, adds one. */
export function SiteNameSheet({ sheets }: { sheets: SiteSheets }): ReactNode {
  const { t } = useTranslation(['team', 'common'])
  const { site, current } = sheets
  const { randomId } = useDevice()
  // One id for every try, so that a repeat after a lost answer adds nothing twice.
  const [newId, setNewId] = useState(randomId)
  const afterClose = useAfterClose(sheets.close)
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver,
    values: { name: site?.name ?? '' },
  })
  const change = useTeamChange(
    (api, body: { name: string }) =>
      site
        ? api.call(renameSite, { params: { id: site.id }, body })
        : api.call(addSite, { body: { id: newId, ...body } }),
    refusalAt(setError, 'name', 'site_name_taken')
  )
  const goOn = () => current === 'nameThenInvite' && sheets.invite(newId)
  const save = handleSubmit((body) =>
    change.mutate(body, { onSuccess: () => afterClose.closeThen(goOn) })
  )

  function onGone(): void {
    afterClose.onGone()
    reset()
    setNewId(randomId())
  }

  return (
    <Sheet
      visible={current === 'name' || current === 'nameThenInvite'}
      title={t(site ? 'site.rename' : 'site.add')}
      unsaved={formState.isDirty}
      onClose={sheets.close}
      onGone={onGone}
      actions={<Button label={t('common:save')} busy={change.isPending} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('site.name')}
        hint={t('site.nameHint')}
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  )
}

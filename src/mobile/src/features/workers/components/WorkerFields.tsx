import { REQUIRED_MINUTES, shownHours } from '@musarok/domain/hours/progress'
import type { WorkerDetails } from '@musarok/domain/workers/worker'
import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../../components/Chip'
import { Field } from '../../../components/Field'
import { FormTextField } from '../../../components/FormTextField'
import { Row } from '../../../components/layout'
import { Segmented } from '../../../components/Segmented'
import { errorText } from '../../../i18n/errorText'
import { useMembership } from '../../session/hooks'
import { useJobTypeOptions } from '../facts'

export function WorkerFields({ control }: { control: Control<WorkerDetails> }): ReactNode {
  const { t } = useTranslation('workers', { keyPrefix: 'form' })
  const { sites } = useMembership()
  const jobTypes = useJobTypeOptions()
  const { field: jobType } = useController({ control, name: 'jobType' })
  const { field: siteIds, fieldState } = useController({ control, name: 'siteIds' })

  function toggle(id: string): void {
    const others = siteIds.value.filter((other) => other !== id)
    siteIds.onChange(siteIds.value.includes(id) ? others : [...others, id])
  }

  const hours = shownHours(REQUIRED_MINUTES[jobType.value])
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Field label={t('jobType')} hint={t('needs', { hours })}>
        <Segmented
          label={t('jobType')}
          options={jobTypes}
          value={jobType.value}
          onChange={jobType.onChange}
        />
      </Field>
      <FormTextField control={control} name="employer" label={t('employer')} />
      {sites.length > 1 && (
        <Field label={t('sites')} error={fieldState.error && errorText(fieldState.error.message)}>
          <Row>
            {sites.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={siteIds.value.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  )
}

import type { JobType } from '@musarok/domain/workers/jobType'
import { addsToRoster, type RosterPreview } from '@musarok/domain/workers/roster'
import { importRoster } from '@musarok/domain/workers/routes'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { FactStrip } from '../../../components/FactStrip'
import { toast } from '../../../components/feedback'
import { Field } from '../../../components/Field'
import { Column } from '../../../components/layout'
import { List } from '../../../components/List'
import { Screen } from '../../../components/Screen'
import { Segmented } from '../../../components/Segmented'
import { useWorkerChange } from '../api'
import { useJobTypeOptions } from '../facts'
import { cautionOf, PreviewRow } from './PreviewRow'
import { SkippedLines } from './SkippedLines'

interface Props {
  site: { id: string; name: string }
  fileTitle: string
  preview: RosterPreview
  onBack(): void
  onImported(): void
}

/** What an import would do, with the rows that need a look first. */
export function Preview({ site, fileTitle, preview, onBack, onImported }: Props): ReactNode {
  const { t } = useTranslation(['workers', 'common'])
  const jobTypes = useJobTypeOptions()
  const [assumed, setAssumed] = useState<JobType>('nonOffice')
  const { rows, skipped } = preview
  const count = rows.filter(addsToRoster).length
  const untyped = rows.filter((row) => !row.jobType && !row.storedJobType).length
  const sorted = useMemo(() => {
    const rank = (row: (typeof rows)[number]): number =>
      cautionOf(row) ? 0 : addsToRoster(row) ? 1 : 2
    return [...rows].sort((a, b) => rank(a) - rank(b))
  }, [rows])

  const { mutate, isPending } = useWorkerChange((api, fallback: JobType) =>
    api.call(importRoster, {
      body: {
        siteId: site.id,
        rows: rows.map(({ name, employer, jobType }) => ({
          name,
          employer,
          jobType: jobType ?? fallback,
        })),
      },
    })
  )

  function store(): void {
    mutate(assumed, {
      onSuccess({ added }) {
        if (added > 0) toast(t('import.done', { count: added }))
        onImported()
      },
    })
  }

  const header = (
    <>
      <FactStrip
        facts={[
          { icon: FileSpreadsheet, text: fileTitle },
          { icon: MapPin, text: site.name },
        ]}
      />
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {count > 0 ? t('import.willAdd', { count }) : t('import.nobodyNew')}
        </AppText>
        <AppText variant="muted">{t('import.read', { count: rows.length })}</AppText>
      </Column>
      {untyped > 0 && (
        <Field label={t('import.untyped', { count: untyped })}>
          <Segmented
            label={t('form.jobType')}
            options={jobTypes}
            value={assumed}
            onChange={setAssumed}
          />
        </Field>
      )}
      <SkippedLines lines={skipped} />
    </>
  )
  const label = count > 0 ? t('import.add', { count }) : t('common:done')
  return (
    <Screen
      title={t('import.preview')}
      onBack={onBack}
      scroll={false}
      offline={t('offline')}
      actions={<Button label={label} busy={isPending} onPress={store} />}
    >
      <List
        data={sorted}
        extraData={assumed}
        header={header}
        renderItem={({ item }) => <PreviewRow row={item} assumed={assumed} />}
      />
    </Screen>
  )
}

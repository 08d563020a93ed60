import { JOB_TYPE_NAMES, type JobType } from '@musarok/domain/workers/jobType'
import { addsToRoster, type RosterPreview } from '@musarok/domain/workers/roster'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { ListRow } from '../../../components/ListRow'
import { tones } from '../../../components/theme'
import { useLanguage } from '../../../i18n/i18n'
import { useJobLine } from '../facts'

type Row = RosterPreview['rows'][number]

/** What a person should know of a row before importing it. */
export function cautionOf(row: Row): 'namesake' | 'otherSite' | 'jobType' | undefined {
  if (row.outcome === 'joins') return 'otherSite'
  if (row.outcome === 'new') return row.hasNamesake ? 'namesake' : undefined
  return row.jobType && row.jobType !== row.storedJobType ? 'jobType' : undefined
}

/** `assumed` is the job type of those for whom the file gives none. */
export function PreviewRow({ row, assumed }: { row: Row; assumed: JobType }): ReactNode {
  const { t } = useTranslation('workers', { keyPrefix: 'import' })
  const inFile = JOB_TYPE_NAMES[row.jobType ?? assumed][useLanguage()]
  const caution = cautionOf(row)
  return (
    <ListRow
      title={row.name}
      subtitle={useJobLine({ ...row, jobType: row.storedJobType ?? row.jobType ?? assumed })}
      value={
        <Badge
          tone={addsToRoster(row) ? 'accent' : 'neutral'}
          label={t(`outcome.${row.outcome}`)}
        />
      }
    >
      {caution && (
        <AppText variant="caption" color={tones.warning.ink}>
          {t(`caution.${caution}`, { jobType: inFile })}
        </AppText>
      )}
    </ListRow>
  )
}

import { requestEverything } from '@musarok/domain/exports/routes'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Database from 'lucide-react-native/icons/database'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FolderArchive from 'lucide-react-native/icons/folder-archive'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { ListRow } from '../components/ListRow'
import { ErrorNotice, Notice } from '../components/Notice'
import { Screen } from '../components/Screen'
import { Section } from '../components/Section'
import { useArchiveRequest, useArchives } from '../features/exports/archives/api'
import { ArchiveCard } from '../features/exports/archives/ArchiveCard'
import { useApi, useFormat } from '../features/session/hooks'

export function FullExportScreen(): ReactNode {
  const { t } = useTranslation('exporting')
  const api = useApi()
  const format = useFormat()
  const archives = useArchives('everything')
  const request = useArchiveRequest((body) => api.call(requestEverything, { body }))
  const latest = archives.data?.[0]

  return (
    <Screen
      title={t('everything.title')}
      offline={t('archive.offline')}
      onRefresh={archives.refetch}
      actions={
        <Button
          icon={FolderArchive}
          variant={latest?.status === 'ready' ? 'neutral' : 'primary'}
          label={t(latest?.status === 'ready' ? 'everything.makeAgain' : 'everything.make')}
          busy={request.isPending || latest?.status === 'building'}
          onPress={request.mutate}
        />
      }
    >
      <ErrorNotice error={archives.error} />
      {latest && (
        <ArchiveCard
          key={latest.id}
          archive={latest}
          title={t('everything.asOf', { date: format.dateTime(latest.requestedAt) })}
        />
      )}
      <Section title={t('everything.holds')}>
        <ListRow
          icon={FileSpreadsheet}
          title={t('everything.forms')}
          subtitle={t('everything.formsDetail')}
        />
        <ListRow
          icon={AudioLines}
          title={t('everything.originals')}
          subtitle={t('everything.originalsDetail')}
        />
        <ListRow
          last
          icon={Database}
          title={t('everything.records')}
          subtitle={t('everything.recordsDetail')}
        />
      </Section>
      <Notice icon={ShieldCheck} message={t('everything.care')} />
    </Screen>
  )
}

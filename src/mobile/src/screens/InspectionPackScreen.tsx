import { spanOf, type Archive } from '@musarok/domain/exports/archive'
import { requestPack } from '@musarok/domain/exports/routes'
import { ARCHIVE_DAYS } from '@musarok/domain/limits'
import FolderArchive from 'lucide-react-native/icons/folder-archive'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button } from '../components/Button'
import { QueryState } from '../components/QueryState'
import { Screen } from '../components/Screen'
import { Section } from '../components/Section'
import { useArchiveRequest, useArchives } from '../features/exports/archives/api'
import { ArchiveCard } from '../features/exports/archives/ArchiveCard'
import { PackFields, type PackChoice } from '../features/exports/archives/PackFields'
import { useApi, useFormat, useSite } from '../features/session/hooks'
import { factLine } from '../i18n/format'
import type { ScreenProps } from '../navigation/routes'

export function InspectionPackScreen({
  route: { params },
}: ScreenProps<'InspectionPack'>): ReactNode {
  const { t } = useTranslation('exporting')
  const api = useApi()
  const format = useFormat()
  const site = useSite()
  const [choice, setChoice] = useState<PackChoice>({
    siteId: params?.siteId ?? site?.id ?? '',
    span: 'month',
    month: params?.month ?? format.today().slice(0, 7),
  })
  const archives = useArchives('pack')
  const request = useArchiveRequest((body) =>
    api.call(requestPack, { body: { ...body, ...choice } })
  )
  const awaited = archives.data?.find(({ id }) => id === request.data?.id)
  const building = awaited?.status === 'building' && awaited

  const titleOf = ({ pack }: Archive) =>
    factLine(pack?.siteName, pack && format[spanOf(pack.period)](pack.period.start))

  return (
    <Screen
      title={t('pack.title')}
      offline={t('archive.offline')}
      onRefresh={archives.refetch}
      actions={
        <Button
          icon={FolderArchive}
          label={
            building
              ? t('pack.making', { percent: Math.floor((100 * building.done) / building.total) })
              : t('pack.make')
          }
          busy={request.isPending || !!building}
          disabled={!site}
          onPress={request.mutate}
        />
      }
    >
      <AppText variant="muted">{t('pack.about')}</AppText>
      <PackFields choice={choice} onChange={setChoice} />
      <Section title={t('pack.recent')} gap="md">
        <QueryState query={archives}>
          {(items) =>
            items.length === 0 ? (
              <AppText variant="muted">{t('pack.none', { days: ARCHIVE_DAYS })}</AppText>
            ) : (
              items.map((each) => (
                <ArchiveCard
                  key={each.id}
                  archive={each}
                  title={titleOf(each)}
                  isAwaited={each === awaited}
                />
              ))
            )
          }
        </QueryState>
      </Section>
    </Screen>
  )
}

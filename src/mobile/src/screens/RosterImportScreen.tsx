import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button } from '../components/Button'
import { ChoiceField } from '../components/ChoiceField'
import { Notice } from '../components/Notice'
import { Screen } from '../components/Screen'
import { useSiteOptions } from '../features/documents/useSiteOptions'
import { ExampleTable } from '../features/workers/import/ExampleTable'
import { Preview } from '../features/workers/import/Preview'
import { useRosterFile } from '../features/workers/import/useRosterFile'
import { errorText } from '../i18n/errorText'
import type { ScreenProps } from '../navigation/routes'

export function RosterImportScreen({ route, navigation }: ScreenProps<'RosterImport'>): ReactNode {
  const { t } = useTranslation('workers')
  const sites = useSiteOptions()
  const [siteId, setSiteId] = useState(route.params.siteId)
  const file = useRosterFile(siteId)
  const siteName = sites.find(({ value }) => value === siteId)?.label ?? ''

  if (file.preview) {
    return (
      <Preview
        site={{ id: siteId, name: siteName }}
        fileTitle={file.title ?? ''}
        preview={file.preview}
        onBack={file.forget}
        onImported={navigation.goBack}
      />
    )
  }
  return (
    <Screen
      title={t('import.title')}
      offline={t('offline')}
      actions={
        <Button
          icon={FileSpreadsheet}
          label={t('import.choose')}
          busy={file.isReading}
          onPress={file.choose}
        />
      }
    >
      {!!file.error && <Notice tone="danger" title={file.title} message={errorText(file.error)} />}
      {sites.length > 1 && (
        <ChoiceField
          title={t('import.site')}
          options={sites}
          value={siteId}
          onChange={setSiteId}
          readOnly={file.isReading}
        />
      )}
      <AppText>{t('import.about')}</AppText>
      <ExampleTable />
      <AppText variant="muted">{t('import.tolerance')}</AppText>
    </Screen>
  )
}

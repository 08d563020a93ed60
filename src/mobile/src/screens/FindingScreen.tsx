import { DOCUMENT_TYPE_NAMES } from '@musarok/domain/documents/content'
import { REPORT_TEXTS, wordFinding } from '@musarok/domain/reports/wording'
import { factLine } from '@musarok/domain/text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Button } from '../components/Button'
import { Column } from '../components/layout'
import { List } from '../components/List'
import { ListRow } from '../components/ListRow'
import { Screen } from '../components/Screen'
import { colors } from '../components/theme'
import { useFormat } from '../features/session/hooks'
import { useLanguage } from '../i18n/i18n'
import type { ScreenProps } from '../navigation/routes'

/** One finding of a report, with the documents behind it. */
export function FindingScreen({ route, navigation }: ScreenProps<'Finding'>): ReactNode {
  const { t } = useTranslation('reports')
  const language = useLanguage()
  const format = useFormat()
  const { finding, cadence } = route.params
  const { mentions, mentionCount: count } = finding
  const { place, title, detail } = wordFinding(finding, cadence, language)

  return (
    <Screen
      title={REPORT_TEXTS[language].records}
      scroll={false}
      actions={
        finding.type === 'training' && (
          <Button
            label={t('openHours')}
            onPress={() => navigation.navigate('Hours', finding.hours)}
          />
        )
      }
    >
      <List
        data={mentions}
        keyExtractor={({ id }) => id}
        header={
          <>
            <Column gap="xs">
              <AppText variant="label" color={colors.warning}>
                {place}
              </AppText>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              <AppText variant="muted">{detail}</AppText>
            </Column>
            {count > 0 && (
              <AppText variant="label" color={colors.muted}>
                {count > mentions.length
                  ? t('latestRecords', { shown: mentions.length, total: format.number(count) })
                  : t('records', { count })}
              </AppText>
            )}
          </>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.text || DOCUMENT_TYPE_NAMES[item.type][language]}
            subtitle={factLine(format.day(item.date), !finding.siteName && item.siteName)}
            onPress={() => navigation.navigate('Document', { documentId: item.id })}
          />
        )}
      />
    </Screen>
  )
}

import type { SkippedLine } from '@musarok/domain/workers/roster'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Notice } from '../../../components/Notice'
import { factLine } from '../../../i18n/format'

const FIRST_LINES = 3
const MORE_LINES = 50

export function SkippedLines({ lines }: { lines: SkippedLine[] }): ReactNode {
  const { t } = useTranslation('workers', { keyPrefix: 'import.skipped' })
  const [shown, setShown] = useState(FIRST_LINES)
  if (lines.length === 0) return null
  const more = { label: t('more'), onPress: () => setShown(shown + MORE_LINES) }
  return (
    <Notice
      title={t('title', { amount: lines.length })}
      action={lines.length > shown ? more : undefined}
    >
      {lines.slice(0, shown).map(({ sheet, reason, line, text }, index) => (
        <AppText key={index} variant="caption">
          {factLine(sheet, t(reason, { line, text }))}
        </AppText>
      ))}
    </Notice>
  )
}

import {
  COURSE_NAMES,
  DEFAULT_COURSE,
  type Changes,
  type ContentKey,
} from '@musarok/domain/documents/content'
import { ACCIDENT_KIND_NAMES } from '@musarok/domain/minutes/accidentKinds'
import { useTranslation } from 'react-i18next'
import { factLine } from '../../i18n/format'
import { useLanguage } from '../../i18n/i18n'
import { useFormat, useMembership } from '../session/hooks'

/** Gives one field of a change as plain text, to be read or shared. */
export function useValueText(): (field: ContentKey, change: Changes) => string {
  const { t } = useTranslation('outbox', { keyPrefix: 'value' })
  const language = useLanguage()
  const format = useFormat()
  const { sites } = useMembership()

  function hazardsText({ hazards = [] }: Changes): string {
    const rows = hazards.map((row, index) => [
      `${index + 1}. ${row.hazard}`,
      row.countermeasure && `→ ${row.countermeasure}`,
      factLine(
        ACCIDENT_KIND_NAMES[row.kind][language],
        row.isKey && t('keyHazard'),
        row.actionTaken && t(`action.${row.actionTaken}`),
        row.actionNote
      ),
    ])
    return rows.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n')
  }

  function textOf(field: ContentKey, change: Changes): string | undefined {
    const { siteId, date, enteredMinutes, fields = {} } = change
    switch (field) {
      case 'siteId':
        return sites.find(({ id }) => id === siteId)?.name
      case 'date':
        return date && format.date(date)
      case 'enteredMinutes':
        return typeof enteredMinutes === 'number' ? format.duration(enteredMinutes * 60) : undefined
      case 'hazards':
        return hazardsText(change)
      case 'course':
        return COURSE_NAMES[fields.course ?? DEFAULT_COURSE][language]
      case 'riskAssessed':
        return fields.riskAssessed && t(fields.riskAssessed)
      default:
        return fields[field]
    }
  }

  return (field, change) => textOf(field, change) || t('empty')
}

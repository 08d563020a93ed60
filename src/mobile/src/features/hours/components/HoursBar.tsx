import { shownPercent } from '@musarok/domain/hours/progress'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { ListRow } from '../../../components/ListRow'
import { ProgressBar } from '../../../components/ProgressBar'
import { colors } from '../../../components/theme'
import { factLine } from '../../../i18n/format'
import { useFormat, useSite } from '../../session/hooks'
import { useHoursSummary } from '../api'
import { useCurrentHalfYear } from '../useCurrentHalfYear'

/** Home's bar: how far the chosen site's workers are in this half-year. */
export function HoursBar(): ReactNode {
  const { t } = useTranslation('hours')
  const navigation = useNavigation()
  const format = useFormat()
  const siteId = useSite()?.id
  const halfYear = useCurrentHalfYear()
  const { data, isLoading } = useHoursSummary({ siteId, halfYear })
  const percent = data && shownPercent(data)

  return (
    <ListRow
      last
      title={t('recorded')}
      value={
        data && (
          <AppText variant="strong" color={colors.accent} tabular>
            {`${percent}%`}
          </AppText>
        )
      }
      subtitle={factLine(
        format.halfYear(halfYear),
        !!data?.workers && t('crewComplete', { ...data })
      )}
      onPress={() => navigation.navigate('Hours', { siteId })}
    >
      {(data || isLoading) && (
        <ProgressBar thick label={t('recorded')} fraction={percent && percent / 100} />
      )}
    </ListRow>
  )
}

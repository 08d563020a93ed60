import type { RouteOutput } from '@musarok/domain/api/route'
import type { CrewProgress } from '@musarok/domain/hours/progress'
import {
  getHoursSummary,
  getHoursWorkbook,
  getWorkerHours,
  listHours,
  type HoursFilter,
} from '@musarok/domain/hours/routes'
import { WORKBOOK_TYPE } from '@musarok/workbook/workbook'
import { useIsFocused } from '@react-navigation/native'
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { byteLength } from 'base64-js'
import { useTranslation } from 'react-i18next'
import type { Action } from '../../components/Button'
import { toastError } from '../../components/feedback'
import { useDevice } from '../../device/context'
import { shareExport } from '../exports/share'
import { useApi } from '../session/hooks'
import { usePages, type Pages } from '../workers/usePages'

export function useHours(
  filter: HoursFilter & { search: string }
): Pages<RouteOutput<typeof listHours>> {
  const api = useApi()
  return usePages('hours', filter, (input) => api.call(listHours, input))
}

export function useHoursSummary(query: HoursFilter): UseQueryResult<CrewProgress> {
  const api = useApi()
  return useQuery({
    queryKey: ['hoursSummary', query],
    queryFn: () => api.call(getHoursSummary, { query }),
    subscribed: useIsFocused(),
  })
}

export function useWorkerHours(
  id: string,
  halfYear: string
): UseQueryResult<RouteOutput<typeof getWorkerHours>> {
  const api = useApi()
  return useQuery({
    queryKey: ['workerHours', id, halfYear],
    queryFn: () => api.call(getWorkerHours, { params: { id }, query: { halfYear } }),
    subscribed: useIsFocused(),
  })
}

export function useExportHours(query: HoursFilter): Action {
  const { t } = useTranslation('hours')
  const api = useApi()
  const device = useDevice()
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { name: title, base64 } = await api.call(getHoursWorkbook, { query })
      await shareExport(device, {
        title,
        mimeType: WORKBOOK_TYPE,
        bytes: byteLength(base64),
        write: (name) => device.files.writeBase64(name, base64),
      })
    },
    onError: toastError,
  })
  return { label: t('export'), busy: isPending, onPress: mutate }
}

import type { CalendarDate } from '@musarok/domain/calendar'
import { useSyncExternalStore } from 'react'
import { useDevice } from '../../../device/context'
import { useFormat } from '../../session/hooks'

/** Read again when the app comes to the front, since Home stays open from one morning to the next. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(useDevice().lifecycle.onChange, useFormat().today)
}

import { halfYearOf, type CalendarDate } from '@musarok/domain/calendar'
import { useToday } from '../documents/home/useToday'

/** The first day of the half-year that it is now. */
export function useCurrentHalfYear(): CalendarDate {
  return halfYearOf(useToday()).start
}

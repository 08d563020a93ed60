import {
  isComplete,
  missingMinutes,
  shownHours,
  shownPercent,
  type Progress,
} from '@musarok/domain/hours/progress'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../session/hooks'

export interface WorkerProgress extends Progress {
  meetingMinutes: number
  countsMeetingTime: boolean
}

interface ProgressTexts {
  /** "2/12 h" */
  ratio: string
  /** "17%" */
  percent: string
  /** "10 h to go" */
  needs: string
  /** "Meetings 35 min, not counted", or nothing without any. */
  meetings: string | undefined
}

export function useProgressTexts(progress: WorkerProgress): ProgressTexts {
  const { t } = useTranslation('hours')
  const format = useFormat()
  const { countedMinutes, requiredMinutes, meetingMinutes, countsMeetingTime } = progress
  const hours = (minutes: number): string => format.number(shownHours(minutes))
  const length = (minutes: number) => ({ time: format.duration(minutes * 60) })
  const meetings = countsMeetingTime ? 'meetingsIncluded' : 'meetingsApart'
  return {
    ratio: t('ratio', { done: hours(countedMinutes), required: hours(requiredMinutes) }),
    percent: `${shownPercent(progress)}%`,
    needs: isComplete(progress) ? t('complete') : t('toGo', length(missingMinutes(progress))),
    meetings: meetingMinutes > 0 ? t(meetings, length(meetingMinutes)) : undefined,
  }
}

import { useStore } from 'zustand'
import { useService } from '../session/hooks'
import { startRecorder, type MeetingRecorder } from './recorder'
import type { RecorderState } from './state'

export function useRecorder(): MeetingRecorder {
  return useService(startRecorder)
}

/** The state changes several times a second, so select no more than is drawn. */
export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useRecorder().store, select)
}

import { useNavigation } from '@react-navigation/native'
import { useRecorder } from './hooks'
import { usePlan, type AudioTarget } from './usePlan'

/** Resolves to true once the Recorder is open. While one recording runs, it leads back to that. */
export function useStartRecording(): (target: AudioTarget) => Promise<boolean> {
  const navigation = useNavigation()
  const recorder = useRecorder()
  const planFor = usePlan()

  return async (target) => {
    if (recorder.store.getState().phase === 'idle') {
      const plan = await planFor(target)
      if (!plan) return false
      void recorder.start(plan)
    }
    navigation.navigate('Recorder', undefined, { pop: true })
    return true
  }
}

import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useDevice } from '../../device/context'

// One screen may come to the front before the other has heard that it left.
let keepers = 0

/** Nobody touches the phone while the crew scans it or hands it on, and only the manager can unlock it. */
export function useScreenKeptOn(): void {
  const { display } = useDevice()
  useFocusEffect(
    useCallback(() => {
      display.setKeptOn(++keepers > 0)
      return () => display.setKeptOn(--keepers > 0)
    }, [display])
  )
}

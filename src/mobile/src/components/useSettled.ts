import { useEffect, useState } from 'react'
import { useDevice } from '../device/context'

const PAUSE_MS = 250

/** The text, once typing has paused. */
export function useSettled(text: string): string {
  const { clock } = useDevice()
  const [settled, setSettled] = useState(text)
  useEffect(() => clock.after(PAUSE_MS, () => setSettled(text)), [clock, text])
  return settled
}

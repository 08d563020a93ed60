import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Pause from 'lucide-react-native/icons/pause'
import { useTranslation } from 'react-i18next'
import type { Tone } from '../../../components/theme'
import { useRecorderState } from '../hooks'

const PAUSED = { text: 'paused', icon: Pause, tone: 'warning' } as const
const SAVING = { text: 'saving', icon: Hourglass, tone: 'neutral' } as const

const STATUSES = {
  starting: { text: 'starting', icon: Hourglass, tone: 'neutral' },
  recording: { text: 'recording', icon: AudioLines, tone: 'danger' },
  pausing: PAUSED,
  paused: PAUSED,
  resuming: PAUSED,
  stopping: SAVING,
  // Seen only while the screen slides away.
  idle: SAVING,
} as const

export function useStatus(): { label: string; icon: LucideIcon; tone: Tone } {
  const { t } = useTranslation('recorder')
  const { text, icon, tone } = STATUSES[useRecorderState((state) => state.phase)]
  return { label: t(text), icon, tone }
}

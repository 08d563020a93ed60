import type { Unsubscribe } from './system'

export interface RecorderTick {
  /** Time since this segment started. */
  positionMs: number
  /** Decibels relative to full scale: 0 is the loudest, and -160 is digital silence. */
  levelDb: number
}

/** Records one append-only file at a time. There is no resume: a pause ends the segment. */
export interface Recorder {
  /** The ending and media type of the files that it writes. */
  format: { extension: string; mimeType: string }
  /** Starts writing the named file of `Files`, which can be read while it grows. */
  start(fileName: string): Promise<void>
  /** Closes the file, which may rewrite its head. Does nothing when nothing is recording. */
  stop(): Promise<void>
  /** Fires several times a second while recording, also with the screen off. */
  onTick(listener: (tick: RecorderTick) => void): Unsubscribe
  /** A call or another app took the microphone, or gave it back. The end may never come. */
  onInterruption(listener: (phase: 'began' | 'ended') => void): Unsubscribe
}

/** The system's sign that we record. On Android it is the service that keeps the microphone. */
export interface RecordingIndicator {
  /** The first call needs the microphone permission and the app in front; later ones update it. */
  show(content: { title: string; body: string; stopLabel: string }): Promise<void>
  hide(): Promise<void>
  onStopPressed(listener: () => void): Unsubscribe
}

export interface Player {
  /** Plays a file of `Files`, in place of whatever was playing. Rejects while recording. */
  play(fileName: string, fromSeconds: number): Promise<void>
  stop(): Promise<void>
  onProgress(listener: (progress: { seconds: number; ended: boolean }) => void): Unsubscribe
}

import type { Language } from '@musarok/domain/language'
import { isPendingDeletion, type ItemOf } from './items'
import { queueDiscard } from './kinds/discard'
import { addressTo, type Context } from './kinds/kind'
import { itemsOf } from './queue'
import type { Sender } from './sender'

export type QueuedRecording = ItemOf<'recording'>

/** What the recorder tells the outbox. Calls for a recording that is gone do nothing. */
export interface OutboxRecordings {
  /** Returns the new recording's id. */
  begin(documentId: string, language: Language, source?: 'microphone' | 'file'): string
  /** Call it before the file is written, so that no audio exists which the queue does not name. */
  addSegment(recordingId: string, file: { name: string; mimeType: string }): void
  /** Call it on every tick. It sends what is due, also while timers are stopped. */
  tick(recordingId: string, recordedSeconds: number): void
  setLanguage(recordingId: string, language: Language): void
  /** Call it once the last file is closed. */
  finish(recordingId: string, recordedSeconds: number): void
  /** Removes the audio here and on the server, and the document if nothing else is in it. */
  discard(recordingId: string): void
  /** Those not finished: the one being made, and any that a kill interrupted. */
  unfinished(): QueuedRecording[]
}

export function createRecordings(context: Context, sender: Sender): OutboxRecordings {
  const { device, queue } = context

  function withRecording(id: string, act: (recording: QueuedRecording) => void): void {
    const recording = queue.ofKind('recording').find((each) => each.id === id)
    if (recording) act(recording)
  }

  return {
    begin(documentId, language, source) {
      const address = addressTo(context, documentId)
      queue.add({
        kind: 'recording',
        ...address,
        language,
        startedAt: new Date(device.clock.now()).toISOString(),
        isImported: source === 'file',
        seconds: 0,
        segments: [],
        finished: false,
        mismatches: 0,
      })
      return address.id
    },

    addSegment: (id, { name, mimeType }) =>
      withRecording(id, (recording) => {
        const segments = [...recording.segments, { name, mimeType, bytes: 0, sent: 0 }]
        queue.update(recording, { segments })
      }),

    tick: (id, seconds) =>
      withRecording(id, (recording) => {
        if (seconds >= recording.seconds + 1) queue.update(recording, { seconds })
        sender.pump()
      }),

    setLanguage: (id, language) =>
      withRecording(id, (recording) => queue.update(recording, { language })),

    finish: (id, seconds) =>
      withRecording(id, (recording) => {
        queue.update(recording, { seconds, finished: true })
        sender.hurry(queue.items())
      }),

    discard: (id) => withRecording(id, (recording) => queueDiscard(context, recording)),

    unfinished: () =>
      queue
        .ofKind('recording')
        .filter(
          ({ finished, document }) =>
            !finished && !itemsOf(queue.items(), document.id).some(isPendingDeletion)
        ),
  }
}

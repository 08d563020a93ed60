import { createStore } from 'zustand/vanilla'
import { errorText } from '../i18n/errorText'
import { i18n } from '../i18n/i18n'

export interface Question {
  title: string
  message?: string
  /** Names the action, such as "Delete". */
  confirmLabel: string
  /** `null` leaves one button, for something that is only announced. */
  cancelLabel?: string | null
  destructive?: boolean
}

export interface ToastMessage {
  text: string
  isFailure: boolean
}

interface Feedback {
  /** Asked one at a time, oldest first. */
  questions: (Question & { id: number; answer(agreed: boolean): void })[]
  toast: ToastMessage | undefined
  /** The height of the action card, above which a toast stays. */
  toastLift: number
  /** The mounted hosts. Only the newest draws, because an open sheet covers the others. */
  hosts: string[]
}

export const feedbackStore = createStore<Feedback>(() => ({
  questions: [],
  toast: undefined,
  toastLift: 0,
  hosts: [],
}))

let questionsAsked = 0

/** Asks in a dialog, and resolves once the dialog has gone. */
export function confirm(question: Question): Promise<boolean> {
  const id = ++questionsAsked
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      feedbackStore.setState(({ questions }) => ({
        questions: questions.filter((other) => other.id !== id),
      }))
      resolve(agreed)
    }
    feedbackStore.setState(({ questions }) => ({
      questions: [...questions, { ...question, id, answer }],
    }))
  })
}

/** Says something in a dialog, which stays until it is read. */
export function inform(text: Pick<Question, 'title' | 'message'>): void {
  void confirm({ ...text, confirmLabel: i18n.t('ok'), cancelLabel: null })
}

/** Answers every open question with no. */
export function withdrawQuestions(): void {
  feedbackStore.getState().questions.forEach(({ answer }) => answer(false))
}

/** Asks before typed text is lost. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keep'),
    destructive: true,
  })
}

/** Says briefly that something worked. */
export function toast(text: string): void {
  feedbackStore.setState({ toast: { text, isFailure: false } })
}

/** Says briefly why something failed, from an error code or anything thrown. */
export function toastError(error: unknown): void {
  feedbackStore.setState({ toast: { text: errorText(error), isFailure: true } })
}

/** Returns the way to undo it. */
export function liftToasts(toastLift: number): () => void {
  feedbackStore.setState({ toastLift })
  return () => feedbackStore.setState({ toastLift: 0 })
}

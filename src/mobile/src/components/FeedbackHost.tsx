import { useEffect, useId, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { Dialog } from './Dialog'
import { feedbackStore } from './feedback'
import { Toast } from './Toast'

function clearToast(): void {
  feedbackStore.setState({ toast: undefined })
}

/** Draws what `confirm` and `toast` were given. The root has one, and so has each open sheet. */
export function FeedbackHost(): ReactNode {
  const id = useId()
  const { hosts, questions, toast, toastLift } = useStore(feedbackStore)
  const [question] = questions

  useEffect(() => {
    feedbackStore.setState((state) => ({ hosts: [...state.hosts, id] }))
    return () =>
      feedbackStore.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }))
  }, [id])

  if (hosts.at(-1) !== id) return null
  return (
    <>
      {toast && <Toast message={toast} lift={toastLift} onDone={clearToast} />}
      {question && <Dialog key={question.id} question={question} onAnswer={question.answer} />}
    </>
  )
}

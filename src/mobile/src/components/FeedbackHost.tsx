import { useEffect, useId, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { Dialog } from './Dialog'
import { feedbackStore } from './feedback'
import { Toast } from './Toast'

function clearToast(): void {
  feedbackStore.setState({ toast: undefined })
}

/** Draws what `confirm` and `toast` were given. The root has one, and so has each open sheet. */
export function FeedbackHost({ sheet }: { sheet?: 'open' | 'closing' }): ReactNode {
  const id = useId()
  const { hosts, questions, toast, toastLift } = useStore(feedbackStore)
  const [question] = questions

  useEffect(() => {
    feedbackStore.setState((state) => ({ hosts: [...state.hosts, id] }))
    return () =>
      feedbackStore.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }))
  }, [id])

  // A closing sheet holds its turn until it has gone, because iOS presents nothing meanwhile.
  if (hosts.at(-1) !== id || sheet === 'closing') return null
  return (
    <>
      {toast && <Toast message={toast} lift={sheet ? 'top' : toastLift} onDone={clearToast} />}
      {question && <Dialog key={question.id} question={question} onAnswer={question.answer} />}
    </>
  )
}

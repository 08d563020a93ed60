import type { ReactNode } from 'react'
import { Button, type Action } from '../../../components/Button'
import { ErrorNotice } from '../../../components/Notice'

interface Props extends Action {
  mutation: { isPending: boolean; error: unknown }
}

/** A form's button with the server's refusal above it, where no keyboard or scrolling hides it. */
export function SubmitButton({ mutation, ...action }: Props): ReactNode {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button {...action} busy={mutation.isPending} />
    </>
  )
}

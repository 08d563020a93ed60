import { signIn, type PasswordProof, type CodeRoute } from '@musarok/domain/accounts/routes'
import { useNavigation } from '@react-navigation/native'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import type { Api } from '../../api/client'
import { toast, toastError } from '../../components/feedback'
import type { Navigation } from '../../navigation/routes'
import { useApi, useSessionActions } from '../session/hooks'

export interface MailedCode {
  /** Set once a code is on its way. */
  sentTo: string | undefined
  request: UseMutationResult<void, unknown, string>
  changeAddress(): void
}

export function useMailedCode(route: CodeRoute): MailedCode {
  const api = useApi()
  const [sentTo, setSentTo] = useState<string>()
  const request = useMutation({
    mutationFn: (email: string) => api.call(route, { body: { email } }),
    onSuccess: (_, email) => setSentTo(email),
    onError: toastError,
  })
  return { sentTo, request, changeAddress: () => setSentTo(undefined) }
}

/** Spends a code with `redeem`, and signs in with the password that it has set. */
export function useRedeemCode<Form extends PasswordProof>(
  redeem: (api: Api, form: Form) => Promise<void>,
  doneMessage: string
): UseMutationResult<void, Error, Form> {
  const api = useApi()
  const session = useSessionActions()
  const navigation = useNavigation<Navigation>()
  return useMutation({
    async mutationFn(form: Form) {
      await redeem(api, form)
      const { email, password } = form
      try {
        await session.signIn(await api.call(signIn, { body: { email, password } }))
      } catch {
        // The code is spent, so trying again is for the sign-in screen.
        toast(doneMessage)
        navigation.popTo('SignIn', { email })
      }
    },
  })
}

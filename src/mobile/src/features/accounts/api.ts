import type { Account } from '@musarok/domain/accounts/account'
import { getServiceInfo, type ServiceInfo } from '@musarok/domain/website/routes'
import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { Api } from '../../api/client'
import { useApi, useSessionActions } from '../session/hooks'

/** The operator's details, and whether this server has Kakao sign-in. */
export function useServiceInfo(): UseQueryResult<ServiceInfo> {
  const api = useApi()
  return useQuery({ queryKey: ['service'], queryFn: () => api.call(getServiceInfo) })
}

/** A write that answers with the account, which every screen then shows. */
export function useAccountChange<Input>(
  write: (api: Api, input: Input) => Promise<Account>,
  options?: Pick<UseMutationOptions<Account, Error, Input>, 'onError' | 'networkMode'>
): UseMutationResult<Account, Error, Input> {
  const api = useApi()
  const { setAccount } = useSessionActions()
  return useMutation({
    ...options,
    mutationFn: (input: Input) => write(api, input),
    onSuccess: (account) => setAccount(account),
  })
}

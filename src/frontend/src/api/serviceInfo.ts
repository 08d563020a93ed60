import { getServiceInfo, type ServiceInfo } from '@musarok/domain/website/routes'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from './call'

export function useServiceInfo(): UseQueryResult<ServiceInfo> {
  return useQuery({ queryKey: ['service'], queryFn: () => call(getServiceInfo, {}) })
}

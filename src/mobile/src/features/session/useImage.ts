import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { routePath } from '@musarok/domain/api/route'
import { useDevice } from '../../device/context'
import { useService } from './hooks'
import { startKeptFiles, type FileParams, type FileRoute } from './keptFiles'

/** `data` is an address for `<Image>`. The image is fetched once, and then works offline. */
export function useImage<R extends FileRoute>(
  route: R,
  params: FileParams<R>
): UseQueryResult<string> {
  const { files } = useDevice()
  const keptFiles = useService(startKeptFiles)
  return useQuery({
    queryKey: ['image', routePath(route, params)],
    queryFn: async () => files.uri(await keptFiles.fetch(route, params)),
    staleTime: 'static',
    gcTime: 60_000,
    // The address holds for this launch only.
    meta: { persist: false },
  })
}

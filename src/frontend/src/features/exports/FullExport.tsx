import { routePath } from '@musarok/domain/api/route'
import { archivePollMs, megabytesOf } from '@musarok/domain/exports/archive'
import { listArchives, requestEverything, saveArchivePart } from '@musarok/domain/exports/routes'
import { useMutation, useQuery } from '@tanstack/react-query'
import { Download } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { call } from '../../api/call'
import { Button } from '../../components/Button'
import { ErrorNotice, Notice } from '../../components/Notice'
import { useLanguage } from '../../i18n/i18n'

/** The supervisor's export of everything. */
export function FullExport({ token }: { token: string }): ReactNode {
  const { t } = useTranslation('exporting')
  const language = useLanguage()
  const archives = useQuery({
    queryKey: ['archives', token],
    queryFn: async () => (await call(listArchives, { token, query: { kind: 'everything' } })).items,
    refetchInterval: ({ state }) => archivePollMs(state.data),
  })
  const request = useMutation({
    mutationFn: () =>
      call(requestEverything, { token, body: { id: crypto.randomUUID(), language } }),
    onSuccess: () => archives.refetch(),
  })
  const latest = archives.data?.[0]
  const status = latest?.status ?? 'none'

  return (
    <>
      {latest?.status === 'ready' && (
        <div role="status">
          <Notice tone="accent">
            {t('asOf', {
              moment: new Date(latest.requestedAt).toLocaleString(language, {
                dateStyle: 'long',
                timeStyle: 'short',
              }),
            })}
          </Notice>
        </div>
      )}
      {latest?.parts.map(({ part, bytes }, _, parts) => (
        <form key={part} method="post" action={routePath(saveArchivePart, { id: latest.id, part })}>
          <input type="hidden" name="token" value={token} />
          <Button type="submit">
            <Download size={20} />
            {t(parts.length > 1 ? 'downloadPart' : 'download', {
              part,
              megabytes: megabytesOf(bytes),
            })}
          </Button>
        </form>
      ))}
      <ErrorNotice
        error={request.error ?? archives.error ?? (status === 'failed' && 'server_error')}
      />
      <Button
        variant="secondary"
        busy={request.isPending || status === 'building'}
        onClick={() => request.mutate()}
      >
        {t(`action.${status}`, { done: latest?.done, total: latest?.total })}
      </Button>
    </>
  )
}

import { useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../../components/Notice'
import { Pinned } from '../../../components/Screen'
import { useOutbox } from '../hooks'

/** Warns when the queue cannot be written, and on Home when part of it cannot be read. */
export function StorageWarning(): ReactNode {
  const { t } = useTranslation('outbox')
  const isHome = useRoute().name === 'Home'
  const problem = useStore(useOutbox().store, ({ unsaved, unreadable }) => {
    if (unsaved) return 'unsaved'
    return isHome && unreadable > 0 ? 'unreadable' : undefined
  })

  if (!problem) return null
  return (
    <Pinned>
      <Notice tone="warning" message={t(`storage.${problem}`)} />
    </Pinned>
  )
}

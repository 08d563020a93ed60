import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchField } from '../../../components/SearchField'
import { useSettled } from '../../../components/useSettled'

/** `onSearch` hears of the text once typing has paused. */
export function WorkerSearch({ onSearch }: { onSearch(search: string): void }): ReactNode {
  const { t } = useTranslation('workers')
  const [typed, setTyped] = useState('')
  const search = useSettled(typed.trim())
  useEffect(() => onSearch(search), [onSearch, search])
  return <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
}

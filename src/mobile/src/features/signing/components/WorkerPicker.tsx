import { LIMITS } from '@musarok/domain/limits'
import type { Candidate } from '@musarok/domain/signing/routes'
import type { Signature } from '@musarok/domain/signing/signature'
import { matchKey } from '@musarok/domain/text'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { QueryState } from '../../../components/QueryState'
import { SearchField } from '../../../components/SearchField'
import { useDevice } from '../../../device/context'
import { useCandidates, type Corrections } from '../api/corrections'
import { CandidateRow } from './CandidateRow'

interface Props {
  signature: Signature
  corrections: Corrections
}

export function WorkerPicker({ signature, corrections }: Props): ReactNode {
  const { t } = useTranslation('signing')
  const device = useDevice()
  const [newId] = useState(() => device.randomId())
  const [search, setSearch] = useState('')
  const candidates = useCandidates(signature, search)
  const isNamesake = ({ name }: Candidate): boolean => matchKey(name) === matchKey(signature.name)

  function rowOf(candidate: Candidate): ReactNode {
    const isCurrent = candidate.id === signature.workerId
    return (
      <CandidateRow
        key={candidate.id}
        candidate={candidate}
        isCurrent={isCurrent}
        disabled={corrections.isBusy}
        onPress={isCurrent ? undefined : () => corrections.move({ workerId: candidate.id })}
      />
    )
  }

  return (
    <>
      <SearchField label={t('picker.search')} value={search} onChangeText={setSearch} />
      <QueryState query={candidates}>
        {(found) => (
          <>
            <Column gap="none">
              {found.filter(isNamesake).map(rowOf)}
              <ListRow
                icon={UserRoundPlus}
                tone="accent"
                title={t('picker.new')}
                subtitle={t('picker.newDetail', { name: signature.name })}
                disabled={corrections.isBusy}
                onPress={() => corrections.move({ workerId: newId, isNew: true })}
              />
              {found.filter((candidate) => !isNamesake(candidate)).map(rowOf)}
            </Column>
            {found.length === 0 && <AppText variant="muted">{t('picker.nobody')}</AppText>}
            {found.length === LIMITS.pageSize && (
              <AppText variant="muted">{t('picker.searchForMore')}</AppText>
            )}
          </>
        )}
      </QueryState>
    </>
  )
}

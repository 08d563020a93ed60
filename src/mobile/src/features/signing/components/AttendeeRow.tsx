import type { Signature } from '@musarok/domain/signing/signature'
import type { LucideIcon } from 'lucide-react-native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Column } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { useSignatureFacts } from '../facts'

interface Props {
  signature: Signature
  icon?: LucideIcon
  trailing?: ReactNode
  onPress?(): void
}

export function AttendeeRow({ signature, ...row }: Props): ReactNode {
  const { t } = useTranslation('signing')
  const facts = useSignatureFacts(signature, 'time')
  const { name, review, suggestion } = signature

  return (
    <ListRow {...row} tone="accent" title={name} subtitle={facts}>
      {(!!review || !!suggestion) && (
        <Column gap="xs">
          {review && (
            <Badge tone="warning" icon={TriangleAlert} label={t(`review.${review}.flag`)} />
          )}
          {!!suggestion && (
            <AppText numberOfLines={3}>{t('attendees.suggests', { suggestion })}</AppText>
          )}
        </Column>
      )}
    </ListRow>
  )
}

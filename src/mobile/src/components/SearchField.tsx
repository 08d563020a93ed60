import { LIMITS } from '@musarok/domain/limits'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from './IconButton'
import { TextField } from './TextField'

interface Props {
  label: string
  value: string
  onChangeText(text: string): void
  autoFocus?: boolean
}

export function SearchField(props: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <TextField
      {...props}
      hideLabel
      kind="search"
      icon={Search}
      placeholder={props.label}
      maxLength={LIMITS.searchLength}
      trailing={
        props.value !== '' && (
          <IconButton plain icon={X} label={t('clear')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  )
}

import HardHat from 'lucide-react-native/icons/hard-hat'
import MailOpen from 'lucide-react-native/icons/mail-open'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../components/IconButton'
import { Notice } from '../../../components/Notice'
import { TextField } from '../../../components/TextField'
import { errorText } from '../../../i18n/errorText'
import { useInvitePreview } from '../../team/api'
import type { PendingInvite } from '../usePendingInvite'

interface Props {
  invite: PendingInvite
  /** What happens next, once there is a code. */
  hint?: string
  error?: unknown
}

export function InviteField({ invite, hint, error }: Props): ReactNode {
  const { t } = useTranslation('accounts')
  const { data: preview, error: refusal } = useInvitePreview(invite.token)
  const problem = error || refusal
  return (
    <>
      {preview && (
        <Notice
          tone="accent"
          icon={HardHat}
          title={preview.organizationName}
          message={preview.siteName}
        />
      )}
      <TextField
        label={t('invite.label')}
        hint={invite.token ? hint : t('invite.paste')}
        error={problem ? errorText(problem) : undefined}
        icon={MailOpen}
        value={invite.token}
        onChangeText={invite.set}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          !!invite.token && (
            <IconButton plain icon={X} label={t('invite.remove')} onPress={() => invite.set('')} />
          )
        }
      />
    </>
  )
}

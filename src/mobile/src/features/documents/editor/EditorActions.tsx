import { useNavigation } from '@react-navigation/native'
import LockOpen from 'lucide-react-native/icons/lock-open'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, ButtonRow } from '../../../components/Button'
import { toastError } from '../../../components/feedback'
import { Row } from '../../../components/layout'
import { useExportDocument } from '../../exports/form/useExport'
import { useReadOnly } from '../../session/hooks'
import { useFinalize, useReopen } from '../api/useFinalize'
import type { Editor } from './useEditor'

/** Signing is the main action until someone has signed, and then Finalize. */
export function DraftActions({ editor: { document, form } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('documents')
  const navigation = useNavigation()
  const finalize = useFinalize(document.id)
  const isSigned = document.signatures.length > 0

  // Each as wide as its label needs: at equal widths they would stack, and cover the form.
  return (
    <Row>
      <View style={styles.grow}>
        <Button
          variant={isSigned ? 'secondary' : 'primary'}
          icon={QrCode}
          label={t('editor.showQr')}
          onPress={() => navigation.navigate('SigningQr', { documentId: document.id })}
        />
      </View>
      <View style={styles.growMore}>
        <Button
          {...finalize}
          variant={isSigned ? 'primary' : 'secondary'}
          onPress={form.handleSubmit(
            () => finalize.onPress(),
            () => toastError('invalid_request')
          )}
        />
      </View>
    </Row>
  )
}

/** For a final document, and for any document once the subscription has ended. */
export function LockedActions({ editor: { document } }: { editor: Editor }): ReactNode {
  const isReadOnly = useReadOnly()
  const reopen = useReopen(document.id)
  const exportAction = useExportDocument(document.id)
  return (
    <ButtonRow>
      {document.status === 'final' && (
        <Button {...reopen} variant="neutral" icon={LockOpen} disabled={isReadOnly} />
      )}
      <Button {...exportAction} />
    </ButtonRow>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, maxWidth: '100%' },
  growMore: { flexGrow: 3, maxWidth: '100%' },
})

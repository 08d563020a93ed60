import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { Signature } from '@musarok/domain/signing/signature'
import { useNavigation } from '@react-navigation/native'
import PenLine from 'lucide-react-native/icons/pen-line'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Column } from '../../../components/layout'
import { Section } from '../../../components/Section'
import { useSignatureImages } from '../api/images'
import { useSigningRefusal } from '../useSigningRefusal'
import { AttendeeRow } from './AttendeeRow'
import { SignatureImage } from './SignatureImage'
import { SignatureSheet } from './SignatureSheet'

const FIRST_ROWS = 8
const MORE_ROWS = 100

/** The editor's section of signatures. A flag or a suggestion is never folded away. */
export function AttendeeList({ document }: { document: SafetyDocument }): ReactNode {
  const { t } = useTranslation('signing')
  const navigation = useNavigation()
  const images = useSignatureImages(document)
  const takesSignatures = !useSigningRefusal(document)
  const [rows, setRows] = useState(FIRST_ROWS)
  const [opened, setOpened] = useState<Signature>()

  const { signatures } = document
  const shown = signatures.filter(
    ({ review, suggestion }, index) => index < rows || review || suggestion
  )
  const folded = signatures.length - shown.length

  return (
    <Section
      title={t('attendees.title')}
      detail={t('attendees.count', { count: signatures.length })}
      gap="sm"
    >
      {signatures.length === 0 && <AppText variant="muted">{t('attendees.empty')}</AppText>}
      <Column gap="none">
        {shown.map((signature) => (
          <AttendeeRow
            key={signature.id}
            signature={signature}
            trailing={<SignatureImage png={images[signature.id]} width={80} />}
            onPress={() => setOpened(signature)}
          />
        ))}
      </Column>
      {folded > 0 && (
        <Button
          compact
          variant="plain"
          label={t('attendees.more', { people: Math.min(folded, MORE_ROWS) })}
          onPress={() => setRows(rows + MORE_ROWS)}
        />
      )}
      {takesSignatures && (
        <Button
          compact
          variant="secondary"
          icon={PenLine}
          label={t('signHere.title')}
          onPress={() => navigation.navigate('SignHere', { documentId: document.id })}
        />
      )}
      {opened && (
        <SignatureSheet
          document={document}
          // A voided one has left the document, and stays in its sheet while that closes.
          signature={signatures.find(({ id }) => id === opened.id) ?? opened}
          png={images[opened.id]}
          onGone={() => setOpened(undefined)}
        />
      )}
    </Section>
  )
}

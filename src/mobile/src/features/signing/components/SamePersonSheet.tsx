import type { SignTexts } from '@musarok/domain/signing/texts/ko'
import type { ReactNode } from 'react'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Column } from '../../../components/layout'
import { Sheet } from '../../../components/Sheet'
import { useAfterClose } from '../../../components/useAfterClose'

interface Props {
  texts: SignTexts['samePerson']
  visible: boolean
  onClose(): void
  onAnswer(samePerson: boolean): void
}

export function SamePersonSheet({ texts, visible, onClose, onAnswer }: Props): ReactNode {
  const { closeThen, onGone } = useAfterClose(onClose)
  return (
    <Sheet visible={visible} title={texts.title} onClose={onClose} onGone={onGone}>
      <AppText>{texts.message}</AppText>
      <Column gap="sm">
        <Button label={texts.yes} onPress={() => closeThen(() => onAnswer(true))} />
        <Button
          variant="secondary"
          label={texts.no}
          onPress={() => closeThen(() => onAnswer(false))}
        />
        <Button variant="plain" label={texts.back} onPress={onClose} />
      </Column>
    </Sheet>
  )
}

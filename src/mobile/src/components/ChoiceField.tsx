import { useState, type ReactNode } from 'react'
import { OptionSheet, type Choice } from './OptionSheet'
import { PickerField } from './PickerField'
import { ReadField } from './ReadField'

export function ChoiceField<Value>({
  readOnly,
  ...choice
}: Choice<Value> & { readOnly?: boolean }): ReactNode {
  const [isOpen, setOpen] = useState(false)
  const text = choice.options.find(({ value }) => value === choice.value)?.label ?? ''
  if (readOnly) return <ReadField label={choice.title} text={text} />
  return (
    <>
      <PickerField label={choice.title} text={text} onPress={() => setOpen(true)} />
      <OptionSheet {...choice} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  )
}

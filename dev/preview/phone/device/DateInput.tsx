import { useRef, type ReactNode } from 'react'
import { Button, ButtonRow } from '../../../../src/mobile/src/components/Button'
import { Sheet } from '../../../../src/mobile/src/components/Sheet'
import type { DatePickerProps } from '../../../../src/mobile/src/device/system'

/** The browser's date input, where a phone shows its own picker. */
export function DateInput({
  visible,
  value,
  labels,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null)
  const pick = () => onPick(input.current?.value || value)

  return (
    <Sheet
      visible={visible}
      title={labels.title}
      onClose={onCancel}
      actions={
        <ButtonRow>
          <Button variant="neutral" label={labels.cancel} onPress={onCancel} />
          <Button label={labels.confirm} onPress={pick} />
        </ButtonRow>
      }
    >
      <input
        ref={input}
        type="date"
        aria-label={labels.title}
        defaultValue={value}
        onKeyUp={({ key }) => key === 'Enter' && pick()}
      />
    </Sheet>
  )
}

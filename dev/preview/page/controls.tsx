import { useActionState, type ReactNode } from 'react'

interface ChoiceProps<Value> {
  label: string
  options: [value: Value, label: string][]
  value: Value
  onChange(value: Value): void
}

export function Choice<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <div className="line">
      {label}
      <div className="choice" role="group" aria-label={label}>
        {options.map(([option, text]) => (
          <button key={text} aria-pressed={option === value} onClick={() => onChange(option)}>
            {text}
          </button>
        ))}
      </div>
    </div>
  )
}

interface ToggleProps {
  label: string
  value: boolean
  onChange(value: boolean): void
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  return (
    <label className="line">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  )
}

interface TaskButtonProps {
  /** Text that it resolves with, or the reason why it failed, is shown below the button. */
  run(): Promise<string | void>
  pressed?: boolean
  children: ReactNode
}

export function TaskButton({ run, pressed, children }: TaskButtonProps): ReactNode {
  const [outcome, start, isRunning] = useActionState(
    async () => (await run().catch((error: Error) => error.message)) ?? '',
    ''
  )
  return (
    <form className="task" action={start}>
      <button disabled={isRunning} aria-pressed={pressed}>
        {children}
      </button>
      {outcome && <output className="note">{outcome}</output>}
    </form>
  )
}

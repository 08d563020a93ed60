import { LoaderCircle } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import { Link } from 'wouter'
import styles from './Button.module.css'

interface Look {
  variant?: 'primary' | 'secondary' | 'neutral' | 'danger' | 'plain'
  compact?: boolean
}

function classOf({ variant = 'primary', compact }: Look): string {
  return [styles.button, styles[variant], compact ? styles.compact : ''].join(' ')
}

interface ButtonProps extends Look, ComponentProps<'button'> {
  /** Shows a spinner and ignores presses. */
  busy?: boolean
}

export function Button({ variant, compact, busy, children, ...props }: ButtonProps): ReactNode {
  return (
    <button type="button" disabled={busy} {...props} className={classOf({ variant, compact })}>
      {busy && <Spinner />}
      {children}
    </button>
  )
}

/** A path opens within the website, and any other address leaves it. */
export function LinkButton({
  href,
  children,
  ...look
}: Look & { href: string; children: ReactNode }): ReactNode {
  const Anchor = href.startsWith('/') ? Link : 'a'
  return (
    <Anchor href={href} className={classOf(look)}>
      {children}
    </Anchor>
  )
}

export function Spinner(): ReactNode {
  return <LoaderCircle className={styles.spinner} />
}

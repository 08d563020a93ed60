import { CircleAlert, Info, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { useErrorText } from '../i18n/i18n'
import styles from './Notice.module.css'
import { toneStyle, type Tone } from './tones'

interface Props {
  tone?: Tone
  icon?: LucideIcon
  title?: string
  children?: ReactNode
}

export function Notice({ tone = 'neutral', icon: Icon = Info, title, children }: Props): ReactNode {
  return (
    <div className={styles.notice} style={toneStyle(tone)}>
      <Icon size={22} />
      <p>
        {title && <strong>{title}</strong>}
        {children}
      </p>
    </div>
  )
}

/** Says why something failed. Shows nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const errorText = useErrorText()
  if (!error) return null
  return (
    <div role="alert">
      <Notice tone="danger" icon={CircleAlert}>
        {errorText(error)}
      </Notice>
    </div>
  )
}

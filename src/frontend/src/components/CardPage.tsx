import type { LucideIcon } from 'lucide-react'
import { useEffect, useRef, type ReactNode } from 'react'
import { usePageTitle } from '../layout/usePageTitle'
import styles from './CardPage.module.css'
import { toneStyle, type Tone } from './tones'

interface Props {
  title: string
  /** A sentence or two under the title. */
  lead?: string
  icon?: LucideIcon
  tone?: Tone
  children?: ReactNode
}

/** A page with one job: a form, a question or an outcome. Its children stack at full width. */
export function CardPage({ title, lead, icon: Icon, tone = 'accent', children }: Props): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null)
  usePageTitle(title)
  // A step replaces the one before it without a page load, which a screen reader would miss.
  useEffect(() => heading.current?.focus(), [title])

  return (
    <div className={styles.page}>
      <div className={styles.card}>
        {Icon && (
          <span className={styles.disc} style={toneStyle(tone)}>
            <Icon size={28} />
          </span>
        )}
        <div className={styles.heading}>
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {lead && <p>{lead}</p>}
        </div>
        {children}
      </div>
    </div>
  )
}

export function SmallPrint({ children }: { children: ReactNode }): ReactNode {
  return <p className={styles.smallPrint}>{children}</p>
}

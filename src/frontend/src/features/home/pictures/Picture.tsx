import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styles from './Picture.module.css'

const SCRAWLS = [
  'M6 22C14 4 20 4 15 16S12 30 24 16s6 8 14 2 6-12 6-4 4 10 12 2 8 4 18-2',
  'M8 8h14l-10 16m16-20v22m8-14c10-6 8 10 0 8s12-4 16-12c2 8-4 16 4 14s10-8 16-6',
  'M16 8c-12 2-10 16 0 14s6-14 0-12m10 14c6-20 8-20 8-6s8-8 12-4-2 10 6 6 10-10 20-8',
  'M8 8h18M10 16h14M6 25l22-2M17 8v16m17-6c6-16 10-12 7 2s6-12 11-8-4 12 4 8l16-10',
]

/** A drawing in HTML, sized in `em` so that it scales as one piece. */
export function Picture({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation('home')
  return (
    <div role="img" aria-label={label} className={styles.frame}>
      <div className={styles.canvas}>
        {children}
        <span className={styles.caption}>{t('pictures.example')}</span>
      </div>
    </div>
  )
}

export function Scrawl({ index }: { index: number }): ReactNode {
  return (
    <svg viewBox="0 0 80 30" className={styles.scrawl}>
      <path d={SCRAWLS[index % SCRAWLS.length]} />
    </svg>
  )
}

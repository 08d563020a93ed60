import { CircleCheck, Mail, QrCode, TriangleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import styles from './FeaturePictures.module.css'
import { Picture, Scrawl } from './Picture'

const HOURS = [
  { done: 2, required: 12 },
  { done: 7, required: 12 },
  { done: 5, required: 6 },
  { done: 12, required: 12 },
]

function Bar({
  label,
  value,
  fraction,
}: {
  label?: string
  value: string
  fraction: number
}): ReactNode {
  return (
    <div className={styles.bar}>
      <b>{label}</b>
      <span>{value}</span>
      <i style={{ backgroundSize: `${fraction * 100}%` }} />
    </div>
  )
}

export function SigningPicture(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'pictures' })
  return (
    <Picture label={t('signing.label')}>
      <div className={styles.scene}>
        <div className={styles.code}>
          <QrCode size="8.5em" strokeWidth={1.6} />
          <b>{t('signing.scan')}</b>
        </div>
        <div className={styles.signers}>
          {t('crew', { returnObjects: true }).map((name, index) => (
            <div key={name} className={styles.signer}>
              <CircleCheck size="1.3em" />
              <b>{name}</b>
              <Scrawl index={index} />
            </div>
          ))}
        </div>
      </div>
    </Picture>
  )
}

export function HoursPicture(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'pictures' })
  const crew = t('crew', { returnObjects: true })
  return (
    <Picture label={t('hours.label')}>
      <div className={styles.scene}>
        <div className={styles.sheet}>
          <strong>{t('hours.title')}</strong>
          {HOURS.map((hours, index) => (
            <Bar
              key={index}
              label={crew[index]}
              value={t('hours.value', hours)}
              fraction={hours.done / hours.required}
            />
          ))}
        </div>
      </div>
    </Picture>
  )
}

export function ReportPicture(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'pictures.report' })
  return (
    <Picture label={t('label')}>
      <div className={styles.scene}>
        <div className={styles.sheet}>
          <strong>
            <Mail size="1.1em" />
            {t('title')}
          </strong>
          <span className={styles.finding}>
            <TriangleAlert size="1.3em" />
            {t('finding')}
          </span>
          {t('kinds', { returnObjects: true }).map((kind, rank) => {
            const times = 9 - 3 * rank
            return (
              <Bar key={kind} label={kind} value={t('value', { times })} fraction={times / 10} />
            )
          })}
        </div>
      </div>
    </Picture>
  )
}

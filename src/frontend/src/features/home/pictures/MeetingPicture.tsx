import { Square } from 'lucide-react'
import type { ReactNode } from 'react'
import { Trans, useTranslation } from 'react-i18next'
import styles from './MeetingPicture.module.css'
import { Picture, Scrawl } from './Picture'

const LEVELS = [2, 4, 7, 5, 9, 6, 3, 8, 10, 6, 4, 7, 5, 3, 2]
const MARKS = { mark: <mark /> }

function Recorder(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'pictures.meeting' })
  return (
    <div className={styles.phone}>
      <span className={styles.state}>{t('recording')}</span>
      <span className={styles.timer}>04:12</span>
      <span className={styles.left}>{t('left')}</span>
      <span className={styles.meter}>
        {LEVELS.map((level, index) => (
          <i key={index} style={{ height: `${level * 10}%`, animationDelay: `${index * 70}ms` }} />
        ))}
      </span>
      <span className={styles.stop}>
        <Square size="1em" fill="currentColor" />
        {t('stop')}
      </span>
    </div>
  )
}

function Minutes(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'pictures' })
  const form = t('meeting.form', { returnObjects: true })
  return (
    <div className={styles.paper}>
      <strong>{form.title}</strong>
      <div className={styles.cells}>
        <b className={styles.wide}>{form.workLabel}</b>
        <span className={styles.wide}>{form.work}</span>
        <b>{form.hazardLabel}</b>
        <b>{form.measureLabel}</b>
        {form.cells.map((cell, index) => (
          <span key={cell}>{index < 2 ? <mark>{cell}</mark> : cell}</span>
        ))}
        <b className={styles.wide}>{form.attendeesLabel}</b>
        {t('crew', { returnObjects: true }).map((name, index) => (
          <span key={name} className={styles.signed}>
            {name}
            <Scrawl index={index} />
          </span>
        ))}
      </div>
    </div>
  )
}

/** What is said beside the phone turns up in the form. */
export function MeetingPicture(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <Picture label={t('pictures.meeting.label')}>
      <div className={styles.scene}>
        <Minutes />
        <Recorder />
        <span className={styles.speech}>
          <Trans t={t} i18nKey="pictures.meeting.speech" components={MARKS} />
        </span>
      </div>
    </Picture>
  )
}

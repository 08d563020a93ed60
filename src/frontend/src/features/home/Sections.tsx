import { AudioLines, CloudOff, Lock, Plus, Smartphone } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FIGURES } from './figures'
import { HoursPicture, ReportPicture, SigningPicture } from './pictures/FeaturePictures'
import styles from './Sections.module.css'

const AS_LIST = { ...FIGURES, returnObjects: true } as const

const FEATURES = [
  ['signing', SigningPicture],
  ['hours', HoursPicture],
  ['reports', ReportPicture],
] as const

const PROOFS = [
  ['pocket', Smartphone],
  ['offline', CloudOff],
  ['evidence', AudioLines],
  ['final', Lock],
] as const

interface SectionProps {
  title: string
  lead?: string
  ground?: 'white' | 'grey' | 'green'
  children: ReactNode
}

function Section({ title, lead, ground = 'white', children }: SectionProps): ReactNode {
  return (
    <section className={styles.section} data-ground={ground}>
      <div>
        <h2>{title}</h2>
        {lead && <p className={styles.lead}>{lead}</p>}
      </div>
      {children}
    </section>
  )
}

function Point({
  title,
  text,
  children,
}: {
  title: string
  text: string
  children?: ReactNode
}): ReactNode {
  return (
    <li>
      {children}
      <h3>{title}</h3>
      <p>{text}</p>
    </li>
  )
}

export function Steps(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <Section ground="grey" title={t('steps.title')}>
      <ol className={styles.steps}>
        {t('steps.items', AS_LIST).map((step) => (
          <Point key={step.title} {...step} />
        ))}
      </ol>
    </Section>
  )
}

export function Features(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <div className={styles.features}>
      {FEATURES.map(([name, Picture]) => (
        <section key={name} className={styles.feature}>
          <div>
            <p className={styles.eyebrow}>{t(`features.${name}.eyebrow`)}</p>
            <h2>{t(`features.${name}.title`)}</h2>
            <p className={styles.lead}>{t(`features.${name}.text`)}</p>
            <p className={styles.note}>{t(`features.${name}.note`)}</p>
          </div>
          <Picture />
        </section>
      ))}
    </div>
  )
}

export function SiteProof(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <Section ground="green" title={t('site.title')}>
      <ul className={styles.proofs}>
        {PROOFS.map(([name, Icon]) => (
          <Point key={name} {...t(`site.${name}`, AS_LIST)}>
            <Icon size={32} />
          </Point>
        ))}
      </ul>
    </Section>
  )
}

export function Plans(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <Section title={t('plans.title')} lead={t('plans.lead')}>
      <ul className={styles.plans}>
        {t('plans.items', AS_LIST).map(({ figure, ...plan }) => (
          <Point key={plan.title} {...plan}>
            <strong>{figure}</strong>
          </Point>
        ))}
      </ul>
    </Section>
  )
}

export function Questions(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <Section ground="grey" title={t('questions.title')}>
      <div className={styles.questions}>
        {t('questions.items', AS_LIST).map(({ question, answer }) => (
          <details key={question}>
            <summary>
              {question}
              <Plus />
            </summary>
            <p>{answer}</p>
          </details>
        ))}
      </div>
    </Section>
  )
}

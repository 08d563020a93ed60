import { utcMidnight } from '@musarok/domain/calendar'
import type { Language } from '@musarok/domain/language'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServiceInfo } from '../../api/serviceInfo'
import { QueryPage } from '../../components/QueryPage'
import { useLanguage } from '../../i18n/i18n'
import { usePageTitle } from '../../layout/usePageTitle'
import styles from './LegalPage.module.css'
import { IN_FORCE_FROM, type Clause, type LegalText } from './legalText'

const anchorOf = (index: number): string => `clause-${index + 1}`

function ClauseView({
  title,
  facts = {},
  paragraphs,
  index,
}: Clause & { index: number }): ReactNode {
  return (
    <section id={anchorOf(index)}>
      <h2>
        {index + 1}. {title}
      </h2>
      <dl>
        {Object.entries(facts).map(
          ([term, text]) =>
            text && (
              <div key={term}>
                <dt>{term}</dt>
                <dd>{text}</dd>
              </div>
            )
        )}
      </dl>
      {paragraphs.map((paragraph) => paragraph && <p key={paragraph}>{paragraph}</p>)}
    </section>
  )
}

function Document({ title, clauses }: { title: string; clauses: Clause[] }): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const date = utcMidnight(IN_FORCE_FROM).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  })
  usePageTitle(title)
  return (
    <article className={styles.document}>
      <header>
        <h1>{title}</h1>
        <p>{t('legal.inForce', { date })}</p>
      </header>
      <nav aria-label={t('legal.contents')}>
        {clauses.map((clause, index) => (
          <a key={clause.title} href={`#${anchorOf(index)}`}>
            {index + 1}. {clause.title}
          </a>
        ))}
      </nav>
      <div>
        {clauses.map((clause, index) => (
          <ClauseView key={clause.title} {...clause} index={index} />
        ))}
      </div>
    </article>
  )
}

interface Props {
  page: 'terms' | 'privacy'
  texts: Record<Language, LegalText>
}

export function LegalPage({ page, texts }: Props): ReactNode {
  const { t } = useTranslation()
  const write = texts[useLanguage()]
  return (
    <QueryPage query={useServiceInfo()}>
      {(service) => <Document title={t(`pages.${page}`)} clauses={write(service)} />}
    </QueryPage>
  )
}

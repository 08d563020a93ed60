import { PRODUCT_NAME } from '@musarok/domain/brand'
import { LANGUAGE_NAMES } from '@musarok/domain/language'
import { PAGES } from '@musarok/domain/website/pages'
import { Suspense, useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Link, useLocation } from 'wouter'
import mark from '../../assets/mark.svg'
import { useServiceInfo } from '../api/serviceInfo'
import { Button, LinkButton } from '../components/Button'
import { LoadingPage } from '../components/QueryPage'
import { i18n, useLanguage } from '../i18n/i18n'
import styles from './Layout.module.css'

const FOOTER_PAGES = ['terms', 'privacy', 'resetPassword', 'deleteAccount'] as const
const OPERATOR_FACTS = [
  'name',
  'representative',
  'registrationNumber',
  'mailOrderNumber',
  'address',
  'phone',
  'email',
] as const

function Header({ offersSignUp }: { offersSignUp: boolean }): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const other = language === 'ko' ? 'en' : 'ko'
  return (
    <header className={styles.header}>
      <Link href={PAGES.home} className={styles.wordmark}>
        <img src={mark} alt="" width={32} height={32} />
        {PRODUCT_NAME[language]}
      </Link>
      <Button compact variant="plain" lang={other} onClick={() => void i18n.changeLanguage(other)}>
        {LANGUAGE_NAMES[other]}
      </Button>
      {offersSignUp && (
        <span className={styles.signUp}>
          <LinkButton compact href={PAGES.signUp}>
            {t('pages.signUp')}
          </LinkButton>
        </span>
      )}
    </header>
  )
}

function Footer(): ReactNode {
  const { t } = useTranslation()
  const operator = useServiceInfo().data?.operator
  return (
    <footer className={styles.footer}>
      <nav>
        {FOOTER_PAGES.map((page) => (
          <Link key={page} href={PAGES[page]}>
            {t(`pages.${page}`)}
          </Link>
        ))}
      </nav>
      <dl>
        {OPERATOR_FACTS.map(
          (fact) =>
            operator?.[fact] && (
              <div key={fact}>
                <dt>{t(`operator.${fact}`)}</dt> <dd>{operator[fact]}</dd>
              </div>
            )
        )}
      </dl>
      <p>{t('motto')}</p>
    </footer>
  )
}

export function Layout({ children }: { children: ReactNode }): ReactNode {
  const [path] = useLocation()
  useEffect(() => void window.scrollTo(0, 0), [path])
  return (
    <>
      <Header offersSignUp={path === PAGES.home} />
      <main>
        <Suspense fallback={<LoadingPage />}>{children}</Suspense>
      </main>
      <Footer />
    </>
  )
}

import { PAGES } from '@musarok/domain/website/pages'
import { ArrowRight } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkButton } from '../../components/Button'
import { StoreLinks } from '../../components/StoreLinks'
import { FIGURES } from './figures'
import styles from './Hero.module.css'
import { MeetingPicture } from './pictures/MeetingPicture'
import { Skyline } from './pictures/Skyline'

function Start(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <div className={styles.start}>
      <LinkButton href={PAGES.signUp}>
        {t('hero.start', FIGURES)}
        <ArrowRight size={20} />
      </LinkButton>
      <div>
        <StoreLinks />
      </div>
    </div>
  )
}

export function Hero(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <section className={styles.hero}>
      <div>
        <p className={styles.eyebrow}>{t('hero.eyebrow')}</p>
        <h1>
          {t('hero.title')} <span>{t('hero.titleEnd')}</span>
        </h1>
        <p className={styles.lead}>{t('hero.lead')}</p>
        <Start />
        <p className={styles.terms}>{t('hero.terms')}</p>
      </div>
      <MeetingPicture />
    </section>
  )
}

export function Closing(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <section className={styles.closing}>
      <h2>{t('closing')}</h2>
      <Start />
      <Skyline />
    </section>
  )
}

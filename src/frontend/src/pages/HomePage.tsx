import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Features, Plans, Questions, SiteProof, Steps } from '../features/home/Sections'
import { Closing, Hero } from '../features/home/Hero'
import { usePageTitle } from '../layout/usePageTitle'

export default function HomePage(): ReactNode {
  const { t } = useTranslation('home')
  usePageTitle(t('hero.eyebrow'))
  return (
    <>
      <Hero />
      <Steps />
      <Features />
      <SiteProof />
      <Plans />
      <Questions />
      <Closing />
    </>
  )
}

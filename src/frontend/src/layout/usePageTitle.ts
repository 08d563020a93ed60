import { PRODUCT_NAME } from '@musarok/domain/brand'
import { useEffect } from 'react'
import { useLanguage } from '../i18n/i18n'

export function usePageTitle(title: string): void {
  const language = useLanguage()
  useEffect(() => {
    document.title = `${title} · ${PRODUCT_NAME[language]}`
  }, [title, language])
}

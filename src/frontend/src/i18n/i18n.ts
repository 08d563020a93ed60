import { errorMessage, isErrorCode, Refusal } from '@musarok/domain/api/errors'
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@musarok/domain/language'
import { createInstance } from 'i18next'
import LanguageDetector from 'i18next-browser-languagedetector'
import { initReactI18next, useTranslation } from 'react-i18next'
import * as en from './locales/en'
import * as ko from './locales/ko'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

// The type makes a text that Korean lacks an error.
const resources: Record<Language, typeof en> = { ko: { ...ko }, en: { ...en } }

export const i18n = createInstance()

i18n.on('languageChanged', (language) => (document.documentElement.lang = language))
void i18n
  .use(LanguageDetector)
  .use(initReactI18next)
  .init({
    resources,
    supportedLngs: LANGUAGES,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    detection: {
      order: ['querystring', 'localStorage', 'navigator'],
      lookupQuerystring: 'lang',
      convertDetectedLanguage: (tag: string) => tag.replace(/-.*/, ''),
    },
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  })

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language
}

/** Words an error code, or anything that was thrown, in the page's language. */
export function useErrorText(): (error: unknown) => string {
  const language = useLanguage()
  return (error) =>
    error instanceof Refusal
      ? errorMessage(error.code, language, error.details)
      : errorMessage(isErrorCode(error) ? error : 'server_error', language)
}

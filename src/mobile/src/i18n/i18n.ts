// Hermes may have no `Intl.PluralRules`, which i18next needs.
import 'intl-pluralrules'
import { DEFAULT_LANGUAGE, type Language } from '@musarok/domain/language'
import { createInstance } from 'i18next'
import { initReactI18next, useTranslation } from 'react-i18next'
import * as en from './locales/en'
import * as ko from './locales/ko'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { ko: { ...ko }, en: { ...en } },
  lng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
})

export function currentLanguage(): Language {
  return i18n.language as Language
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language
}

import { SIGN_LANGUAGES, SIGN_TEXTS, type SignLanguage } from '@musarok/domain/signing/languages'
import type { SignTexts } from '@musarok/domain/signing/texts/ko'
import { element, icon } from './dom'
import { memory, remember } from './memory'

type Translation<T> = (texts: SignTexts, language: SignLanguage) => T

// Someone whose browser lists none of ours is likelier to read English than Korean.
const wanted = [memory.language, ...navigator.languages.map((tag) => tag.split('-')[0])]
let language = wanted.flatMap((tag) => SIGN_LANGUAGES.filter((ours) => ours === tag))[0] ?? 'en'

const translations: Translation<void>[] = []

/** Runs now and at each change of language, so that the form is never rebuilt. */
export function translate(apply: Translation<void>): void {
  translations.push(apply)
  apply(SIGN_TEXTS[language], language)
}

export function text(pick: Translation<string>): Text {
  const node = new Text()
  translate((...current) => (node.data = pick(...current)))
  return node
}

export function languagePicker(): HTMLElement {
  const options = SIGN_LANGUAGES.map((value) =>
    element('option', { value, lang: value }, SIGN_TEXTS[value].languageName)
  )
  const select = element('select', {}, ...options)
  select.value = language
  select.addEventListener('change', () => {
    language = select.value as SignLanguage
    remember({ language })
    for (const apply of translations) apply(SIGN_TEXTS[language], language)
  })
  translate((texts) => select.setAttribute('aria-label', texts.language))
  return element('div', { class: 'language' }, icon('globe'), select)
}

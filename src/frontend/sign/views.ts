import { PRODUCT_NAME } from '@musarok/domain/brand'
import { signDateText, type SignEnding } from '@musarok/domain/signing/languages'
import type { Occasion } from '@musarok/domain/signing/page'
import type { SignTexts } from '@musarok/domain/signing/texts/ko'
import mark from '../assets/mark.svg'
import { element, icon, type IconName } from './dom'
import { languagePicker, text } from './language'

const ENDING_LOOKS: Record<SignEnding, { icon: IconName; tone: string }> = {
  signed: { icon: 'check', tone: 'done' },
  merged: { icon: 'check', tone: 'done' },
  expired: { icon: 'clock', tone: 'warning' },
  closed: { icon: 'lock', tone: 'neutral' },
  unknown: { icon: 'alert', tone: 'warning' },
}

export function favicon(): HTMLElement {
  return element('link', { rel: 'icon', href: mark })
}

export function topBar(): HTMLElement {
  const productName = text((_, language) => PRODUCT_NAME[language === 'ko' ? 'ko' : 'en'])
  const wordmark = element(
    'span',
    { class: 'wordmark' },
    element('img', { src: mark, alt: '' }),
    productName
  )
  return element('header', {}, wordmark, languagePicker())
}

export function occasionStrip({ siteName, date, type, topic }: Occasion): HTMLElement {
  return element(
    'div',
    { class: 'occasion' },
    element('strong', {}, siteName),
    element(
      'p',
      {},
      text((_, language) => signDateText(date, language))
    ),
    element(
      'p',
      {},
      text((texts) => texts.types[type]),
      topic && ` · ${topic}`
    )
  )
}

function message(
  look: { icon: IconName; tone: string },
  pick: (texts: SignTexts) => { title: string; message: string },
  ownName?: string
): HTMLElement {
  return element(
    'section',
    { class: `message ${look.tone}` },
    icon(look.icon),
    element(
      'h1',
      { tabindex: -1 },
      text((texts) => pick(texts).title)
    ),
    ownName ? element('strong', {}, ownName) : '',
    element(
      'p',
      {},
      text((texts) => pick(texts).message)
    )
  )
}

export function endingView(ending: SignEnding, ownName?: string): HTMLElement {
  const look = ENDING_LOOKS[ending]
  return message(look, (texts) => texts.endings[ending], look.tone === 'done' ? ownName : undefined)
}

/** The answer is `undefined` when the signer goes back to change the name. */
export function samePersonView(
  ownName: string,
  onAnswer: (samePerson?: boolean) => void
): HTMLElement {
  function choice(label: 'yes' | 'no' | 'back', style: string, samePerson?: boolean): HTMLElement {
    const button = element(
      'button',
      { class: style },
      text((texts) => texts.samePerson[label])
    )
    button.addEventListener('click', () => onAnswer(samePerson))
    return button
  }
  const view = message(
    { icon: 'person', tone: 'warning question' },
    (texts) => texts.samePerson,
    ownName
  )
  view.append(
    choice('yes', 'primary', true),
    choice('no', 'secondary', false),
    choice('back', 'plain')
  )
  return view
}

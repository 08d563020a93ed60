import { COLORS, PRODUCT_NAME } from '@musarok/domain/brand'
import escape from 'escape-html'
import type { Mail } from './mailer'

/** A piece of a mail. Every text in it is plain, and is escaped here. */
export type Block =
  | { kind: 'heading' | 'text' | 'aside' | 'note' | 'code'; text: string }
  | { kind: 'list'; items: [title: string, aside: string][] }
  | { kind: 'facts'; facts: [label: string, value: string, aside: string][] }
  | { kind: 'entry'; label: string; title: string; text: string; aside: string }
  | { kind: 'bar'; label: string; value: string; aside: string; fraction: number }
  | { kind: 'button' | 'link'; label: string; url: string }

interface Page extends Pick<Mail, 'language'> {
  title: string
  body: Block[]
  /** Small print under the card. */
  footer?: Block[]
}

// Mail programs drop style sheets, so each element carries its own.
const STYLES = {
  page: `margin:0;padding:24px 12px;background:${COLORS.strip}`,
  frame: `max-width:600px;color:${COLORS.text};font:16px/1.6 -apple-system,'Apple SD Gothic Neo','Malgun Gothic','Noto Sans KR',Roboto,Arial,sans-serif;word-break:keep-all;overflow-wrap:anywhere`,
  brand: `padding:0 4px 16px;color:${COLORS.accent};font-size:20px;font-weight:700`,
  card: `padding:24px 20px 12px;border:1px solid ${COLORS.hairline};border-radius:12px;background:${COLORS.ground}`,
  footer: `padding:16px 4px 0;color:${COLORS.muted};font-size:14px`,
  title: 'margin:0 0 16px;font-size:22px;line-height:1.4',
  heading: 'margin:28px 0 8px;font-size:18px;line-height:1.4',
  text: 'margin:0 0 16px',
  note: `margin:0 0 16px;padding:12px 16px;border-radius:10px;background:${COLORS.warningTint};color:${COLORS.warning}`,
  code: `margin:0 0 16px;padding:16px;border-radius:10px;background:${COLORS.accentTint};color:${COLORS.accent};font-size:32px;font-weight:700;letter-spacing:6px;text-align:center`,
  aside: `margin:8px 0 16px;color:${COLORS.muted};font-size:14px`,
  small: `color:${COLORS.muted};font-size:14px;font-weight:400`,
  strong: 'font-weight:700',
  plain: 'font-weight:400',
  list: 'margin:0 0 16px;padding:0;list-style:none',
  item: `margin:0;padding:10px 0;border-bottom:1px solid ${COLORS.hairline}`,
  entry: `margin:0 0 10px;padding:14px 16px;border-radius:10px;background:${COLORS.strip}`,
  entryLabel: `color:${COLORS.warning};font-size:14px;font-weight:600`,
  track: `margin:2px 0 12px;border-radius:4px;background:${COLORS.strip}`,
  fill: `height:10px;border-radius:4px;background:${COLORS.accent};font-size:0;line-height:0`,
  label: `padding:10px 16px 10px 0;border-bottom:1px solid ${COLORS.hairline};color:${COLORS.muted};font-weight:400;text-align:left`,
  value: `padding:10px 0;border-bottom:1px solid ${COLORS.hairline};font-weight:600;text-align:right`,
  button: `display:inline-block;padding:14px 24px;border-radius:10px;background:${COLORS.accent};color:${COLORS.ground};font-weight:600;text-decoration:none`,
  link: `color:${COLORS.accent}`,
}

function element(tag: string, style: keyof typeof STYLES, text: string): string {
  return `<${tag} style="${STYLES[style]}">${escape(text).replaceAll('\n', '<br>')}</${tag}>`
}

const figure = (value: string, aside: string): string =>
  `${element('span', 'small', aside)}&nbsp; ${element('span', 'strong', value)}`

const figureText = (label: string, value: string, aside: string): string =>
  `${label}: ${value}${aside && ` (${aside})`}`

const row = (cells: string, style = ''): string =>
  `<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="${style}"><tr>${cells}</tr></table>`

/** Drawn with table cells, which every mail program shows. */
function bar(fraction: number): string {
  const percent = Math.round(100 * fraction)
  const fill = percent > 0 ? `<td width="${percent}%" style="${STYLES.fill}"></td>` : ''
  return row(fill + (percent < 100 ? '<td height="10"></td>' : ''), STYLES.track)
}

function htmlOf(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return element('h2', 'heading', block.text)
    case 'list': {
      const items = block.items.map(
        ([title, aside]) =>
          `<li style="${STYLES.item}">${element('div', 'strong', title)}${element('div', 'small', aside)}</li>`
      )
      return `<ul style="${STYLES.list}">${items.join('')}</ul>`
    }
    case 'entry': {
      const lines = [
        element('div', 'entryLabel', block.label),
        element('div', 'strong', block.title),
        element('div', 'plain', block.text),
        element('div', 'small', block.aside),
      ]
      return `<div style="${STYLES.entry}">${lines.join('')}</div>`
    }
    case 'bar': {
      const value = `<td align="right" nowrap>${figure(block.value, block.aside)}</td>`
      return row(element('td', 'plain', block.label) + value) + bar(block.fraction)
    }
    case 'facts': {
      const rows = block.facts.map(
        ([label, value, aside]) =>
          `<tr>${element('th', 'label', label)}<td style="${STYLES.value}">${figure(value, aside)}</td></tr>`
      )
      return `<table width="100%" cellspacing="0" style="${STYLES.text}">${rows.join('')}</table>`
    }
    case 'button':
    case 'link':
      return `<p style="${STYLES.text}"><a href="${escape(block.url)}" style="${STYLES[block.kind]}">${escape(block.label)}</a></p>`
    default:
      return element('p', block.kind, block.text)
  }
}

function textOf(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return `[${block.text}]`
    case 'list':
      return block.items.map((item) => `- ${item.join(': ')}`).join('\n')
    case 'entry':
      return `- ${block.label}: ${block.title}\n  ${block.text}\n  ${block.aside}`.trimEnd()
    case 'bar':
      return figureText(block.label, block.value, block.aside)
    case 'facts':
      return block.facts.map((fact) => figureText(...fact)).join('\n')
    case 'button':
    case 'link':
      return `${block.label}: ${block.url}`
    default:
      return block.text
  }
}

/** It loads nothing, so opening it tells nobody. */
export function layOutPage({ language, title, body, footer = [] }: Page): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
</head>
<body style="${STYLES.page}">
<table role="presentation" align="center" width="100%" cellspacing="0" style="${STYLES.frame}">
<tr>${element('td', 'brand', PRODUCT_NAME[language])}</tr>
<tr><td style="${STYLES.card}">
${element('h1', 'title', title)}
${body.map(htmlOf).join('\n')}
</td></tr>
<tr><td style="${STYLES.footer}">${footer.map(htmlOf).join('\n')}</td></tr>
</table>
</body>
</html>`
}

/** Lays a mail out as HTML and as text. */
export function layOutMail(letter: Page & Omit<Mail, 'html' | 'text'>): Mail {
  const { title, body, footer = [], ...envelope } = letter
  const product = PRODUCT_NAME[envelope.language]
  const html = layOutPage(letter)
  const text = [title, ...body.map(textOf), `-- \n${product}`, ...footer.map(textOf)].join('\n\n')
  return { ...envelope, subject: `[${product}] ${envelope.subject}`, html, text }
}
